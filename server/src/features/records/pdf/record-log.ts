import {
  EVENT_KIND_LABELS,
  MESSAGE_KIND_LABELS,
  STATUS_LABELS,
  type Repair,
  type Role,
  type StatusEvent,
} from '@mendlane/domain';
import { moneyIn } from '../../../money';
import type { Row, Section, Text } from '../../../pdf/content';
import { dotted, formatDate, formatMoment } from './format';
import { labelledRow, photoRows, type Album } from './layout';
import type { PrintedMessage } from './queries';

const AUTHOR_WIDTH = 140;
const SIDES = { customer: 'owner', staff: 'shop' };

const author = (name: string, role: Role) => `${name} (${SIDES[role]})`;

const datedRow = ({ shop }: Repair, at: string, ...texts: Text[]): Row => ({
  ...labelledRow(formatMoment(at, shop.timezone), ...texts),
  look: 'spaced',
});

const eventName = ({ kind, to }: StatusEvent) =>
  kind === 'move' ? STATUS_LABELS[to] : EVENT_KIND_LABELS[kind];

export function timelineSection(repair: Repair): Section {
  const money = moneyIn(repair.currency);
  const rows = repair.events.map((event): Row => {
    const { kind, confirmedSlot, estimateMinor, readyBy, byName, byRole } = event;
    const isAnswer = kind === 'estimate_approved' || kind === 'estimate_declined';
    const promise = readyBy ? formatDate(readyBy) : 'Withdrawn';
    const details = dotted(
      confirmedSlot && `Drop-off ${formatMoment(confirmedSlot, repair.shop.timezone)}`,
      estimateMinor === null ? null : `Estimate ${money(estimateMinor)}`,
      kind === 'ready_by' ? promise : null,
      isAnswer && byRole === 'staff' ? MESSAGE_KIND_LABELS.recorded_answer : null,
    );
    const { cells } = datedRow(
      repair,
      event.at,
      ['strong', eventName(event)],
      ['body', details],
      ['body', event.note],
    );
    return {
      cells: [
        ...cells,
        { texts: [['quiet', author(byName, byRole)]], width: AUTHOR_WIDTH, align: 'right' },
      ],
    };
  });
  return { heading: 'Timeline', rows };
}

export const threadSection = (
  repair: Repair,
  messages: PrintedMessage[],
  album: Album,
): Section => ({
  heading: 'Messages',
  rows: messages.flatMap(({ at, kind, senderName, senderRole, body, photoPath }) => {
    const from = dotted(
      author(senderName, senderRole),
      kind === 'text' ? null : MESSAGE_KIND_LABELS[kind],
    );
    const words = datedRow(repair, at.toISOString(), ['strong', from], ['body', body]);
    const photo = photoRows(album, '', photoPath ? [photoPath] : []);
    return [{ ...words, keepWithNext: photo.length > 0 }, ...photo];
  }),
});

export const addendaSection = (repair: Repair): Section => ({
  heading: 'Addenda',
  rows: repair.addenda.map(({ at, byName, byRole, body }) =>
    datedRow(repair, at, ['strong', author(byName, byRole)], ['body', body]),
  ),
});
