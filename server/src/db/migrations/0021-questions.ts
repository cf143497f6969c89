export const questions = /* sql */ `select`;
