export const recordSearch = /* sql */ `select`;
