import { formatClosing } from '@/lib/records/recordFacts';
import { choicesIn, filterRecords } from '@/lib/records/recordFilters';
import { totalsOf } from '@/lib/records/recordTotals';
import { aRepair } from '../support/fixtures';

const NOW = new Date('2027-01-07T15:00:00Z');

test('spend keeps currencies apart and leaves estimates out', () => {
  const records = [
    aRepair({ totalMinor: 1999 }),
    aRepair({ totalMinor: 10000, currency: 'JPY' }),
    aRepair({ totalMinor: 1 }),
    aRepair({ estimateMinor: 5000, approvedMinor: 5000, currency: 'EUR' }),
  ];
  expect(totalsOf(records, NOW).spend).toEqual([
    { currency: 'USD', minor: 2000 },
    { currency: 'JPY', minor: 10000 },
  ]);
});

test('a record belongs to the year that it closed in at the shop', () => {
  const record = aRepair({ status: 'collected', closedAt: '2027-01-01T02:00:00.000Z' });
  expect(formatClosing(record, 'date')).toBe('Dec 31, 2026');
  expect(choicesIn([record]).years).toEqual([2026]);
  expect(filterRecords([record], { year: 2026 }, NOW)).toEqual([record]);
  expect(filterRecords([record], { year: 2027 }, NOW)).toEqual([]);
});

test('a warranty runs to the end of its last day at the shop', () => {
  const records = [aRepair({ status: 'collected', warrantyUntil: '2027-01-07' })];
  const coveredAt = (time: string) => filterRecords(records, { inWarranty: true }, new Date(time));
  expect(coveredAt('2027-01-08T04:59:00Z')).toEqual(records);
  expect(coveredAt('2027-01-08T05:00:00Z')).toEqual([]);
});
