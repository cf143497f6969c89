import * as z from 'zod';
import { amountField, deviceKindField, optionalText, wholeNumber } from '../api/fields';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { serviceField } from '../repairs/services';
import { modelKey } from './model-key';

export const typedPriceSchema = z.object({
  kind: deviceKindField,
  service: serviceField,
  model: optionalText({ max: LIMITS.deviceFieldChars })
    .refine((model) => !model || modelKey(model) !== '', problem('model_unreadable'))
    .default(null),
  fromMinor: amountField,
  minutes: wholeNumber(
    1,
    LIMITS.priceMinutes,
    problem('minutes_range', { count: LIMITS.priceMinutes }),
  )
    .nullable()
    .default(null),
});
