export const about = {
  title: 'アプリについて',
  support: 'お問い合わせ',
  supportSubject: 'Mendlaneについてのお問い合わせ',
  version: 'バージョン {{version}}',
};

export const appUpdate = {
  title: 'アップデートが必要です',
  text: 'このバージョンのサポートは終了しました。アップデートしても、修理の情報や未送信の予約・メッセージは残ります。',
  from: {
    appStore: 'App Storeでアップデート',
    googlePlay: 'Google Playでアップデート',
    reload: '再読み込みしてアップデート',
  },
  kept_other: 'アップデート中も、この端末に保存されています。',
  noStore: 'ストアを開けませんでした。ストアでMendlaneを検索してアップデートしてください。',
};

export const credits = {
  title: 'クレジット',
  places: '地図と地名',
  geoNames: { name: 'GeoNames', use: '市区町村と郵便番号（改変あり）。CC\u00a0BY\u00a04.0' },
  openStreetMap: { name: '© OpenStreetMap contributors', use: '海と湖。ODbL' },
  naturalEarth: { name: 'Natural Earth', use: '国境。パブリックドメイン' },
  aggData: { name: 'AggData', use: 'カナダの郵便番号' },
  proctor: { name: 'Matthew Proctorと協力者', use: 'オーストラリアの郵便番号' },
  esosedi: { name: 'esosedi', use: '地域の現地名。MIT License' },
  japanPost: { name: '日本郵便', use: '日本の地名' },
  look: '書体とアイコン',
  jakarta: { name: 'Plus Jakarta Sans', use: 'Tokotype制作。SIL Open Font License' },
  noto: { name: 'Noto Sans', use: 'PDFで使用。SIL Open Font License' },
  ionicons: { name: 'Ionicons', use: 'Ionic制作。MIT License' },
};
