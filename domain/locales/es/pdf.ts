export const pdf = {
  page: 'Página {{page}} de {{pages}}',
  unprintable:
    '{{mark}} sustituye a un carácter que este documento no puede imprimir. La app de Mendlane muestra el texto completo.',
  warranty_one: '{{count}} día desde la recogida, hasta el {{date}}',
  warranty_other: '{{count}} días desde la recogida, hasta el {{date}}',
  warrantyMonths_one: '{{count}} mes desde la recogida, hasta el {{date}}',
  warrantyMonths_other: '{{count}} meses desde la recogida, hasta el {{date}}',
} as const;

export const recordPdf = {
  title: 'Ficha de servicio',
  seeAddenda: 'Consulta los anexos al final',
  notRecorded: 'No consta',
  noWarranty: 'Sin garantía',
  serial: 'N.º de serie {{serial}}',
  stages: { reported: 'Problema', received: 'Recepción', done: 'Trabajo' },
  estimate: { approved: 'Acordado', unapproved: 'Presupuesto' },
  lastEstimate: { declined: '{{amount}} (rechazado)', open: '{{amount}} (no consta respuesta)' },
  charges: { title: 'Cargos', kind: 'Tipo', description: 'Descripción', amount: 'Importe' },
  moreMessages_one:
    'La conversación es demasiado larga para imprimirla. La app de Mendlane muestra {{count}} mensaje más.',
  moreMessages_other:
    'La conversación es demasiado larga para imprimirla. La app de Mendlane muestra {{count}} mensajes más.',
  slipTerms: 'Condiciones del comprobante',
  noReason: 'No se indicó',
  pickupCode: { checked: 'Comprobado al entregar', unchecked: 'Entregado sin el código' },
  logs: { events: 'Cronología', messages: 'Mensajes', addenda: 'Anexos' },
  event: { slot: 'Cita: {{slot}}', estimate: 'Presupuesto: {{amount}}', withdrawn: 'Se retiró' },
  author: { customer: '{{name}} (propietario)', staff: '{{name}} (taller)' },
  smallPrint:
    'Ficha elaborada por el taller y el propietario, y cerrada a cambios el {{date}}. Todo lo añadido después es un anexo con fecha. Un presupuesto no es un cargo, y esta ficha no es un recibo de pago. Las horas son las del taller ({{zone}}).',
} as const;
