export const records = {
  repair_open: 'この修理はまだ進行中です。メッセージを送ってください。',
  device_limit:
    '登録機器が上限の{{count}}台に達しています。追加するには、どれかを削除してください。',
  addendum_limit: '追記は記録1件につき、それぞれ{{count}}件までです。',
  serial_change_limit: '修理のある機器のシリアル番号を変更できるのは{{count}}回までです。',
  share_limit:
    'リンクは機器1台につき{{count}}件までです。作成するには、どれかを無効にしてください。',
  added_repair_limit: '追加できる修理は、機器1台につき{{count}}件までです。',
  serial_check_limit: 'シリアル番号の不一致が上限に達しました。$t(retry)',
  not_in_history: 'この記録は、この機器の履歴にありません。',
  repair_date_range: '修理日には、今日以前の日付を選んでください。',
  repair_services_needed: '修理した箇所を選んでください。',
  kind_needed: '機器の種類を選んでください。',
  brand_needed: 'メーカーを入力してください。',
  model_needed: '機種を入力してください。',
  addendum_needed: '追記の内容を入力してください。',
  only_customers_save: '機器を登録できるのは個人アカウントのみです。',
  no_record_yet: 'この修理はまだ進行中です。記録は終了後に書き出せます。',
  no_receipt_yet: '領収書は機器のお渡し後に発行されます。',
  no_receipt: 'この修理の領収書は発行されていません。',
} as const;
