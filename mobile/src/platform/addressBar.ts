/** A phone opens on the first screen anyway. */
export const resetAddressBar = (): void => undefined;
