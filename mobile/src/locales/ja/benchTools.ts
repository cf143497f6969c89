export const assignee = {
  nobody: '担当なし',
  former: '元メンバー',
  unknown: '担当あり',
  title: '担当者を選ぶ',
  you: '{{name}}（自分）',
  given: '{{name}}さんを担当にしました',
  removed: '担当なしにしました',
};

export const parts = {
  waiting: '部品待ち',
  help: 'お客様に通知され、日付も表示されます。',
  label: '部品の入荷予定',
  expected: '{{day}}入荷予定',
  due: '部品は{{day}}入荷予定',
  late: '部品遅延（予定：{{day}}）',
  withdrawsReadyBy: '完了予定日（{{day}}）より後のため、完了予定日は未定に戻ります。',
  end: '部品待ちを解除',
  notice: {
    due: '入荷予定は{{day}}です。',
    late: '入荷予定は{{day}}でしたが、まだ届いていません。',
  },
};

export const benchCard = {
  line: '{{name}} · {{reference}}',
  due: '{{day}}完了予定',
  today: '今日 {{time}}',
  unclaimed: '長期保管',
  since: {
    today: '{{time}}から',
    yesterday: '昨日から',
    earlier: '{{day}}から',
  },
  days_other: '{{count}}日経過',
  missed: '未来店',
  awaitingReply: '返信待ち',
};

export const savedReplies = {
  title: '定型文',
  help: 'お客様によく送る文面をチームで共有',
  besideButton: 'メッセージ',
  pick: '選ぶとメッセージに挿入されます。',
  empty: '定型文はまだありません',
  emptyHelp: 'よく使う文面を保存しておくと、お客様への連絡にワンタップで使えます。',
  add: '定型文を追加',
  edit: '定型文を編集',
  name: 'タイトル',
  nameHint: 'チームにのみ表示されます。',
  text: '本文',
  saved: 'チームの定型文を保存しました',
  needsConnection: '定型文の変更には接続が必要です。',
  conflict: 'ほかのメンバーがこの内容に変更しました。保存すると上書きされます。',
  remove: {
    action: 'この定型文を削除',
    title: '「{{title}}」を削除しますか？',
    help: 'チーム全員が使えなくなります。送信済みのメッセージは残ります。',
    confirm: '削除',
    done: '定型文を削除しました',
  },
};

export const reachPhone = {
  given: '連絡は {{phone}} へ',
  offer: 'スマホを預けている間の連絡先を店舗に伝えられます。',
  first: '店舗はまずこの番号に電話します。',
  title: 'この修理の連絡先',
  help: {
    customer:
      'ご家族や友人、自宅、勤務先などの番号です。この店舗にのみ伝わり、優先して使われます。',
    staff: 'お預かりしたスマホ以外に、お客様の電話がない場合に使います。',
  },
  field: '別の電話番号',
  hint: '空欄にすると削除されます。',
  add: '連絡先の電話番号を追加',
  change: '別の電話番号を変更',
  callFirst: '{{phone}} · この修理の連絡先',
  callOwn: 'ご本人の番号に電話',
  takenBack: '別の電話番号は使わないでください。',
  saved: '電話番号を保存しました',
  removed: '電話番号を削除しました',
};

export const notifyLevel = {
  label: '受け取るメール',
  all: 'すべてのお知らせ',
  needed: '対応が必要なときだけ',
  neededHelp: {
    customer: '質問、見積もり、持ち込み、受け取り、未読メッセージ',
    staff: '依頼、回答、未読メッセージ（ほかのメンバーの担当分を除く）',
  },
};
