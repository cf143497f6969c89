import type { Repair } from '@mendlane/domain';
import { ACTIVE_STATUSES, wallClock } from '@mendlane/domain';
import { t } from 'i18next';
import { groupByTitle, type Group } from '@/lib/groups';
import { closingOf, formatClosing } from '@/lib/records/recordFacts';
import { unansweredEstimate } from './estimates';
import { dropOffTrouble } from './visit';

const earliestFirst = (timeOf: (repair: Repair) => string) => (a: Repair, b: Repair) =>
  Date.parse(timeOf(a)) - Date.parse(timeOf(b));

export const needsAnswer = (repair: Repair): boolean =>
  repair.awaitingReply || unansweredEstimate(repair) !== null;

/** The device has not been handed over yet. */
export const isUpcoming = ({ status }: Repair): boolean =>
  status === 'submitted' || status === 'accepted';

const CUSTOMER_GROUPS = ['needsYou', 'atTheShop', 'upcoming'] as const;

function customerGroupOf(repair: Repair, now: Date): (typeof CUSTOMER_GROUPS)[number] {
  if (repair.status === 'ready' || repair.otherSideGone || needsAnswer(repair)) return 'needsYou';
  if (dropOffTrouble(repair, now)) return 'needsYou';
  return isUpcoming(repair) ? 'upcoming' : 'atTheShop';
}

/** A booking that is still on the device leads its group. */
export const groupForCustomer = <Queued extends { state: 'pending' | 'refused' }>(
  repairs: Repair[],
  queued: Queued[],
  now: Date,
): Group<Repair | Queued>[] =>
  CUSTOMER_GROUPS.map((group) => ({
    title: t(`repairs.groups.${group}`),
    items: [
      ...queued.filter(({ state }) => group === (state === 'refused' ? 'needsYou' : 'upcoming')),
      ...repairs
        .filter((repair) => customerGroupOf(repair, now) === group)
        .sort(earliestFirst((repair) => repair.updatedAt))
        .reverse(),
    ],
  }));

function closingMonth(record: Repair): number {
  const closing = wallClock(closingOf(record), record.shop.timezone);
  return closing.getUTCFullYear() * 12 + closing.getUTCMonth();
}

export const groupByClosingMonth = (records: Repair[]): Group<Repair>[] =>
  groupByTitle(records, (record) => formatClosing(record, 'month'), closingMonth);

const BENCH_STATUSES = ACTIVE_STATUSES.filter((status) => status !== 'submitted');

export const groupForBench = (repairs: Repair[]): Group<Repair>[] =>
  BENCH_STATUSES.map((status) => {
    const items = repairs
      .filter((repair) => repair.status === status)
      .sort(earliestFirst((repair) => repair.confirmedSlot ?? repair.createdAt));
    return {
      title: t('bench.group', { status: t(`status.${status}`), total: items.length }),
      items,
    };
  });

export const longestWaitingFirst = (repairs: Repair[]): Repair[] =>
  repairs
    .filter(({ status }) => status === 'submitted')
    .sort(earliestFirst((repair) => repair.createdAt));

export const countUnread = (repairs: Repair[]): number =>
  repairs.filter(({ unread }) => unread > 0).length;
