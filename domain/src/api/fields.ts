import * as z from 'zod';
import { LIMITS } from '../limits';
import { DEVICE_KINDS } from '../records/device-kinds';
import { ROLES, STATUSES } from '../repairs/statuses';
import { countCharacters, tidyText } from '../text';

// Control characters and halves of surrogate pairs, which Postgres refuses or would alter.
const UNSTORABLE = /[^\t\n\u0020-\u007e\u00a0-\ud7ff\ue000-\u{10ffff}]/u;

interface TextRule {
  max: number;
  min?: number;
  /** Shown for text under `min`. */
  tooShort?: string;
  multiline?: boolean;
}

export const typedText = ({ max, min = 0, tooShort, multiline = false }: TextRule) =>
  z
    .string({ error: tooShort })
    .overwrite((text) => tidyText(multiline ? text : text.replace(/\s+/g, ' ')))
    .refine((text) => !UNSTORABLE.test(text), 'Remove the hidden or broken characters.')
    .refine((text) => countCharacters(text) >= min, tooShort)
    .refine((text) => countCharacters(text) <= max, `Use at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });

export const requiredLine = (max: number, tooShort: string) => typedText({ max, min: 1, tooShort });

/** Blank means none. Left out of a change, it means unchanged. */
export const optionalText = (rule: TextRule) =>
  typedText(rule)
    .nullable()
    .overwrite((text) => (text === '' ? null : text))
    .optional();

const letterCode = (letters: number, problem: string) =>
  z
    .string({ error: problem })
    .trim()
    .toUpperCase()
    .regex(new RegExp(`^[A-Za-z]{${letters}}$`), problem);

export const idField = z.uuid('Use a UUID.').toLowerCase();
export const instantField = z.iso.datetime({ offset: true, error: 'Use an ISO 8601 time.' });
export const dateField = z.iso.date('Use a date like 2027-12-25.');
export const countryField = letterCode(2, 'Choose a country.');
export const currencyField = letterCode(3, 'Choose a currency.');
export const deviceKindField = z.enum(DEVICE_KINDS, 'Choose a kind of device.');
export const statusField = z.enum(STATUSES);
export const roleField = z.enum(ROLES);
export const phoneField = optionalText({ max: LIMITS.phoneChars });

const degrees = (name: string, limit: number) => {
  const problem = `${name} runs from -${limit} to ${limit}.`;
  return z.number(problem).min(-limit, problem).max(limit, problem);
};
export const latField = degrees('Latitude', 90);
export const lngField = degrees('Longitude', 180);

export const amountField = z
  .int('Give the amount in whole minor units.')
  .min(0, 'An amount can’t be negative.')
  .max(LIMITS.amountMinor, `An amount is at most ${LIMITS.amountMinor} minor units.`);

const EMAIL_PROBLEM = 'Enter an e-mail address, like name@example.com.';
export const emailField = z
  .string(EMAIL_PROBLEM)
  .trim()
  .toLowerCase()
  .max(LIMITS.emailChars, { error: EMAIL_PROBLEM, abort: true })
  .check(z.email(EMAIL_PROBLEM));

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as zero. */
export const queryNumber = <Field extends z.ZodType<number>>(field: Field) =>
  z.preprocess(
    (value) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    field,
  );

export const queryPosition = {
  lat: queryNumber(latField).optional(),
  lng: queryNumber(lngField).optional(),
};

export const wholePosition = z.refine<{ lat?: number; lng?: number }>(
  ({ lat, lng }) => (lat === undefined) === (lng === undefined),
  { path: ['lat'], error: 'Give lat and lng together.' },
);
