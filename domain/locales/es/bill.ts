export const partOrigins = {
  original: 'Original',
  aftermarket: 'Compatible',
  refurbished: 'Reacondicionada',
  used: 'Usada',
  unknown: 'Otro origen',
} as const;

export const paymentMethods = {
  card: 'Tarjeta',
  cash: 'Efectivo',
  transfer: 'Transferencia',
  other: 'Otro',
  unknown: 'Otro',
} as const;

export const paymentKinds = { deposit: 'Anticipo', payment: 'Pago', refund: 'Reembolso' } as const;

export const correctedParts = {
  device: 'Dispositivo',
  issue: 'Avería',
  serial: 'Número de serie',
  condition: 'Estado físico',
  accessories: 'Accesorios',
  photos: 'Fotos',
  outcome: 'Resultado',
  services: 'Servicios',
  workDone: 'Trabajo realizado',
  summary: 'Resumen',
  lines: 'Cargos',
  discount: 'Descuento',
  tax: 'Impuesto',
  warranty: 'Garantía',
  unknown: 'Otros datos',
} as const;

export const billRows = {
  discount: 'Descuento',
  taxAdded: {
    all: '{{label}} {{percent}}',
    parts: '{{label}} {{percent}} sobre piezas',
    unknown: '{{label}} {{percent}}',
  },
  taxIncluded: {
    all: 'Incluye {{label}} {{percent}}',
    parts: 'Incluye {{label}} {{percent}} sobre piezas',
    unknown: 'Incluye {{label}} {{percent}}',
  },
  total: 'Total',
  noCharge: 'Sin cargo',
  noBill: 'Cargos no registrados',
  totalChanged: 'Total: antes {{from}}, ahora {{to}}',
} as const;
