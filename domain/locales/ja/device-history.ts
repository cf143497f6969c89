export const deviceHistory = {
  title: '修理履歴',
  serial: {
    read: 'シリアル番号の末尾 {{ending}}（店舗が確認）',
    typed: 'シリアル番号の末尾 {{ending}}（所有者の申告）',
    none: 'シリアル番号の記録なし',
  },
  records_other: '店舗の記録',
  warrantyUntil: '保証期限',
  latest: '最新の記録',
  repairs: '修理',
  empty: '所有者のアカウントに、この機器の修理記録はありません。',
  untitled: '修理',
  source: { shop: '店舗の記録', owner: '所有者が追加' },
  origins: {
    original: '純正部品',
    aftermarket: '互換部品',
    refurbished: '再生部品',
    used: '中古部品',
    unknown: 'その他の区分の部品',
  },
  warranty: { running: '{{date}}まで保証', ended: '保証は{{date}}に終了' },
  marks: {
    addendum: '店舗による追記があります。内容は所有者にご確認ください。',
    model: '現在とは別の機種名で記録されています。',
    serial: '別のシリアル番号（末尾 {{ending}}）で記録されています。',
    byModelOnly: '所有者が削除した機器の記録で、機種名のみで照合しています。',
  },
  notes: { workDone: '作業内容', parts: '部品' },
  promise:
    '所有者のアカウントにある、この機器についての店舗の記録をすべて掲載しています。所有者が記録を書き換えたり、隠したりすることはできません。',
  doubt:
    '所有者は店舗の記録を書き換えられません。ただし、このアカウントには、同じ種類で名前の異なる削除済みの機器の記録もあり、この機器と同じものかどうかはシリアル番号で確認できません。',
} as const;
