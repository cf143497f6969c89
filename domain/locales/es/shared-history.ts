export const historyPage = {
  readOnly: 'Solo lectura',
  check: {
    label: 'Escribe el número de serie',
    action: 'Verificar',
    blank: {
      title: 'Escribe primero el número de serie',
      text: 'Búscalo en los ajustes del dispositivo o en su carcasa.',
    },
    read: {
      title: 'El número de serie coincide',
      text: 'Un taller leyó este número en el dispositivo.',
    },
    typed: {
      title: 'El número de serie coincide con el que indicó el propietario',
      text: 'Ningún taller lo ha leído en el dispositivo.',
    },
    earlier: {
      title: 'Este número de serie solo figura en algunas fichas',
      text: 'El propietario guardó otro para el dispositivo. Pregúntale por qué.',
    },
    other: {
      title: 'El número de serie no coincide',
      text: 'Revisa lo que escribiste. Si está bien, este historial es de otro dispositivo.',
    },
    limited: 'No se verificó el número de serie',
  },
  expires: 'Este enlace funciona hasta el {{date}}, salvo que el propietario lo anule antes.',
  ended: {
    heading: 'Este enlace ya no funciona',
    body: 'El enlace a un historial de servicio dura {{days}} días, y el propietario del dispositivo puede anularlo antes. Pídele uno nuevo.',
    note: 'Si acabas de recibirlo, comprueba que lo copiaste completo.',
  },
} as const;

export const historyPdf = {
  marks: 'Ten en cuenta',
  check: 'Verifica este documento',
  scan: 'Escanea el código para ver este historial en Mendlane y verificar el número de serie del dispositivo. Confía en esta página solo si ambos historiales coinciden. El enlace funciona hasta el {{date}}.',
  noLink:
    'Esta copia no tiene un código para verificarla. Pide al propietario que comparta el historial desde Mendlane.',
} as const;
