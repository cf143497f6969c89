export const bill = {
  title: '請求',
  money: 'お会計',
  edit: '編集',
  editNamed: '請求を編集',
  none: '請求はまだありません',
  estimate: '見積もり',
  estimateStates: {
    unanswered: '未回答',
    lapsed: '失効',
    approved: '承認済み',
    declined: '見送り',
  },
  estimateWithTax: '{{label}}を含むお支払い総額です。',
  paymentRow: '{{kind}} · {{method}}（{{day}}）',
  paymentBrief: '{{amount}} · {{method}}',
  balance: {
    open: { due: '受け取り時のお支払い', owed: '返金予定額', settled: '全額支払い済み' },
    counter: { due: '今回のお会計', owed: '返金する額', settled: '全額支払い済み' },
    closed: { due: 'お渡し時点で未払い', owed: 'お渡し時点で未返金', settled: '全額支払い済み' },
    brief: { due: '未払い {{amount}}', owed: '要返金 {{amount}}', settled: '支払い済み' },
  },
  noChargeHelp: '無償の修理として記録されます。',
  chargeNeeded: '明細を追加するか、「無償」を選んでください。',
  startedFrom: {
    estimate: '見積もりをもとに入力しています。',
    price: 'お客様に表示された料金をもとに入力しています。',
  },
  firstLine: '修理',
  lineOrigin: '{{line}}行目の部品の区分',
  addDiscount: '値引きを追加',
  discount: '値引き（{{currency}}）',
  currentTax: '店舗の現在の税設定を使う',
  services: '修理項目',
  workDoneHint: 'お客様向けです。購入希望者に見せるかどうかは、お客様が選びます。',
  summary: '次の所有者向けの概要',
  summaryHint: '作業内容を一文で。名前や個人情報は書かないでください。',
  heldMoney: {
    staff: '{{amount}}が支払い済みです。返金する場合は、先に返金を記録してください。',
    customer: '{{amount}}をお支払い済みです。キャンセルの前に、店舗に返金を依頼してください。',
  },
};

export const payments = {
  note: '支払いを記録',
  help: 'Mendlaneは決済を行いません。記録した内容はお客様にも表示されます。',
  amount: '金額（{{currency}}）',
  method: { payment: '支払い方法', refund: '返金方法' },
  notYet: { payment: '未払い', refund: '未返金' },
  confirm: { payment: '支払いを記録', refund: '返金を記録' },
  aboveDue: '未払い額を{{amount}}上回っています。',
  part: '一部の支払いを記録',
  remove: {
    title: '誤った記録を削除',
    help: '記録と削除の両方が経過に残り、お客様に通知されます。削除後に記録し直せます。',
    choose: '削除する記録を選んでください。',
    confirm: '削除する',
  },
};

export const handBack = {
  noCode: 'コードがない場合',
  nothingSaved: '支払いも含め、まだ何も記録されていません。コードを直すか、空欄にしてください。',
};

export const corrections = {
  work: '作業内容・請求を訂正',
  intake: 'お預かり内容を訂正',
  intakeParts: 'シリアル番号、状態、付属品、写真',
  help: '訂正はすべて経過に残り、お客様にも表示されます。',
  confirm: '訂正を保存',
  changed: '変更箇所：{{parts}}',
  addMine: '自分の分を追加',
  discardMine: '自分の分を破棄',
  addHelp: 'まだ保存されていません。現在の内容に追加し、全体を確認してから保存してください。',
  joined: '相手の変更に自分の変更を追加しました。確認して保存してください。',
  theirSerial: '相手はシリアル番号を {{serial}} として保存しました。',
};

export const taxForm = {
  kind: '請求時の税',
  none: { title: '税なし', text: '請求に税を表示しません。' },
  added: { title: '外税', text: '料金は税抜きで、請求時に税を加算します。' },
  included: { title: '内税', text: '料金は税込みです。' },
  label: '税の名称',
  labelHint: '「消費税」など、請求に表示する名称です。',
  percent: '税率（%）',
  appliesTo: '課税対象',
  scopes: { all: '部品代と技術料', parts: '部品代のみ' },
  number: '登録番号',
  numberHint: '領収書に印字されます。店舗ページには表示されません。',
};
