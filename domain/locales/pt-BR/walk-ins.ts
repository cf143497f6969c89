export const walkInMail = {
  link: {
    heading: 'Acompanhe seu reparo',
    body: '{{shop}} cadastrou um reparo para seu {{device}}. Você pode acompanhar sem ter conta. Entre por essa página para falar com a loja e guardar o registro.',
    button: 'Acompanhar o reparo',
  },
  offer: {
    heading: 'Este reparo é seu?',
    body: '{{shop}} cadastrou um reparo para seu {{device}}. Adicione-o à sua conta para receber atualizações, falar com a loja e guardar o registro.',
    button: 'Ver o reparo',
  },
  collected: {
    heading: 'Aparelho retirado',
    body: 'Seu {{device}} foi retirado na loja {{shop}}. Entre para guardar o registro de serviço e avaliar a loja.',
    button: 'Guardar o registro',
  },
  footnote:
    'Você recebeu este e-mail porque {{shop}} cadastrou um reparo para você no Mendlane. Se não for seu, você pode desativar estes e-mails. Respostas a este e-mail não são encaminhadas.',
} as const;

export const tracking = {
  eyebrow: 'Reparo {{reference}}',
  status: 'Status',
  dropOff: 'Entrega na loja',
  readyBy: 'Prazo',
  partsDue: 'Previsão das peças',
  waitingForParts: 'A loja está aguardando peças para seu aparelho.',
  estimate: 'Orçamento',
  due: 'Valor a pagar',
  progress: 'Andamento',
  stages: { accepted: 'Agendado', checked_in: 'Recebido', repairing: 'Reparo', ready: 'Pronto' },
  now: {
    submitted: 'A loja recebeu seu pedido.',
    accepted: 'A loja está esperando seu aparelho. Faça backup antes de ir.',
    checked_in: 'A loja está com seu aparelho e vai examiná-lo em breve.',
    diagnosing: 'A loja está verificando qual é o defeito.',
    info_needed: 'A loja tem uma pergunta. Entre para responder ou fale direto com ela.',
    repairing: 'A loja está trabalhando no seu aparelho.',
    ready: 'Seu aparelho está pronto para retirada.',
    collected: 'Seu aparelho foi retirado.',
    cancelled: 'Este reparo foi cancelado.',
    declined: 'A loja não pôde aceitar este reparo.',
  },
  answered: 'A loja anotou sua resposta e vai continuar em breve.',
  estimateOpen: 'O orçamento aguarda sua resposta. Entre para responder ou fale direto com a loja.',
  shopClosed:
    'Esta loja saiu do Mendlane, então esta página não será atualizada. Fale direto com ela.',
  call: 'Ligar para {{phone}}',
  claim: {
    open: {
      button: 'Entrar para responder ou escrever',
      note: 'Ao entrar, este reparo vai para sua conta do Mendlane e este link deixa de valer. É grátis, e basta um e-mail.',
    },
    closed: {
      button: 'Entrar para guardar o registro',
      note: 'Ao entrar, este registro de serviço e a garantia vão para sua conta do Mendlane, e este link deixa de valer.',
    },
  },
  ended: {
    heading: 'Este link não funciona mais',
    body: 'Se você entrou por ele, o reparo agora está na sua conta.',
    note: 'Caso contrário, peça um novo link à loja.',
    button: 'Abrir o Mendlane',
  },
} as const;

export const contactUnsubscribe = {
  on: {
    heading: 'Desativar as atualizações por e-mail?',
    body: 'Não enviaremos mais e-mails sobre reparos cadastrados por {{shop}}, nem quando um aparelho ficar pronto.',
    note: 'O link do seu reparo continua funcionando.',
  },
  off: {
    heading: 'Atualizações por e-mail desativadas',
    body: 'Não enviaremos e-mails sobre reparos cadastrados por {{shop}}.',
    note: 'Um reparo adicionado a uma conta do Mendlane segue as preferências dessa conta.',
  },
} as const;
