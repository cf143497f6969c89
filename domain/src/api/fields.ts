import * as z from 'zod';
import { isEmail, tidyEmail } from '../email';
import { LIMITS } from '../limits';
import { problem, type Problem } from '../problem';
import { DEVICE_KINDS } from '../records/device-kinds';
import { ROLES, STATUSES } from '../repairs/statuses';
import { countCharacters, foldDigits, tidyText, withoutHidden } from '../text';

// Control characters and halves of surrogate pairs, which Postgres refuses or would alter.
const UNSTORABLE = /[^\t\n\u0020-\u007e\u00a0-\ud7ff\ue000-\u{10ffff}]/u;

interface TextRule {
  max: number;
  min?: number;
  /** Shown for text under `min`. */
  tooShort?: Problem;
  multiline?: boolean;
}

export const typedText = ({ max, min = 0, tooShort, multiline = false }: TextRule) =>
  z
    .string({ error: tooShort })
    .overwrite((text) => tidyText(multiline ? text : text.replace(/\s+/g, ' ')))
    .refine((text) => !UNSTORABLE.test(text), problem('broken_text'))
    .refine((text) => countCharacters(withoutHidden(text)) >= min, tooShort)
    .refine((text) => countCharacters(text) <= max, problem('too_long', { count: max }))
    .meta({ minLength: min, maxLength: max });

export const requiredLine = (max: number, tooShort: Problem) =>
  typedText({ max, min: 1, tooShort });

/** Blank means none. Left out of a change, it means unchanged. */
export const optionalText = (rule: TextRule) =>
  typedText(rule)
    .nullable()
    .overwrite((text) => (text === '' ? null : text))
    .optional();

const letterCode = (letters: number, error: Problem) =>
  z
    .string(error)
    .trim()
    .toUpperCase()
    .regex(new RegExp(`^[A-Za-z]{${letters}}$`), error);

export const idField = z.uuid(problem('id_format')).toLowerCase();
export const instantField = z.iso.datetime({ offset: true, error: problem('instant_format') });
export const dateField = z.iso.date(problem('date_format'));
export const countryField = letterCode(2, 'country_needed');
export const currencyField = letterCode(3, 'currency_needed');
export const deviceKindField = z.enum(DEVICE_KINDS, problem('kind_needed'));
export const statusField = z.enum(STATUSES);
export const roleField = z.enum(ROLES);
export const phoneField = optionalText({ max: LIMITS.phoneChars });

export const serialField = optionalText({ max: LIMITS.deviceFieldChars }).overwrite(
  (serial) => serial && foldDigits(withoutHidden(serial)).trim(),
);

export const wholeNumber = (min: number, max: number, error: Problem) =>
  z.int(error).min(min, error).max(max, error);

/** Less than a hair's breadth. Far smaller angles underflow in Postgres's trigonometry. */
const LEAST_DEGREES = 1e-12;

const degrees = (limit: number, error: Problem) =>
  z
    .number(error)
    .min(-limit, error)
    .max(limit, error)
    .overwrite((angle) => (Math.abs(angle) < LEAST_DEGREES ? 0 : angle));
export const latField = degrees(90, 'latitude_range');
export const lngField = degrees(180, 'longitude_range');

export const amountField = z
  .int(problem('amount_not_whole'))
  .min(0, problem('amount_negative'))
  .max(LIMITS.amountMinor, problem('amount_limit', { count: LIMITS.amountMinor }));

const BEYOND_ASCII_BEFORE_AT = /^[ -?A-~]*[\u0080-\uffff][^@]*@/;

export const emailField = z
  .string(problem('email_format'))
  .overwrite(tidyEmail)
  .refine((address) => !BEYOND_ASCII_BEFORE_AT.test(address), {
    error: problem('email_letters'),
    abort: true,
  })
  .refine(isEmail, problem('email_format'))
  .meta({ format: 'idn-email', maxLength: LIMITS.emailChars });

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
  { path: ['lat'], error: problem('half_position') },
);

/** Any BCP 47 tag. One in a language that we lack is kept, and reads as English. */
export const localeField = z
  .string()
  .max(35)
  .regex(/^[A-Za-z]{2,3}(-[A-Za-z\d]{1,8})*$/);
