const toOwner = {
  eyebrow: '{{shop}}',
  button: 'Abrir sua loja',
  footnote:
    'Você recebeu este e-mail porque a loja {{shop}} é sua. Dúvidas? Escreva para {{support}}.',
} as const;

export const approvalMail = {
  review: {
    subject: 'Nova loja para analisar · {{shop}}',
    heading: 'Há uma nova loja aguardando',
    body: "Os clientes só a verão depois que você a aprovar no console do banco de dados: update shops set approved = true where id = '{{shopId}}';",
    footnote:
      'Os dados estão como o proprietário digitou; só o e-mail foi verificado. Ele é avisado assim que você aprovar.',
  },
  approved: {
    ...toOwner,
    subject: 'Sua loja foi aprovada',
    heading: 'Sua agenda está aberta',
    body: 'Os clientes já podem encontrar {{shop}} no Mendlane e agendar reparos. Os pedidos aparecem na sua Fila.',
  },
  turnedDown: {
    ...toOwner,
    subject: 'Sua loja não foi aprovada',
    heading: 'Não podemos publicar sua loja',
    body: 'Analisamos a loja {{shop}} e não a aprovamos, por isso os clientes não podem encontrá-la nem agendar reparos. Para saber o motivo ou pedir uma nova análise, escreva para {{support}}.',
  },
  suspended: {
    ...toOwner,
    subject: 'Sua loja não aparece mais nas buscas',
    heading: 'Aprovação suspensa',
    body: 'Os clientes não podem mais encontrar {{shop}} nem agendar novos reparos. Os reparos em aberto continuam, e seus registros são mantidos. Para saber o motivo ou voltar às buscas, escreva para {{support}}.',
  },
} as const;
