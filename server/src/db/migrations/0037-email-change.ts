export const emailChange = /* sql */ `select`;
