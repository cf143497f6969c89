export const privacy = {
  title: 'Datenschutz',
  help: 'Was wir erheben und wer es sieht',
  link: 'Datenschutz und Ihre Daten',
  heading: 'Nur was eine Reparatur braucht',
  summary: 'Keine Werbung, kein Tracking. Alles wird verschlüsselt übertragen.',
  collected: 'Was wir erheben',
  account: {
    title: 'Ihr Konto',
    text: 'Name, E-Mail-Adresse und, falls angegeben, Telefonnummer. Frühere Angaben behalten wir nur, damit sie beim Löschen Ihrer Daten gefunden werden. Dazu der Name jedes angemeldeten Geräts und wann es zuletzt genutzt wurde.',
  },
  repairs: {
    title: 'Ihre Reparaturen',
    text: 'Ihre Geräte und deren Seriennummern, auch frühere, selbst eingetragene Reparaturen, beschriebene Fehler, Ihre Fotos und Nachrichten sowie jeder Schritt und Preis. Eine Kopie bleibt auf diesem Gerät, bis Sie sich abmelden.',
  },
  business: {
    title: 'Ihre Werkstatt, falls Sie in einer arbeiten',
    text: 'Deren Angaben, die alle Kunden sehen, das Team und was Sie zu Reparaturen schreiben. Ihr Team sieht Ihren Namen und Ihre E-Mail-Adresse. Kunden sehen Ihren Namen bei dem, was Sie schreiben.',
  },
  location: {
    title: 'Ihr Standort, wenn Sie es erlauben',
    text: 'Er wird auf Ihrem Gerät auf etwa 100 Meter gerundet und dann gesendet, um Werkstätten in der Nähe zu finden. Wir speichern und protokollieren ihn nie.',
  },
  seenBy: 'Wer sonst was sieht',
  shops: {
    title: 'Werkstätten, bei denen Sie buchen',
    text: 'Das Team sieht Ihren Namen, Ihre Telefonnummer und die jeweilige Reparatur und kann dazu eigene Notizen führen. Ihre E-Mail-Adresse, Ihren Standort und Reparaturen bei anderen Werkstätten sieht es nicht.',
  },
  reviews: {
    title: 'Alle, wenn Sie eine Bewertung schreiben',
    text: 'Zu sehen sind Ihre Sterne, Ihr Text, Ihr Vorname, der Monat, die Geräteart und die Leistung. Sie können die Bewertung jederzeit ändern oder entfernen.',
  },
  buyers: {
    title: 'Alle mit einem Link von Ihnen',
    text: 'Zu sehen sind die Reparaturen des Geräts und das Ende der Seriennummer, nicht aber Ihr Name, Preise, Nachrichten oder Fotos. Sie können einen Link jederzeit widerrufen.',
  },
  maps: {
    title: 'Der Kartenanbieter',
    text: 'Auf dem Handy zeichnet Apple oder Google die Karte und sieht den Ausschnitt, also womöglich Ihre Umgebung. Im Browser stammt die Karte von uns. „Route“ übergibt Adresse oder Pin einer Werkstatt an Ihre Karten-App.',
  },
  scanner: {
    title: 'Der Scanner für Etiketten unter Android',
    text: 'Scannt eine Werkstatt ein Etikett, liest Googles ML Kit es auf dem Handy aus. Google erhält Kennzahlen zum Handy und zur Leistung des Scanners, nie das Bild oder den Code.',
  },
  crashes: {
    title: 'Absturzberichte',
    text: 'Stürzt die Handy-App ab, erhält Googles Firebase Crashlytics den Fehler, Modell und System des Handys und eine Installations-ID. Von Ihnen wird nur die Nutzer-ID übermittelt, nie Ihr Name oder Ihre Eingaben.',
  },
  mail: {
    title: 'Unser E-Mail-Anbieter',
    text: 'Er stellt Ihnen Anmeldecodes und Status-E-Mails zu. Status-E-Mails können Sie im Profil abbestellen.',
  },
  deleting: 'Wenn Sie Ihre Daten löschen',
  choices: 'Ihre Möglichkeiten',
};

export const myData = {
  title: 'Ihre Daten',
  download: 'Meine Daten herunterladen',
  downloadHelp: 'Alles, was wir über Sie speichern, als ZIP-Datei',
  preparing: 'Ihre Daten werden gesammelt…',
};
