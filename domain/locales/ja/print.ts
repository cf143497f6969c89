export const receiptPdf = {
  title: '領収書',
  number: 'No. {{number}}',
  heading: '領収書 No. {{number}}',
  date: '発行日',
  customer: 'お客様',
  addressee: '{{name}} 様',
  taxNumber: '登録番号 {{number}}',
  work: '作業',
  smallPrint:
    '発行：{{shop}}。お支払いの内容は、機器のお渡し時点での店舗の記録に基づきます。Mendlaneは決済を行いません。',
} as const;

export const billPdf = {
  subtotal: '小計',
  payments: 'お支払い',
  noPayments: '記録なし',
  balance: { due: '未払い額', owed: 'ご返金額' },
  settled: '全額領収済み',
} as const;

export const slipPdf = {
  title: '預かり証',
  follow: '修理状況の確認',
  followHelp: {
    tracking: 'スマホのカメラで読み取ってください。アカウントは不要です。',
    account: 'スマホのカメラで読み取ると、Mendlaneで開きます。',
  },
  received: 'お預かり',
  terms: '修理規約',
  signature: 'お客様ご署名',
  smallPrint: '本証は大切に保管し、お受け取りの際にお持ちください。見積もりは請求ではありません。',
} as const;

export const tagPdf = { title: '管理タグ' } as const;

export const posterPdf = {
  title: 'ポスター',
  headline: 'その故障、\n直しましょう。',
  lead: '修理のご予約は、スマホから24時間いつでも。',
  action: '読み取って修理を予約',
  steps: {
    book: { title: '予約', text: '症状を伝えて、持ち込み日時を選ぶだけ。' },
    follow: { title: '確認', text: '進み具合が見えて、完了したらすぐお知らせ。' },
    keep: { title: '受け取り', text: '領収書と修理記録が、手元に残ります。' },
  },
} as const;
