import {
  dateInZone,
  deviceName,
  warrantyDaysLeft,
  type ClosedStatus,
  type Repair,
} from '@mendlane/domain';
import { matchesSearch, recordSearchText, searchTerms } from '@mendlane/domain/records/search';
import { t } from 'i18next';
import { groupByTitle } from '@/lib/groups';
import { closingOf } from './recordFacts';

interface DeviceChoice {
  /** One of a customer's devices by its id, or for a shop a kind of device. */
  value: string;
  label: string;
}

export interface RecordFilters {
  q?: string;
  status?: ClosedStatus;
  device?: DeviceChoice;
  year?: number;
  inWarranty?: true;
}

export interface FilterProps {
  filters: RecordFilters;
  onChange: (filters: RecordFilters) => void;
}

export interface FilterChoices {
  devices: DeviceChoice[];
  years: number[];
}

// Folding text is the slow part of a search, so each record is folded once, when first searched.
const searchTexts = new WeakMap<Repair, string>();

function searchTextOf(record: Repair): string {
  const text = searchTexts.get(record) ?? recordSearchText(record, 'customer');
  searchTexts.set(record, text);
  return text;
}

const yearOf = (record: Repair): number =>
  Number(dateInZone(closingOf(record), record.shop.timezone).slice(0, 4));

export function filterRecords(records: Repair[], filters: RecordFilters, now: Date): Repair[] {
  const { q = '', status, device, year, inWarranty } = filters;
  const terms = searchTerms(q);
  return records.filter(
    (record) =>
      (!status || record.status === status) &&
      (!device || record.deviceId === device.value) &&
      (!year || yearOf(record) === year) &&
      (!inWarranty || warrantyDaysLeft(record, now) !== null) &&
      (terms.length === 0 || matchesSearch(searchTextOf(record), terms)),
  );
}

/** From records that are newest first. A device that was renamed goes by its latest name. */
export function choicesIn(records: Repair[]): FilterChoices {
  const latest = new Map([...records].reverse().map(({ deviceId, device }) => [deviceId, device]));
  const devices = groupByTitle([...latest], ([, device]) => deviceName(device)).flatMap(
    ({ items: namesakes }) =>
      namesakes.map(([value, { serial, ...named }]) => {
        const device = deviceName(named);
        const needsSerial = serial !== null && namesakes.length > 1;
        return {
          value,
          label: needsSerial ? t('history.filters.deviceWithSerial', { device, serial }) : device,
        };
      }),
  );
  return {
    devices: devices.sort((a, b) => a.label.localeCompare(b.label)),
    years: [...new Set(records.map(yearOf))].sort((a, b) => b - a),
  };
}

/** Each filter that is on, in words. */
export function describeFilters({ q = '', status, device, year, inWarranty }: RecordFilters) {
  const labels: [keyof RecordFilters, string | undefined][] = [
    ['q', q.trim() && t('history.noMatch.quoted', { q: q.trim() })],
    ['status', status && t(`status.${status}`)],
    ['device', device?.label],
    ['year', year?.toString()],
    ['inWarranty', inWarranty && t('history.filters.inWarranty')],
  ];
  return labels.flatMap(([name, label]) => (label ? [{ name, label }] : []));
}
