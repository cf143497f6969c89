export const about = {
  title: 'Über Mendlane',
  support: 'Support kontaktieren',
  supportSubject: 'Hilfe zu Mendlane',
  version: 'Version {{version}}',
};

export const appUpdate = {
  title: 'Bitte aktualisieren Sie Mendlane',
  text: 'Diese Version wird nicht mehr unterstützt. Ihre Reparaturen bleiben beim Update erhalten, ebenso nicht gesendete Buchungen und Nachrichten.',
  from: {
    appStore: 'Update im App Store',
    googlePlay: 'Update bei Google Play',
    reload: 'Zum Update neu laden',
  },
  kept_one: 'Sie bleibt beim Update auf diesem Gerät gespeichert.',
  kept_other: 'Sie bleiben beim Update auf diesem Gerät gespeichert.',
  noStore:
    'Der Store ließ sich nicht öffnen. Suchen Sie dort nach Mendlane, um die App zu aktualisieren.',
};

export const credits = {
  title: 'Quellen',
  places: 'Karten und Orte',
  geoNames: { name: 'GeoNames', use: 'Orte und Postleitzahlen, bearbeitet. CC\u00a0BY\u00a04.0' },
  openStreetMap: { name: '© OpenStreetMap-Mitwirkende', use: 'Meere und Seen. ODbL' },
  naturalEarth: { name: 'Natural Earth', use: 'Grenzen. Gemeinfrei' },
  aggData: { name: 'AggData', use: 'Kanadische Postleitzahlen' },
  proctor: { name: 'Matthew Proctor und Mitwirkende', use: 'Australische Postleitzahlen' },
  esosedi: { name: 'esosedi', use: 'Regionsnamen in Landessprache. MIT-Lizenz' },
  japanPost: { name: 'Japan Post', use: 'Japanische Ortsnamen' },
  look: 'Schrift und Symbole',
  jakarta: { name: 'Plus Jakarta Sans', use: 'Von Tokotype. SIL Open Font License' },
  noto: { name: 'Noto Sans', use: 'In PDFs. SIL Open Font License' },
  ionicons: { name: 'Ionicons', use: 'Von Ionic. MIT-Lizenz' },
};
