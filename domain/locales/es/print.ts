export const receiptPdf = {
  title: 'Recibo',
  number: 'N.º {{number}}',
  heading: 'Recibo n.º {{number}}',
  date: 'Fecha',
  customer: 'Cliente',
  addressee: '{{name}}',
  taxNumber: 'Identificación fiscal: {{number}}',
  work: 'Trabajo',
  smallPrint:
    'Emitido por {{shop}}. Los pagos son los que el taller tenía anotados al entregar el dispositivo. Mendlane no procesa pagos.',
} as const;

export const billPdf = {
  subtotal: 'Subtotal',
  payments: 'Pagos',
  noPayments: 'Ninguno anotado',
  balance: { due: 'Por pagar', owed: 'A favor del cliente' },
  settled: 'Todo pagado',
} as const;

export const slipPdf = {
  title: 'Comprobante',
  follow: 'Sigue tu reparación',
  followHelp: {
    tracking: 'Escanea el código con la cámara de tu teléfono. No necesitas una cuenta.',
    account: 'Escanea el código con la cámara de tu teléfono para verla en Mendlane.',
  },
  received: 'Recibido',
  terms: 'Condiciones',
  signature: 'Firma del cliente',
  smallPrint:
    'Guarda este comprobante y tráelo al recoger tu dispositivo. Un presupuesto no es un cargo.',
} as const;

export const tagPdf = { title: 'Etiqueta del dispositivo' } as const;

export const posterPdf = {
  title: 'Cartel',
  headline: '¿Algo no funciona?\nTiene arreglo.',
  lead: 'Reserva tu reparación desde el teléfono, a cualquier hora.',
  action: 'Escanea para reservar',
  steps: {
    book: { title: 'Reserva', text: 'Cuéntanos qué le pasa y elige cuándo traerlo.' },
    follow: { title: 'Sigue', text: 'Mira cada paso y entérate en cuanto esté listo.' },
    keep: { title: 'Recoge', text: 'El recibo y la ficha de servicio se quedan contigo.' },
  },
} as const;
