export const visitor = {
  signIn: 'Entrar',
  forBusinesses: 'Para empresas',
  tour: 'Como o Mendlane funciona',
  tourHelp: 'Explore à vontade. Você só precisa entrar para enviar um pedido.',
};

export const signInFor = {
  booking: {
    title: 'Seu pedido para {{shop}} está pronto para envio',
    text: 'Ele é enviado assim que você entrar, para a loja poder responder.',
  },
  claim:
    'Ao entrar, este reparo é adicionado à sua conta. Se você informou um e-mail à loja, use o mesmo.',
  link: 'Esse link abre assim que você entrar.',
  business: {
    question: 'Traga sua loja para o Mendlane',
    help: 'Comece com seu e-mail de trabalho. Enviaremos um código de acesso que cria sua conta.',
    found: {
      title: 'Apareça para quem está perto',
      text: 'Os clientes veem seus preços, horários e avaliações e agendam a qualquer hora.',
    },
    queue: {
      title: 'Tudo em uma só fila',
      text: 'Sua equipe leva cada reparo do pedido à retirada, e o cliente vê cada etapa.',
    },
  },
};

export const cannotBook = {
  title: 'Contas de empresa não podem agendar',
  text: '{{email}} é uma conta de empresa, então seu pedido para {{shop}} não foi enviado. Tudo o que você preencheu está guardado.',
  carryOn: 'Continuar sem agendar',
};

export const sameDevice = {
  title: 'É um aparelho que você já salvou?',
  help: 'Você informou {{device}}. Ao escolher o que está salvo, os reparos ficam em um só histórico.',
};
