export const preview = {
  description: '{{address}}の電子機器修理店。営業時間の確認やネット予約ができます。',
  ratedDescription_other:
    '★ {{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}}（レビュー{{count, number}}件）。{{address}}の電子機器修理店。営業時間の確認やネット予約ができます。',
  rating_other:
    '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} · レビュー{{count, number}}件',
  trade: '電子機器の修理',
  action: 'ネットで修理を予約',
  pictureAlt: 'Mendlaneの{{name}}のページ',
} as const;
