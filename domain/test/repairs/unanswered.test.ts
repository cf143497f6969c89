import { expect, test } from 'vitest';
import { unansweredAt } from '../../src';
import { aSchedule, daily } from '../support';

const weekdays = aSchedule('Europe/London', { ...daily(['09:00', '17:00']), sat: [], sun: [] });
const closed = (from: string, to: string) => ({
  ...weekdays,
  closures: [{ from, to, reason: null }],
});

test.each([
  ['before opening', weekdays, '03-01T07:00', '03-01T17:00'],
  ['in the afternoon', weekdays, '03-01T14:00', '03-02T14:00'],
  ['before a weekend', weekdays, '03-05T16:00', '03-08T16:00'],
  ['before the clocks change', weekdays, '03-26T16:00', '03-29T15:00'],
  ['before a closure', closed('2027-03-02', '2027-03-03'), '03-01T14:00', '03-04T14:00'],
  ['in a long closure', closed('2027-03-01', '2027-06-01'), '03-01T14:00', '03-15T14:00'],
  ['that never closes', aSchedule('UTC', daily(['00:00', '24:00'])), '03-01T14:00', '03-02T14:00'],
])('a request to a shop %s', (_, schedule, asked, due) => {
  expect(unansweredAt(schedule, new Date(`2027-${asked}Z`))).toEqual(new Date(`2027-${due}Z`));
});
