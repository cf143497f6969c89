/** Has a reload open the first screen. */
export function resetAddressBar(): void {
  history.replaceState(null, '', '/app/');
}
