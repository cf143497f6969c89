export const walkInMail = {
  link: {
    heading: '修理状況のご案内',
    body: '{{shop}}が{{device}}の修理を受け付けました。修理状況はアカウントなしで確認できます。リンク先からログインすると、店舗へのメッセージや記録の保管もできます。',
    button: '修理状況を見る',
  },
  offer: {
    heading: 'お客様の修理でしょうか',
    body: '{{shop}}が{{device}}の修理を受け付けました。アカウントに追加すると、お知らせの受信、店舗へのメッセージ、記録の保管ができます。',
    button: '修理を見る',
  },
  collected: {
    heading: 'お渡ししました',
    body: '{{shop}}で{{device}}のお渡しが完了しました。ログインすると、修理記録の保管やレビューの投稿ができます。',
    button: '記録を保管する',
  },
  footnote:
    'このメールは、{{shop}}がMendlaneでお客様の修理を受け付けたためお送りしています。お心当たりがない場合は、配信を停止できます。このメールに返信しても店舗には届きません。',
} as const;

export const tracking = {
  eyebrow: '受付番号 {{reference}}',
  status: 'ステータス',
  dropOff: '持ち込み日時',
  readyBy: '完了予定日',
  partsDue: '部品の入荷予定',
  waitingForParts: '修理に必要な部品の入荷を待っています。',
  estimate: '見積もり',
  due: 'お支払い額',
  progress: '修理状況',
  stages: { accepted: '予約', checked_in: 'お預かり', repairing: '修理', ready: '作業完了' },
  now: {
    submitted: 'ご依頼が店舗に届いています。',
    accepted: 'ご来店をお待ちしています。事前にデータをバックアップしてください。',
    checked_in: '機器をお預かりしました。まもなく確認を始めます。',
    diagnosing: '故障の原因を調べています。',
    info_needed: '店舗から質問があります。ログインして回答するか、店舗にご連絡ください。',
    repairing: '機器を修理しています。',
    ready: '機器をお受け取りいただけます。',
    collected: '機器のお渡しが完了しました。',
    cancelled: 'この修理はキャンセルされました。',
    declined: 'この修理は店舗でお受けできませんでした。',
  },
  answered: '店舗がご回答を記録しました。まもなく作業を再開します。',
  estimateOpen:
    '見積もりへのご回答をお待ちしています。ログインして回答するか、店舗にご連絡ください。',
  shopClosed:
    'この店舗はMendlaneの利用を終了したため、このページは更新されません。店舗に直接お問い合わせください。',
  call: '{{phone}}に電話',
  claim: {
    open: {
      button: 'ログインして回答・連絡する',
      note: 'ログインすると、この修理がMendlaneアカウントに追加され、このリンクは無効になります。メールアドレスだけで、無料で使えます。',
    },
    closed: {
      button: 'ログインして記録を保管する',
      note: 'ログインすると、この修理記録と保証がMendlaneアカウントに追加され、このリンクは無効になります。',
    },
  },
  ended: {
    heading: 'このリンクは無効になりました',
    body: 'このリンクからログインした場合、修理はアカウントに追加されています。',
    note: 'それ以外の場合は、店舗に新しいリンクを依頼してください。',
    button: 'Mendlaneを開く',
  },
} as const;

export const contactUnsubscribe = {
  on: {
    heading: 'メール通知を停止しますか？',
    body: '作業が完了したときも含め、{{shop}}が受け付けた修理に関するメールが届かなくなります。',
    note: '修理状況のリンクは引き続き使えます。',
  },
  off: {
    heading: 'メール通知を停止しました',
    body: '{{shop}}が受け付けた修理に関するメールは、今後お送りしません。',
    note: 'Mendlaneアカウントに追加した修理には、そのアカウントの設定が適用されます。',
  },
} as const;
