const NEVER_SHARE =
  'お心当たりがない場合は、このメールを破棄してください。コードは誰にも教えないでください。修理店がお尋ねすることもありません。';

export const signInMail = {
  code: {
    subject: '{{code}} はMendlaneのログイン確認コードです',
    heading: 'ログイン用の確認コード',
    body: 'このコードをMendlaneに入力してください。{{minutes}}分間、1回のみ有効です。',
    footnote: NEVER_SHARE,
  },
  locked: {
    subject: 'このMendlaneアカウントにはログインできません',
    heading: 'このアカウントは削除されています',
    body: '削除したアカウントにはログインできません。データは削除から{{days}}日後（店舗が機器をお預かり中の場合は最長{{latestDays}}日後）に消去されます。その後は、このアドレスで新しいアカウントを作成できます。',
    footnote: 'ログインにお心当たりがない場合は、このメールを破棄してください。',
  },
} as const;

export const emailChangeMail = {
  code: {
    subject: '{{code}} はMendlaneのアドレス変更の確認コードです',
    heading: '新しいメールアドレスの確認',
    body: 'このコードをMendlaneに入力すると、アカウントのメールアドレスがこのアドレスに変わります。{{minutes}}分間、1回のみ有効です。',
    footnote: NEVER_SHARE,
  },
  taken: {
    subject: 'このアドレスはすでにMendlaneに登録されています',
    heading: 'このアドレスは使用中です',
    body: '別のMendlaneアカウントのメールアドレスをこのアドレスに変える操作がありましたが、すでに登録済みのため、何も変更されていません。2つのアカウントは統合できません。また、削除したアカウントのアドレスは、データが消去されるまで使えません。',
    footnote:
      'お心当たりがない場合は、このメールを破棄してください。操作した人に、あなたのアカウントのことは伝えていません。',
  },
  notice: {
    subject: 'Mendlaneのメールアドレスが変更されました',
    heading: 'メールアドレスが変更されました',
    body: 'Mendlaneアカウントのメールアドレスが {{email}} に変更されました。確認コードやお知らせは新しいアドレスに届き、このアドレスではログインできなくなります。',
    footnote:
      'お心当たりがない場合は、ログイン中の端末でマイページを開き、ほかの端末をログアウトさせてからアドレスを元に戻してください。または {{support}} までご連絡ください。',
  },
} as const;

export const deletionMail = {
  confirmation: {
    subject: 'Mendlaneアカウントを削除しました',
    heading: 'アカウントを削除しました',
    body: 'すべての端末からログアウトしました。このアカウントには今後ログインできません。',
    erasure: '個人データは{{days}}日後に消去されます。',
    erasureWaits:
      '店舗が機器をお預かりしている間は、個人データの消去を保留します（最長{{latestDays}}日間）。',
    keep: '店舗での受け取りに必要な情報を記載していますので、このメールは保管してください。',
    footnote:
      '消去後は、このアドレスで新しいアカウントを作成できます。お心当たりがない場合は {{support}} までご連絡ください。',
  },
  shopClosed: {
    subject: '【店舗が閉店しました】{{device}} · {{reference}}',
    heading: '店舗が閉店しました',
    body: '{{device}}をお預かり中の{{shop}}が、Mendlaneの利用を終了しました。アプリのメッセージは読まれないため、電話またはご来店で機器の返却を依頼してください。',
    footnote: '店舗と連絡がつかない場合は {{support}} までご連絡ください。',
  },
} as const;

export const suspensionMail = {
  imposed: {
    subject: 'Mendlaneでの新規予約を停止しました',
    heading: '新規予約を停止しています',
    body: 'お使いのアカウントからの新規予約を停止しました。進行中の修理はそのまま続き、記録も引き続きご覧いただけます。',
    footnote: 'お心当たりがない場合は {{support}} までご連絡ください。',
  },
  lifted: {
    subject: 'Mendlaneで再び予約できるようになりました',
    heading: '予約できるようになりました',
    body: 'アカウントの利用停止を解除しました。',
    footnote: 'ご不明な点は {{support}} までお問い合わせください。',
  },
} as const;
