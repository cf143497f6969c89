export const print = {
  title: 'Imprimir',
  menu: 'Impresión',
  needsConnection: 'Necesitas conexión para imprimir.',
  saved: 'Se guardó un PDF. Ábrelo para imprimirlo.',
  paper: {
    title: 'Papel para comprobantes',
    help: 'Se recuerda en este dispositivo',
    sheet: 'A4 o carta',
    roll: 'Rollo de 80 mm',
  },
  slip: {
    title: 'Comprobante',
    help: 'Para el cliente, con tus condiciones y un código para seguir la reparación',
    action: 'Imprimir comprobante',
    file: 'Comprobante {{reference}}',
    failed: 'El comprobante no se imprimió. Elige “Imprimir” en la reparación para reintentarlo.',
  },
  tag: {
    title: 'Etiqueta del dispositivo',
    help: 'De 62 mm. Escanéala para abrir esta reparación',
    action: 'Imprimir etiqueta',
    file: 'Etiqueta {{reference}}',
  },
  poster: {
    action: 'Imprimir un cartel',
    help: 'Con un código QR que lleva a tu página',
    unapproved: 'Su código QR funcionará cuando tu taller esté aprobado',
    file: 'Cartel de {{shop}}',
  },
} as const;

export const receipt = {
  save: 'Guardar recibo',
  print: 'Imprimir recibo',
  file: 'Recibo {{number}} {{reference}}',
} as const;

export const scan = {
  title: 'Escanear etiqueta',
  help: 'Apunta la cámara a una etiqueta o a un comprobante.',
  reference: 'O escribe la referencia',
  referenceHint: 'Aquí también puedes usar un lector USB o Bluetooth.',
  open: 'Abrir reparación',
  closeFirst: 'Cierra esto primero y vuelve a escanear.',
  notFound: 'No se encontró la reparación',
  home: 'Ir al inicio',
  camera: {
    denied: {
      title: 'No hay permiso para usar la cámara',
      text: 'Dáselo a Mendlane en los ajustes o escribe la referencia abajo.',
    },
    unavailable: {
      title: 'La cámara no se inició',
      text: 'Puede que no haya cámara o que otra app la esté usando. Puedes escribir la referencia abajo.',
    },
    retry: 'Reintentar con la cámara',
  },
} as const;
