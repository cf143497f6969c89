export const mailDelivery = /* sql */ `select`;
