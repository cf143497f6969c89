export const emailChange = {
  title: 'Alterar e-mail',
  rowHelp: 'Seus reparos e registros vão com você',
  help: 'Enviaremos um código para o novo e-mail e, após a troca, um aviso para {{email}}.',
  field: 'Novo e-mail',
  waiting: {
    title: 'Há algo esperando no seu e-mail atual',
    text: 'Antes, aceite o convite ou adicione o reparo pendente. Eles não passam para o novo e-mail.',
  },
  noCode: 'Um e-mail que já tem conta recebe uma explicação no lugar do código.',
  confirm: 'Alterar e-mail',
  done: 'E-mail alterado',
};
