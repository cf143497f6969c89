export const moveMail = {
  submitted: {
    heading: 'Novo pedido',
    body: '{{customer}} pediu a {{shop}} o reparo de um {{device}}.',
  },
  accepted: {
    heading: 'Agendamento aceito',
    body: '{{shop}} está esperando seu {{device}}. Faça backup antes de ir. O anexo adiciona a entrega à sua agenda.',
  },
  declined: {
    heading: 'Pedido recusado',
    body: '{{shop}} não pode fazer o reparo do seu {{device}}. Você pode enviar o mesmo pedido a outra loja.',
    button: 'Tentar outra loja',
  },
  cancelled: {
    heading: 'Reparo cancelado',
    body: 'O agendamento do {{device}} com {{other}} foi cancelado.',
  },
  checked_in: { heading: 'Aparelho recebido', body: '{{shop}} já está com seu {{device}}.' },
  diagnosing: {
    heading: 'Diagnóstico em andamento',
    body: '{{shop}} está verificando o que há de errado com seu {{device}}.',
  },
  info_needed: {
    heading: 'A loja precisa da sua resposta',
    body: '{{shop}} tem uma pergunta. O serviço no seu {{device}} fica parado até você responder.',
    button: 'Responder à loja',
  },
  repairing: {
    heading: 'Reparo em andamento',
    body: '{{shop}} está trabalhando no seu {{device}}.',
  },
  ready: {
    heading: 'Pronto para retirada',
    body: 'Você já pode retirar seu {{device}} na loja {{shop}}. Mostre este código no balcão.',
  },
  collected: {
    heading: 'Aparelho retirado',
    body: 'Seu {{device}} foi retirado na loja {{shop}}. O registro de serviço está no seu histórico.',
    button: 'Ver o registro',
  },
} as const;

export const eventMail = {
  /** By who reads it. */
  reschedule: {
    staff: {
      heading: 'Entrega reagendada',
      body: '{{customer}} vai levar o {{device}} em outro horário.',
    },
    customer: {
      heading: 'Entrega reagendada',
      body: 'Sua entrega na loja {{shop}} tem um novo horário. O anexo atualiza sua agenda.',
    },
  },
  estimate: {
    heading: 'Novo orçamento',
    body: '{{shop}} fez o orçamento do seu {{device}}. Você pode aprovar ou recusar.',
  },
  /** By who entered the answer. */
  estimate_approved: {
    staff: {
      heading: 'Orçamento aprovado',
      body: '{{shop}} registrou que você aprovou o orçamento. Se não foi isso, envie uma mensagem à loja.',
    },
    customer: {
      heading: 'Orçamento aprovado',
      body: '{{customer}} aprovou o orçamento do {{device}}.',
    },
  },
  estimate_declined: {
    staff: {
      heading: 'Orçamento recusado',
      body: '{{shop}} registrou que você recusou o orçamento. Se não foi isso, envie uma mensagem à loja.',
    },
    customer: {
      heading: 'Orçamento recusado',
      body: '{{customer}} recusou o orçamento do {{device}}.',
    },
  },
  decision_withdrawn: {
    heading: 'Decisão desfeita',
    body: '{{shop}} tinha registrado por engano uma resposta sua ao orçamento e já a desfez.',
  },
  ready_by: {
    heading: 'Novo prazo',
    body: '{{shop}} prevê que seu {{device}} fique pronto até {{date}}.',
  },
  ready_by_withdrawn: {
    heading: 'Prazo removido',
    body: '{{shop}} ainda não sabe dizer quando seu {{device}} ficará pronto.',
  },
  parts_awaited: {
    heading: 'Aguardando peças',
    body: '{{shop}} está aguardando peças para seu {{device}}. Você não precisa fazer nada.',
  },
  parts_wait_ended: {
    heading: 'Fim da espera por peças',
    body: '{{shop}} não está mais aguardando peças para seu {{device}}.',
  },
  address_changed: {
    heading: 'A loja tem um novo endereço',
    body: '{{shop}} mudou de endereço. Use o endereço abaixo quando for tratar do seu {{device}}.',
  },
  drop_off_stranded: {
    heading: 'Sua entrega precisa de novo horário',
    body: '{{shop}} mudou o horário de funcionamento e não abre mais na hora agendada para seu {{device}}. Escolha outro horário.',
    button: 'Escolher novo horário',
  },
  drop_off_restored: {
    heading: 'Sua entrega está mantida',
    body: '{{shop}} mudou de novo o horário de funcionamento e abre na hora agendada para seu {{device}}.',
  },
  payment_removed: {
    heading: 'Lançamento removido',
    body: '{{shop}} tinha lançado por engano um pagamento ou reembolso do seu {{device}} e já o removeu.',
  },
  assigned: {
    heading: 'Atribuído a você',
    body: 'Alguém da equipe passou o reparo do {{device}} para você.',
  },
  intake_corrected: {
    heading: 'Entrada corrigida',
    body: '{{shop}} corrigiu o que anotou ao receber seu {{device}}.',
  },
  work_corrected: {
    heading: 'Serviço ou cobrança corrigidos',
    body: '{{shop}} corrigiu os dados do serviço feito no seu {{device}}.',
  },
  addendum: {
    heading: 'Novo adendo',
    body: '{{other}} incluiu um adendo junto ao registro de serviço do {{device}}. O registro em si não mudou.',
    button: 'Ver o registro',
  },
} as const;

export const reminderMail = {
  unanswered: {
    staff: {
      heading: 'Há um pedido aguardando',
      body: '{{customer}} ainda espera uma resposta sobre o {{device}} e já pode tentar outra loja.',
    },
    customer: {
      heading: 'Ainda sem resposta',
      body: '{{shop}} não respondeu sobre seu {{device}}. Você pode continuar esperando ou enviar o mesmo pedido a outra loja.',
      button: 'Tentar outra loja',
    },
  },
  dropOff: {
    heading: 'Está chegando a hora de levar seu aparelho',
    body: '{{shop}} está esperando seu {{device}}. Antes, faça backup e saia das suas contas. Nunca envie senhas por mensagem.',
    button: 'Ver ou reagendar',
  },
  missed: {
    heading: 'Perdeu o horário da entrega?',
    body: '{{shop}} não deu entrada no seu {{device}}. O agendamento continua aberto, então escolha um novo horário ou cancele. Se você já entregou o aparelho, envie uma mensagem à loja.',
    button: 'Escolher novo horário',
  },
  uncollected: {
    heading: 'Ainda aguardando retirada',
    body: 'Seu {{device}} espera por você na loja {{shop}}. Mostre este código no balcão.',
  },
  unread: {
    heading_one: '{{count}} mensagem não lida',
    heading_other: '{{count}} mensagens não lidas',
    all: '{{other}} escreveu sobre o {{device}}.',
    latest: '{{other}} escreveu sobre o {{device}}. Estas são as últimas mensagens.',
    photo: 'Enviou uma foto',
    button: 'Ler e responder',
  },
} as const;

export const repairMail = {
  subject: '{{heading}}: {{device}} · {{reference}}',
  unnamedCustomer: 'O cliente',
  otherSerial: 'Não é o que você informou. Abra o reparo para comparar.',
  unsignedNote: 'Observação',
  slot: '{{date}}, {{time}} (horário da loja)',
  anyTime: 'Qualquer horário',
  noDate: 'Sem data por enquanto',
  until: 'Até {{date}}',
  button: { view: 'Ver o reparo', answer: 'Responder ao pedido', review: 'Ver o orçamento' },
  footnote: {
    staff:
      'Você recebeu este e-mail porque trabalha na loja {{shop}}. Para responder, use o Mendlane: respostas a este e-mail não são encaminhadas.',
    customer:
      'Você recebeu este e-mail porque agendou um reparo na loja {{shop}}. Para responder, use o Mendlane: respostas a este e-mail não são encaminhadas.',
  },
  calendar: {
    summary: 'Levar {{device}} à loja {{shop}}',
    description: 'Reparo {{reference}} no Mendlane. Faça backup do aparelho antes de ir.',
  },
} as const;
