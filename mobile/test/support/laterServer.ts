import { randomUUID } from 'node:crypto';
import * as domain from '@mendlane/domain';
import * as z from 'zod';
import { server } from './server';

/** A value that no list has yet. */
export const LATER = 'from_the_future';

/** The values of each list that may grow, by its field's name. Read from the schemas, so a new list joins by itself. */
const lists = new Map<string, unknown[]>();

function findLists(node: unknown, field: string): void {
  if (typeof node !== 'object' || node === null) return;
  const { enum: values, properties = {}, ...rest } = node as z.core.JSONSchema.JSONSchema;
  if (values && !values.includes('collected'))
    lists.set(field, [...(lists.get(field) ?? []), ...values]);
  for (const [name, inner] of Object.entries(properties)) findLists(inner, name);
  for (const inner of Object.values(rest)) findLists(inner, field);
}

for (const schema of Object.values(domain)) {
  if (schema instanceof z.ZodObject)
    findLists(z.toJSONSchema(schema, { unrepresentable: 'any' }), '');
}

/** An answer with a field more in each object, and an unknown value wherever a list gave one. */
export function grown(value: unknown, field = ''): unknown {
  if (Array.isArray(value)) return [...new Set(value.map((item) => grown(item, field)))];
  if (typeof value !== 'object' || value === null)
    return lists.get(field)?.includes(value) ? LATER : value;
  const fields = Object.entries(value).map(([name, inner]) => [name, grown(inner, name)]);
  return { ...Object.fromEntries(fields), addedLater: LATER };
}

/** Grows all but the user's own roles, which decide which screens there are. */
export function answerAsLaterServer() {
  server.rewrite = (body: any, url) => {
    if (url === '/me') return body;
    const later: any = grown(body);
    if (!body?.members) return later;
    const colleagues = later.members.map((member) => ({ ...member, id: randomUUID() }));
    return { ...later, members: [...body.members, ...colleagues] };
  };
}
