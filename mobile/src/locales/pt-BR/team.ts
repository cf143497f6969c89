export const team = {
  title: 'Equipe',
  size_one: 'Só você, por enquanto',
  size_other: '{{count}} pessoas',
  help: {
    owner: 'Os técnicos trabalham nos reparos. Só você pode alterar a loja e a equipe.',
    tech: 'Você trabalha nos reparos. O proprietário cuida dos dados da loja e da equipe.',
  },
  members: 'Membros',
  invites: 'Convites',
  role: { owner: 'Proprietário', tech: 'Técnico', unknown: 'Membro da equipe' },
  you: '{{name}} (você)',
  joined: 'Na equipe desde {{day}}',
  ownerStays: 'Para sair da loja, transfira-a antes para outra pessoa.',
  news: {
    title: 'Novidades da equipe',
    dismiss: 'Dispensar: {{title}}',
    unnamed: 'Um técnico',
    kinds: {
      owner: {
        title: 'Agora a loja é sua',
        text: 'Você pode alterar os dados, os horários e a equipe da loja.',
      },
      check_contact: {
        title: 'Confira o nome e o telefone da loja',
        text: 'Os clientes veem os dois, e eles ainda podem ser os de um proprietário anterior.',
      },
      joined: {
        title: '{{name}} entrou para a equipe',
        text: 'Já pode trabalhar nos reparos da loja.',
      },
      left: { title: '{{name}} saiu da equipe', text: 'Não vê mais os reparos da loja.' },
      unknown: { title: 'Sua equipe mudou', text: 'Abra Equipe para ver como ficou.' },
    },
  },
  contact: {
    changeName: 'Alterar o nome',
    changePhone: 'Alterar o número',
    noPhone: 'Sem telefone',
    addPhone: 'Adicionar número',
    confirm: 'Os dois estão certos',
  },
  alone: {
    title: 'Divida a bancada',
    text: 'Convide quem trabalha com você. Cada pessoa entra com a própria conta, e cada etapa leva o nome certo.',
  },
  remove: {
    action: 'Remover da equipe',
    hint: 'A pessoa perde o acesso na hora',
    question: 'Remover {{name}}?',
    help: 'A pessoa perde o acesso na hora e será avisada. O nome dela continua nos serviços que fez.',
    confirm: 'Remover',
    done: '{{name}} não está mais na equipe',
  },
  handOver: {
    action: 'Transferir a loja',
    hint: 'Você continua como técnico',
    question: 'Transferir a loja para {{name}}?',
    help: 'Essa pessoa vai cuidar dos dados e da equipe, e você passa a ser técnico. Só ela pode devolver a loja.',
    confirm: 'Transferir',
    done: 'Agora a loja é de {{name}}',
  },
  leave: {
    action: 'Sair da loja',
    question: 'Sair desta loja?',
    help: 'Os reparos dela serão removidos dos seus aparelhos. Para voltar, você vai precisar de um novo convite.',
    unsent: 'As mensagens ainda não enviadas serão perdidas.',
    confirm: 'Sair',
  },
  left: {
    title: 'Você não faz mais parte da equipe',
    text: 'Sua participação na loja terminou. Agradecemos pelo seu trabalho: seu nome fica em todos os reparos em que você ajudou.',
    wiped: 'Os dados deste aparelho foram limpos',
    wipedHelp: 'Os reparos da loja e as mensagens não enviadas foram removidos.',
    surprise: 'Não esperava por isso?',
    surpriseHelp: 'O proprietário pode convidar você de novo quando quiser.',
    account: 'Sua conta continua sendo sua',
    accountHelp: 'Cadastre uma loja ou mude para conta de cliente no Perfil.',
  },
};

export const invite = {
  action: 'Convidar técnico',
  help: 'Enviaremos um link por e-mail. Ele vale por {{days}} dias, e só para este endereço.',
  send: 'Enviar convite',
  sent: 'Convite enviado',
  already: 'Esse e-mail já tem um convite. Abra-o na lista para reenviar.',
  open: { label: 'Convidado', when: 'Vale até {{day}}' },
  expired: { label: 'Expirado', when: 'Valeu até {{day}}' },
  lastSent:
    'O convite enviado em {{age}} ganha {{days}} dias a partir de agora se você reenviar. Revogar desativa o link.',
  lastSent_relative:
    'O convite enviado {{age}} ganha {{days}} dias a partir de agora se você reenviar. Revogar desativa o link.',
  lastSent_weekday:
    'O convite enviado {{age}} ganha {{days}} dias a partir de agora se você reenviar. Revogar desativa o link.',
  answered: 'Este convite acabou de ser respondido. Se a pessoa aceitou, ela está em Membros.',
  resend: { action: 'Reenviar convite', done: 'Convite reenviado' },
  revoke: { action: 'Revogar convite', done: 'Convite revogado' },
};

export const join = {
  title: 'Seu convite',
  from: '{{name}} convidou você',
  fromOwner: 'Você recebeu um convite',
  action: 'Entrar para {{shop}}',
  done: 'Boas-vindas à equipe de {{shop}}',
  row: 'Convite de {{shop}}',
  rowHelp: 'Para trabalhar lá como técnico',
  asTechnician: 'Como técnico',
  queue: { title: 'Responda a pedidos', text: 'Aceite agendamentos e confirme horários' },
  bench: {
    title: 'Trabalhe nos reparos',
    text: 'Faça diagnósticos e orçamentos e mantenha contato',
  },
  nameHint: 'Sua equipe e os clientes veem este nome.',
  becomesBusiness: 'Ao aceitar, esta conta passa a ser de empresa e não pode agendar reparos.',
  obstacle: {
    invite_expired: {
      title: 'Este convite expirou',
      text: 'Peça ao proprietário da loja para reenviá-lo.',
    },
    withdrawn: {
      title: 'Este convite foi revogado',
      text: 'Peça um novo ao proprietário da loja.',
    },
    already_has_shop: {
      title: 'Você já faz parte de uma loja',
      text: 'Cada conta trabalha em uma só loja. Para entrar nesta, saia antes da sua, em Equipe.',
    },
    role_fixed: {
      title: 'Esta conta guarda seus próprios reparos',
      text: 'Por isso ela continua sendo de cliente. Peça ao proprietário para convidar outro e-mail seu.',
    },
    unknown: {
      title: 'Este convite não pode ser aceito agora',
      text: 'Fale com o proprietário da loja.',
    },
  },
  decline: {
    action: 'Recusar',
    question: 'Recusar este convite?',
    help: 'Para entrar para {{shop}} depois, você vai precisar de outro.',
  },
  gone: {
    title: 'Este convite não está disponível',
    text: 'Ele foi usado, revogado ou enviado a outro e-mail. Você entrou como {{email}}.',
  },
};
