export const reports = /* sql */ `select`;
