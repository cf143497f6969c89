export const booking = {
  shop_unavailable: 'この店舗は現在、予約を受け付けていません。',
  kind_not_repaired: 'この店舗は、この種類の機器の修理に対応していません。',
  slot_unavailable: 'この日時は過ぎているか、営業時間外です。別の日時を選んでください。',
  repair_limit:
    '進行中の修理が上限の{{count}}件に達しています。どれかを受け取るかキャンセルしてから予約してください。',
  already_booked: 'この機器には、すでに進行中の修理があります。',
  not_in_warranty:
    'この修理には、この店舗の有効な保証がありません。新しい修理として予約してください。',
  issue_too_short: '症状を{{count}}文字以上で入力してください。',
  only_customers_book: '修理を予約できるのは個人アカウントのみです。',
  account_suspended: 'このアカウントでは新規の予約ができません。',
  suspended_because: 'このアカウントでは新規の予約ができません。理由：{{reason}}',
  not_your_record: 'あなたの修理記録ではありません。',
} as const;
