export const reviews = {
  stars_needed: '星1〜5で評価を選んでください。',
  team_cannot_review: '店舗の現在または過去のメンバーは、その店舗のレビューを投稿できません。',
  not_collected: 'レビューは、機器を受け取った後に投稿できます。',
  review_too_late: 'レビューを投稿できるのは、受け取りから{{count}}日間です。',
  review_reply_needed: '返信を入力してください。',
  already_replied: 'このレビューには店舗がすでに返信しています。先にその返信を確認してください。',
  review_gone: 'この修理のレビューはありません。お客様が削除した可能性があります。',
  report_reason_needed: '理由を選んでください。',
  report_note_needed: '問題の内容を入力してください。',
  report_settled: 'このレビューはMendlaneが確認済みです。',
} as const;
