export const common = {
  appName: 'Mendlane',
  pageTitle: '{{title}} · Mendlane',
  back: 'Voltar',
  close: 'Fechar',
  next: 'Avançar',
  continue: 'Continuar',
  save: 'Salvar',
  saved: 'Salvo',
  edit: 'Editar',
  editNamed: 'Editar {{name}}',
  notNow: 'Agora não',
  tryAgain: 'Tentar de novo',
  loading: 'Carregando',
  optional: 'Opcional',
  choose: 'Escolher',
  unknown: 'Outro',
  search: 'Buscar',
  clearSearch: 'Limpar busca',
  noMatches: 'Nenhum resultado.',
  step: 'Etapa {{step}} de {{total}}',
  listSeparator: ', ',
  counter: '{{used}} / {{limit}}',
  unread_one: '{{count}} atualização não lida',
  unread_other: '{{count}} atualizações não lidas',
  unsaved: {
    title: 'Sair sem salvar?',
    text: 'O que você alterou aqui será perdido.',
    stay: 'Continuar editando',
    leave: 'Descartar',
  },
  otherTab: {
    title: 'O Mendlane está aberto em outra aba',
    text: 'Ele funciona em uma aba por vez, para manter seus reparos sincronizados.',
    reclaim: 'Usar aqui',
  },
};

export const failure = {
  loadTitle: 'Não foi possível carregar',
  unexpected: 'Algo deu errado. Tente de novo.',
  offline: {
    title: 'Você está sem conexão',
    text: 'É preciso ter conexão. Tente de novo quando ela voltar.',
  },
  unreachable: {
    title: 'O Mendlane não responde',
    text: 'Ele pode estar fora do ar ou com o certificado inválido, ou esta rede pode exigir login.',
  },
  timeout: {
    title: 'O Mendlane não responde',
    text: 'A resposta não chegou a tempo. Tente de novo.',
  },
  trouble: { title: 'O Mendlane está instável' },
  updating: { title: 'Atualizando' },
  unconfirmed: {
    title: 'Nada aqui na última verificação',
    text: 'Pode haver algo novo agora.',
    action: 'Verificar de novo',
  },
  savedData: '{{cause}}. Os dados salvos em {{age}} aparecem abaixo.',
  savedData_relative: '{{cause}}. Os dados salvos {{age}} aparecem abaixo.',
  savedData_weekday: '{{cause}}. Os dados salvos {{age}} aparecem abaixo.',
  noDialler: 'Este aparelho não faz ligações. O número é {{phone}}.',
  noMail: 'Nenhum app de e-mail abriu. Escreva para {{address}}.',
  noBrowser: 'Nenhum navegador conseguiu abrir {{url}}.',
  noMaps: 'Não foi possível abrir um app de mapas.',
};

export const time = {
  today: 'hoje',
  tomorrow: 'amanhã',
  yesterday: 'ontem',
  justNow: 'agora mesmo',
  minutesAgo: 'há {{count}} min',
  hoursAgo: 'há {{count}} h',
  dayAndTime: '{{day}}, {{time}}',
  weekdays: {
    mon: 'Segunda',
    tue: 'Terça',
    wed: 'Quarta',
    thu: 'Quinta',
    fri: 'Sexta',
    sat: 'Sábado',
    sun: 'Domingo',
  },
};

export const units = {
  km: '{{value, number}} km',
  mi: '{{value, number}} mi',
  money: '{{value, currency}}',
  percent: '{{value, number(style: percent)}}',
};
