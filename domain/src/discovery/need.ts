import * as z from 'zod';
import { deviceKindField, typedText } from '../api/fields';
import { LIMITS } from '../limits';
import { serviceField } from '../repairs/services';
import { priceSchema } from '../shop/prices';
import { shopSchema, type Shop } from '../shop/shop';

export const needSchema = z.object({
  kind: deviceKindField.optional(),
  service: serviceField.optional().describe('Adds each shop’s price for it'),
  model: typedText({ max: LIMITS.deviceFieldChars })
    .optional()
    .describe('The model to price. Left out, a price is the lowest of any model'),
});
/** What a customer wants fixed, as far as they have said. */
export type Need = z.infer<typeof needSchema>;

export const deviceNeedSchema = needSchema.extend({
  brand: typedText({ max: LIMITS.deviceFieldChars })
    .optional()
    .describe('Where it is known apart from the model, as in a booking'),
});
export type DeviceNeed = z.infer<typeof deviceNeedSchema>;

export const suggestedNeedSchema = z.object({
  kind: deviceKindField.optional(),
  service: serviceField.optional(),
  model: z.string().optional(),
  clearlyBest: z.boolean().optional().describe('On a first one that is just what was typed'),
});
export type SuggestedNeed = z.infer<typeof suggestedNeedSchema>;

const needPriceSchema = priceSchema.omit({ service: true });
export type NeedPrice = z.infer<typeof needPriceSchema>;

export const foundShopSchema = shopSchema.extend({
  price: needPriceSchema.nullish().describe('Given a service. Null if the shop lists none'),
});
export type FoundShop = z.infer<typeof foundShopSchema>;

/** Whether a shop's listed prices come before its tax. */
export const addsTax = ({ tax }: Pick<Shop, 'tax'>): boolean =>
  tax?.included === false && tax.percent > 0;

export const listedModelSchema = z.object({ model: z.string() });
