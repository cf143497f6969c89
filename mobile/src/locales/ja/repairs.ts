export const repairs = {
  tab: '修理',
  groups: { needsYou: '対応が必要', atTheShop: 'お預かり中', upcoming: '持ち込み前' },
  empty: '進行中の修理はありません。店舗を探して予約しましょう。',
  findShop: '店舗を探す',
  updated: '更新：{{age}}',
  answer: '店舗に回答する',
  pickupCode: '受け取りコード {{code}}',
  awaitingShop: '店舗の回答待ち',
};

export const repair = {
  title: '修理',
  stages: { booked: '予約', checkedIn: 'お預かり', repair: '修理', ready: '作業完了' },
  shopClosed: {
    title: 'この店舗は閉店しました',
    text: 'この店舗はMendlaneの利用を終了しました。電話またはご来店で機器の返却を依頼してください。受け取りコードは {{code}} です。',
  },
  infoNeeded: {
    title: '店舗から質問が届いています',
    reply: '返信する',
    answered: 'ご回答ありがとうございます',
    answeredText: '回答は店舗に届きました。作業の再開をお待ちください。',
  },
  ready: {
    title: 'お受け取りいただけます',
    text: '受け取りの際に、このコードを店舗にお伝えください。',
  },
  sent: {
    title: '依頼を送信しました',
    text: '{{shop}}が持ち込み日時を確定すると、ここに表示されます。',
  },
  beforeYouGo: {
    title: 'ご来店の前に',
    backUp: {
      title: 'データをバックアップ',
      text: '修理によっては、データが消えることがあります。',
    },
    signOut: {
      title: '各アカウントからログアウト',
      text: 'アクティベーションロックも解除してください。',
    },
    passcode: {
      title: 'パスコードは送らない',
      text: '必要な場合は、店頭でご自身でロックを解除してください。',
    },
  },
  elsewhere: {
    action: 'ほかの店舗に依頼',
    title: 'まだ回答がありません',
    text: '{{shop}}からまだ回答がありません。このまま待つことも、ほかの店舗に依頼することもできます。',
    question: '先にこの依頼をキャンセルしますか？',
    help: '予約が重ならないよう、{{shop}}への依頼をキャンセルします。機器、症状、写真は引き継がれます。',
    keep: 'このまま待つ',
    confirm: 'キャンセルする',
    ready: '店舗を選んでください。内容は入力済みです。',
    photosLeft: '店舗を選んでください。一部の写真は追加し直す必要があります。',
  },
  intakePhotos: 'お預かり時の写真',
  collectAt: '受け取り場所',
  needsConnection: '予約の変更には接続が必要です。',
  earlierEvents: '以前の経過{{total}}件を表示',
  fewerEvents: '折りたたむ',
  readyByRemoved: '未定',
  details: '詳細',
  serial: 'シリアル番号',
  preferredSlot: '持ち込み希望日時',
  confirmedSlot: '持ち込み日時',
  timeline: '経過',
  eventSlot: '持ち込み {{slot}}',
  eventEstimate: '見積もり {{amount}}',
  cancel: {
    action: 'キャンセル',
    question: 'この修理をキャンセルしますか？',
    help: '店舗に通知され、予約は「履歴」に移動します。',
    keep: '予約を残す',
    confirm: 'キャンセルする',
    tooLate: 'キャンセルできませんでした',
    tooLateHelp:
      '{{shop}}が機器をお預かり済みのため、キャンセルされませんでした。返却をご希望の場合は、メッセージか電話で店舗にご連絡ください。',
  },
};
