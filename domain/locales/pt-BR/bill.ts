export const partOrigins = {
  original: 'Original',
  aftermarket: 'Paralela',
  refurbished: 'Recondicionada',
  used: 'Usada',
  unknown: 'Outra origem',
} as const;

export const paymentMethods = {
  card: 'Cartão',
  cash: 'Dinheiro',
  transfer: 'Pix/TED',
  other: 'Outro',
  unknown: 'Outro',
} as const;

export const paymentKinds = {
  deposit: 'Sinal',
  payment: 'Pagamento',
  refund: 'Reembolso',
} as const;

export const correctedParts = {
  device: 'Aparelho',
  issue: 'Defeito',
  serial: 'Número de série',
  condition: 'Estado',
  accessories: 'Acessórios',
  photos: 'Fotos',
  outcome: 'Resultado',
  services: 'Serviços',
  workDone: 'Serviço realizado',
  summary: 'Resumo',
  lines: 'Itens cobrados',
  discount: 'Desconto',
  tax: 'Imposto',
  warranty: 'Garantia',
  unknown: 'Outros dados',
} as const;

export const billRows = {
  discount: 'Desconto',
  taxAdded: {
    all: '{{label}} {{percent}}',
    parts: '{{label}} {{percent}} sobre peças',
    unknown: '{{label}} {{percent}}',
  },
  taxIncluded: {
    all: 'Inclui {{label}} {{percent}}',
    parts: 'Inclui {{label}} {{percent}} sobre peças',
    unknown: 'Inclui {{label}} {{percent}}',
  },
  total: 'Total',
  noCharge: 'Sem custo',
  noBill: 'Sem cobrança',
  totalChanged: 'Total: era {{from}}, agora é {{to}}',
} as const;
