export const shopPage = /* sql */ `select`;
