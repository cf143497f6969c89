/** What a buyer reads: in the owner's preview, on the shared page and in the PDF. */
export const deviceHistory = {
  title: 'Histórico de reparos',
  serial: {
    read: 'Nº de série com final {{ending}}, conferido por uma loja',
    typed: 'Nº de série com final {{ending}}, informado pelo dono',
    none: 'Sem número de série registrado',
  },
  records_zero: 'registros de lojas',
  records_one: 'registro de loja',
  records_other: 'registros de lojas',
  warrantyUntil: 'fim da garantia',
  latest: 'último registro',
  repairs: 'Reparos',
  empty: 'Não há reparos deste aparelho registrados na conta do dono.',
  untitled: 'Reparo',
  source: { shop: 'Registro de loja', owner: 'Adicionado pelo dono' },
  origins: {
    original: 'Peça original',
    aftermarket: 'Peça paralela',
    refurbished: 'Peça recondicionada',
    used: 'Peça usada',
    unknown: 'Peça de outra origem',
  },
  warranty: { running: 'Na garantia até {{date}}', ended: 'Garantia vencida em {{date}}' },
  marks: {
    addendum: 'A loja incluiu um adendo depois. Peça ao dono para mostrá-lo.',
    model: 'Registrado com um nome de modelo diferente do atual.',
    serial: 'Registrado com outro número de série, de final {{ending}}.',
    byModelOnly: 'Associado só pelo modelo, a partir de um aparelho que o dono removeu.',
  },
  notes: { workDone: 'Descrição do serviço', parts: 'Peças' },
  promise:
    'Todos os registros de lojas deste aparelho na conta do dono estão aqui. O dono não pode alterar nem ocultar nenhum.',
  doubt:
    'O dono não pode alterar estes registros de lojas. A conta também tem registros de um aparelho removido do mesmo tipo, com outro nome, e nenhum número de série indica se era este.',
} as const;
