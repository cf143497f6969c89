export const teamMail = {
  unnamedOwner: 'O proprietário',
  invite: {
    subject: 'Convite para a equipe de {{shop}} no Mendlane',
    heading: 'Entre para a equipe',
    body: '{{name}} convidou você para trabalhar nos reparos desta loja no Mendlane. Para aceitar, entre com este e-mail em até {{days}} dias.',
    button: 'Ver o convite',
    footnote:
      'Se você não conhece esta loja, ignore este e-mail. Nada acontece se você não aceitar.',
  },
  owner: {
    subject: 'A loja {{shop}} agora é sua no Mendlane',
    heading: 'A loja está nas suas mãos',
    body: '{{shop}} passou para você. Agora você pode alterar os dados, os horários e a equipe. Confira o nome e o telefone da loja, que ainda podem ser os do proprietário anterior.',
    button: 'Conferir sua loja',
    footnote:
      'Todo novo proprietário recebe este e-mail, mesmo com as atualizações por e-mail desativadas.',
  },
  joined: {
    subject: '{{name}} entrou para a equipe de {{shop}}',
    heading: 'Sua equipe cresceu',
    body: '{{name}} aceitou o convite e já pode ver os reparos da loja e trabalhar neles.',
    button: 'Ver sua equipe',
    footnote: 'Você pode desativar as atualizações por e-mail no Perfil.',
  },
  left: {
    subject: '{{name}} saiu da equipe de {{shop}}',
    heading: 'Alguém saiu da sua equipe',
    body: '{{name}} saiu e não vê mais os reparos da loja. O que escreveu pela loja é mantido.',
    button: 'Ver sua equipe',
    footnote: 'Você pode desativar as atualizações por e-mail no Perfil.',
  },
  removed: {
    subject: 'Você não faz mais parte da equipe de {{shop}}',
    heading: 'Sua participação na equipe terminou',
    body: 'O proprietário de {{shop}} removeu você da equipe no Mendlane. Seu nome continua nos serviços que você fez, e sua conta segue sendo sua. Se você não esperava por isso, peça um novo convite.',
    footnote: 'Você pode desativar as atualizações por e-mail no Perfil.',
  },
} as const;
