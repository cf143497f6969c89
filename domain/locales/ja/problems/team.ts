export const team = {
  left_shop: 'この店舗のチームのメンバーではなくなりました。',
  on_team: 'この人はすでにチームのメンバーです。',
  invite_expired: 'この招待は有効期限が切れています。オーナーに再送を依頼してください。',
  owner_needed:
    '店舗にはオーナーが必要です。チームを抜ける前に、ほかのメンバーに引き継いでください。',
  team_limit:
    'チームは招待中を含めて{{count}}人までです。先に招待を取り消すか、メンバーを外してください。',
  invites_from_shop: '店舗から1日に送れる招待が上限に達しました。$t(retry)',
  invites_to_address: 'このアドレスへの招待が、1日の上限の{{limit}}回に達しました。$t(retry)',
} as const;
