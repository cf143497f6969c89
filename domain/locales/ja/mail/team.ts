const TURN_OFF = 'メール通知はマイページから停止できます。';

export const teamMail = {
  unnamedOwner: 'オーナー',
  invite: {
    subject: 'Mendlaneで{{shop}}のチームに招待されました',
    heading: 'チームへの招待',
    body: '{{name}}さんから、Mendlaneでこの店舗の修理を担当するチームに招待されました。参加するには、{{days}}日以内にこのメールアドレスでログインしてください。',
    button: '招待を見る',
    footnote:
      'この店舗にお心当たりがない場合は、このメールを破棄してください。参加しない限り、何も起こりません。',
  },
  owner: {
    subject: 'Mendlaneで{{shop}}のオーナーになりました',
    heading: '店舗を引き継ぎました',
    body: '{{shop}}があなたに引き継がれ、店舗情報、営業時間、チームを変更できるようになりました。店舗名と電話番号が前のオーナー個人のものになっていないか、ご確認ください。',
    button: '店舗を確認する',
    footnote: 'このメールは、メール通知の設定にかかわらず、新しいオーナーの方にお送りしています。',
  },
  joined: {
    subject: '{{name}}さんが{{shop}}に参加しました',
    heading: 'メンバーが増えました',
    body: '{{name}}さんが招待を承諾し、店舗の修理を確認・担当できるようになりました。',
    button: 'チームを見る',
    footnote: TURN_OFF,
  },
  left: {
    subject: '{{name}}さんが{{shop}}のチームを抜けました',
    heading: 'メンバーがチームを抜けました',
    body: '{{name}}さんがチームを抜け、店舗の修理を見られなくなりました。これまでに入力した内容は残ります。',
    button: 'チームを見る',
    footnote: TURN_OFF,
  },
  removed: {
    subject: '{{shop}}のチームへの登録が解除されました',
    heading: 'チームへの登録が解除されました',
    body: '{{shop}}のオーナーが、Mendlaneのチームからあなたの登録を解除しました。担当した作業には名前が残り、アカウントも引き続き使えます。お心当たりがない場合は、オーナーに再度の招待を依頼してください。',
    footnote: TURN_OFF,
  },
} as const;
