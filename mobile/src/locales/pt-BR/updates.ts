export const notifications = {
  title: 'Notificações',
  offerTitle: 'Veja na hora o que falta ler',
  offer: {
    customer:
      'Permita as notificações, e o ícone do app mostra quantas atualizações da loja você ainda não leu.',
    staff:
      'Permita as notificações, e o ícone do app mostra quantos pedidos e respostas você ainda não leu.',
  },
  allow: 'Permitir',
  allowAll: 'Permitir notificações',
  email: 'Atualizações por e-mail',
  emailHelp: {
    customer: 'Mudanças de status e mensagens não lidas',
    staff: 'Novos pedidos e mensagens não lidas',
  },
  badge: 'Contador no ícone do app',
  permission: {
    undecided: 'Desativado até você permitir as notificações',
    granted: 'Ativado. Conta suas atualizações não lidas.',
    denied: 'Bloqueado. O sino continua mostrando as novidades.',
  },
  blockedInBrowser:
    'Para ativar, permita as notificações nas configurações deste site, ao lado da barra de endereço.',
  openSettings: 'Abrir configurações',
} as const;

export const updates = {
  title: 'Atualizações',
  bell_one: 'Atualizações, {{count}} não lida',
  bell_other: 'Atualizações, {{count}} não lidas',
  unreadMark: 'Não lida',
  unread_one: '{{count}} não lida',
  unread_other: '{{count, number}} não lidas',
  arrived_one: '{{count}} nova atualização',
  arrived_other: '{{count}} novas atualizações',
  unseen: {
    events_one: 'Nova atualização',
    events_other: '{{count}} novas atualizações',
    messages_one: 'Nova mensagem',
    messages_other: '{{count}} novas mensagens',
    addenda_one: 'Novo adendo',
    addenda_other: '{{count}} novos adendos',
  },
  seeAll: 'Ver todas',
  today: 'Hoje',
  yesterday: 'Ontem',
  older: 'As atualizações mais antigas ficam na linha do tempo de cada reparo.',
  markAllRead: 'Marcar como lidas',
  empty: 'Nenhuma atualização ainda',
  emptyHelp: {
    customer: 'Quando uma loja avançar seu reparo ou escrever para você, aparece aqui.',
    staff: 'Novos pedidos, respostas e mensagens de clientes aparecem aqui.',
  },
  about: '{{device}} · {{name}}',
  moves: {
    submitted: 'Novo pedido',
    accepted: 'Agendamento aceito',
    checked_in: 'Aparelho recebido',
    diagnosing: 'Diagnóstico em andamento',
    info_needed: 'Uma pergunta para você',
    repairing: 'Reparo em andamento',
    ready: 'Pronto para retirada',
    collected: 'Aparelho retirado',
    cancelled: 'Agendamento cancelado',
    declined: 'Pedido recusado',
  },
  message: 'Nova mensagem',
  photo: 'Enviou uma foto',
  addendum: 'Novo adendo',
} as const;
