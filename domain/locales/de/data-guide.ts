export const dataGuide = `Ihre Daten bei Mendlane

account.json    Ihr Profil, angemeldete und gespeicherte Geräte, Werkstatt und Einladungen.
                Zu Ihren Geräten: frühere Seriennummern, Links zur Historie und die
                Reparaturen, die Sie selbst eingetragen haben.
                Für Inhaber: alle Angaben, Zeiten, Preise und Einstellungen der Werkstatt.
shop-photos/    Für Inhaber: Logo und Fotos der Werkstatt.
repairs/        Ein Ordner je gebuchter Reparatur, benannt nach der Auftragsnummer:
  repair.json     Gerät, Werkstatt, jeder Schritt, Arbeiten, Rechnung und Zahlungen;
  messages.json   die Nachrichten, falls es welche gab;
  photos/         die Fotos. „/photos/ID“ in diesen Dateien steht für photos/ID.jpg.
photos/         Belege selbst eingetragener Reparaturen und noch nicht gesendete Fotos.
reviews.json    Ihre Bewertungen mit den Antworten der Werkstätten.
work.json       Falls Sie in einer Werkstatt gearbeitet haben: wie viele Einträge pro Tag
                Ihren Namen tragen. Deren Inhalt gehört der Werkstatt und ihren Kunden.

Die .json-Dateien lassen sich mit jedem Texteditor öffnen. Zeiten sind in UTC angegeben,
Beträge in der kleinsten Einheit der Währung: 8900 in EUR sind also 89,00 €.
`;
