const wasDismissed = (error: unknown) =>
  error instanceof DOMException && error.name === 'AbortError';

export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  const offered =
    'share' in navigator && (await navigator.share({ title, url }).then(() => true, wasDismissed));
  if (offered) return 'offered';
  await navigator.clipboard.writeText(url);
  return 'copied';
}
