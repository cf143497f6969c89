import type { Readable } from 'node:stream';
import type { Db } from '../../../db/database';
import { countStaged, firstShortCode, openStage, stage, storeStaged } from './import-queries';
import { BATCH_ROWS } from './insert-rows';
import { badLine, readPostalFile, type Locality } from './postal-file';
import { lockPlaces } from './queries';

interface Imported {
  countries: { country: string; postcodes: number }[];
  /** Rows that were left out for having no position. */
  unplaced: number;
}

/** Adds or updates the postcodes of a GeoNames postal file, all or nothing. */
export const importPostcodes = (
  db: Db,
  file: Readable,
  onProgress?: (line: number) => void,
): Promise<Imported> =>
  db.transaction().execute(async (trx) => {
    await openStage(trx);
    const batch: Locality[] = [];
    let unplaced = 0;
    for await (const locality of readPostalFile(file)) {
      if (!locality.position) unplaced++;
      else if (batch.push(locality) === BATCH_ROWS) {
        await stage(trx, batch.splice(0));
        onProgress?.(locality.line);
      }
    }
    await stage(trx, batch);

    const countries = await countStaged(trx);
    if (countries.length === 0) throw new Error('The file has no postcode with a position.');
    const short = await firstShortCode(trx);
    if (short) {
      const advice = 'Spreadsheets drop leading zeros, so use the file as GeoNames gives it.';
      throw badLine(short.line, `${short.code} is shorter than the other postcodes. ${advice}`);
    }
    await lockPlaces(trx);
    await storeStaged(trx);
    return { countries, unplaced };
  });
