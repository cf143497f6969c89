// The page brings its own fonts and splash. Whatever the app draws covers the splash.
export const holdSplash = (): void => undefined;

export const hideSplash = (): void => document.getElementById('splash')?.remove();

export const useSplashUntil = (ready: boolean): boolean => ready;
