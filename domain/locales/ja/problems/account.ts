export const account = {
  signed_out: '続けるにはログインしてください。',
  wrong_code:
    'コードが違うか、有効期限が切れています。確認するか、新しいコードを受け取ってください。',
  code_used_up:
    '入力の誤りが続いたため、このコードは無効になりました。新しいコードを受け取ってください。',
  session_ended_elsewhere: 'ほかの端末からの操作で、この端末はログアウトしました。',
  session_lapsed: '{{days}}日間利用がなかったため、この端末はログアウトしました。',
  session_displaced: 'その後ほかの端末を{{limit}}台利用したため、この端末はログアウトしました。',
  session_borrowed_over:
    '借りたパソコンでは、{{minutes}}分間操作がないか、ログインから{{hours}}時間たつとログアウトします。',
  same_address: '現在と同じメールアドレスです。',
  address_taken: 'このアドレスはすでにMendlaneに登録されています。別のアドレスを入力してください。',
  address_from_borrowed: '借りたパソコンではメールアドレスを変更できません。',
  account_deleted: 'アカウントが削除されたため、この端末はログアウトしました。',
  role_fixed: '修理や店舗を登録した後は、アカウントの種類を変更できません。',
  code_format: 'メールに記載の{{count}}桁の数字を入力してください。',
  name_needed: '名前を入力してください。',
  code_just_sent: 'コードを送信したばかりです。$t(retry)',
  codes_to_address: 'このアドレスへのコードの送信が上限に達しました。$t(retry)',
  codes_from_network: 'このネットワークからのコードの要求が上限に達しました。$t(retry)',
  guesses_at_address: 'コードの入力の誤りが上限に達しました。$t(retry)',
  guesses_from_network: 'このネットワークでのコードの入力の誤りが上限に達しました。$t(retry)',
  deletion_changed:
    '削除の影響が変わったため、まだ何も削除していません。内容をもう一度ご確認ください。',
  download_limit: 'データのダウンロードは1時間に{{limit}}回までです。$t(retry)',
} as const;
