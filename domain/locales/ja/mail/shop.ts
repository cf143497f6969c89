const toOwner = {
  eyebrow: '{{shop}}',
  button: '店舗を開く',
  footnote:
    'このメールは、{{shop}}のオーナーの方にお送りしています。ご不明な点は {{support}} までお問い合わせください。',
} as const;

export const approvalMail = {
  review: {
    subject: '新規店舗の審査依頼 · {{shop}}',
    heading: '承認待ちの店舗があります',
    body: "データベースコンソールで次の文を実行して承認するまで、お客様には表示されません： update shops set approved = true where id = '{{shopId}}';",
    footnote:
      '店舗情報はオーナーの入力のままで、確認済みなのはメールアドレスのみです。承認すると、すぐにオーナーに通知されます。',
  },
  approved: {
    ...toOwner,
    subject: '店舗が承認されました',
    heading: '予約の受付が始まりました',
    body: 'お客様がMendlaneで{{shop}}を検索し、修理を予約できるようになりました。届いた依頼は「依頼」タブに表示されます。',
  },
  turnedDown: {
    ...toOwner,
    subject: '店舗は承認されませんでした',
    heading: '店舗の掲載を見送りました',
    body: '審査の結果、{{shop}}の承認を見送りました。検索には表示されず、予約も受けられません。理由の確認や再審査のご希望は {{support}} までご連絡ください。',
  },
  suspended: {
    ...toOwner,
    subject: '店舗の掲載を停止しました',
    heading: '承認が取り消されました',
    body: '{{shop}}は検索に表示されなくなり、新規の予約も受けられません。進行中の修理はそのまま続き、記録も残ります。理由の確認や再掲載のご希望は {{support}} までご連絡ください。',
  },
} as const;
