export const updateSource = 'reload';

export function getUpdate(): Promise<unknown> {
  window.location.reload();
  return Promise.resolve();
}
