export const erasure = /* sql */ `select`;
