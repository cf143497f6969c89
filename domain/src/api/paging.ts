import * as z from 'zod';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { queryNumber, wholeNumber } from './fields';

const LIMIT_PROBLEM = problem('page_size', { count: LIMITS.pageSize });

export const cursorField = z.string().max(512);

export const pageQuerySchema = z.object({
  cursor: cursorField.optional(),
  limit: queryNumber(wholeNumber(1, LIMITS.pageSize, LIMIT_PROBLEM)).default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
