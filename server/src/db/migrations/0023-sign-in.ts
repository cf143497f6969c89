export const signIn = /* sql */ `select`;
