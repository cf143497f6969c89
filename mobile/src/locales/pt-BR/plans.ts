export const plans = {
  needsConnection: 'É preciso ter conexão para alterar.',
  note: { customer: 'Observação para a loja', staff: 'Observação para o cliente' },
  reschedule: {
    action: 'Reagendar',
    title: 'Escolha um novo horário de entrega',
    current: 'Horário atual: {{slot}}',
    slot: 'Nova entrega',
    choose: 'Escolha um horário diferente.',
    done: 'Entrega reagendada',
  },
  estimate: {
    set: 'Enviar orçamento',
    revise: 'Revisar o orçamento',
    help: 'O cliente aprova ou recusa.',
    same: 'Esse é o orçamento atual. Informe outro valor.',
    confirm: 'Enviar orçamento',
    done: 'O cliente recebeu seu orçamento',
  },
  readyBy: {
    set: 'Definir prazo',
    revise: 'Alterar o prazo',
    help: 'Diga ao cliente quando deve ficar pronto.',
    label: 'Prazo',
    brief: 'Pronto até {{day}}',
    wasDue: 'Era para {{day}}',
    today: 'Hoje',
    tomorrow: 'Amanhã',
    inDays_one: 'Em {{count}} dia',
    inDays_other: 'Em {{count}} dias',
    remove: 'Remover o prazo',
    done: 'O cliente foi avisado',
  },
};

export const visit = {
  stranded: {
    title: 'Sua entrega precisa de novo horário',
    text: '{{shop}} mudou o horário de funcionamento, que não inclui mais o da sua entrega ({{slot}}).',
  },
  missed: {
    title: 'Perdeu o horário da entrega?',
    text: 'O horário já passou ({{slot}}), e seu agendamento continua aberto. Se você já entregou o aparelho, envie uma mensagem à loja.',
  },
  newTime: 'Escolher novo horário',
  needsConnection: 'É preciso ter conexão para escolher um horário.',
  newAddress: 'A loja tem um novo endereço',
  readyByPassed: 'O prazo anterior ({{day}}) não vale mais',
};
