export const borrowed = {
  choice: 'Este computador não é meu',
  choiceHelp: 'Não guardar nada ao fechar esta aba',
  chosen: 'Veja seu e-mail em outra aba e deixe esta aberta.',
  label: 'Computador emprestado',
  reminder:
    'Ao fechar ou deixar esta aba, você sai da conta e perde o que não foi enviado. Apague os arquivos que baixar.',
  lend: 'Deixar outra pessoa entrar',
  lendHelp: 'Só nesta aba. Sua conta continua conectada neste computador.',
};
