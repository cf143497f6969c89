export const status = {
  submitted: '依頼済み',
  accepted: '予約確定',
  checked_in: 'お預かり',
  diagnosing: '診断中',
  info_needed: '要回答',
  repairing: '修理中',
  ready: '作業完了',
  collected: 'お渡し済み',
  cancelled: 'キャンセル',
  declined: '受付不可',
} as const;

export const outcomes = {
  repaired: '修理済み',
  not_repairable: '修理不可',
  estimate_declined: '修理見送り',
  no_fault_found: '異常なし',
  unknown: 'その他の結果',
} as const;

export const eventKinds = {
  reschedule: '持ち込み日時を変更',
  estimate: '見積もりを送付',
  ready_by: '完了予定日',
  estimate_approved: '見積もり承認',
  estimate_declined: '見積もり見送り',
  decision_withdrawn: '回答の取り消し',
  address_changed: '店舗の住所変更',
  drop_off_stranded: '持ち込み日時の変更が必要',
  drop_off_restored: '持ち込み日時は予定どおり',
  shop_closed: '店舗が閉店',
  payment: '支払いを記録',
  refund: '返金を記録',
  payment_removed: '支払いの記録を削除',
  intake_corrected: 'お預かり内容を訂正',
  work_corrected: '作業内容・請求を訂正',
  parts_awaited: '部品待ち',
  parts_wait_ended: '部品待ちを解除',
  unknown: '修理情報を更新',
} as const;

export const eventDetails = { noShow: '来店なしとして記録' } as const;

export const chargeKinds = { part: '部品代', labour: '技術料' } as const;

export const messageKinds = {
  question: '質問',
  recorded_answer: 'スタッフが記録した回答',
  unreachable: '連絡つかず',
  unknown: 'メッセージ',
} as const;

export const deviceKinds = {
  smartphone: 'スマホ',
  tablet: 'タブレット',
  laptop: 'ノートPC',
  desktop: 'デスクPC',
  smartwatch: 'ウォッチ',
  console: 'ゲーム機',
  macbook: 'MacBook',
  other: 'その他',
  unknown: 'その他の種類',
} as const;

export const services = {
  screen: '画面',
  battery: 'バッテリー',
  charging: '充電',
  power: '電源',
  liquid: '水没',
  camera: 'カメラ',
  sound: '音声',
  keyboard: 'キーボード',
  heat: '発熱',
  slow: '動作改善',
  picture: '映像出力',
  controller: 'コントローラー',
  games: 'ソフト読み込み',
  buttons: 'ボタン',
  data_recovery: 'データ復旧',
  diagnosis: '診断',
  other: 'その他',
  unknown: 'その他の修理項目',
} as const;
