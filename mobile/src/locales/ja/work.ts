export const intake = {
  checkSerial: 'お客様が申告した番号です。本体と照合してください。',
  readSerial: '修理記録に残すため、本体で確認して入力してください。',
  checkedSerial: 'お預かり時のシリアル番号',
  condition: '状態',
  accessories: '付属品',
  usual: {
    condition: ['傷なし', '傷あり', '画面割れ', 'へこみ', '水濡れ跡', '電源が入らない'],
    accessories: [
      '充電器',
      'ケーブル',
      'ケース',
      'SIMカード',
      'メモリーカード',
      'タッチペン',
      'コントローラー',
    ],
  },
};

export const work = {
  outcome: '修理結果',
  done: '作業内容',
  add: { part: '部品代を追加', labour: '技術料を追加' },
  description: '内容',
  lineDescription: '{{line}}行目の内容',
  lineAmount: '{{line}}行目の金額',
  removeLine: '{{line}}行目を削除',
  approved: '承認済みの見積もり',
  excess: '承認済みの見積もりを{{amount}}上回っています',
  warranty: {
    label: { days: '保証日数', months: '保証月数' },
    use: { days: '日数で指定', months: '月数で指定' },
    starts: 'お渡しから',
    days_zero: 'なし',
    days_other: '{{count}}日間',
    months_zero: 'なし',
    months_other: '{{count}}か月',
    fromPickup: {
      days_other: 'お渡しから{{count}}日間保証',
      months_other: 'お渡しから{{count}}か月保証',
    },
  },
};

export const estimate = {
  title: '見積もりが届きました',
  question: 'この金額で修理を進めてよろしいですか？',
  review: '見積もりを確認',
  approve: '承認する',
  approveAfterAll: 'やはり承認する',
  final: '承認後の取り消しはできません。',
  decline: '見送る',
  declineQuestion: '{{amount}}の見積もりを見送りますか？',
  declineHelp: '店舗に通知されます。改めて見積もりが届くこともあります。',
  sent: '回答を送信しました',
  recorded: '店舗が記録',
  withdrawn: '店舗が誤って記録していました',
  tooLate: '回答の受付は終了しています',
  needsConnection: '回答には接続が必要です。',
  state: {
    unanswered: '見積もり {{amount}}（未回答）',
    lapsed: '見積もり {{amount}}（未回答のまま失効）',
    approved: '見積もり {{amount}}（承認済み）',
    declined: '見積もり {{amount}}（見送り）',
  },
};
