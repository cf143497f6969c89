export const repairs = {
  move_not_allowed: 'Dieser Schritt ist im aktuellen Status der Reparatur nicht möglich.',
  repair_closed: 'Diese Reparatur ist abgeschlossen, daher lässt sich der Bericht nicht ändern.',
  estimate_changed:
    'Das ist nicht der aktuelle Kostenvoranschlag. Prüfen Sie den Betrag und antworten Sie erneut.',
  estimate_approved:
    'Dieser Kostenvoranschlag ist schon freigegeben. Senden Sie eine Nachricht, falls sich etwas geändert hat.',
  service_needed: 'Wählen Sie eine Leistung.',
  photo_too_large: 'Ein Foto darf höchstens {{megabytes}} MB und {{megapixels}} Megapixel haben.',
  photo_not_jpeg: 'Ein Foto muss ein JPEG sein.',
  photo_damaged: 'Das Foto ist beschädigt oder unvollständig. Wählen Sie ein anderes.',
  photo_missing: 'Dieses Foto liegt uns nicht vor. Hängen Sie es erneut an.',
  wait_range: 'Ein Aufruf wartet 0 bis {{count}} Sekunden.',
  read_mark_limit: 'Markieren Sie höchstens {{count}} Reparaturen auf einmal.',
  message_needed: 'Schreiben Sie eine Nachricht.',
  photo_path_format: 'Verwenden Sie einen Pfad, den POST /photos geliefert hat.',
  photo_limit: 'Hängen Sie höchstens {{count}} Fotos an.',
  unsent_photo_limit: 'Mehr als {{limit}} nicht gesendete Fotos sind nicht möglich. $t(retry)',
  upload_format: 'Senden Sie multipart/form-data mit je einem Feld „id“ und „photo“.',
  photo_id_needed: 'Geben Sie dem Foto eine UUID.',
  photo_file_needed: 'Hängen Sie das Foto als Datei an.',
  upload_limit: 'Senden Sie höchstens {{count}} Fotos auf einmal.',
} as const;
