export const about = {
  title: 'About',
  support: 'Contact support',
  supportSubject: 'Help with Mendlane',
  version: 'Version {{version}}',
};

export const credits = {
  title: 'Credits',
  places: 'Maps and places',
  geoNames: { name: 'GeoNames', use: 'Towns and postcodes, adapted. CC\u00a0BY\u00a04.0' },
  openStreetMap: { name: '© OpenStreetMap contributors', use: 'Seas and lakes. ODbL' },
  naturalEarth: { name: 'Natural Earth', use: 'Borders. Public domain' },
  aggData: { name: 'AggData', use: 'Canadian postcodes' },
  proctor: { name: 'Matthew Proctor and contributors', use: 'Australian postcodes' },
  look: 'Type and icons',
  jakarta: { name: 'Plus Jakarta Sans', use: 'By Tokotype. SIL Open Font License' },
  noto: { name: 'Noto Sans', use: 'In PDFs. SIL Open Font License' },
  ionicons: { name: 'Ionicons', use: 'By Ionic. MIT License' },
};
