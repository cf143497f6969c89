import { WEEKDAYS, type Hours, type Schedule, type Span } from '../src';

export const SEEDED = { seed: 20270314, numRuns: 200 };

export const daily = (...spans: Span[]) =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, spans])) as Hours;

export const aSchedule = (timezone: string, hours: Partial<Hours>): Schedule => ({
  timezone,
  hours: { ...daily(), ...hours },
  closures: [],
});
