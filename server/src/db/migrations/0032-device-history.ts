export const deviceHistory = /* sql */ `select`;
