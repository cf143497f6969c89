export const walkIns = /* sql */ `select`;
