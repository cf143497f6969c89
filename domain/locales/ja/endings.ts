export const endings = {
  account_deleted: 'お客様がアカウントを削除しました。',
  shop_closed: '店舗が閉店しました。',
  entered_by_mistake: '店舗が誤って登録した修理です。',
} as const;
