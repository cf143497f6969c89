export const deletion = {
  title: 'Meine Daten löschen',
  help: 'Konto endgültig schließen',
  heading: 'Mendlane-Konto und Daten löschen',
  signInHelp:
    'Melden Sie sich zuerst mit der E-Mail-Adresse des Kontos an, damit wir wissen, dass Sie es sind. Gelöscht wird erst nach Ihrer Bestätigung.',
  signIn: 'Anmelden und fortfahren',
  final: 'Das lässt sich nicht rückgängig machen',
  finalHelp: 'Das Konto für {{email}} wird endgültig geschlossen.',
  whatHappens: 'Was passiert',
  terms: {
    locked: {
      title: 'Ihr Konto wird sofort gesperrt',
      text: 'Sie werden überall abgemeldet und können sich nicht mehr anmelden. Buchungen für noch nicht abgegebene Geräte werden storniert, Ihre Bewertungen werden entfernt, und nicht Gesendetes wird verworfen.',
    },
    erased: {
      title: 'Ihre Daten werden nach {{days}} Tagen gelöscht',
      text: 'Das betrifft Name, E-Mail-Adresse, Telefonnummer und gespeicherte Geräte, dazu Seriennummern, Fotos, Nachrichten und alles, was Sie zu Ihren Reparaturen geschrieben haben. Ist Ihr Gerät noch in einer Werkstatt, warten wir damit, aber höchstens bis Tag {{latestDays}}.',
    },
    kept: {
      title: 'Werkstätten behalten einen Bericht ohne Ihren Namen',
      text: 'Er zeigt Art, Marke und Modell des Geräts, den Verlauf, die Arbeiten und den Preis. Falls Sie in einer Werkstatt gearbeitet haben, bleibt auch, was Sie für sie geschrieben haben.',
    },
  },
  atShop: 'Noch in einer Werkstatt',
  atShopHelp_one:
    'Sie können das Gerät noch abholen, erfahren aber nichts Neues mehr. Den Abholcode senden wir Ihnen per E-Mail.',
  atShopHelp_other:
    'Sie können die Geräte noch abholen, erfahren aber nichts Neues mehr. Die Abholcodes senden wir Ihnen per E-Mail.',
  cancelled: 'Wird storniert',
  warranties: 'Noch mit Garantie',
  warrantyUntil: 'Bis {{date}}',
  warrantiesHelp_one:
    'In der App können Sie dann keinen Garantiefall mehr melden. Speichern Sie den Bericht vorher als PDF, um ihn der Werkstatt zu zeigen.',
  warrantiesHelp_other:
    'In der App können Sie dann keinen Garantiefall mehr melden. Speichern Sie die Berichte vorher als PDF, um sie den Werkstätten zu zeigen.',
  lost: 'Sie verlieren',
  records_one: '{{count}} Servicebericht',
  records_other: '{{count}} Serviceberichte',
  recordsHelp: 'Ihre Historie lässt sich nicht in ein neues Konto übertragen.',
  savedDevices_one: '{{count}} gespeichertes Gerät',
  savedDevices_other: '{{count}} gespeicherte Geräte',
  savedDevicesHelp: 'Auch die Seriennummern werden gelöscht.',
  changed: 'Gerade hat sich etwas geändert',
  changedHelp: 'Noch ist nichts gelöscht. Lesen Sie die Liste erneut, bevor Sie fortfahren.',
  code: 'Abholcode {{pickupCode}}',
  shop: {
    title: 'Ihre Werkstatt',
    stays: {
      title: 'Sie verlassen {{name}}',
      text: 'Die Werkstatt und ihre Reparaturen laufen ohne Sie weiter.',
    },
    passes: {
      title: '{{name}} geht an {{heirName}}',
      text: 'Diese Person ist am längsten im Team. Soll es jemand anderes sein, übergeben Sie die Werkstatt vorher unter „Team“.',
    },
    closes: {
      title: '{{name}} wird geschlossen',
      text: 'Sonst ist niemand im Team. Kunden können die Werkstatt daher nicht mehr finden oder buchen.',
    },
    unknown: {
      title: 'Sie verlassen {{name}}',
      text: 'Aktualisieren Sie zuerst Mendlane, um zu sehen, was mit der Werkstatt geschieht.',
    },
    requests_one: '{{count}} Buchung wird abgesagt',
    requests_other: '{{count}} Buchungen werden abgesagt',
    requestsHelp: 'Wir informieren jeden Kunden.',
    devices_one: 'Sie haben noch {{count}} Kundengerät',
    devices_other: 'Sie haben noch {{count}} Kundengeräte',
    devicesHelp_one:
      'Bitte geben Sie es vorher zurück. Danach kann niemand mehr die Reparatur bearbeiten, und sie wird an Tag {{latestDays}} storniert.',
    devicesHelp_other:
      'Bitte geben Sie sie vorher zurück. Danach kann niemand mehr die Reparaturen bearbeiten, und sie werden an Tag {{latestDays}} storniert.',
    invites_one: '{{count}} Einladung wird widerrufen',
    invites_other: '{{count}} Einladungen werden widerrufen',
    invitesHelp: 'Tritt vorher jemand bei, geht die Werkstatt an diese Person und bleibt bestehen.',
    records_one: 'Mit der Werkstatt endet der Zugriff auf {{count}} Bericht',
    records_other: 'Mit der Werkstatt endet der Zugriff auf {{count}} Berichte',
    recordsHelp:
      'Kunden behalten ihre eigenen. Für Ihre Buchhaltung exportieren Sie sie vorher unter „Berichte“.',
    ownPhone: 'Die Nummer der Werkstatt ist auch Ihre',
    ownPhoneHelp:
      'Sie verschwindet mit Ihren Daten von der Seite der Werkstatt, sofern der neue Inhaber sie nicht als Nummer der Werkstatt bestätigt. Ändern Sie sie sicherheitshalber vorher.',
  },
  downloadFirst: 'Vorher eine Kopie sichern',
  keep: 'Konto behalten',
  question: 'Ihre Daten löschen?',
  word: 'LÖSCHEN',
  typeWord: 'Zur Bestätigung {{word}} eingeben',
  wrongWord: 'Geben Sie das Wort {{word}} ein, um fortzufahren.',
};

export const farewell = {
  title: 'Ihr Konto ist geschlossen',
  text: 'Sie sind überall abgemeldet, und auf diesem Gerät ist nichts mehr gespeichert. Danke, dass Sie Mendlane genutzt haben.',
  next: 'So geht es weiter',
  mail: 'Eine Bestätigung ist unterwegs',
  mailHelp: 'Bewahren Sie die E-Mail als Nachweis auf.',
  erasedOn: 'Ihre Daten werden am {{date}} gelöscht',
  erasedBy: 'Ihre Daten werden bis zum {{date}} gelöscht',
  erasedHelp: 'Danach können Sie mit derselben Adresse ein neues, leeres Konto eröffnen.',
  done: 'Fertig',
  unconfirmed: 'Wir konnten die Löschung nicht bestätigen',
  unconfirmedHelp:
    'Sie sind abgemeldet, und auf diesem Gerät ist nichts mehr gespeichert. Hat die Löschung geklappt, ist eine E-Mail unterwegs. Kommt keine, melden Sie sich an und versuchen Sie es erneut.',
};
