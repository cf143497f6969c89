export const walkIns = {
  contact_name_needed: 'お客様の名前を入力してください。',
  shop_not_approved: '店頭受付は、店舗の承認後に利用できます。',
  daily_walk_in_limit: '1日の店頭受付が上限の{{limit}}件に達しました。$t(retry)',
  not_past_customer: 'この店舗のお客様ではありません。もう一度検索してください。',
  not_their_record: 'この店舗での、このお客様の記録ではありません。',
  no_contact: 'このお客様の情報は、店舗では変更できなくなりました。',
  only_owner_erases: 'お客様の情報を消去できるのはオーナーのみです。',
  entry_not_correctable: '機器と症状を訂正できるのは、お預かり済みの店頭受付のみです。',
  too_late_to_void: '作業を始めた後や、お客様がアカウントに追加した後は、受付を取り消せません。',
  link_ended:
    'このリンクは無効になりました。修理がすでにアカウントに追加されたか、リンクが再発行された可能性があります。',
  only_customers_claim:
    '事業者アカウントでログインしています。修理を追加できるのは個人アカウントのみです。',
  claim_other_address:
    'この修理には別のメールアドレスが登録されています。そのアドレスでログインするか、店舗に訂正を依頼してください。',
  claim_past_limit:
    '進行中の修理が上限の{{count}}件に達しています。どれかを受け取るかキャンセルしてから追加してください。',
} as const;
