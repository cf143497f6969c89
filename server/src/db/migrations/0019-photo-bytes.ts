export const photoBytes = /* sql */ `select`;
