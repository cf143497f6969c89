export const pinPrecision = /* sql */ `select`;
