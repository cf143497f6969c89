export const pdf = {
  page: '{{page}} / {{pages}} ページ',
  unprintable: '{{mark}}は、この書類で印字できない文字です。全文はMendlaneアプリでご確認ください。',
  warranty_other: 'お渡しから{{count}}日間（{{date}}まで）',
  warrantyMonths_other: 'お渡しから{{count}}か月間（{{date}}まで）',
} as const;

export const recordPdf = {
  title: '修理記録',
  seeAddenda: '末尾の追記をご覧ください',
  notRecorded: '記録なし',
  noWarranty: 'なし',
  serial: 'シリアル番号 {{serial}}',
  stages: { reported: 'ご依頼', received: 'お預かり', done: '作業' },
  estimate: { approved: '合意内容', unapproved: '見積もり' },
  lastEstimate: { declined: '{{amount}}（見送り）', open: '{{amount}}（回答の記録なし）' },
  charges: { title: '明細', kind: '区分', description: '内容', amount: '金額' },
  moreMessages_other:
    'メッセージが多いため、すべては印刷できません。残りの{{count}}件はMendlaneアプリでご確認ください。',
  slipTerms: '預かり証に記載の修理規約',
  noReason: '記載なし',
  pickupCode: { checked: 'お渡し時に確認', unchecked: 'コードなしでお渡し' },
  logs: { events: '経過', messages: 'メッセージ', addenda: '追記' },
  event: { slot: '持ち込み {{slot}}', estimate: '見積もり {{amount}}', withdrawn: '取り消し' },
  author: { customer: '{{name}}（所有者）', staff: '{{name}}（店舗）' },
  smallPrint:
    'この記録は店舗と所有者が入力し、{{date}}に確定したもので、以後は変更できません。確定後に加えた内容は、日付入りの追記となります。見積もりは請求ではなく、この記録は領収書ではありません。時刻は店舗の現地時間（{{zone}}）です。',
} as const;
