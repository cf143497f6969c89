export const rates = {
  too_fast: 'That was a lot at once. Wait a moment, then try again.',
  server_busy: 'Mendlane is busy right now. Try again in a few seconds.',
  exports_under_way: 'Your other files are still on their way. Try again once one has arrived.',
  held_call_limit: 'A session can hold at most {{count}} calls at a time.',
  daily_booking_limit: 'You’ve reached the limit of {{limit}} bookings a day. $t(retry)',
  daily_upload_limit: 'You’ve reached the limit of {{limit}} photos a day. $t(retry)',
  message_limit:
    'Each side can send at most {{count}} messages about a repair. Please call instead.',
  event_limit:
    'Each side can make at most {{count}} changes to a repair. It can still be moved on and closed.',
} as const;
