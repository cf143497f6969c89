export const rates = {
  too_fast: '短時間に操作が集中しました。しばらくしてから、もう一度お試しください。',
  server_busy: 'ただいま混み合っています。数秒後にもう一度お試しください。',
  exports_under_way: 'ほかのファイルを準備しています。どれかが届いてから、もう一度お試しください。',
  held_call_limit: '1つのセッションで同時に待機できる呼び出しは{{count}}件までです。',
  daily_booking_limit: '1日の予約が上限の{{limit}}件に達しました。$t(retry)',
  daily_upload_limit: '1日の写真が上限の{{limit}}枚に達しました。$t(retry)',
  message_limit: 'メッセージは修理1件につき、それぞれ{{count}}件までです。お電話でご連絡ください。',
  event_limit:
    '変更は修理1件につき、それぞれ{{count}}回までです。ステータスを進めて終了することはできます。',
} as const;
