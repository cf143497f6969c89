import type { Db, PlainTrx } from '../../../db/database';
import {
  countStaged,
  firstShortCode,
  openStage,
  sliceStaged,
  stage,
  storeAreas,
  storeSlice,
} from './import-queries';
import { BATCH_ROWS } from './insert-rows';
import type { PostalFile } from './open-postal-file';
import { badLine, readPostalFile, type Locality } from './postal-file';
import { lockPlaces } from './queries';

interface Imported {
  countries: { country: string; postcodes: number }[];
  /** Rows that were left out for having no position. */
  unplaced: number;
}

/** Told how much of a step is done, from 0 to 1. */
export type Progress = (step: 'Reading' | 'Storing', share: number) => void;

async function stageFile(trx: PlainTrx, file: PostalFile, onProgress?: Progress): Promise<number> {
  await openStage(trx);
  const batch: Locality[] = [];
  let unplaced = 0;
  for await (const locality of readPostalFile(await file.read())) {
    if (!locality.position) unplaced++;
    else if (batch.push(locality) === BATCH_ROWS) {
      await stage(trx, batch.splice(0));
      if (file.bytes > 0) onProgress?.('Reading', locality.bytesRead / file.bytes);
    }
  }
  await stage(trx, batch);
  onProgress?.('Reading', 1);
  return unplaced;
}

/** Adds or updates the postcodes of a GeoNames postal file, all or nothing. */
export const importPostcodes = (
  db: Db,
  file: PostalFile,
  onProgress?: Progress,
): Promise<Imported> =>
  db.transaction().execute(async (trx) => {
    const unplaced = await stageFile(trx, file, onProgress);
    const countries = await countStaged(trx);
    if (countries.length === 0) throw new Error('The file has no postcode with a position.');
    const short = file.packed ? undefined : await firstShortCode(trx);
    if (short) {
      const advice = 'Spreadsheets drop leading zeros, so use the .zip as GeoNames gives it.';
      throw badLine(short.line, `${short.code} is shorter than the other postcodes. ${advice}`);
    }

    await lockPlaces(trx);
    for (const { initial, shareDone } of await sliceStaged(trx)) {
      await storeSlice(trx, initial);
      onProgress?.('Storing', shareDone);
    }
    await storeAreas(trx);
    return { countries, unplaced };
  });
