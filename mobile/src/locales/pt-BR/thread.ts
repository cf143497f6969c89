export const thread = {
  title: 'Mensagens',
  empty: {
    customer: 'Nenhuma mensagem ainda. Pergunte à loja o que quiser sobre este reparo.',
    staff: 'Nenhuma mensagem ainda. O que você escrever aqui vai para o cliente.',
    unconfirmed: 'Nenhuma mensagem na última verificação.',
  },
  compose: { customer: 'Escreva para a loja', staff: 'Escreva ao cliente' },
  send: 'Enviar',
  earlier: 'Ver mensagens anteriores',
  marks: { pending: 'Pendente', refused: 'Não enviada', sent: 'Enviada', read: 'Lida' },
  discard: 'Descartar',
  discardQuestion: 'Descartar esta mensagem?',
  discardHelp: 'Ela não foi enviada e não poderá ser recuperada.',
  keep: 'Manter',
};

export const unsent = {
  refused: {
    booking: 'Seu agendamento com {{name}} não foi enviado',
    message: 'Sua mensagem sobre {{name}} não foi enviada',
    closedRepair: 'Sua mensagem sobre um reparo encerrado não foi enviada',
  },
  bookings_one: '{{count}} agendamento não foi enviado',
  bookings_other: '{{count}} agendamentos não foram enviados',
  messages_one: '{{count}} mensagem não foi enviada',
  messages_other: '{{count}} mensagens não foram enviadas',
  lostAtSignOut_one: 'Se você sair, esse item é excluído de vez.',
  lostAtSignOut_other: 'Se você sair, esses itens são excluídos de vez.',
};
