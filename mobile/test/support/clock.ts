import { shiftDate } from '../../../dev/shifted-date';

// From jest.config.js.
declare const START_TIME: number;

shiftDate(START_TIME - Date.now());
