export const deletion = {
  title: 'Excluir meus dados',
  help: 'Encerre sua conta de vez',
  heading: 'Exclua sua conta e seus dados do Mendlane',
  signInHelp:
    'Primeiro entre com o e-mail da conta, para sabermos que é você. Nada é excluído até você confirmar.',
  signIn: 'Entrar para continuar',
  final: 'Não é possível desfazer',
  finalHelp: 'A conta de {{email}} será encerrada de vez.',
  whatHappens: 'O que acontece',
  terms: {
    locked: {
      title: 'Sua conta é bloqueada na hora',
      text: 'Todos os aparelhos são desconectados e você não pode mais entrar. Agendamentos de aparelhos ainda não entregues são cancelados, suas avaliações são removidas e o que não foi enviado é descartado.',
    },
    erased: {
      title: 'Seus dados são apagados após {{days}} dias',
      text: 'Apagamos seu nome, e-mail, telefone e aparelhos salvos, além de números de série, fotos, mensagens e tudo o que você escreveu nos reparos que agendou. Se uma loja ainda estiver com seu aparelho, isso espera, mas nunca mais de {{latestDays}} dias.',
    },
    kept: {
      title: 'As lojas mantêm um registro sem seu nome',
      text: 'Ele mostra o tipo, a marca e o modelo do aparelho, a linha do tempo, o serviço e o preço. Se você trabalhou em uma loja, o que escreveu por ela também fica.',
    },
  },
  atShop: 'Ainda na loja',
  atShopHelp_one:
    'Você ainda pode retirá-lo, mas não receberá mais atualizações. Enviaremos o código de retirada por e-mail.',
  atShopHelp_other:
    'Você ainda pode retirá-los, mas não receberá mais atualizações. Enviaremos os códigos de retirada por e-mail.',
  cancelled: 'O que será cancelado',
  warranties: 'Ainda na garantia',
  warrantyUntil: 'Até {{date}}',
  warrantiesHelp_one:
    'Você não poderá acionar a garantia pelo app. Salve antes o registro em PDF, para mostrar à loja.',
  warrantiesHelp_other:
    'Você não poderá acionar as garantias pelo app. Salve antes os registros em PDF, para mostrar às lojas.',
  lost: 'Você vai perder',
  records_zero: '{{count}} registros de serviço',
  records_one: '{{count}} registro de serviço',
  records_other: '{{count}} registros de serviço',
  recordsHelp: 'Seu histórico não pode ir para uma nova conta.',
  savedDevices_zero: '{{count}} aparelhos salvos',
  savedDevices_one: '{{count}} aparelho salvo',
  savedDevices_other: '{{count}} aparelhos salvos',
  savedDevicesHelp: 'Os números de série também são apagados.',
  changed: 'Algo acabou de mudar',
  changedHelp: 'Nada foi excluído ainda. Releia a lista antes de continuar.',
  code: 'Código de retirada {{pickupCode}}',
  shop: {
    title: 'Sua loja',
    stays: { title: 'Você sai da loja {{name}}', text: 'A loja e os reparos continuam sem você.' },
    passes: {
      title: '{{name}} passa para {{heirName}}',
      text: 'É quem está há mais tempo na equipe. Para escolher outra pessoa, transfira antes a loja em Equipe.',
    },
    closes: {
      title: '{{name}} vai fechar',
      text: 'Não há mais ninguém na equipe, então os clientes não poderão mais encontrar a loja nem agendar.',
    },
    unknown: {
      title: 'Você sai da loja {{name}}',
      text: 'Para ver o que acontece com a loja, atualize o Mendlane antes.',
    },
    requests_one: '{{count}} agendamento é cancelado',
    requests_other: '{{count}} agendamentos são cancelados',
    requestsHelp: 'Avisaremos cada cliente.',
    devices_one: 'Você ainda está com {{count}} aparelho de cliente',
    devices_other: 'Você ainda está com {{count}} aparelhos de clientes',
    devicesHelp_one:
      'Devolva-o antes. Depois, ninguém poderá atualizar o reparo, que será cancelado em {{latestDays}} dias.',
    devicesHelp_other:
      'Devolva-os antes. Depois, ninguém poderá atualizar os reparos, que serão cancelados em {{latestDays}} dias.',
    invites_one: '{{count}} convite é revogado',
    invites_other: '{{count}} convites são revogados',
    invitesHelp: 'Se alguém aceitar antes, a loja passa para essa pessoa e continua aberta.',
    records_zero: 'Os {{count}} registros da loja são encerrados com ela',
    records_one: '{{count}} registro da loja é encerrado com ela',
    records_other: 'Os {{count}} registros da loja são encerrados com ela',
    recordsHelp:
      'Os clientes ficam com os deles. Para sua contabilidade, exporte-os antes em Registros.',
    ownPhone: 'O telefone da loja também é o seu',
    ownPhoneHelp:
      'Ele sai da página da loja quando seus dados forem apagados, a menos que o novo proprietário confirme que é da loja. Por segurança, troque-o antes.',
  },
  downloadFirst: 'Guarde uma cópia antes de sair',
  keep: 'Manter conta',
  question: 'Excluir seus dados?',
  word: 'EXCLUIR',
  typeWord: 'Digite {{word}} para confirmar',
  wrongWord: 'Digite a palavra {{word}} para continuar.',
};

export const farewell = {
  title: 'Sua conta foi encerrada',
  text: 'Todos os aparelhos foram desconectados, e os dados deste foram limpos. Agradecemos por usar o Mendlane.',
  next: 'Próximos passos',
  mail: 'A confirmação está a caminho',
  mailHelp: 'Guarde o e-mail como prova desta solicitação.',
  erasedOn: 'Seus dados serão apagados em {{date}}',
  erasedBy: 'Seus dados serão apagados até {{date}}',
  erasedHelp: 'Depois disso, o mesmo e-mail pode abrir uma conta nova, vazia.',
  done: 'Concluir',
  unconfirmed: 'Não conseguimos confirmar a exclusão',
  unconfirmedHelp:
    'Você saiu da conta, e os dados deste aparelho foram limpos. Se a exclusão deu certo, um e-mail está a caminho. Se ele não chegar, entre e tente de novo.',
};
