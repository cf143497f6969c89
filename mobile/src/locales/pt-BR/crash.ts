export const crash = {
  title: 'Algo deu errado do nosso lado',
  text: 'Não foi possível mostrar esta tela. Seus reparos e mensagens estão seguros.',
  restart: 'Voltar ao início',
  again:
    'Continua acontecendo? Limpe as cópias e os rascunhos deste aparelho e entre de novo. O que estiver como Pendente é mantido.',
  reset: 'Limpar e sair',
};

export const download = {
  failed: 'Esta parte do Mendlane não carregou',
  checkConnection: 'Verifique sua conexão e tente de novo.',
  outdated:
    'O Mendlane pode ter sido atualizado desde que você o abriu. Seus rascunhos são mantidos ao recarregar.',
};
