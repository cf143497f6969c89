export const priceFile = {
  columns: {
    kind: ['Tipo', 'Dispositivo', 'Tipo de dispositivo', 'Equipo', 'Tipo de equipo', 'Categoría'],
    service: ['Servicio', 'Reparación'],
    model: ['Modelo', 'Nombre del modelo'],
    price: ['Precio', 'Desde', 'Precio desde', 'Precio base', 'Importe', 'Monto', 'PVP'],
    minutes: ['Minutos', 'Tiempo', 'Tiempo estimado', 'Duración'],
    brand: ['Marca', 'Fabricante'],
    currency: ['Moneda', 'Divisa'],
  },
  priceHeading: 'Precio ({{currency}})',
} as const;
