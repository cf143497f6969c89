export const bills = /* sql */ `select`;
