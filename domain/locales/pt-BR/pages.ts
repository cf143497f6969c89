export const page = { title: '{{heading}} · Mendlane', failed: 'Não deu certo' } as const;

export const splash = {
  description:
    'Encontre uma loja de reparo de eletrônicos, agende, acompanhe o reparo e guarde o registro.',
  noScript: 'O Mendlane precisa de JavaScript. Ative-o e recarregue a página.',
  slow: 'Está demorando? Tente de novo',
} as const;

const STILL_SENT =
  'Os códigos de acesso e os avisos sobre sua conta continuam chegando por e-mail.';

export const unsubscribe = {
  eyebrow: 'Suas preferências de e-mail',
  action: 'Desativar atualizações por e-mail',
  profile: 'Abrir seu Perfil',
  on: {
    heading: 'Desativar as atualizações por e-mail?',
    body: 'Não enviaremos mais e-mails sobre reparos, nem quando for preciso responder ou um aparelho ficar pronto. Você continua vendo todas as atualizações no app.',
    note: STILL_SENT,
  },
  off: {
    heading: 'Atualizações por e-mail desativadas',
    body: 'Você continua vendo todas as atualizações no app e pode reativar os e-mails no seu Perfil.',
    note: STILL_SENT,
  },
  unknown: {
    heading: 'Este link não funciona',
    body: 'Ele pode estar incompleto ou vencido, então nada foi alterado.',
    note: 'Você pode desativar as atualizações por e-mail no seu Perfil.',
  },
} as const;
