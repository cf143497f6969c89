export const bill = {
  title: 'Cargos',
  money: 'Importes',
  edit: 'Editar',
  editNamed: 'Editar los cargos',
  none: 'Aún no hay cargos',
  estimate: 'Presupuesto',
  estimateStates: {
    unanswered: 'Sin respuesta',
    lapsed: 'Vencido',
    approved: 'Aprobado',
    declined: 'Rechazado',
  },
  estimateWithTax: 'El total que se pagará, con {{label}}.',
  paymentRow: '{{kind}} · {{method}}, {{day}}',
  paymentBrief: '{{amount}} · {{method}}',
  balance: {
    open: { due: 'A pagar al recoger', owed: 'Por reembolsar', settled: 'Todo pagado' },
    counter: { due: 'A cobrar ahora', owed: 'A devolver', settled: 'Todo pagado' },
    closed: {
      due: 'Sin pagar al recoger',
      owed: 'Sin reembolsar al recoger',
      settled: 'Todo pagado',
    },
    brief: { due: '{{amount}} por cobrar', owed: '{{amount}} por devolver', settled: 'Pagado' },
  },
  noChargeHelp: 'En la ficha constará que esta reparación fue gratuita.',
  chargeNeeded: 'Añade un cargo o elige “Sin cargo”.',
  startedFrom: {
    estimate: 'A partir del presupuesto.',
    price: 'A partir del precio que vio el cliente.',
  },
  firstLine: 'Reparación',
  lineOrigin: 'Origen del concepto {{line}}',
  addDiscount: 'Añadir descuento',
  discount: 'Descuento ({{currency}})',
  currentTax: 'Usar el impuesto actual del taller',
  services: 'Servicios',
  workDoneHint: 'Para el cliente, que decide si se lo muestra a un comprador.',
  summary: 'Visible para futuros propietarios',
  summaryHint: 'Una frase sobre lo que se hizo, sin nombres ni datos privados.',
  heldMoney: {
    staff: 'Consta un pago de {{amount}}. Si lo devuelves, anota primero el reembolso.',
    customer: 'Has pagado {{amount}}. Pide el reembolso al taller antes de cancelar.',
  },
};

export const payments = {
  note: 'Anotar un pago',
  help: 'Mendlane no procesa pagos. El cliente ve lo que anotas.',
  amount: 'Importe ({{currency}})',
  method: { payment: 'Forma de pago', refund: 'Forma de reembolso' },
  notYet: { payment: 'Aún sin pagar', refund: 'Aún sin devolver' },
  confirm: { payment: 'Anotar pago', refund: 'Anotar reembolso' },
  aboveDue: 'Supera lo pendiente en {{amount}}.',
  part: 'Anotar un pago parcial',
  remove: {
    title: 'Eliminar una anotación errónea',
    help: 'Ambos pasos quedan en la cronología y avisaremos al cliente. Después podrás anotarlo de nuevo.',
    choose: 'Elige la anotación que quieres eliminar.',
    confirm: 'Eliminar',
  },
};

export const handBack = {
  noCode: '¿Sin código?',
  nothingSaved: 'Aún no se ha anotado nada, tampoco el dinero. Corrige el código o bórralo.',
};

export const corrections = {
  work: 'Corregir trabajo o cargos',
  intake: 'Corregir la recepción',
  intakeParts: 'Número de serie, estado físico, accesorios y fotos',
  help: 'El cliente ve cada corrección en la cronología.',
  confirm: 'Guardar corrección',
  changed: 'Cambios: {{parts}}',
  addMine: 'Añadir lo mío',
  discardMine: 'Descartar lo mío',
  addHelp: 'Aún no está guardado. Añádelo a lo que ya hay y revisa todo antes de guardar.',
  joined: 'Tus cambios ya están junto a los suyos. Revísalos y guarda.',
  theirSerial: 'Guardó {{serial}} como número de serie.',
};

export const taxForm = {
  kind: 'Impuesto en los cargos',
  none: { title: 'Sin impuesto', text: 'Los cargos no muestran ningún impuesto.' },
  added: { title: 'Se suma al precio', text: 'Tus precios no lo incluyen, como en “más IVA”.' },
  included: {
    title: 'Incluido en el precio',
    text: 'Tus precios ya lo llevan, como en “IVA incluido”.',
  },
  label: 'Nombre del impuesto',
  labelHint: 'Tal como debe verlo el cliente: IVA, IGV, IGIC…',
  percent: 'Porcentaje (%)',
  appliesTo: 'Se aplica a',
  scopes: { all: 'Piezas y mano de obra', parts: 'Solo piezas' },
  number: 'Identificación fiscal',
  numberHint: 'Se imprime en tus recibos, pero no aparece en tu página.',
};
