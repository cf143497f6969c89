import { errorBodySchema, idField } from '@mendlane/domain';
import * as z from 'zod';

export const idParams = z.object({ id: idField });

/** A route's answers by status, with the error body that every route shares. */
export const answers = <Answers extends Record<number, z.ZodType>>(byStatus: Answers) => ({
  ...byStatus,
  default: errorBodySchema,
});

export const fileAnswers = (type: string, description: string) => ({
  ...answers({}),
  200: { description, content: { [type]: { schema: z.unknown() } } },
});
