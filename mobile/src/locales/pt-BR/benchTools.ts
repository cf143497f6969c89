export const assignee = {
  nobody: 'Sem responsável',
  former: 'Ex-colega',
  unknown: 'Atribuído',
  title: 'Quem cuida deste reparo?',
  you: '{{name}} (você)',
  given: 'Atribuído a {{name}}',
  removed: 'Agora sem responsável',
};

export const parts = {
  waiting: 'Aguardando peças',
  help: 'O cliente é avisado e vê a data.',
  label: 'Previsão das peças',
  expected: 'Previsão: {{day}}',
  due: 'Peças para {{day}}',
  late: 'As peças eram para {{day}}',
  withdrawsReadyBy: 'Isso é depois do prazo ({{day}}), que será removido.',
  end: 'Encerrar a espera',
  notice: {
    due: 'A loja espera recebê-las até {{day}}.',
    late: 'Elas estavam previstas para {{day}}, e a loja continua aguardando.',
  },
};

export const benchCard = {
  line: '{{name}} · {{reference}}',
  due: 'Para {{day}}',
  today: 'Hoje, {{time}}',
  unclaimed: 'Não retirado',
  since: {
    today: 'Desde as {{time}}',
    today_one: 'Desde a {{time}}',
    yesterday: 'Desde ontem',
    earlier: 'Desde {{day}}',
  },
  days_one: '{{count}} dia',
  days_other: '{{count}} dias',
  missed: 'Não foi entregue',
  awaitingReply: 'Sem resposta',
};

export const savedReplies = {
  title: 'Respostas prontas',
  help: 'O que você sempre diz aos clientes, para toda a equipe usar',
  /** In the message field, where their button leaves it little room. */
  besideButton: 'Mensagem',
  pick: 'Escolha uma para inserir na mensagem.',
  empty: 'Ainda não há respostas prontas',
  emptyHelp:
    'Salve o que você escreve com frequência e use com um toque sempre que falar com um cliente.',
  add: 'Nova resposta pronta',
  edit: 'Editar resposta pronta',
  name: 'Nome curto',
  nameHint: 'Só sua equipe vê.',
  text: 'Resposta',
  saved: 'Salva para sua equipe',
  needsConnection: 'É preciso ter conexão para alterar respostas prontas.',
  conflict: 'Alguém da equipe mudou para este texto. Salvar substitui essa versão.',
  remove: {
    action: 'Remover esta resposta',
    title: 'Remover “{{title}}”?',
    help: 'Ela some para toda a equipe. As mensagens já enviadas ficam.',
    confirm: 'Remover',
    done: 'Resposta pronta removida',
  },
};

export const reachPhone = {
  given: 'Fale comigo pelo {{phone}}',
  offer: 'Para a loja falar com você enquanto estiver sem o celular.',
  first: 'A loja liga primeiro para este número.',
  title: 'Outro número para este reparo',
  help: {
    customer: 'De um amigo, de casa ou do trabalho. Só esta loja recebe, e liga primeiro para ele.',
    staff: 'Para quando o celular na bancada é o único do cliente.',
  },
  field: 'Outro número',
  hint: 'Deixe em branco para remover.',
  add: 'Adicionar número de contato',
  change: 'Alterar o outro número',
  callFirst: '{{phone}} · informado para este reparo',
  callOwn: 'Ligar para o número do cliente',
  takenBack: 'Por favor, não use o outro número.',
  saved: 'Número salvo',
  removed: 'Número removido',
};

export const notifyLevel = {
  label: 'Quais e-mails',
  all: 'Todas as atualizações',
  needed: 'Só quando depender de mim',
  neededHelp: {
    customer: 'Perguntas, orçamentos, entregas, retirada e mensagens não lidas',
    staff: 'Pedidos, respostas e mensagens não lidas, exceto de reparos de colegas',
  },
};
