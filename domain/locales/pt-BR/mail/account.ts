export const signInMail = {
  code: {
    subject: '{{code}} é seu código de acesso ao Mendlane',
    heading: 'Seu código de acesso',
    body: 'Digite este código no Mendlane. Ele vale uma única vez, por {{minutes}} minutos.',
    footnote:
      'Se você não pediu o código, ignore este e-mail. Nunca o compartilhe: nenhuma loja precisa dele.',
  },
  locked: {
    subject: 'Não é possível acessar esta conta do Mendlane',
    heading: 'Esta conta foi excluída',
    body: 'Não é possível entrar em uma conta excluída. Os dados são apagados {{days}} dias após a exclusão, ou em até {{latestDays}} se uma loja ainda estiver com um aparelho. Depois disso, este e-mail pode abrir uma conta nova, vazia.',
    footnote: 'Se você não tentou entrar, ignore este e-mail.',
  },
} as const;

export const emailChangeMail = {
  code: {
    subject: '{{code}} confirma seu novo e-mail no Mendlane',
    heading: 'Confirme seu novo e-mail',
    body: 'Digite este código no Mendlane para passar sua conta para este e-mail. Ele vale uma única vez, por {{minutes}} minutos.',
    footnote:
      'Se você não pediu o código, ignore este e-mail. Nunca o compartilhe: nenhuma loja precisa dele.',
  },
  taken: {
    subject: 'Este e-mail já tem uma conta no Mendlane',
    heading: 'Este e-mail já está em uso',
    body: 'Alguém pediu para passar outra conta do Mendlane para este e-mail, que já tem uma. Nada mudou. Não é possível unir duas contas, e uma conta excluída mantém o e-mail até os dados serem apagados.',
    footnote: 'Se não foi você, ignore este e-mail. Quem pediu não ficou sabendo da sua conta.',
  },
  notice: {
    subject: 'Seu e-mail no Mendlane foi alterado',
    heading: 'Seu e-mail foi alterado',
    body: 'Sua conta do Mendlane agora usa {{email}}. Os códigos de acesso e as atualizações vão para lá, e este endereço não dá mais acesso à conta.',
    footnote:
      'Se não foi você, abra o Perfil em um aparelho ainda conectado, desconecte os outros e desfaça a troca. Ou escreva para {{support}}.',
  },
} as const;

export const deletionMail = {
  confirmation: {
    subject: 'Sua conta do Mendlane foi excluída',
    heading: 'Sua conta foi excluída',
    body: 'Todos os seus aparelhos foram desconectados, e a conta não pode ser reaberta.',
    erasure: 'Seus dados pessoais serão apagados em {{days}} dias.',
    erasureWaits:
      'Enquanto houver um aparelho na loja, seus dados pessoais são mantidos, por no máximo {{latestDays}} dias.',
    keep: 'Guarde este e-mail: ele tem o que você precisa para a retirada na loja.',
    footnote:
      'Depois que os dados forem apagados, este e-mail poderá abrir uma conta nova, vazia. Se você não pediu isso, escreva para {{support}}.',
  },
  shopClosed: {
    subject: 'A loja fechou: {{device}} · {{reference}}',
    heading: 'A loja fechou',
    body: '{{shop}} saiu do Mendlane e ainda está com seu {{device}}. Ninguém de lá lê mais as mensagens no app, então ligue ou vá até a loja para buscá-lo.',
    footnote: 'Se não conseguir contato, escreva para {{support}}.',
  },
} as const;

export const suspensionMail = {
  imposed: {
    subject: 'Sua conta do Mendlane não pode fazer novos agendamentos',
    heading: 'Novos agendamentos suspensos',
    body: 'O Mendlane suspendeu novos agendamentos na sua conta. Os reparos em aberto continuam, e seus registros seguem sendo seus.',
    footnote: 'Se você acha que houve um engano, escreva para {{support}}.',
  },
  lifted: {
    subject: 'Você já pode voltar a agendar no Mendlane',
    heading: 'Você já pode voltar a agendar',
    body: 'A suspensão da sua conta terminou.',
    footnote: 'Em caso de dúvida, escreva para {{support}}.',
  },
} as const;
