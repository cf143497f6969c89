export const moveMail = {
  submitted: {
    heading: '新しい修理依頼',
    body: '{{customer}}様から{{shop}}に、{{device}}の修理依頼が届きました。',
  },
  accepted: {
    heading: '予約が確定しました',
    body: '{{shop}}が{{device}}のお持ち込みをお待ちしています。ご来店前にデータをバックアップしてください。添付ファイルから、予定をカレンダーに追加できます。',
  },
  declined: {
    heading: 'ご依頼をお受けできませんでした',
    body: '{{shop}}では{{device}}の修理をお受けできませんでした。同じ内容でほかの店舗に依頼できます。',
    button: 'ほかの店舗に依頼',
  },
  cancelled: {
    heading: '修理のキャンセル',
    body: '{{device}}の修理予約（{{other}}）がキャンセルされました。',
  },
  checked_in: { heading: 'お預かりしました', body: '{{shop}}が{{device}}をお預かりしました。' },
  diagnosing: {
    heading: '診断を始めました',
    body: '{{shop}}が{{device}}の故障の原因を調べています。',
  },
  info_needed: {
    heading: 'ご回答をお願いします',
    body: '{{shop}}から質問が届いています。ご回答をいただくまで、{{device}}の作業は保留となります。',
    button: '店舗に返信する',
  },
  repairing: { heading: '修理を始めました', body: '{{shop}}が{{device}}を修理しています。' },
  ready: {
    heading: 'お受け取りのご案内',
    body: '{{shop}}で{{device}}をお受け取りいただけます。店頭でこのコードをご提示ください。',
  },
  collected: {
    heading: 'お渡ししました',
    body: '{{shop}}で{{device}}のお渡しが完了しました。修理記録は「履歴」から確認できます。',
    button: '記録を見る',
  },
} as const;

export const eventMail = {
  reschedule: {
    staff: {
      heading: '持ち込み日時の変更',
      body: '{{customer}}様の{{device}}の持ち込み日時が変更されました。',
    },
    customer: {
      heading: '持ち込み日時の変更',
      body: '{{shop}}への持ち込み日時が変更されました。添付ファイルから、カレンダーの予定を更新できます。',
    },
  },
  estimate: {
    heading: '見積もりが届きました',
    body: '{{shop}}から{{device}}の修理の見積もりが届きました。承認するか、見送るかをお選びください。',
  },
  estimate_approved: {
    staff: {
      heading: '見積もりの承認',
      body: 'お客様が見積もりを承認されたことを、{{shop}}が記録しました。誤りがある場合は、店舗にメッセージでお知らせください。',
    },
    customer: {
      heading: '見積もりの承認',
      body: '{{customer}}様が{{device}}の見積もりを承認しました。',
    },
  },
  estimate_declined: {
    staff: {
      heading: '見積もりの見送り',
      body: 'お客様が見積もりを見送られたことを、{{shop}}が記録しました。誤りがある場合は、店舗にメッセージでお知らせください。',
    },
    customer: {
      heading: '見積もりの見送り',
      body: '{{customer}}様が{{device}}の見積もりを見送りました。',
    },
  },
  decision_withdrawn: {
    heading: '回答の取り消し',
    body: '{{shop}}は、見積もりへのお客様の回答を誤って記録していたため、その記録を取り消しました。',
  },
  ready_by: {
    heading: '完了予定日のお知らせ',
    body: '{{shop}}での{{device}}の作業は、{{date}}までに完了する予定です。',
  },
  ready_by_withdrawn: {
    heading: '完了予定日が未定になりました',
    body: '{{shop}}での{{device}}の作業がいつ完了するかは、現時点では未定です。',
  },
  parts_awaited: {
    heading: '部品の入荷待ち',
    body: '{{shop}}が{{device}}の部品の入荷を待っています。お客様のお手続きは不要です。',
  },
  parts_wait_ended: {
    heading: '部品待ちの解除',
    body: '{{shop}}での{{device}}の部品待ちが解除されました。',
  },
  address_changed: {
    heading: '店舗の住所変更',
    body: '{{shop}}の住所が変わりました。{{device}}の件で次回ご来店の際は、下記の住所へお越しください。',
  },
  drop_off_stranded: {
    heading: '持ち込み日時の変更のお願い',
    body: '{{shop}}の営業時間が変わり、{{device}}のご予約の日時が営業時間外になりました。別の日時をお選びください。',
    button: '日時を選び直す',
  },
  drop_off_restored: {
    heading: '予定どおりお持ち込みいただけます',
    body: '{{shop}}の営業時間が再び変わり、{{device}}のご予約の日時は営業時間内になりました。',
  },
  payment_removed: {
    heading: '支払いの記録の削除',
    body: '{{shop}}は、{{device}}の支払いまたは返金を誤って記録していたため、その記録を削除しました。',
  },
  assigned: {
    heading: '担当になりました',
    body: 'ほかのメンバーが、あなたを{{device}}の修理の担当にしました。',
  },
  intake_corrected: {
    heading: 'お預かり内容の訂正',
    body: '{{shop}}が、{{device}}のお預かり時に記録した内容を訂正しました。',
  },
  work_corrected: {
    heading: '作業内容・請求の訂正',
    body: '{{shop}}が、{{device}}の作業内容または請求を訂正しました。',
  },
  addendum: {
    heading: '修理記録への追記',
    body: '{{device}}の修理記録に追記がありました（記入：{{other}}）。記録そのものは変更されていません。',
    button: '記録を見る',
  },
} as const;

export const reminderMail = {
  unanswered: {
    staff: {
      heading: '未回答の依頼',
      body: '{{customer}}様が{{device}}の件で回答をお待ちです。ほかの店舗に依頼される可能性があります。',
    },
    customer: {
      heading: 'まだ回答がありません',
      body: '{{device}}のご依頼に、{{shop}}からまだ回答がありません。このままお待ちいただくことも、同じ内容でほかの店舗に依頼することもできます。',
      button: 'ほかの店舗に依頼',
    },
  },
  dropOff: {
    heading: '持ち込み日時が近づいています',
    body: '{{shop}}が{{device}}のお持ち込みをお待ちしています。事前にデータをバックアップし、各アカウントからログアウトしてください。パスコードは絶対にメッセージで送らないでください。',
    button: '予約を確認・変更する',
  },
  missed: {
    heading: '持ち込み日時を過ぎています',
    body: '{{shop}}では、まだ{{device}}をお預かりしていません。予約は有効ですので、日時を選び直すか、キャンセルしてください。すでにお持ち込み済みの場合は、店舗にメッセージでお知らせください。',
    button: '日時を選び直す',
  },
  uncollected: {
    heading: 'お受け取りをお待ちしています',
    body: '{{shop}}で{{device}}をお預かりしています。お受け取りの際は、店頭でこのコードをご提示ください。',
  },
  unread: {
    heading_other: '未読メッセージ{{count}}件',
    all: '{{device}}についてメッセージが届いています（差出人：{{other}}）。',
    latest:
      '{{device}}についてメッセージが届いています（差出人：{{other}}）。以下は最新のものです。',
    photo: '写真が届きました',
    button: '読んで返信する',
  },
} as const;

export const repairMail = {
  subject: '【{{heading}}】{{device}} · {{reference}}',
  // Sentences put 様 after it, as after a name.
  unnamedCustomer: 'ご依頼者',
  otherSerial: 'ご申告の番号と異なります。修理の詳細を開いてご確認ください。',
  unsignedNote: 'メモ',
  slot: '{{date}} {{time}}（現地時間）',
  anyTime: '指定なし',
  noDate: '未定',
  until: '{{date}}まで',
  button: { view: '修理を見る', answer: '依頼に回答する', review: '見積もりを確認する' },
  footnote: {
    staff:
      'このメールは、{{shop}}のスタッフの方にお送りしています。このメールに返信しても相手には届きません。回答はMendlaneからお願いします。',
    customer:
      'このメールは、{{shop}}で修理を予約された方にお送りしています。このメールに返信しても店舗には届きません。ご連絡はMendlaneからお願いします。',
  },
  calendar: {
    summary: '{{shop}}に{{device}}を持ち込む',
    description:
      'Mendlaneの修理予約（受付番号 {{reference}}）。ご来店前にデータをバックアップしてください。',
  },
} as const;
