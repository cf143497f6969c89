export const jobs = /* sql */ `select`;
