export const panes = {
  keys: 'Use as setas para percorrer a lista e Esc para fechar o que estiver aberto.',
  shops: {
    name: 'Lista de lojas',
    title: 'As lojas aparecem aqui',
    text: 'Escolha uma para ver preços, horários e avaliações, e para agendar.',
  },
  repairs: {
    name: 'Lista de reparos',
    title: 'Seus reparos aparecem aqui',
    text: 'Escolha um para ver o andamento e falar com a loja.',
  },
  history: {
    name: 'Lista de reparos anteriores',
    title: 'Os registros de serviço aparecem aqui',
    text: 'Escolha um reparo para ver o que foi feito, quanto custou e a garantia.',
  },
  devices: {
    name: 'Lista de aparelhos',
    title: 'Seus aparelhos aparecem aqui',
    text: 'Escolha um para ver os reparos ou compartilhar o histórico.',
  },
  queue: {
    name: 'Lista de pedidos',
    title: 'Os pedidos aparecem aqui',
    text: 'Escolha um para ler e depois aceitar, recusar ou fazer uma pergunta.',
  },
  bench: {
    name: 'Lista de reparos em andamento',
    title: 'Os reparos aparecem aqui',
    text: 'Escolha um na lista, faça uma busca ou escaneie a etiqueta.',
  },
  records: {
    name: 'Lista de registros',
    title: 'Os registros aparecem aqui',
    text: 'Escolha um para ver o serviço, a cobrança e as mensagens.',
  },
  stranded: {
    name: 'Lista de entregas',
    title: 'Os reparos aparecem aqui',
    text: 'Escolha uma entrega para ver o reparo e falar com o cliente.',
  },
  ownShop: {
    name: 'Menu da loja',
    title: 'As páginas da sua loja aparecem aqui',
    text: 'Escolha preços, avaliações, equipe ou uma configuração.',
  },
  updates: {
    name: 'Lista de atualizações',
    title: 'Os reparos aparecem aqui',
    text: 'Escolha uma atualização para ver o reparo correspondente.',
  },
  profile: {
    name: 'Menu do perfil',
    title: 'As páginas da sua conta aparecem aqui',
    text: 'Veja onde sua conta está conectada ou como seus dados são guardados.',
  },
} as const;
