/** A price file may use the names of any language. An export has each column's first in English. */
export const priceFile = {
  columns: {
    kind: ['Kind', 'Device', 'Device kind', 'Device type', 'Type', 'Category'],
    service: ['Service', 'Repair'],
    model: ['Model', 'Device model', 'Model name'],
    price: ['Price', 'From', 'From price', 'Price from', 'Starting price', 'Amount'],
    minutes: ['Minutes', 'Mins', 'Time', 'Usual time', 'Duration'],
    brand: ['Brand', 'Make'],
    currency: ['Currency'],
  },
  priceHeading: 'Price ({{currency}})',
} as const;
