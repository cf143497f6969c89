import * as z from 'zod';
import { repairSchema } from '../repairs/repair';

/** Where a repair's shop can be reached today. A record keeps the details that it closed with. */
export const shopContactSchema = repairSchema.shape.shop.extend({
  standing: z
    .enum(['listed', 'unlisted', 'closed'])
    .describe('Only a listed shop takes bookings. Of a closed one, the details are the record’s'),
});
export type ShopContact = z.infer<typeof shopContactSchema>;
