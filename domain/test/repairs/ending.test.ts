import { expect, test } from 'vitest';
import { CLOSED_STATUSES, endingMove, endingReason, noteOf } from '../../src';

test.each([
  ['customer', 'submitted', 'cancelled', 'account_deleted'],
  ['customer', 'accepted', 'cancelled', 'account_deleted'],
  ['staff', 'submitted', 'declined', 'shop_closed'],
  ['staff', 'accepted', 'cancelled', 'shop_closed'],
  ['staff', 'ready', 'cancelled', 'shop_closed'],
] as const)('when %s leaves, a repair that is %s is %s', (leaver, from, to, cause) => {
  expect(endingMove(from, leaver)).toEqual({ to, cause });
});

test.each(CLOSED_STATUSES)('a %s repair does not end again', (status) => {
  expect(endingMove(status, 'staff')).toBeNull();
});

const t = (key: string) => `<${key}>`;

test.each([
  ['shop_closed', '<endings.shop_closed>'],
  ['from_a_later_server', 'As sent'],
  [null, 'As sent'],
  [undefined, 'As sent'],
])('the cause %s reads as %s', (cause, words) => {
  const event = { kind: 'move', note: 'As sent', cause: cause as 'shop_closed' };
  expect(noteOf(event, t)).toBe(words);
  expect(endingReason({ events: [event], declineReason: 'As sent' }, t)).toBe(words);
});
