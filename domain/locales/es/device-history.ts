export const deviceHistory = {
  title: 'Historial de servicio',
  serial: {
    read: 'N.º de serie terminado en {{ending}}, leído por un taller',
    typed: 'N.º de serie terminado en {{ending}}, según el propietario',
    none: 'No consta el número de serie',
  },
  records_one: 'ficha de taller',
  records_other: 'fichas de taller',
  warrantyUntil: 'fin de la garantía',
  latest: 'última ficha',
  repairs: 'Reparaciones',
  empty: 'En la cuenta de su propietario no consta ninguna reparación de este dispositivo.',
  untitled: 'Reparación',
  source: { shop: 'Ficha de taller', owner: 'Añadida por el propietario' },
  origins: {
    original: 'Pieza original',
    aftermarket: 'Pieza compatible',
    refurbished: 'Pieza reacondicionada',
    used: 'Pieza usada',
    unknown: 'Pieza de otro origen',
  },
  warranty: { running: 'En garantía hasta el {{date}}', ended: 'Garantía vencida el {{date}}' },
  marks: {
    addendum: 'El taller añadió un anexo después. Pide al propietario que te lo muestre.',
    model: 'Se registró con un nombre de modelo distinto del actual.',
    serial: 'Se registró con otro número de serie, terminado en {{ending}}.',
    byModelOnly: 'Solo coincide el modelo. Es de un dispositivo que el propietario eliminó.',
  },
  notes: { workDone: 'Nota de trabajo', parts: 'Piezas' },
  promise:
    'Aquí están todas las fichas de taller de este dispositivo que hay en la cuenta de su propietario, que no puede cambiar ni ocultar ninguna.',
  doubt:
    'El propietario no puede cambiar estas fichas de taller. En su cuenta también hay fichas de un dispositivo eliminado del mismo tipo, con otro nombre, y ningún número de serie aclara si era este.',
} as const;
