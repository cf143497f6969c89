export const account = {
  signed_out: 'Melden Sie sich an, um fortzufahren.',
  wrong_code:
    'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
  code_used_up:
    'Der Code gilt nach zu vielen Fehlversuchen nicht mehr. Fordern Sie einen neuen an.',
  session_ended_elsewhere: 'Dieses Gerät wurde von einem Ihrer anderen Geräte aus abgemeldet.',
  session_lapsed: 'Dieses Gerät wurde nach {{days}} Tagen ohne Nutzung abgemeldet.',
  session_displaced:
    'Dieses Gerät wurde abgemeldet, weil Sie seitdem {{limit}} andere genutzt haben.',
  session_borrowed_over:
    'An einem fremden Computer werden Sie nach {{minutes}} Minuten ohne Nutzung abgemeldet, spätestens aber nach {{hours}} Stunden.',
  same_address: 'Das ist bereits Ihre Adresse.',
  address_taken: 'Zu dieser Adresse gibt es schon ein Mendlane-Konto. Verwenden Sie eine andere.',
  address_from_borrowed: 'An einem fremden Computer lässt sich Ihre Adresse nicht ändern.',
  account_deleted: 'Dieses Gerät wurde abgemeldet, weil das Konto gelöscht wurde.',
  role_fixed:
    'Sobald Sie eine Reparatur oder eine Werkstatt haben, lässt sich die Kontoart nicht mehr ändern.',
  code_format: 'Geben Sie die {{count}} Ziffern aus der E-Mail ein.',
  name_needed: 'Geben Sie Ihren Namen ein.',
  code_just_sent: 'Gerade eben wurde ein Code gesendet. $t(retry)',
  codes_to_address: 'An diese Adresse wurden zu viele Codes gesendet. $t(retry)',
  codes_from_network: 'Aus diesem Netzwerk wurden zu viele Codes angefordert. $t(retry)',
  guesses_at_address: 'Zu viele falsche Codes. $t(retry)',
  guesses_from_network: 'Aus diesem Netzwerk kamen zu viele falsche Codes. $t(retry)',
  deletion_changed:
    'Die Folgen haben sich geändert, daher wurde nichts gelöscht. Lesen Sie sie bitte noch einmal.',
  download_limit: 'Sie können Ihre Daten {{limit}}-mal pro Stunde herunterladen. $t(retry)',
} as const;
