export const deletion = {
  title: 'データを削除',
  help: 'アカウントを完全に削除します',
  heading: 'Mendlaneのアカウントとデータの削除',
  signInHelp:
    'ご本人確認のため、まずアカウントのメールアドレスでログインしてください。確定するまで何も削除されません。',
  signIn: 'ログインして続ける',
  final: 'この操作は取り消せません',
  finalHelp: '{{email}} のアカウントは完全に削除されます。',
  whatHappens: '削除するとどうなるか',
  terms: {
    locked: {
      title: 'アカウントはすぐに使えなくなります',
      text: 'すべての端末からログアウトし、再ログインはできません。持ち込み前の予約はキャンセル、レビューは削除され、未送信の内容は破棄されます。',
    },
    erased: {
      title: 'データは{{days}}日後に消去されます',
      text: '名前、メールアドレス、電話番号、登録機器に加え、予約した修理のシリアル番号、写真、メッセージなど、入力した内容がすべて消去されます。店舗が機器をお預かり中の場合は保留されますが、遅くとも{{latestDays}}日後には消去されます。',
    },
    kept: {
      title: '店舗には名前を除いた記録が残ります',
      text: '残るのは、機器の種類、メーカー、機種、経過、作業内容、料金です。店舗で働いていた場合は、業務で入力した内容も残ります。',
    },
  },
  atShop: '店舗でお預かり中',
  atShopHelp_other:
    '機器は受け取れますが、お知らせは届かなくなります。受け取りコードはメールでお送りします。',
  cancelled: 'キャンセルされる予約',
  warranties: '保証期間中',
  warrantyUntil: '{{date}}まで',
  warrantiesHelp_other:
    'アプリから保証を申請できなくなります。店舗に提示できるよう、先に記録をPDFで保存してください。',
  lost: '失われるもの',
  records_other: '修理記録{{count}}件',
  recordsHelp: '履歴は新しいアカウントに引き継げません。',
  savedDevices_other: '登録機器{{count}}台',
  savedDevicesHelp: 'シリアル番号も消去されます。',
  changed: '内容が変わりました',
  changedHelp: 'まだ何も削除されていません。一覧をもう一度確認してから進んでください。',
  code: '受け取りコード {{pickupCode}}',
  shop: {
    title: 'あなたの店舗',
    stays: { title: '{{name}}のチームを抜けます', text: '店舗と修理は、そのまま続きます。' },
    passes: {
      title: '{{name}}は{{heirName}}さんに引き継がれます',
      text: '在籍が最も長いメンバーです。別の人に引き継ぐには、先に「チーム」でその人をオーナーにしてください。',
    },
    closes: {
      title: '{{name}}は閉店します',
      text: 'ほかにメンバーがいないため、お客様は検索も予約もできなくなります。',
    },
    unknown: {
      title: '{{name}}のチームを抜けます',
      text: '店舗への影響を確認するには、先にMendlaneをアップデートしてください。',
    },
    requests_other: '{{count}}件の予約がキャンセルされます',
    requestsHelp: 'お客様にはMendlaneからお知らせします。',
    devices_other: 'お客様の機器を{{count}}台お預かり中です',
    devicesHelp_other:
      '先に返却してください。削除後は誰も修理を更新できず、{{latestDays}}日後にキャンセルとなります。',
    invites_other: '{{count}}件の招待が取り消されます',
    invitesHelp: '先に誰かが参加すれば、店舗はその人に引き継がれ、営業を続けます。',
    records_other: '店舗の記録{{count}}件も見られなくなります',
    recordsHelp:
      'お客様側の記録は残ります。帳簿に必要な場合は、先に「修理記録」から書き出してください。',
    ownPhone: '店舗の電話番号があなたの番号と同じです',
    ownPhoneHelp:
      '新しいオーナーが店舗の番号だと確認しない限り、データの消去時に店舗ページから削除されます。確実に消すには、先に変更してください。',
  },
  downloadFirst: '削除の前にコピーを保存',
  keep: '削除しない',
  question: 'データを削除しますか？',
  word: '削除',
  typeWord: '確認のため「{{word}}」と入力',
  wrongWord: '続けるには「{{word}}」と入力してください。',
};

export const farewell = {
  title: 'アカウントを削除しました',
  text: 'すべての端末からログアウトし、この端末のデータを消去しました。Mendlaneをご利用いただき、ありがとうございました。',
  next: '今後の流れ',
  mail: '確認メールをお送りします',
  mailHelp: 'お手続きの控えとして保管してください。',
  erasedOn: 'データは{{date}}に消去されます',
  erasedBy: 'データは{{date}}までに消去されます',
  erasedHelp: 'その後は、同じアドレスで新しいアカウントを作成できます。',
  done: '完了',
  unconfirmed: '削除の完了を確認できませんでした',
  unconfirmedHelp:
    'ログアウトし、この端末のデータを消去しました。削除が完了していればメールが届きます。届かない場合は、ログインしてもう一度お試しください。',
};
