import * as z from 'zod';
import { LIMITS } from '../limits';
import { queryNumber } from './fields';

const LIMIT_PROBLEM = `A page holds 1 to ${LIMITS.pageSize} items.`;

export const cursorField = z.string().max(512);

export const pageQuerySchema = z.object({
  cursor: cursorField.optional(),
  limit: queryNumber(
    z.int(LIMIT_PROBLEM).min(1, LIMIT_PROBLEM).max(LIMITS.pageSize, LIMIT_PROBLEM),
  ).default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
