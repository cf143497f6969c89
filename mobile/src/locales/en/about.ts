export const about = {
  title: 'About',
  support: 'Contact support',
  supportSubject: 'Help with Mendlane',
  version: 'Version {{version}}',
};

export const appUpdate = {
  title: 'Update Mendlane to carry on',
  text: 'This version is no longer supported. Updating keeps your repairs, and any booking or message that hasn’t been sent.',
  from: {
    appStore: 'Update in the App Store',
    googlePlay: 'Update on Google Play',
    reload: 'Reload to update',
  },
  kept_one: 'It’s safe on this device while you update.',
  kept_other: 'They’re safe on this device while you update.',
  noStore: 'The store didn’t open. Find Mendlane there to update it.',
};

export const credits = {
  title: 'Credits',
  places: 'Maps and places',
  geoNames: { name: 'GeoNames', use: 'Towns and postcodes, adapted. CC\u00a0BY\u00a04.0' },
  openStreetMap: { name: '© OpenStreetMap contributors', use: 'Seas and lakes. ODbL' },
  naturalEarth: { name: 'Natural Earth', use: 'Borders. Public domain' },
  aggData: { name: 'AggData', use: 'Canadian postcodes' },
  proctor: { name: 'Matthew Proctor and contributors', use: 'Australian postcodes' },
  esosedi: { name: 'esosedi', use: 'Regions’ local names. MIT License' },
  japanPost: { name: 'Japan Post', use: 'Japanese place names' },
  look: 'Type and icons',
  jakarta: { name: 'Plus Jakarta Sans', use: 'By Tokotype. SIL Open Font License' },
  noto: { name: 'Noto Sans', use: 'In PDFs. SIL Open Font License' },
  ionicons: { name: 'Ionicons', use: 'By Ionic. MIT License' },
};
