/** Screen readers take their voice from it, and the browser its Han letter forms. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
