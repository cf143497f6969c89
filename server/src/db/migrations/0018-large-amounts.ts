export const largeAmounts = /* sql */ `select`;
