import { expect, test } from 'vitest';
import { isReply, messageRefusal, moveRefusal } from '../../src';

const asked = { status: 'info_needed', awaitingReply: true } as const;
const answered = { ...asked, awaitingReply: false };

test('work goes on only after a reply', () => {
  expect(moveRefusal(asked, 'repairing', 'staff')).toBe('reply_needed');
  expect(moveRefusal(answered, 'repairing', 'staff')).toBeNull();
  expect(moveRefusal(asked, 'repairing', 'customer')).toBe('move_not_allowed');
});

test('only staff record an answer, and only to an open question', () => {
  expect(messageRefusal(asked, 'recorded_answer', 'staff')).toBeNull();
  expect(messageRefusal(asked, 'recorded_answer', 'customer')).toBe('not_allowed');
  expect(messageRefusal(answered, 'unreachable', 'staff')).toBe('no_open_question');
  expect(messageRefusal(answered, 'text', 'customer')).toBeNull();
});

test.each([
  ['customer', 'text', true],
  ['staff', 'recorded_answer', true],
  ['staff', 'unreachable', true],
  ['staff', 'text', false],
  ['staff', 'question', false],
] as const)('from %s, %s is a reply: %s', (senderRole, kind, expected) => {
  expect(isReply({ senderRole, kind })).toBe(expected);
});
