export const endingCauses = /* sql */ `select`;
