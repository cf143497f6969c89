export const reviewMail = {
  request: {
    text: '{{shop}}の対応はいかがでしたか？レビューは、ほかの方の店舗選びに役立ちます。',
    label: 'レビューを書く',
  },
  written: {
    heading: '新しいレビュー',
    body: '{{customer}}様が{{device}}の修理のレビューを投稿しました。店舗から公開で返信できます。',
    button: '読んで返信する',
  },
  stars: '{{name}}（5点中{{stars}}点）',
  replied: {
    heading: 'レビューに返信がありました',
    body: '{{shop}}がレビューに返信しました。レビューと返信は、店舗ページで誰でも読むことができます。',
    button: 'レビューを見る',
  },
} as const;
