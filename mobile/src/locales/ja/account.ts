export const welcome = {
  find: {
    title: '頼れる修理店が、すぐ近くに',
    text: 'お使いの機器を直せる店舗と、営業時間や修理日数がひと目でわかります。',
    first: 'すぐ近く',
    second: '営業中',
  },
  follow: {
    title: '電話しなくても、状況がわかる',
    text: '予約は1分。受け取りまで進み具合を確認でき、店舗にメッセージも送れます。',
    first: '修理中',
    second: '受け取りOK',
  },
  keep: {
    title: '修理の記録を、ずっと手元に',
    text: '誰が、何を、いくらで直したか。必要なときにいつでも確認できます。',
    first: '閲覧専用',
    second: 'ずっと保管',
  },
  slide: '{{total}}枚中{{step}}枚目。次のスライドを表示',
  start: '店舗を探す',
};

export const signIn = {
  title: 'ログイン',
  emailQuestion: 'メールアドレスを入力',
  emailHelp: '確認コードをお送りします。初めての方も、同じコードでアカウントを作成できます。',
  email: 'メールアドレス',
  emailExample: 'name@example.com',
  noPassword: 'パスワードは不要です。お送りするのは修理に関するメールだけです。',
  sendCode: 'コードを送信',
  codeQuestion: 'メールをご確認ください',
  codeHelp: '{{email}} に送ったコードを入力してください。{{minutes}}分間有効です。',
  code: '確認コード',
  verify: 'ログイン',
  resend: 'コードを再送',
  resendIn: '再送まであと{{time}}',
  otherAddress: '別のメールアドレスを使う',
  resent: '新しいコードを送信しました',
  retryIn: '再試行まであと{{time}}',
  usedUp: {
    title: '入力回数の上限に達しました',
    text: '{{tries}}回間違えたため、このコードは無効になりました。コードを再送してください。',
  },
  ended: 'ログアウトしました',
  paused: {
    title: 'しばらくお待ちください',
    send: 'コードの送信が続いています。タイマーが終わると、再び送信できます。',
    verify: 'コードの入力の誤りが続いています。タイマーが終わると、再び入力できます。',
  },
};

export const role = {
  title: 'アカウント',
  question: 'ご利用の目的は？',
  help: '修理の予約や店舗の登録をするまでは変更できます。',
  customer: { title: '個人として使う', text: '店舗を探して修理を予約し、状況を確認します。' },
  staff: { title: '事業者として使う', text: '修理店を掲載して、依頼を管理します。' },
  name: 'あなたのお名前',
  nameHint: '修理でやり取りする相手に表示されます。',
};

export const profile = {
  title: 'マイページ',
  customer: '個人',
  staff: '事業者',
  details: '登録情報',
  name: '名前',
  phone: '電話番号',
  phoneHint: '予約した店舗にのみ表示されます。',
  account: 'アカウント',
  switchTo: { customer: '個人アカウントに切り替える', staff: '事業者アカウントに切り替える' },
  switchHint: '修理や店舗を登録するまで変更できます',
  signOut: 'ログアウト',
  signOutQuestion: 'ログアウトしますか？',
  signOutHelp:
    '保存された修理の情報をこの端末から削除します。ログインすれば元に戻りますが、下書きは戻りません。',
};

export const sessions = {
  title: 'ログイン中の端末',
  help: 'どこでログインしているかを確認',
  thisDevice: 'この端末',
  otherDevices: 'ほかの端末',
  unknown: '不明な端末',
  browserOn: '{{system}}の{{browser}}',
  kind: { app: 'Mendlaneアプリ', browser: 'ブラウザ' },
  inUse: '使用中',
  signedIn: 'ログイン：{{day}}',
  lastUsed: '最終利用：{{age}}',
  none: 'ほかの端末はありません',
  noneHelp: 'ログインしているのはこの端末だけです。',
  advice:
    'スマホやパソコンを店舗に預けるときは、ここからログアウトできます。{{days}}日間利用のない端末は自動でログアウトします。',
  one: {
    action: '{{name}}からログアウト',
    question: '{{name}}からログアウトしますか？',
    help: 'その端末ではすぐに使えなくなります。保存された修理の情報は、次の接続時に削除されます。',
    done: '端末からログアウトしました',
  },
  others: {
    action: 'ほかの全端末からログアウト',
    question: 'ほかの全端末からログアウトしますか？',
    help: 'ほかの端末ではすぐに使えなくなります。この端末はログインしたままです。',
    done: 'ほかの端末からログアウトしました',
  },
};
