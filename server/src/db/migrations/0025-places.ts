export const placeReader = /* sql */ `select`;
