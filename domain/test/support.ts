import { createInstance } from 'i18next';
import { shared } from '../locales/en/shared';
import { readProblem, WEEKDAYS, type Hours, type Schedule, type Span } from '../src';

export const SEEDED = { seed: 20270314, numRuns: 200 };

const t = await createInstance().init({ lng: 'en', resources: { en: { translation: shared } } });

export function inEnglish(problem: string) {
  const { code, params } = readProblem(problem);
  return t(`problems.${code}`, params);
}

export const daily = (...spans: Span[]) =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, spans])) as Hours;

export const aSchedule = (timezone: string, hours: Partial<Hours>): Schedule => ({
  timezone,
  hours: { ...daily(), ...hours },
  closures: [],
});
