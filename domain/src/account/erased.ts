// Stored and answered as they are, whatever the language: the API documents them.
export const REDACTED = '[removed]';
export const ERASED_NAME = 'Deleted account';
export const ERASED_CONTACT = 'Erased customer';

/** Words what erasure left in a text, for its reader. */
export function wordErased(
  text: string,
  t: (key: 'erased.name' | 'erased.contact' | 'erased.text') => string,
): string {
  return text
    .replaceAll(REDACTED, () => t('erased.text'))
    .replaceAll(ERASED_NAME, () => t('erased.name'))
    .replaceAll(ERASED_CONTACT, () => t('erased.contact'));
}
