export const plans = {
  needsConnection: '変更には接続が必要です。',
  note: { customer: '店舗へのメモ', staff: 'お客様へのメモ' },
  reschedule: {
    action: '日時を変更',
    title: '持ち込み日時の変更',
    current: '現在：{{slot}}',
    slot: '新しい持ち込み日時',
    choose: '別の日時を選んでください。',
    done: '持ち込み日時を変更しました',
  },
  estimate: {
    set: '見積もりを送る',
    revise: '見積もりを変更',
    help: 'お客様が承認するか、見送るかを選びます。',
    same: '現在の見積もりと同じです。別の金額を入力してください。',
    confirm: '見積もりを送信',
    done: 'お客様に見積もりを送りました',
  },
  readyBy: {
    set: '完了予定日を設定',
    revise: '完了予定日を変更',
    help: '仕上がりの目安をお客様に伝えます。',
    label: '完了予定日',
    brief: '{{day}}完了予定',
    wasDue: '遅延（予定：{{day}}）',
    today: '今日',
    tomorrow: '明日',
    inDays_other: '{{count}}日後',
    remove: '未定に戻す',
    done: 'お客様に通知しました',
  },
};

export const visit = {
  stranded: {
    title: '持ち込み日時の変更が必要です',
    text: '{{shop}}の営業時間が変わり、持ち込み日時（{{slot}}）が営業時間外になりました。',
  },
  missed: {
    title: '持ち込み日時を過ぎています',
    text: '予定の日時（{{slot}}）を過ぎましたが、予約は有効です。すでに持ち込み済みの場合は、店舗にメッセージでお知らせください。',
  },
  newTime: '日時を選び直す',
  needsConnection: '日時の選択には接続が必要です。',
  newAddress: '店舗の住所が変わりました',
  readyByPassed: '完了予定日（{{day}}）より遅れています',
};
