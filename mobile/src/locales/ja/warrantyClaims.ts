export const shopToday = {
  title: '現在の店舗情報',
  changed: 'この修理の後で、店舗情報が変わりました。',
  standing: {
    unlisted: '現在、Mendlaneでの予約を受け付けていません。',
    closed: 'この店舗はMendlaneの利用を終了しました。記録にある情報を表示しています。',
    unknown: '現在、予約を受け付けていない可能性があります。',
  },
};

export const writtenClaim = {
  title: '保証を申請する',
  because: {
    unlisted: 'この店舗は予約を受け付けていません',
    closed: 'この店舗はMendlaneの利用を終了しました',
    suspended: 'このアカウントでは予約ができません',
    atLimit: '進行中の修理が上限に達しているため、予約できません',
  },
  sent: '保証はまだ有効です。ここから文章で申請すると店舗に通知され、この記録上で回答を受け取れます。',
  keptOnly:
    '営業は続けているかもしれませんが、ここに書いた内容は店舗に届きません。日付が記録に残るよう今のうちに症状を記入し、PDFを保存して店舗にお持ちください。',
  field: 'どんな不具合ですか？',
  hint: '日付入りの追記として残り、編集や削除はできません。',
  confirm: '申請を追記',
  added: '申請を記録に追記しました',
  support: 'Mendlaneに相談',
  subject: '{{reference}}の保証の申請',
  instead: '文章で申請する',
};
