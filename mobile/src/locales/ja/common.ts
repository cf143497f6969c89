export const common = {
  appName: 'Mendlane',
  pageTitle: '{{title}} · Mendlane',
  back: '戻る',
  close: '閉じる',
  next: '次へ',
  continue: '続ける',
  save: '保存',
  saved: '保存しました',
  edit: '編集',
  editNamed: '{{name}}を編集',
  notNow: '今はしない',
  tryAgain: '再試行',
  loading: '読み込み中',
  optional: '任意',
  choose: '選択',
  unknown: 'その他',
  search: '検索',
  clearSearch: '検索をクリア',
  noMatches: '一致するものがありません。',
  step: 'ステップ {{step}}/{{total}}',
  listSeparator: '、',
  counter: '{{used}} / {{limit}}',
  unread_other: '未読のお知らせ{{count}}件',
  unsaved: {
    title: '保存せずに閉じますか？',
    text: 'ここで変更した内容は失われます。',
    stay: '編集を続ける',
    leave: '破棄',
  },
  otherTab: {
    title: 'Mendlaneは別のタブで開いています',
    text: '修理の情報が食い違わないよう、同時に使えるタブは1つだけです。',
    reclaim: 'このタブで使う',
  },
};

export const failure = {
  loadTitle: '読み込めませんでした',
  unexpected: '問題が発生しました。もう一度お試しください。',
  offline: {
    title: 'オフラインです',
    text: 'インターネット接続が必要です。オンラインに戻ってから、もう一度お試しください。',
  },
  unreachable: {
    title: 'Mendlaneに接続できません',
    text: 'サービスが停止しているか、証明書が無効か、このネットワークへのログインが必要な可能性があります。',
  },
  timeout: {
    title: 'Mendlaneに接続できません',
    text: '時間内に応答がありませんでした。もう一度お試しください。',
  },
  trouble: { title: 'Mendlaneで問題が発生しています' },
  updating: { title: '更新しています' },
  unconfirmed: {
    title: '前回の確認時には何もありませんでした',
    text: '新しい情報が届いているかもしれません。',
    action: 'もう一度確認',
  },
  savedData: '{{cause}}。保存済みの情報（{{age}}）を表示しています。',
  noDialler: 'この端末では電話をかけられません。電話番号は {{phone}} です。',
  noMail: 'メールアプリを開けませんでした。{{address}} 宛てにお送りください。',
  noBrowser: 'ブラウザで {{url}} を開けませんでした。',
  noMaps: '地図アプリを開けませんでした。',
};

export const time = {
  today: '今日',
  tomorrow: '明日',
  yesterday: '昨日',
  justNow: 'たった今',
  minutesAgo: '{{count}}分前',
  hoursAgo: '{{count}}時間前',
  dayAndTime: '{{day}} {{time}}',
  weekdays: {
    mon: '月曜日',
    tue: '火曜日',
    wed: '水曜日',
    thu: '木曜日',
    fri: '金曜日',
    sat: '土曜日',
    sun: '日曜日',
  },
};

export const units = {
  km: '{{value, number}} km',
  mi: '{{value, number}}マイル',
  money: '{{value, currency}}',
  percent: '{{value, number(style: percent)}}',
};
