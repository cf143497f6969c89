export const historyPage = {
  readOnly: 'Nicht änderbar',
  check: {
    label: 'Seriennummer des Geräts eingeben',
    action: 'Prüfen',
    blank: {
      title: 'Geben Sie zuerst die Seriennummer ein',
      text: 'Sie steht in den Einstellungen des Geräts oder auf dem Gehäuse.',
    },
    read: { title: 'Die Seriennummer stimmt', text: 'Eine Werkstatt hat sie am Gerät abgelesen.' },
    typed: {
      title: 'Die Seriennummer entspricht der Angabe des Besitzers',
      text: 'Keine Werkstatt hat sie am Gerät abgelesen.',
    },
    earlier: {
      title: 'Diese Seriennummer steht nur in einem Teil der Berichte',
      text: 'Der Besitzer hat für das Gerät eine andere gespeichert. Fragen Sie nach dem Grund.',
    },
    other: {
      title: 'Die Seriennummer stimmt nicht überein',
      text: 'Prüfen Sie Ihre Eingabe. Ist sie richtig, gehört diese Historie zu einem anderen Gerät.',
    },
    limited: 'Die Seriennummer wurde nicht geprüft',
  },
  expires: 'Dieser Link gilt bis zum {{date}}, sofern der Besitzer ihn nicht vorher widerruft.',
  ended: {
    heading: 'Dieser Link gilt nicht mehr',
    body: 'Ein Link zur Servicehistorie gilt {{days}} Tage, und der Besitzer des Geräts kann ihn vorher widerrufen. Bitten Sie um einen neuen.',
    note: 'Falls Sie den Link gerade erst bekommen haben, prüfen Sie, ob er vollständig kopiert wurde.',
  },
} as const;

export const historyPdf = {
  marks: 'Bitte beachten',
  check: 'Dieses Dokument prüfen',
  scan: 'Scannen Sie den Code, um dieselbe Historie auf Mendlane zu sehen und die Seriennummer zu prüfen. Vertrauen Sie dieser Seite nur, wenn beide übereinstimmen. Der Link gilt bis zum {{date}}.',
  noLink:
    'Diese Kopie hat keinen Prüfcode. Bitten Sie den Besitzer, die Historie über Mendlane zu teilen.',
} as const;
