export const partOrigins = {
  original: '純正品',
  aftermarket: '互換品',
  refurbished: '再生品',
  used: '中古品',
  unknown: 'その他の区分',
} as const;

export const paymentMethods = {
  card: 'カード',
  cash: '現金',
  transfer: '振込',
  other: 'その他',
  unknown: 'その他',
} as const;

export const paymentKinds = { deposit: '前金', payment: '支払い', refund: '返金' } as const;

export const correctedParts = {
  device: '機器',
  issue: '症状',
  serial: 'シリアル番号',
  condition: '状態',
  accessories: '付属品',
  photos: '写真',
  outcome: '修理結果',
  services: '修理項目',
  workDone: '作業内容',
  summary: '概要',
  lines: '明細',
  discount: '値引き',
  tax: '税',
  warranty: '保証',
  unknown: 'その他の項目',
} as const;

export const billRows = {
  discount: '値引き',
  taxAdded: {
    all: '{{label}}（{{percent}}）',
    parts: '{{label}}（部品代に{{percent}}）',
    unknown: '{{label}}（{{percent}}）',
  },
  taxIncluded: {
    all: 'うち{{label}}（{{percent}}）',
    parts: 'うち{{label}}（部品代に{{percent}}）',
    unknown: 'うち{{label}}（{{percent}}）',
  },
  total: '合計',
  noCharge: '無償',
  noBill: '請求なし',
  totalChanged: '合計：{{from}}から{{to}}に変更',
} as const;
