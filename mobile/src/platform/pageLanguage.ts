/** Only a web page declares its language. */
export const declareLanguage: (language: string) => void = () => undefined;
