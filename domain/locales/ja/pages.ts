export const page = { title: '{{heading}} · Mendlane', failed: '処理できませんでした' } as const;

export const splash = {
  description: '電子機器の修理店を探して予約。修理の進み具合を確認し、記録を残せます。',
  noScript: 'MendlaneにはJavaScriptが必要です。有効にして、ページを再読み込みしてください。',
  slow: '表示されない場合は再読み込み',
} as const;

const STILL_SENT =
  'ログイン用の確認コードとアカウントに関するご連絡は、引き続きメールでお送りします。';

export const unsubscribe = {
  eyebrow: 'メール設定',
  action: 'メール通知を停止',
  profile: 'マイページを開く',
  on: {
    heading: 'メール通知を停止しますか？',
    body: '回答が必要なときや作業が完了したときも含め、修理に関するメールが届かなくなります。お知らせは引き続きアプリで確認できます。',
    note: STILL_SENT,
  },
  off: {
    heading: 'メール通知を停止しました',
    body: 'お知らせは引き続きアプリで確認できます。メール通知はマイページから再開できます。',
    note: STILL_SENT,
  },
  unknown: {
    heading: 'このリンクは使えません',
    body: 'リンクが途中で切れているか、古くなっている可能性があります。設定は変更されていません。',
    note: 'メール通知はマイページから停止できます。',
  },
} as const;
