/** A phone has the app's files already. */
export const keepAppShell = (): void => undefined;

export const hasAppShell = (): boolean => true;
