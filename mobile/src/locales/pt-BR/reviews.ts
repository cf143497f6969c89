export const rating = {
  number: '{{value, number}}',
  count: '({{value, number}})',
  none: 'Sem avaliações',
  reviews_zero: '{{count, number}} avaliações',
  reviews_one: '{{count, number}} avaliação',
  reviews_other: '{{count, number}} avaliações',
  spoken_one: 'Nota {{average}} de 5, em {{count, number}} avaliação',
  spoken_other: 'Nota {{average}} de 5, em {{count, number}} avaliações',
  stars_one: '{{count}} estrela',
  stars_other: '{{count}} estrelas',
};

export const reviews = {
  title: 'Avaliações',
  all: 'Todas as avaliações',
  none: 'Ninguém avaliou esta loja ainda',
  noneWith_one: 'Nenhuma avaliação com {{count}} estrela',
  noneWith_other: 'Nenhuma avaliação com {{count}} estrelas',
  earned: 'Só clientes que retiraram um aparelho podem avaliar.',
  counted:
    'Toda avaliação é de um reparo retirado. A nota considera a mais recente de cada cliente.',
  anyStars: 'Todas',
  spread_zero: '{{count, number}} avaliações dão {{stars}} de 5',
  spread_one: '{{count, number}} avaliação dá {{stars}} de 5',
  spread_other: '{{count, number}} avaliações dão {{stars}} de 5',
  unnamed: 'Cliente',
  edited: 'Editada',
  reply: 'Resposta da loja',
  loadFailed: 'As avaliações não carregaram',
  retry: 'Carregar avaliações',
  moreFailed: 'Não foi possível carregar mais avaliações',
};

export const reviewRequest = {
  help: 'Avalie o reparo que você retirou em {{date}}.',
  decline: 'Dispensar',
};

export const reviewForm = {
  title: 'Avalie seu reparo',
  write: 'Escrever avaliação',
  writeHelp: 'Ajude outras pessoas a escolher uma loja',
  question: 'Como foi sua experiência com {{shop}}?',
  public: {
    title: 'Sua avaliação é pública',
    text: 'Qualquer pessoa vê suas estrelas, seu texto, seu primeiro nome ({{name}}), o mês, o tipo de aparelho e o serviço. A loja também vê de qual reparo se trata.',
  },
  stars: 'Sua nota',
  meanings: {
    stars1: 'Péssimo',
    stars2: 'Ruim',
    stars3: 'Regular',
    stars4: 'Bom',
    stars5: 'Excelente',
  },
  own: 'Sua avaliação',
  example: 'O serviço, o preço, a espera…',
  hint: 'Você pode editar ou remover depois, no registro de serviço.',
  post: 'Publicar avaliação',
  posted: 'Agradecemos sua avaliação',
  edit: 'Editar ou remover',
  hidden: 'O Mendlane ocultou esta avaliação, então ela não aparece nem conta na nota.',
  refused: 'Este reparo não pode ser avaliado.',
  openRepair: 'Ver o reparo',
  remove: {
    open: 'Remover avaliação',
    title: 'Remover sua avaliação?',
    text_one:
      'A resposta, se houver, sai junto. Você só pode escrever outra em até {{count}} dia após a retirada.',
    text_other:
      'A resposta, se houver, sai junto. Você só pode escrever outra em até {{count}} dias após a retirada.',
    confirm: 'Remover',
    done: 'Avaliação removida',
  },
};

export const receivedReviews = {
  emptyHelp: 'Cada cliente é convidado a avaliar depois de retirar o aparelho.',
  ofRecord: 'Avaliação do cliente',
  record: 'Registro',
  new: 'Nova',
  unread_one: '{{count, number}} nova avaliação',
  unread_other: '{{count, number}} novas avaliações',
  state: {
    waiting: 'Denunciada. Fica no ar até o Mendlane decidir.',
    settled: 'O Mendlane leu sua denúncia e manteve a avaliação.',
    hidden: 'Ocultada pelo Mendlane. Não aparece nem conta na nota.',
    unknown: 'Denunciada',
  },
};

export const reviewReply = {
  open: 'Responder',
  edit: 'Editar resposta',
  title: 'Responder publicamente',
  help: 'Sua loja tem uma resposta, exibida abaixo da avaliação. Não inclua dados pessoais do cliente.',
  field: 'Sua resposta',
  post: 'Publicar resposta',
  replace: 'Substituir resposta',
  posted: 'Resposta publicada',
  remove: {
    open: 'Remover resposta',
    title: 'Remover a resposta da sua loja?',
    text: 'A avaliação continua.',
    confirm: 'Remover',
    done: 'Resposta removida',
  },
};

export const reviewReport = {
  open: 'Denunciar',
  title: 'Denunciar esta avaliação',
  help: 'O Mendlane lê a avaliação e pode ocultá-la. Nota baixa, por si só, não é motivo.',
  reason: 'Motivo',
  reasons: {
    abusive: 'É ofensiva ou tem discurso de ódio',
    personal_details: 'Expõe dados pessoais de alguém',
    off_topic: 'É spam ou não trata deste reparo',
    other: 'Outro motivo',
  },
  note: 'O que devemos saber?',
  send: 'Enviar denúncia',
  sent: 'Denúncia enviada',
  withdraw: {
    open: 'Retirar denúncia',
    title: 'Retirar sua denúncia?',
    text: 'O Mendlane não vai analisar esta avaliação.',
    confirm: 'Retirar',
    done: 'Denúncia retirada',
  },
};
