export const historyPage = {
  readOnly: 'Somente leitura',
  check: {
    label: 'Digite o número de série do aparelho',
    action: 'Conferir',
    blank: {
      title: 'Digite antes o número de série',
      text: 'Procure nas configurações ou na carcaça do aparelho.',
    },
    read: { title: 'O número de série confere', text: 'Uma loja leu este número no aparelho.' },
    typed: {
      title: 'O número de série confere com o informado pelo dono',
      text: 'Nenhuma loja o leu no aparelho.',
    },
    earlier: {
      title: 'Este número de série só consta em parte dos registros',
      text: 'O dono salvou outro número para o aparelho. Pergunte o motivo.',
    },
    other: {
      title: 'O número de série não confere',
      text: 'Veja se digitou certo. Se sim, este histórico é de outro aparelho.',
    },
    limited: 'O número de série não foi conferido',
  },
  expires: 'Este link vale até {{date}}, a menos que o dono o revogue antes.',
  ended: {
    heading: 'Este link expirou',
    body: 'O link de um histórico de reparos dura {{days}} dias, e o dono do aparelho pode revogá-lo antes. Peça um novo.',
    note: 'Se você acabou de recebê-lo, veja se copiou o link inteiro.',
  },
} as const;

export const historyPdf = {
  marks: 'Atenção',
  check: 'Confira este documento',
  scan: 'Escaneie o código para ver o mesmo histórico no Mendlane e conferir o número de série do aparelho. Só confie nesta página se os dois coincidirem. O link vale até {{date}}.',
  noLink:
    'Esta cópia não tem código de conferência. Peça ao dono para compartilhar o histórico pelo Mendlane.',
} as const;
