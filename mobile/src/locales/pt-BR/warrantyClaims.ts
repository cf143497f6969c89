export const shopToday = {
  title: 'A loja hoje',
  changed: 'Estes dados mudaram desde o reparo.',
  standing: {
    unlisted: 'Ela não está aceitando agendamentos no Mendlane no momento.',
    closed: 'Ela saiu do Mendlane. Estes são os dados do seu registro.',
    unknown: 'Ela pode não estar aceitando agendamentos no momento.',
  },
};

export const writtenClaim = {
  title: 'Acione sua garantia',
  because: {
    unlisted: 'A loja não está aceitando agendamentos',
    closed: 'A loja saiu do Mendlane',
    suspended: 'Sua conta não pode fazer agendamentos',
    atLimit: 'Você tem muitos reparos em aberto para agendar outro',
  },
  sent: 'Sua garantia continua valendo. Acione-a por escrito aqui: a loja é avisada e pode responder neste registro.',
  keptOnly:
    'Ela pode estar funcionando, mas não verá o que você escrever aqui. Anote o defeito agora, para a data ficar no registro. Depois salve o PDF e leve à loja.',
  field: 'Qual foi o problema?',
  hint: 'Fica guardado como adendo datado, que não pode ser editado nem removido.',
  confirm: 'Acionar garantia',
  added: 'Garantia acionada no registro',
  support: 'Falar com o Mendlane',
  subject: 'Garantia da OS {{reference}}',
  instead: 'Acionar por escrito',
};
