export const prices = {
  minutes_range: 'Geben Sie 1 bis {{count}} ganze Minuten an.',
  model_unreadable:
    'Ein Modell braucht einen Buchstaben oder eine Ziffer. Ein leeres Feld gilt für alle Modelle.',
  price_limit: 'Eine Preisliste hat höchstens {{count}} Zeilen.',
  price_repeated: 'Für dieses Gerät, diese Leistung und dieses Modell gibt es schon einen Preis.',
  price_change_format:
    'Geben Sie „from“, „to“ oder beides an, für eine Geräteart, eine Leistung und ein Modell.',
  price_currency_changed:
    'Die Währung der Werkstatt ist jetzt {{currency}}. Prüfen Sie zuerst die Preise.',
  price_file_type: 'Senden Sie die Datei als text/csv.',
  price_file_binary:
    'Das ist keine CSV-Datei. Speichern oder exportieren Sie Ihre Tabelle als CSV.',
  price_file_empty: 'Die Datei enthält keine Preise.',
  price_file_long: 'Eine Preisdatei hat höchstens {{count}} Zeilen.',
  price_file_line: 'In Zeile {{line}} stimmt etwas nicht, daher wurde nichts importiert.',
  price_file_headings:
    'Setzen Sie eine Zeile mit Überschriften über die Preise: Geräteart, Leistung, Modell, Preis, Minuten.',
  price_file_heading_twice:
    'Die Spalten „{{first}}“ und „{{second}}“ bedeuten dasselbe. Behalten Sie nur eine.',
  price_file_quote: 'Hier wird ein Anführungszeichen geöffnet und nie geschlossen.',
  price_file_cells:
    'Diese Zeile hat mehr Zellen, als es Überschriften gibt. Setzen Sie Werte mit Komma in Anführungszeichen.',
  price_file_kind: '„{{value}}“ ist keine Geräteart. Verwenden Sie Namen wie Handy oder Laptop.',
  price_file_service: '„{{value}}“ ist keine Leistung. Verwenden Sie Namen wie Display oder Akku.',
  price_file_blank: 'Die Zelle unter „{{heading}}“ ist leer.',
  price_file_currency: '„{{value}}“ ist kein Betrag in {{currency}}, der Währung der Werkstatt.',
  price_file_time: '„{{value}}“ ist keine Dauer. Geben Sie Minuten an, z. B. 45.',
  price_file_repeat:
    'Zeile {{line}} nennt schon einen Preis für dieses Gerät, diese Leistung und dieses Modell.',
} as const;
