export const thread = {
  title: 'メッセージ',
  empty: {
    customer: 'メッセージはまだありません。この修理について、お気軽に店舗にご質問ください。',
    staff: 'メッセージはまだありません。ここに書いた内容はお客様に届きます。',
    unconfirmed: '前回の確認時にはメッセージはありませんでした。',
  },
  compose: { customer: '店舗にメッセージ', staff: 'お客様にメッセージ' },
  send: '送信',
  earlier: '以前のメッセージを表示',
  marks: { pending: '送信待ち', refused: '送信失敗', sent: '送信済み', read: '既読' },
  discard: '破棄',
  discardQuestion: 'このメッセージを破棄しますか？',
  discardHelp: '送信されておらず、元に戻すことはできません。',
  keep: '残す',
};

export const unsent = {
  refused: {
    booking: '{{name}}への予約を送信できませんでした',
    message: '{{name}}についてのメッセージを送信できませんでした',
    closedRepair: '終了した修理へのメッセージを送信できませんでした',
  },
  bookings_other: '未送信の予約が{{count}}件あります',
  messages_other: '未送信のメッセージが{{count}}件あります',
  lostAtSignOut_other: 'ログアウトすると完全に削除されます。',
};
