export const editConflict = {
  title: 'Alterado também em outro aparelho',
  help: 'Escolha qual manter. As demais alterações dos dois aparelhos são mantidas.',
  theirs: 'Salvo no outro aparelho',
  mine: 'Sua alteração aqui',
  choose: 'Escolha uma das opções.',
  empty: 'Em branco',
  removed: 'Removido',
  closure: 'Recesso a partir de {{day}}',
  pin: 'Marcador em {{lat}}, {{lng}}',
};

export const drafts = {
  message: 'Você não enviou esta mensagem',
  noMessages: 'Este reparo não aceita mais mensagens. Copie o texto se ainda precisar.',
  asAddendum: 'Este reparo foi encerrado. Você pode incluir este texto no registro ou copiá-lo.',
  resumed: 'Estas são suas alterações de antes. Elas ainda não foram salvas.',
  unfinished: 'Não concluído: {{task}}',
  overtaken: 'O reparo já avançou. Copie o texto se ainda precisar.',
  addToRecord: 'Incluir no registro',
  discard: 'Descartar',
  discardQuestion: 'Descartar o que você escreveu?',
  discardHelp: 'Não será possível recuperar.',
  keep: 'Manter',
};
