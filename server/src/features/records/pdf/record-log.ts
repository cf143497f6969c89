import { dotted, LIMITS, noteOf, type EventDetail, type Repair, type Role } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { formatDate, moneyIn } from '../../../format';
import type { Row, Section, Text } from '../../../pdf/content';
import { settingCost } from '../../../pdf/paragraphs';
import { formatMoment } from './format';
import { labelledRow, photoRows, type Album } from './layout';
import type { PrintedMessage } from './queries';

const AUTHOR_WIDTH = 140;

const author = (t: TFunction, name: string, role: Role) => t(`recordPdf.author.${role}`, { name });

const datedRow = (t: TFunction, { shop }: Repair, at: string, ...texts: Text[]): Row => ({
  ...labelledRow(formatMoment(t, at, shop.timezone), ...texts),
  look: 'spaced',
});

function describeDetail(
  t: TFunction,
  { payment, corrected = [], total, partsDue, noShow }: EventDetail,
  repair: Repair,
) {
  const money = moneyIn(t, repair.currency);
  const amount = (minor: number | null) => (minor === null ? t('billRows.noBill') : money(minor));
  return dotted(
    payment && money(payment.amountMinor),
    payment && t(`paymentMethods.${payment.method}`),
    partsDue && formatDate(t, partsDue, repair.shop.timezone),
    noShow ? t('eventDetails.noShow') : null,
    ...corrected.map((part) => t(`correctedParts.${part}`)),
    total &&
      t('billRows.totalChanged', { from: amount(total.fromMinor), to: amount(total.toMinor) }),
  );
}

export function timelineSection(t: TFunction, repair: Repair): Section {
  const money = moneyIn(t, repair.currency);
  const rows = repair.events.map((event): Row => {
    const { kind, at, confirmedSlot, estimateMinor, readyBy, byName, byRole } = event;
    const note = noteOf(event, t);
    const isAnswer = kind === 'estimate_approved' || kind === 'estimate_declined';
    const promise = readyBy
      ? formatDate(t, readyBy, repair.shop.timezone)
      : t('recordPdf.event.withdrawn');
    const slot = confirmedSlot && formatMoment(t, confirmedSlot, repair.shop.timezone);
    const name = t(kind === 'move' ? `status.${event.to}` : `eventKinds.${kind}`);
    const details = dotted(
      slot && t('recordPdf.event.slot', { slot }),
      estimateMinor === null
        ? null
        : t('recordPdf.event.estimate', { amount: money(estimateMinor) }),
      event.detail && describeDetail(t, event.detail, repair),
      kind === 'ready_by' ? promise : null,
      isAnswer && byRole === 'staff' ? t('messageKinds.recorded_answer') : null,
    );
    const { cells } = datedRow(t, repair, at, ['strong', name], ['body', details], ['body', note]);
    const by: Text = ['quiet', author(t, byName, byRole)];
    return { cells: [...cells, { texts: [by], width: AUTHOR_WIDTH, align: 'right' }] };
  });
  return { heading: t('recordPdf.logs.events'), rows };
}

export function threadSection(
  t: TFunction,
  repair: Repair,
  messages: PrintedMessage[],
  album: Album,
): Section {
  let cost = 0;
  const printed = messages.filter(
    ({ body }) => (cost += settingCost(body)) <= LIMITS.pdfThreadChars,
  );
  const rows = printed.flatMap(({ at, kind, senderName, senderRole, body, photoPath }) => {
    const from = dotted(
      author(t, senderName, senderRole),
      kind === 'text' ? null : t(`messageKinds.${kind}`),
    );
    const words = datedRow(t, repair, at.toISOString(), ['strong', from], ['body', body]);
    const photo = photoRows(album, '', photoPath ? [photoPath] : []);
    return [{ ...words, keepWithNext: photo.length > 0 }, ...photo];
  });
  const count = messages.length - printed.length;
  const rest =
    count > 0 ? [labelledRow('', ['strong', t('recordPdf.moreMessages', { count })])] : [];
  return { heading: t('recordPdf.logs.messages'), rows: [...rows, ...rest] };
}

export const addendaSection = (t: TFunction, repair: Repair): Section => ({
  heading: t('recordPdf.logs.addenda'),
  rows: repair.addenda.map(({ at, byName, byRole, body }) =>
    datedRow(t, repair, at, ['strong', author(t, byName, byRole)], ['body', body]),
  ),
});
