/** A price file may use the names of any language. An export has each column's first in English. */
export const priceFile = {
  columns: {
    kind: ['Tipo', 'Aparelho', 'Tipo de aparelho', 'Dispositivo', 'Equipamento', 'Categoria'],
    service: ['Serviço', 'Reparo', 'Conserto'],
    model: ['Modelo', 'Modelo do aparelho', 'Nome do modelo'],
    price: ['Preço', 'A partir de', 'Preço a partir de', 'Preço mínimo', 'Preço inicial', 'Valor'],
    minutes: ['Minutos', 'Tempo estimado', 'Tempo', 'Tempo médio', 'Duração'],
    brand: ['Marca', 'Fabricante'],
    currency: ['Moeda'],
  },
  priceHeading: 'Preço ({{currency}})',
} as const;
