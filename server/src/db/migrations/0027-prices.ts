export const prices = /* sql */ `select`;
