export const slots = {
  anyTime: 'Qualquer horário',
  shopTime: 'Horário da loja',
  inShopTime: '{{time}} (horário da loja)',
  chosen: 'Escolhido: {{slot}}',
  chosenAny: 'Escolhido: qualquer dia e horário',
  chosenNone: 'Nenhum horário escolhido',
  days: 'Dia',
  times: 'Horário',
  calendar: 'Escolher data',
  jump: 'Ir para um dia',
  noneThatDay: 'Não há horários de entrega nesse dia. Escolha outro.',
  none: 'A loja não abre nas próximas duas semanas.',
};

export const booking = {
  title: 'Agendar reparo',
  limitKept: 'Este pedido não foi enviado. O que você preencheu fica guardado.',
  limitAction: 'Ver meus reparos',
  suspended: {
    title: 'Sua conta não pode fazer novos agendamentos',
    text: 'Os reparos em aberto continuam, e seus registros seguem sendo seus. Se você acha que houve um engano, fale com a gente.',
    reason: 'Motivo informado',
    subject: 'Sobre minha conta suspensa',
  },
  gone: {
    title: 'Esta loja não pode mais aceitar este agendamento',
    text: 'Escolha outra loja e aproveite o que já foi preenchido.',
    action: 'Encontrar outra loja',
  },
  device: {
    removed:
      'Você removeu este aparelho. Ao agendar com estes dados, ele volta para Meus aparelhos.',
    question: 'Qual é o aparelho?',
    saved: 'Seus aparelhos',
    showAll: 'Ver os {{total}} aparelhos',
    another: 'Outro aparelho',
    anotherHelp: 'Vamos salvá-lo para a próxima vez.',
    notRepaired: 'Esta loja não atende este tipo',
    kind: 'Tipo de aparelho',
    kindsNotTaken: '{{shop}} não atende os tipos em cinza.',
    brand: 'Marca',
    model: 'Modelo',
    serial: 'Número de série',
    serialHint: 'Ele vincula o registro de serviço a este aparelho.',
  },
  issue: {
    question: 'Qual é o defeito?',
    label: 'Descreva o problema',
    example: 'O que acontece e quando começou?',
    slot: 'Quando prefere levar',
    needed: 'Descreva o problema acima para continuar.',
    slotGone:
      'O horário escolhido ({{slot}}) não está mais disponível. Escolha outro ou siga com “Qualquer horário”.',
  },
  duplicate: {
    title: 'Este aparelho já tem agendamento',
    help: 'Só agende de novo se for outro aparelho ou outro serviço.',
    confirm: 'Agendar mesmo assim',
  },
  duplicateUnsent: {
    title: 'Você tem um pedido não enviado para este aparelho',
    help: 'Este vai ficar no lugar dele.',
    confirm: 'Substituir',
  },
  review: {
    question: 'Está tudo certo?',
    shop: 'Loja',
    device: 'Aparelho',
    issue: 'Defeito',
    next: 'A loja vai confirmar o horário para você levar o aparelho. Agendar é grátis, e você pode cancelar até entregá-lo.',
    signInNext: 'Depois de Enviar, você confirma seu e-mail com um código de acesso.',
    submit: 'Enviar',
  },
};

export const follows = {
  again: 'Novo agendamento a partir da OS {{reference}}',
  warranty: 'Garantia da OS {{reference}}',
  unknown: 'Continuação da OS {{reference}}',
  drop: 'Desvincular deste registro',
  open: 'Abrir o registro anterior',
  elsewhere: 'Esse registro é de outra loja',
};

export const queued = {
  title: 'Seu pedido',
  pending: 'Pendente',
  waiting: 'Será enviado quando a conexão voltar',
  waitingForServer: 'Será enviado assim que o Mendlane responder',
  sending: 'Enviando para a loja…',
  kept: 'Ele está salvo neste aparelho e é enviado com o Mendlane aberto.',
  refused: 'Não enviado',
  refusedHelp: 'A loja não viu este pedido. Edite e envie de novo, ou descarte.',
  discard: 'Descartar',
  discardQuestion: 'Descartar este pedido?',
  discardHelp: 'A descrição e as fotos são removidas deste aparelho.',
  tooLate: 'Esse pedido já está a caminho.',
  late: {
    told: 'A loja já tinha recebido. Suas alterações vão por mensagem.',
    opening: 'Alterei meu pedido:',
    device: 'Aparelho: {{device}}',
    slot: 'Prefiro levar: {{slot}}',
  },
};
