export const rates = {
  too_fast: 'That was a lot at once. Wait a moment, then try again.',
  server_busy: 'Mendlane is busy right now. Try again in a few seconds.',
  exports_under_way: 'Your other files are still on their way. Try again once one has arrived.',
  held_call_limit: 'A session can hold at most {{count}} calls at a time.',
} as const;
