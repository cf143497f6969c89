export const welcome = {
  find: {
    title: 'Uma boa assistência técnica perto de você',
    text: 'Veja quem conserta seu aparelho, quando abre e quanto tempo leva.',
    first: 'Aqui perto',
    second: 'Aberta agora',
  },
  follow: {
    title: 'Acompanhe cada etapa sem precisar ligar',
    text: 'Agende em um minuto, veja cada atualização e converse com a loja até a retirada.',
    first: 'Na bancada',
    second: 'Pronto para retirada',
  },
  keep: {
    title: 'Cada reparo registrado para sempre',
    text: 'O que foi feito, por quem e por quanto, à mão sempre que precisar.',
    first: 'Somente leitura',
    second: 'Bem guardado',
  },
  slide: 'Tela {{step}} de {{total}}. Mostrar a próxima',
  start: 'Encontrar uma loja',
};

export const signIn = {
  title: 'Entrar',
  emailQuestion: 'Qual é o seu e-mail?',
  emailHelp: 'Vamos enviar um código de acesso. Primeira vez aqui? O mesmo código cria sua conta.',
  email: 'E-mail',
  emailExample: 'nome@example.com',
  noPassword: 'Sem senha para lembrar, e só escrevemos para falar dos seus reparos.',
  sendCode: 'Enviar código',
  codeQuestion: 'Confira seu e-mail',
  codeHelp: 'Digite o código que enviamos para {{email}}. Ele vale por {{minutes}} minutos.',
  code: 'Código de acesso',
  verify: 'Entrar',
  resend: 'Enviar novo código',
  resendIn: 'Enviar novo código em {{time}}',
  otherAddress: 'Usar outro e-mail',
  resent: 'Um novo código está a caminho',
  retryIn: 'Tente de novo em {{time}}',
  usedUp: {
    title: 'As tentativas desse código acabaram',
    text: 'Ele deixou de valer após {{tries}} tentativas erradas. Envie um novo para continuar.',
  },
  ended: 'Sua sessão terminou',
  paused: {
    title: 'Aguarde um pouco',
    send: 'Foram pedidos muitos códigos. Você poderá pedir outro quando a contagem terminar.',
    verify: 'Foram muitos códigos errados. Você poderá tentar de novo quando a contagem terminar.',
  },
};

export const role = {
  title: 'Sua conta',
  question: 'O que traz você aqui?',
  help: 'Dá para mudar até você agendar um reparo ou cadastrar uma loja.',
  customer: {
    title: 'Sou cliente',
    text: 'Quero encontrar uma loja, agendar e acompanhar um reparo.',
  },
  staff: {
    title: 'Sou uma empresa',
    text: 'Quero cadastrar minha loja e cuidar da fila de reparos.',
  },
  name: 'Seu nome',
  nameHint: 'Para que todos no reparo saibam com quem estão falando.',
};

export const profile = {
  title: 'Perfil',
  customer: 'Cliente',
  staff: 'Empresa',
  details: 'Seus dados',
  name: 'Nome',
  phone: 'Telefone',
  phoneHint: 'Só a loja em que você agendar pode ver.',
  account: 'Conta',
  switchTo: { customer: 'Mudar para conta de cliente', staff: 'Mudar para conta de empresa' },
  switchHint: 'Possível até você ter um reparo ou uma loja',
  signOut: 'Sair',
  signOutQuestion: 'Sair da conta?',
  signOutHelp:
    'Os reparos salvos são removidos deste aparelho. Eles voltam quando você entrar, mas os rascunhos não.',
};

export const sessions = {
  title: 'Aparelhos conectados',
  help: 'Veja onde sua conta está conectada',
  thisDevice: 'Este aparelho',
  otherDevices: 'Outros aparelhos',
  unknown: 'Aparelho desconhecido',
  browserOn: '{{browser}} no {{system}}',
  kind: { app: 'App Mendlane', browser: 'Navegador' },
  inUse: 'Em uso agora',
  signedIn: 'Conectado em {{day}}',
  signedIn_relative: 'Conectado {{day}}',
  signedIn_weekday: 'Conectado {{day}}',
  lastUsed: 'Usado pela última vez em {{age}}',
  lastUsed_relative: 'Usado pela última vez {{age}}',
  lastUsed_weekday: 'Usado pela última vez {{age}}',
  none: 'Nenhum outro aparelho',
  noneHelp: 'Sua conta só está conectada aqui.',
  advice:
    'Vai deixar um celular ou notebook na loja? Desconecte-o aqui. Um aparelho sem uso por {{days}} dias é desconectado automaticamente.',
  one: {
    action: 'Desconectar {{name}}',
    question: 'Desconectar {{name}}?',
    help: 'Ele perde o acesso agora. Os reparos salvos nele são removidos na próxima conexão.',
    done: 'Aparelho desconectado',
  },
  others: {
    action: 'Desconectar todos os outros',
    question: 'Desconectar todos os outros aparelhos?',
    help: 'Eles perdem o acesso agora, e sua conta continua conectada aqui.',
    done: 'Outros aparelhos desconectados',
  },
};
