export const privacy = {
  title: 'Privacidade',
  help: 'O que coletamos e quem vê',
  link: 'Privacidade e seus dados',
  heading: 'Só o necessário para o reparo',
  summary: 'Sem anúncios e sem rastreamento. Tudo trafega criptografado.',
  collected: 'O que coletamos',
  account: {
    title: 'Sua conta',
    text: 'Seu nome, e-mail e, se você informar, telefone. Os anteriores só são guardados para que a exclusão dos seus dados os encontre. Também o nome de cada aparelho conectado e quando foi usado pela última vez.',
  },
  repairs: {
    title: 'Seus reparos',
    text: 'Seus aparelhos e os números de série, inclusive os anteriores, os reparos que você adiciona, os defeitos que descreve, suas fotos e mensagens e cada etapa e preço. Uma cópia fica neste aparelho até você sair da conta.',
  },
  business: {
    title: 'Sua loja, se você trabalha em uma',
    text: 'Os dados dela, que todo cliente vê, a equipe e o que você escreve nos reparos. Sua equipe vê seu nome e e-mail. Os clientes veem seu nome no que você escreve.',
  },
  location: {
    title: 'Sua localização, se você permitir',
    text: 'Ela é arredondada para cerca de 100 metros no seu aparelho e enviada para encontrar lojas próximas. Nunca a armazenamos nem a gravamos em logs.',
  },
  seenBy: 'Quem mais vê o quê',
  shops: {
    title: 'As lojas em que você agenda',
    text: 'A equipe vê seu nome, seu telefone e aquele reparo, e pode fazer notas internas sobre ele. Ela não vê seu e-mail, sua localização nem os reparos em outras lojas.',
  },
  reviews: {
    title: 'Qualquer pessoa, se você avaliar',
    text: 'A avaliação mostra suas estrelas, seu texto, seu primeiro nome, o mês, o tipo de aparelho e o serviço. Você pode editar ou remover quando quiser.',
  },
  buyers: {
    title: 'Quem tiver um link que você compartilhar',
    text: 'A pessoa vê os reparos daquele aparelho e o final do número de série, mas não seu nome, preços, mensagens ou fotos. Você pode revogar um link quando quiser.',
  },
  maps: {
    title: 'O provedor de mapas',
    text: 'No celular, a Apple ou o Google desenha o mapa e vê a área na tela, que pode ser onde você está. No navegador, o mapa é nosso. Ao pedir uma rota, o endereço ou o marcador da loja vai para seu app de mapas.',
  },
  scanner: {
    title: 'O leitor de etiquetas no Android',
    text: 'Quando a equipe da loja escaneia uma etiqueta, o ML Kit do Google a lê no próprio celular. O Google recebe dados sobre o celular e o desempenho do leitor, nunca a imagem ou o código.',
  },
  crashes: {
    title: 'Relatórios de falhas',
    text: 'Quando o app falha no celular, o Firebase Crashlytics, do Google, recebe o erro, o modelo e o sistema do celular e um ID de instalação. Sobre você, recebe só o ID de usuário: nunca seu nome nem o que você digitou.',
  },
  mail: {
    title: 'Nosso provedor de e-mail',
    text: 'Ele leva os códigos de acesso e as atualizações dos reparos ao seu e-mail. Você pode desativar as atualizações no Perfil.',
  },
  deleting: 'Se você excluir seus dados',
  choices: 'Suas opções',
};

export const myData = {
  title: 'Seus dados',
  download: 'Baixar meus dados',
  downloadHelp: 'Tudo o que guardamos sobre você, em um arquivo ZIP',
  preparing: 'Reunindo seus dados…',
};
