export const print = {
  title: '印刷',
  menu: '印刷',
  needsConnection: '印刷には接続が必要です。',
  saved: 'PDFで保存しました。開いて印刷してください。',
  paper: {
    title: '預かり証の用紙',
    help: 'この端末に保存されます',
    sheet: 'A4・レター',
    roll: '80 mmロール紙',
  },
  slip: {
    title: '預かり証',
    help: 'お客様用。修理規約と、修理状況のQRコード付き',
    action: '預かり証を印刷',
    file: '預かり証 {{reference}}',
    failed: '預かり証を印刷できませんでした。修理の画面の「印刷」からやり直してください。',
  },
  tag: {
    title: '管理タグ',
    help: '62 mmのラベル。スキャンするとこの修理が開きます',
    action: '管理タグを印刷',
    file: '管理タグ {{reference}}',
  },
  poster: {
    action: 'ポスターを印刷',
    help: '店舗ページのQRコード付き',
    unapproved: 'QRコードは店舗の承認後に使えます',
    file: '{{shop}} ポスター',
  },
} as const;

export const receipt = {
  save: '領収書を保存',
  print: '領収書を印刷',
  file: '領収書 {{number}} {{reference}}',
} as const;

export const scan = {
  title: '管理タグをスキャン',
  help: '管理タグか預かり証にカメラを向けてください。',
  reference: 'または受付番号を入力',
  referenceHint: 'USBやBluetoothのスキャナーでも入力できます。',
  open: '修理を開く',
  closeFirst: 'この画面を閉じてから、もう一度スキャンしてください。',
  notFound: '修理が見つかりません',
  home: '最初の画面へ',
  camera: {
    denied: {
      title: 'カメラが許可されていません',
      text: '設定でMendlaneにカメラを許可するか、下に受付番号を入力してください。',
    },
    unavailable: {
      title: 'カメラを起動できませんでした',
      text: 'カメラがないか、ほかのアプリが使用中の可能性があります。下に受付番号を入力できます。',
    },
    retry: 'カメラをもう一度起動',
  },
} as const;
