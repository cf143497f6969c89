import { bookedSerialOf, NO_INTAKE, type Move, type Repair } from '@mendlane/domain';
import { attachPhotos } from '../attach-photos';
import type { LockedRepair } from '../locked-repair';

/** What a check-in sets, or a correction of one. A field that is left out stays as it is. */
export async function intakeEffects(
  locked: LockedRepair,
  typed: NonNullable<Move['intake']>,
  photoField: string,
): Promise<Pick<Repair, 'intake' | 'device'>> {
  const { device } = locked.repair;
  const was = locked.repair.intake ?? NO_INTAKE;
  const { serial = was.serial, condition = was.condition, accessories = was.accessories } = typed;

  // Those that it has may be a colleague's, which only their uploader could attach.
  const wanted = typed.photoPaths ?? was.photoPaths;
  const kept = wanted.filter((path) => was.photoPaths.includes(path));
  const added = wanted.filter((path) => !kept.includes(path));
  const photoPaths = [...kept, ...(await attachPhotos(locked, photoField, added))];

  const isEmpty = !serial && !condition && !accessories && photoPaths.length === 0;
  const bookedSerial = bookedSerialOf(locked.repair);
  const serials = serial && bookedSerial ? { serial, bookedSerial } : { serial };
  return {
    intake: isEmpty ? null : { ...serials, condition, accessories, photoPaths },
    device: { ...device, serial: serial ?? bookedSerial },
  };
}
