import { randomUUID } from 'node:crypto';
import { LIMITS } from '@mendlane/domain';
import { badValuesFor, choicesOf, nested, type Schema } from './bad-values';
import { JSON_TYPE, type RawCall } from './wire';

export interface Operation {
  parameters?: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
}

export type GoodCall = [url: string, body?: object];

export interface BadCall {
  label: string;
  mustRefuse: boolean;
  /** Spoils one part of a call that would succeed, so that the rest leads on to the handler. */
  spoil: (good: GoodCall) => RawCall;
}

const HOLE = '<hole>';

const asJson = (url: string, body?: string | Buffer): RawCall => ({
  url,
  body,
  headers: JSON_TYPE,
});

function example(schema: Schema): unknown {
  const [{ type, format, enum: allowed, properties = {}, required = [], minimum }] =
    choicesOf(schema);
  if (allowed) return allowed[0];
  if (type === 'object') {
    return Object.fromEntries(required.map((key) => [key, example(properties[key])]));
  }
  if (format === 'uuid') return randomUUID();
  if (format === 'date') return new Date().toISOString().slice(0, 10);
  return (
    { array: [], string: 'Some words', boolean: true }[String(type)] ?? Math.max(minimum ?? 1, 1)
  );
}

interface Field {
  path: string;
  schema: Schema;
  /** A copy of the good value with a hole for this field, and any parents that it lacked. */
  open: (good: unknown) => unknown;
}

function fieldsOf(schema: Schema, path = 'body'): Field[] {
  const [{ properties, prefixItems, items }] = choicesOf(schema);
  const children = Object.entries(properties ?? prefixItems ?? (items ? [items] : []));
  const inner = children.flatMap(([key, child]) =>
    fieldsOf(child, `${path}.${key}`).map((field) => ({
      ...field,
      open(good: unknown) {
        const copy = structuredClone(good ?? example(schema)) as Record<string, unknown>;
        return Object.assign(copy, { [key]: field.open(copy[key]) });
      },
    })),
  );
  return [{ path, schema, open: () => HOLE }, ...inner];
}

function badBodies(schema: Schema): BadCall[] {
  const whole = Object.entries({
    'cut short': '{"id":',
    'not UTF-8': Buffer.from([0xff, 0xfe, 0x7b, 0x00]),
    'with a prototype': '{"__proto__":{"role":"staff"}}',
    'deeply nested': nested(LIMITS.jsonBodyBytes / 2),
    'just too large': `{}${' '.repeat(LIMITS.jsonBodyBytes)}`,
  }).map(([label, body]): BadCall => ({
    label,
    mustRefuse: true,
    spoil: ([url]) => asJson(url, body),
  }));

  const byField = fieldsOf(schema).flatMap(({ path, schema: field, open }) =>
    badValuesFor(field).map(({ json, mustRefuse }): BadCall => ({
      label: `${path} = ${json.slice(0, 50)}`,
      mustRefuse,
      spoil: ([url, body]) =>
        asJson(
          url,
          JSON.stringify(open(body)).replace(`"${HOLE}"`, () => json),
        ),
    })),
  );
  return [...whole, ...byField];
}

function inUrl(json: string): string {
  const text: string = json.startsWith('"') ? JSON.parse(json) : json.slice(0, 600);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%BD';
}

export function withQuery(url: string, name: string, encoded: string): string {
  const [path, query] = url.split('?');
  const others = new URLSearchParams(query);
  others.delete(name);
  return `${path}?${others.toString()}&${name}=${encoded}`;
}

function badParameters(template: string, { parameters = [] }: Operation): BadCall[] {
  return parameters.flatMap(({ name, in: place, schema }) => {
    const segment = template.split('/').indexOf(`{${name}}`);
    const put = (encoded: string, mustRefuse: boolean): BadCall => ({
      label: `${name} = ${encoded.slice(0, 50)}`,
      mustRefuse,
      spoil: ([url, body]) =>
        asJson(
          place === 'path'
            ? url.split('/').with(segment, encoded).join('/')
            : withQuery(url, name, encoded),
          JSON.stringify(body),
        ),
    });
    // In a URL every value is text, so none is of the wrong type for a field of free text.
    const freeText = schema.type === 'string' && !schema.format && !schema.enum;
    return [
      put(`1&${name}=2`, true),
      ...badValuesFor(schema).map(({ json, mustRefuse }) =>
        put(inUrl(json), mustRefuse && !freeText),
      ),
    ];
  });
}

/** Those that must be refused come first, since the others may change the scene. */
export function badCallsTo(template: string, operation: Operation): BadCall[] {
  const body = operation.requestBody?.content['application/json']?.schema;
  return [...badParameters(template, operation), ...(body ? badBodies(body) : [])].sort(
    (a, b) => Number(b.mustRefuse) - Number(a.mustRefuse),
  );
}
