export const intake = {
  checkSerial: 'Informado pelo cliente. Confira no aparelho.',
  readSerial: 'Leia no aparelho, para o registro de serviço.',
  checkedSerial: 'Nº de série na entrada',
  condition: 'Estado',
  accessories: 'Acessórios',
  usual: {
    condition: [
      'Sem marcas',
      'Riscos',
      'Tela quebrada',
      'Amassados',
      'Marcas de líquido',
      'Não liga',
    ],
    accessories: ['Carregador', 'Cabo', 'Capa', 'Chip', 'Cartão de memória', 'Caneta', 'Controle'],
  },
};

export const work = {
  outcome: 'Resultado',
  done: 'Serviço realizado',
  add: { part: 'Incluir peça', labour: 'Incluir mão de obra' },
  description: 'Descrição',
  lineDescription: 'Descrição do item {{line}}',
  lineAmount: 'Valor do item {{line}}',
  removeLine: 'Remover item {{line}}',
  approved: 'Orçamento aprovado',
  excess: '{{amount}} acima do orçamento aprovado',
  warranty: {
    label: { days: 'Dias de garantia', months: 'Meses de garantia' },
    use: { days: 'Usar dias', months: 'Usar meses' },
    starts: 'A partir da retirada',
    days_zero: 'Nenhuma',
    days_one: '{{count}} dia',
    days_other: '{{count}} dias',
    months_zero: 'Nenhuma',
    months_one: '{{count}} mês',
    months_other: '{{count}} meses',
    fromPickup: {
      days_one: 'Garantia de {{count}} dia a partir da retirada',
      days_other: 'Garantia de {{count}} dias a partir da retirada',
      months_one: 'Garantia de {{count}} mês a partir da retirada',
      months_other: 'Garantia de {{count}} meses a partir da retirada',
    },
  },
};

export const estimate = {
  title: 'A loja enviou um orçamento',
  question: 'A loja pode fazer o reparo por este valor?',
  review: 'Ver orçamento',
  approve: 'Aprovar',
  approveAfterAll: 'Mudei de ideia: aprovar',
  decline: 'Recusar',
  declineQuestion: 'Recusar {{amount}}?',
  declineHelp: 'A loja será avisada e pode enviar outro orçamento.',
  sent: 'Resposta enviada',
  recorded: 'Registrado pela loja',
  withdrawn: 'A loja tinha registrado por engano',
  tooLate: 'Sua resposta chegou tarde demais',
  needsConnection: 'É preciso ter conexão para responder.',
  state: {
    unanswered: 'Orçamento de {{amount}} ainda sem resposta',
    lapsed: 'Orçamento de {{amount}} expirou sem resposta',
    approved: 'Orçamento de {{amount}} aprovado',
    declined: 'Orçamento de {{amount}} recusado',
  },
};
