export const rating = {
  number: '{{value, number}}',
  count: '({{value, number}})',
  none: 'レビューなし',
  reviews_other: 'レビュー{{count, number}}件',
  spoken_other: '評価は5点中{{average}}点、レビュー{{count, number}}件',
  stars_other: '星{{count}}つ',
};

export const reviews = {
  title: 'レビュー',
  all: 'すべてのレビュー',
  none: 'レビューはまだありません',
  noneWith_other: '星{{count}}つのレビューはありません',
  earned: '修理に出した機器を受け取ったお客様だけが投稿できます。',
  counted:
    'すべて、お渡し済みの修理についてのレビューです。評価には、お客様ごとに最新の1件を集計しています。',
  anyStars: 'すべて',
  spread_other: '5点中{{stars}}点のレビューは{{count, number}}件',
  unnamed: 'お客様',
  edited: '編集済み',
  reply: '店舗からの返信',
  loadFailed: 'レビューを読み込めませんでした',
  retry: 'レビューを読み込む',
  moreFailed: '続きのレビューを読み込めませんでした',
};

export const reviewRequest = {
  help: '{{date}}に受け取った機器の修理を評価してください。',
  decline: '評価しない',
};

export const reviewForm = {
  title: '修理を評価する',
  write: 'レビューを書く',
  writeHelp: 'ほかの方の店舗選びに役立ちます',
  question: '{{shop}}はいかがでしたか？',
  public: {
    title: 'レビューは公開されます',
    text: '星の数、本文、名前（{{name}}）、年月、機器の種類、修理項目は誰でも見られます。店舗には、どの修理のレビューかも表示されます。',
  },
  stars: 'あなたの評価',
  meanings: {
    stars1: '不満',
    stars2: 'やや不満',
    stars3: '普通',
    stars4: '満足',
    stars5: 'とても満足',
  },
  own: 'あなたのレビュー',
  example: '仕上がり、料金、待ち時間など',
  hint: '投稿後も、修理記録から編集・削除できます。',
  post: 'レビューを投稿',
  posted: 'レビューをありがとうございます',
  edit: '編集・削除',
  hidden: 'このレビューはMendlaneが非表示にしたため、公開も集計もされません。',
  refused: 'この修理にはレビューを投稿できません。',
  openRepair: '修理を見る',
  remove: {
    open: 'レビューを削除',
    title: 'レビューを削除しますか？',
    text_other: '返信も一緒に削除されます。投稿し直せるのは、受け取りから{{count}}日以内です。',
    confirm: '削除',
    done: 'レビューを削除しました',
  },
};

export const receivedReviews = {
  emptyHelp: '機器のお渡し後、お客様にレビューをお願いしています。',
  ofRecord: 'お客様のレビュー',
  record: '修理記録',
  new: '新着',
  unread_other: '新着レビュー{{count, number}}件',
  state: {
    waiting: '報告済みです。Mendlaneが判断するまでは公開されます。',
    settled: 'Mendlaneが報告を確認し、公開の継続を決めました。',
    hidden: 'Mendlaneが非表示にしました。公開も集計もされません。',
    unknown: '報告済み',
  },
};

export const reviewReply = {
  open: '返信',
  edit: '返信を編集',
  title: '公開で返信する',
  help: '返信は店舗から1件のみで、レビューの下に表示されます。お客様の個人情報は書かないでください。',
  field: '返信の内容',
  post: '返信を投稿',
  replace: '返信を上書き',
  posted: '返信を投稿しました',
  remove: {
    open: '返信を削除',
    title: '店舗の返信を削除しますか？',
    text: 'レビューは残ります。',
    confirm: '削除',
    done: '返信を削除しました',
  },
};

export const reviewReport = {
  open: '報告',
  title: 'このレビューを報告',
  help: 'Mendlaneが内容を確認し、必要に応じて非表示にします。低評価というだけでは対象になりません。',
  reason: '理由',
  reasons: {
    abusive: '誹謗中傷や差別的な内容',
    personal_details: '個人情報が含まれている',
    off_topic: 'スパム、またはこの修理と無関係',
    other: 'その他',
  },
  note: '詳しい内容',
  send: '報告を送信',
  sent: '報告を送信しました',
  withdraw: {
    open: '報告を取り下げる',
    title: '報告を取り下げますか？',
    text: 'Mendlaneはこのレビューの確認を行いません。',
    confirm: '取り下げる',
    done: '報告を取り下げました',
  },
};
