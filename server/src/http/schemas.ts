import { errorBodySchema, idField } from '@mendlane/domain';
import type { FastifyContextConfig, FastifySchema } from 'fastify';
import * as z from 'zod';

/** Gives the way to write the options of routes that the API's description lists under one tag. */
export const operationsUnder =
  (tag: string, config?: FastifyContextConfig) =>
  <Schema extends FastifySchema>(summary: string, schema: Schema) => ({
    config,
    schema: { summary, tags: [tag], ...schema },
  });

export const idParams = z.object({ id: idField });

/** A route's answers by status, with the error body that every route shares. */
export const answers = <Answers extends Record<number, z.ZodType>>(byStatus: Answers) => ({
  ...byStatus,
  default: errorBodySchema,
});

export const noContent = answers({ 204: z.null() });

export const fileAnswers = (type: string, description: string) => ({
  ...answers({}),
  200: { description, content: { [type]: { schema: z.unknown() } } },
});

export const onePdf = { params: idParams, response: fileAnswers('application/pdf', 'A PDF') };
