import {
  addedEntry,
  dateInZone,
  isSameModel,
  isSameSerial,
  repairsOfDevice,
  serialEnding,
  serialOf,
  serialsDiffer,
  warrantyDaysLeft,
  type Device,
  type DeviceHistory,
  type HistoryEntry,
} from '@mendlane/domain';
import { sql, type NotNull } from 'kysely';
import type { Db } from '../../../db/database';
import { dateText } from '../../../db/date-text';
import { opaqueList, prepare, type Placeholders } from '../../../db/prepare';
import { found } from '../../../http/refusal';
import { visibleRepairs } from '../../repairs/access';
import { addedRepairsOf } from '../added-repairs/queries';
import { readOwned } from '../devices/filing';

const hasShopAddendum = sql<boolean>`exists (
  select from addenda where repair_id = repairs.id and by_role = 'staff')`;

const collectedAmong = prepare(
  (db, { ownerId, ids }: Placeholders<{ ownerId: string; ids: string[] }>) =>
    visibleRepairs(db, ownerId)
      .where(sql<boolean>`side.repair_id = any(${opaqueList(ids, 'uuid')})`)
      .where('status', '=', 'collected')
      .select(['id', 'reference', 'closedAt', 'shop', 'device', 'intake', 'outcome'])
      .select(['services', 'summary', 'workDone', 'lines', hasShopAddendum.as('hasAddendum')])
      .select(dateText('warrantyUntil').as('warrantyUntil'))
      .orderBy('closedAt', 'desc')
      .orderBy('id')
      .$narrowType<{ closedAt: NotNull }>(),
);
type Collected = Awaited<ReturnType<typeof collectedAmong>>[number];

interface Setting {
  device: Device;
  now: Date;
  withNotes: boolean;
  byModelOnly: boolean;
}

function recordEntry(repair: Collected, setting: Setting): HistoryEntry {
  const { device, now, withNotes, byModelOnly } = setting;
  const { id, services, summary, reference, outcome, warrantyUntil, hasAddendum, workDone } =
    repair;
  const { serial } = repair.device;
  const parts = repair.lines.filter(({ kind }) => kind === 'part');
  const hasNotes = workDone !== null || parts.length > 0;
  return {
    id,
    date: dateInZone(repair.closedAt, repair.shop.timezone),
    shopName: repair.shop.name,
    services,
    summary,
    record: {
      reference,
      outcome,
      origins: [...new Set(parts.flatMap(({ origin }) => origin ?? []))],
      warrantyUntil,
      inWarranty: warrantyDaysLeft(repair, now) !== null,
      hasAddendum,
      otherModel: !isSameModel(repair.device, device),
      otherSerialEnding: serialsDiffer(serial, device.serial) ? serialEnding(serial) : null,
      byModelOnly,
      notes:
        withNotes && hasNotes ? { workDone, parts: parts.map((part) => part.description) } : null,
    },
  };
}

interface Subject {
  ownerId: string;
  deviceId: string;
  /** The repairs whose work note and part names are shown. */
  notesOf: string[] | 'all';
}

/** How a serial that a buyer typed compares. */
export type SerialVerdict = 'read' | 'typed' | 'earlier' | 'other';

/** The facts of the preview, the shared page and the PDF. Whole serials stay in here. */
export async function readHistory(db: Db, { ownerId, deviceId, notesOf }: Subject, now: Date) {
  const owned = await readOwned(db, ownerId);
  // A removed device goes by its newest repair.
  const copies = owned.repairs.map((repair) => ({ ...repair.device, id: repair.deviceId }));
  const saved = found([...owned.devices, ...copies].filter(({ id }) => id === deviceId));
  const device = { ...saved, serial: serialOf(saved, owned.repairs) };

  const { certain, likely, possible } = repairsOfDevice(saved, owned);
  const ids = [...certain, ...likely].map(({ id }) => id);
  const records = await collectedAmong(db, { ownerId, ids });
  const unsure = new Set(likely.map(({ id }) => id));
  const noted = new Set(notesOf === 'all' ? ids : notesOf);
  const entries = [
    ...records.map((repair) =>
      recordEntry(repair, {
        device,
        now,
        withNotes: noted.has(repair.id),
        byModelOnly: unsure.has(repair.id),
      }),
    ),
    ...(await addedRepairsOf(db, { ownerId, deviceId })).map(addedEntry),
  ];
  const history: DeviceHistory = {
    device: { kind: device.kind, brand: device.brand, model: device.model },
    serialEnding: serialEnding(device.serial),
    serialRead: records.some(({ intake }) => isSameSerial(intake?.serial, device.serial)),
    mayBeIncomplete: possible.some(({ status }) => status === 'collected'),
    entries: entries.sort((a, b) => b.date.localeCompare(a.date)),
  };

  function compareSerial(typed: string): SerialVerdict {
    if (isSameSerial(typed, device.serial)) return history.serialRead ? 'read' : 'typed';
    return records.some((repair) => isSameSerial(typed, repair.device.serial))
      ? 'earlier'
      : 'other';
  }
  return { history, compareSerial, timezone: records[0]?.shop.timezone ?? 'UTC' };
}
