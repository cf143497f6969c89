import { isDeepStrictEqual } from 'node:util';
import {
  canCorrectIntake,
  canCorrectWork,
  NO_INTAKE,
  type CorrectedPart,
  type IntakeCorrection,
  type Status,
  type WorkCorrection,
} from '@mendlane/domain';
import { staleFields } from '../../../http/check-expected';
import { Refusal } from '../../../http/refusal';
import { addEvent } from '../add-event';
import { requireOpen, requireStaff } from '../guards';
import type { LockedRepair } from '../locked-repair';
import { conflict, readRepair } from '../queries';
import { repairChange } from '../repair-action';
import { intakeEffects } from './intake-effects';
import { workAfter, workEffects, type Work } from './work-effects';

type Parts = Partial<Record<CorrectedPart, unknown>>;

const intakeParts = ({ photoPaths, serial, condition, accessories }: typeof NO_INTAKE): Parts => ({
  serial,
  condition,
  accessories,
  photos: photoPaths,
});

const workParts = (work: Work): Parts => ({
  outcome: work.outcome,
  services: work.services,
  workDone: work.workDone,
  summary: work.summary,
  lines: work.totalMinor === null ? null : work.lines,
  discount: work.discountMinor,
  tax: work.tax,
  warranty: [work.warrantyDays ?? 0, work.warrantyMonths],
});

const differing = (was: Parts, now: Parts) =>
  (Object.keys(now) as CorrectedPart[]).filter((part) => !isDeepStrictEqual(was[part], now[part]));

async function requireCorrectable(locked: LockedRepair, allows: (status: Status) => boolean) {
  const { trx, repair } = locked;
  requireStaff(locked);
  await requireOpen(locked);
  if (!allows(repair.status)) throw await conflict(trx, repair, 'nothing_to_correct');
}

async function requireFresh(
  { trx, repair }: LockedRepair,
  ...copies: Parameters<typeof staleFields>
) {
  const fields = staleFields(...copies);
  if (fields) throw new Refusal('edit_conflict', { fields, repair: await readRepair(trx, repair) });
}

export const correctIntake = repairChange(async (locked, correction: IntakeCorrection) => {
  const { note, expected, ...typed } = correction;
  await requireCorrectable(locked, canCorrectIntake);
  const was = locked.repair.intake ?? NO_INTAKE;
  await requireFresh(locked, was, expected, typed);

  const effects = await intakeEffects(locked, typed, 'photoPaths');
  const corrected = differing(intakeParts(was), intakeParts(effects.intake ?? NO_INTAKE));
  if (corrected.length === 0) return;
  await addEvent(locked, { kind: 'intake_corrected', note, detail: { corrected } }, effects);
});

export const correctWork = repairChange(async (locked, correction: WorkCorrection) => {
  const { repair } = locked;
  const { note, expected, currentTax, ...typed } = correction;
  await requireCorrectable(locked, canCorrectWork);
  const shop = repair.workTerms;
  const work = workAfter(repair, typed, { ...shop, tax: currentTax ? shop.tax : repair.tax });
  const corrected = differing(workParts(repair), workParts(work));
  if (corrected.length === 0) return;
  await requireFresh(locked, repair, expected, typed);

  const [fromMinor, toMinor] = [repair.totalMinor, work.totalMinor];
  const detail = { corrected, total: fromMinor === toMinor ? undefined : { fromMinor, toMinor } };
  await addEvent(locked, { kind: 'work_corrected', note, detail }, workEffects(work));
});
