export const bookableDays = /* sql */ `select`;
