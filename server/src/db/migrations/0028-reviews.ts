export const reviews = /* sql */ `select`;
