/** Expo's modules tell their errors apart by a code, such as a dialog that was closed. */
export const hasCode = (error: unknown, ...codes: unknown[]): boolean =>
  error instanceof Error && 'code' in error && codes.includes(error.code);
