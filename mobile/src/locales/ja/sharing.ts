export const sharing = {
  action: '履歴を共有',
  actionHelp: '購入希望者に、リンク、QRコード、PDFで渡せます。',
  title: '履歴を共有',
  preview: '購入希望者にはこう表示されます',
  previewHelp: '名前、料金、メッセージ、写真は含まれません。リンクを知っている人は誰でも開けます。',
  showNotes: '作業内容と部品名を表示',
  showNotesOf: '{{reference}}の作業内容と部品名を表示',
  make: 'リンクを作成',
  makeAnother: '別のリンクを作成',
  makeHelp: '{{days}}日間有効で、いつでも無効にできます。',
  needsConnection: 'リンクの作成には接続が必要です。',
  links: '作成したリンク',
  made: '作成：{{date}}',
  until: '{{date}}まで有効',
  notes_zero: '作業内容は非表示',
  notes_other: '記録{{count}}件の作業内容を表示',
  link: {
    title: '購入希望者向けのリンク',
    code: 'リンクのQRコード',
    send: 'リンクを共有',
    subject: '{{device}}の修理履歴',
    pdf: '履歴をPDFで保存',
    pdfName: '{{device}} 修理履歴.pdf',
  },
  revoke: {
    action: 'リンクを無効にする',
    question: 'このリンクを無効にしますか？',
    help: 'リンクはすぐに使えなくなります。このリンクで保存したPDFのQRコードも同様です。',
    keep: '残す',
    done: 'リンクを無効にしました',
  },
};

export const addedRepair = {
  section: 'Mendlane以外での修理',
  add: 'Mendlane以外での修理を追加',
  edit: '修理を編集',
  help: '履歴を共有した相手には、「所有者が追加」と表示されます。',
  fields: {
    services: '修理した箇所',
    date: '修理日',
    shopName: '修理した店舗・人',
    summary: '作業内容',
    photoPaths: '写真',
  },
  receiptHint: '領収書を追加できます。ほかの人には表示されません。',
  photos_other: '写真{{count}}枚',
  remove: {
    action: '修理を削除',
    question: 'この修理を削除しますか？',
    help: '写真とともに、機器の履歴から削除されます。',
    keep: '削除しない',
    done: '修理を削除しました',
  },
};

export const serialCheck = {
  title: 'シリアル番号が予約時と異なります',
  customer: '店舗が本体で確認した番号は {{read}}、ご申告の番号は {{booked}} です。',
  staff: '本体の番号は {{read}}、お客様の申告は {{booked}} です。お客様にも表示されます。',
  typing: 'お客様の申告は {{booked}} です。番号が異なることがお客様に通知されます。',
  adopt: '店舗が確認した番号を登録',
};
