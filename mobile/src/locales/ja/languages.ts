export const languages = {
  title: '言語',
  automatic: '端末の設定に合わせる',
  change: '言語：{{name}}',
  help: '{{name}} · アプリとメールの言語',
  failed: '言語を読み込めませんでした。接続を確認して、もう一度お試しください。',
  shop: {
    title: '店舗の言語',
    help: '{{name}} · 預かり証、管理タグ、領収書、ポスター、店頭受付のお客様へのメールの言語',
  },
};
