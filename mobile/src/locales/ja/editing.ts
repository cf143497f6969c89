export const editConflict = {
  title: 'ほかの端末でも変更されています',
  help: 'どちらを残すか選んでください。それ以外の変更は、両方の端末の分が残ります。',
  theirs: 'ほかの端末で保存された内容',
  mine: 'この端末での変更',
  choose: 'どちらかを選んでください。',
  empty: '空欄',
  removed: '削除済み',
  closure: '{{day}}からの臨時休業',
  pin: 'ピンの位置：{{lat}}, {{lng}}',
};

export const drafts = {
  message: '未送信のメッセージ',
  noMessages: 'この修理にはメッセージを送れなくなりました。必要な場合はコピーしてください。',
  asAddendum: 'この修理は終了しました。この文章は、記録に追記するかコピーできます。',
  resumed: '前回の編集内容です。まだ保存されていません。',
  unfinished: '入力途中：{{task}}',
  overtaken: 'その後、修理の状況が変わりました。必要な場合はコピーしてください。',
  addToRecord: '記録に追記',
  discard: '破棄',
  discardQuestion: '入力した内容を破棄しますか？',
  discardHelp: '元に戻すことはできません。',
  keep: '残す',
};
