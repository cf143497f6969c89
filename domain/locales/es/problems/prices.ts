export const prices = {
  minutes_range: 'Usa de 1 a {{count}} minutos enteros.',
  model_unreadable: 'El modelo necesita una letra o un dígito. Déjalo vacío para cualquier modelo.',
  price_limit: 'Una lista de precios admite hasta {{count}} filas.',
  price_repeated: 'La lista ya tiene un precio para este dispositivo, servicio y modelo.',
  price_change_format:
    'Indica “from”, “to” o ambos, para un mismo tipo de dispositivo, servicio y modelo.',
  price_currency_changed: 'La moneda del taller ahora es {{currency}}. Revisa primero los precios.',
  price_file_type: 'Envía el archivo como text/csv.',
  price_file_binary: 'Ese archivo no es un CSV. Guarda o exporta tu hoja de cálculo como CSV.',
  price_file_empty: 'Ese archivo no contiene precios.',
  price_file_long: 'Un archivo de precios admite hasta {{count}} líneas.',
  price_file_line: 'Hay que revisar la línea {{line}}, así que no se importó nada.',
  price_file_headings:
    'Pon una fila de encabezados sobre los precios: Tipo, Servicio, Modelo, Precio, Minutos.',
  price_file_heading_twice:
    'Las columnas “{{first}}” y “{{second}}” significan lo mismo. Deja solo una.',
  price_file_quote: 'Aquí se abren unas comillas que no se cierran.',
  price_file_cells:
    'Esta fila tiene más celdas que encabezados. Pon entre comillas los valores que lleven coma.',
  price_file_kind:
    '“{{value}}” no es un tipo de dispositivo. Usa un nombre como Teléfono o Portátil.',
  price_file_service: '“{{value}}” no es un servicio. Usa un nombre como Pantalla o Batería.',
  price_file_blank: 'La celda de la columna “{{heading}}” está vacía.',
  price_file_currency: '“{{value}}” no está en {{currency}}, la moneda del taller.',
  price_file_time: '“{{value}}” no es una duración. Usa minutos, como 45.',
  price_file_repeat:
    'La línea {{line}} ya tiene un precio para este dispositivo, servicio y modelo.',
} as const;
