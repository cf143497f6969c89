/** A price file may use the names of any language. An export has the first of each column's. */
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
  // Besides their labels.
  kinds: {
    smartphone: ['Phones', 'Smartphones', 'Mobile phone'],
    tablet: ['Tablets'],
    laptop: ['Laptops'],
    desktop: ['Desktops', 'Desktop computer', 'Desktop computers'],
    smartwatch: ['Watches', 'Smartwatches'],
    console: ['Consoles', 'Game console', 'Game consoles'],
    macbook: ['MacBooks'],
    other: ['Others', 'Other devices'],
  },
} as const;
