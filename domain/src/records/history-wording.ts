import type { Outcome, PartOrigin } from '../bench/work';
import type { Service } from '../repairs/services';
import type { DeviceHistory, HistoryEntry } from './device-history';
import { deviceName } from './device-name';

type Phrase =
  | 'title'
  | 'records'
  | 'warrantyUntil'
  | 'latest'
  | 'untitled'
  | 'promise'
  | 'doubt'
  | `serial.${'read' | 'typed' | 'none'}`
  | `source.${'shop' | 'owner'}`
  | `origins.${PartOrigin}`
  | `warranty.${'running' | 'ended'}`
  | `marks.${'addendum' | 'model' | 'serial' | 'byModelOnly'}`
  | `notes.${'workDone' | 'parts'}`;

export interface HistoryReader {
  t: (
    key: `deviceHistory.${Phrase}` | `services.${Service}` | `outcomes.${Outcome}`,
    values?: Record<string, string | number | null>,
  ) => string;
  formatDate: (date: string) => string;
}

const known = (...parts: (string | false | null | undefined)[]) =>
  parts.filter((part) => typeof part === 'string');

function wordRecord(record: HistoryEntry['record'], { t, formatDate }: HistoryReader) {
  if (!record) return { tags: [], marks: [], notes: [] };
  const { warrantyUntil, inWarranty, otherSerialEnding: ending, notes } = record;
  const warranty =
    warrantyUntil &&
    t(`deviceHistory.warranty.${inWarranty ? 'running' : 'ended'}`, {
      date: formatDate(warrantyUntil),
    });
  return {
    tags: [
      ...record.origins.map((origin) => ({
        label: t(`deviceHistory.origins.${origin}`),
        tone: 'grey' as const,
      })),
      ...known(warranty).map(
        (label) => ({ label, tone: inWarranty ? 'emerald' : 'grey' }) as const,
      ),
    ],
    marks: known(
      record.hasAddendum && t('deviceHistory.marks.addendum'),
      record.otherModel && t('deviceHistory.marks.model'),
      ending && t('deviceHistory.marks.serial', { ending }),
      record.byModelOnly && t('deviceHistory.marks.byModelOnly'),
    ),
    notes: [
      { label: t('deviceHistory.notes.workDone'), text: notes?.workDone ?? '' },
      { label: t('deviceHistory.notes.parts'), text: notes?.parts.join('\n') ?? '' },
    ].filter(({ text }) => text),
  };
}

export function wordEntry(entry: HistoryEntry, reader: HistoryReader) {
  const { t, formatDate } = reader;
  const { id, record, summary } = entry;
  const done = known(
    ...entry.services.map((service) => t(`services.${service}`)),
    record?.outcome && t(`outcomes.${record.outcome}`),
  );
  return {
    id,
    title: done.join(' · ') || t('deviceHistory.untitled'),
    byShop: record !== null,
    source: t(`deviceHistory.source.${record ? 'shop' : 'owner'}`),
    facts: known(formatDate(entry.date), entry.shopName, record?.reference),
    summary,
    ...wordRecord(record, reader),
  };
}
export type WordedEntry = ReturnType<typeof wordEntry>;

/** The preview, the shared page and the PDF each only lay these words out, so they cannot differ. */
export function wordHistory(history: DeviceHistory, reader: HistoryReader) {
  const { t, formatDate } = reader;
  const { serialEnding: ending, serialRead, entries } = history;
  const records = entries.flatMap(({ record }) => record ?? []);
  const running = known(...records.map((record) => record.inWarranty && record.warrantyUntil));
  const warrantyEnd = running.sort().at(-1);
  const keyDate = warrantyEnd ?? entries.find(({ record }) => record)?.date;
  const keyDateLabel = t(`deviceHistory.${warrantyEnd ? 'warrantyUntil' : 'latest'}`);
  const count = records.length;
  return {
    eyebrow: t('deviceHistory.title'),
    heading: deviceName(history.device),
    subheading: ending
      ? t(`deviceHistory.serial.${serialRead ? 'read' : 'typed'}`, { ending })
      : t('deviceHistory.serial.none'),
    figures: [
      { value: String(count), label: t('deviceHistory.records', { count }) },
      ...known(keyDate).map((date) => ({ value: formatDate(date), label: keyDateLabel })),
    ],
    entries: entries.map((entry) => wordEntry(entry, reader)),
    smallPrint: t(`deviceHistory.${history.mayBeIncomplete ? 'doubt' : 'promise'}`),
  };
}
