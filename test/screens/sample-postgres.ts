import { testTime } from '../support/clock';
import { startKeptDatabase } from '../support/kept-database';

/** A throwaway database server with the sample data, as it stands at the set time. */
export const startSamplePostgres = () =>
  startKeptDatabase('samples', 'test/screens/add-sample.ts', [testTime().toISOString()]);
