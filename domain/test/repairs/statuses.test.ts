import { describe, expect, test } from 'vitest';
import { canMove, isClosed, nextStatuses, requiredDetail, ROLES, STATUSES } from '../../src';

const ALLOWED = {
  customer: ['submitted → cancelled', 'accepted → cancelled'],
  staff: [
    'submitted → accepted',
    'submitted → declined',
    'accepted → checked_in',
    'accepted → cancelled',
    'checked_in → diagnosing',
    'diagnosing → info_needed',
    'diagnosing → repairing',
    'diagnosing → ready',
    'info_needed → diagnosing',
    'info_needed → repairing',
    'repairing → info_needed',
    'repairing → ready',
    'ready → collected',
  ],
};

describe.each(ROLES)('%s', (role) => {
  test.each(STATUSES)('may make only the listed moves from %s', (from) => {
    const allowed = STATUSES.filter((to) => ALLOWED[role].includes(`${from} → ${to}`));
    expect(STATUSES.filter((to) => canMove(from, to, role))).toEqual(allowed);
    expect(new Set(nextStatuses(from, role))).toEqual(new Set(allowed));
  });
});

test('collected, cancelled and declined close a repair', () => {
  expect(STATUSES.filter(isClosed)).toEqual(['collected', 'cancelled', 'declined']);
});

test.each([
  ['accepted', 'staff', 'confirmedSlot'],
  ['declined', 'staff', 'declineReason'],
  ['info_needed', 'staff', 'note'],
  ['cancelled', 'staff', 'note'],
  ['cancelled', 'customer', undefined],
  ['ready', 'staff', undefined],
] as const)('a move to %s by %s needs %s', (to, role, field) => {
  expect(requiredDetail(to, role)?.field).toBe(field);
});
