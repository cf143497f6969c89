import {
  DEVICE_KINDS,
  MINUTE_MS,
  nextSlot,
  openState,
  type Closure,
  type DeviceKind,
  type Schedule,
  type Span,
} from '@mendlane/domain';
import { t } from 'i18next';
import { formatClock, formatDate, formatInstant, timeInSentence } from '@/lib/dates';
import { daysAhead, formatDay, NAMED_DAYS } from '@/lib/relativeTime';
import { formatShopClock, withZone } from '@/lib/shopTime';
import type { Tone } from '@/theme/palette';

const CLOSING_SOON_MINUTES = 60;

export function describeOpening(shop: Schedule, now: Date): { label: string; tone: Tone } {
  const { open, changesAt } = openState(shop, now);
  const tone = open ? 'emerald' : 'grey';
  if (!changesAt) return { tone, label: t(open ? 'shop.alwaysOpen' : 'shop.closed') };

  const minutes = Math.ceil((changesAt.getTime() - now.getTime()) / MINUTE_MS);
  if (open && minutes < CLOSING_SOON_MINUTES) {
    return { tone: 'amber', label: t('shop.closesIn', { count: minutes }) };
  }
  const zone = shop.timezone;
  // A shop that closes after midnight is still open "today".
  const days = open && minutes < 24 * 60 ? 0 : daysAhead(changesAt, now, zone);
  const label = t(`shop.${open ? 'openUntil' : 'opens'}.${NAMED_DAYS[days] ?? 'later'}`, {
    day: formatDay(changesAt, now, zone),
    ...timeInSentence(withZone(formatShopClock(changesAt, zone), changesAt, zone)),
  });
  return { tone, label };
}

export function describeNextSlot(shop: Schedule, now: Date): string {
  const slot = nextSlot(shop, now);
  if (!slot) return t('shop.noSlots');
  const isToday = daysAhead(slot, now, shop.timezone) === 0;
  return t('shop.nextSlot', {
    when: isToday
      ? withZone(formatInstant(slot, 'time', shop.timezone), slot, shop.timezone)
      : formatDay(slot, now, shop.timezone),
  });
}

/** The first kind that this app does not know stands for them all, as they would look alike. */
export const shownKinds = (kinds: DeviceKind[]): DeviceKind[] => [
  ...kinds.filter((kind) => DEVICE_KINDS.includes(kind)),
  ...kinds.filter((kind) => !DEVICE_KINDS.includes(kind)).slice(0, 1),
];

function formatSpan([open, close]: Span): string {
  const [from, until] = [formatClock(open), formatClock(close)];
  return from === until ? t('shop.alwaysOpen') : `${from} – ${until}`;
}

export const formatSpans = (spans: Span[]): string =>
  spans.length === 0 ? t('shop.closed') : spans.map(formatSpan).join('\n');

/** Those that have not ended, soonest first. */
export const comingClosures = (closures: Closure[], today: string): Closure[] =>
  closures.filter(({ to }) => to >= today).sort((a, b) => Date.parse(a.from) - Date.parse(b.from));

export function formatClosure({ from, to }: Closure, today: string): string {
  const style = to.slice(0, 4) === today.slice(0, 4) ? 'weekdayDate' : 'date';
  return [...new Set([from, to])].map((date) => formatDate(date, style)).join(' – ');
}
