type Direction = 'request' | 'answer';

/** An OpenAPI document as lines: what it promises, and what a request must hold, by its parent. */
function readTerms({ paths, components }: any) {
  const promised = new Set<string>();
  const demanded = new Map<string, string>();

  function readField(parent: string, name: string, required: boolean, direction: Direction) {
    const at = `${parent}.${name}`;
    if (required && direction === 'request') demanded.set(at, parent);
    if (required && direction === 'answer') promised.add(`${at} is always there`);
    return at;
  }

  function readSchema(at: string, schema: any, direction: Direction): void {
    promised.add(at);
    if (!schema) return;
    if (schema.$ref) readSchema(at, components.schemas[schema.$ref.split('/').pop()], direction);
    for (const branch of schema.anyOf ?? schema.oneOf ?? schema.allOf ?? []) {
      readSchema(at, branch, direction);
    }
    for (const type of [schema.type ?? []].flat()) promised.add(`${at} as ${type}`);
    for (const value of schema.enum ?? [schema.const ?? []].flat()) promised.add(`${at}=${value}`);
    for (const item of [schema.prefixItems || [], schema.items || []].flat()) {
      readSchema(`${at}[]`, item, direction);
    }
    if (schema.propertyNames) readSchema(`${at} key`, schema.propertyNames, direction);
    if (schema.additionalProperties) readSchema(`${at}.*`, schema.additionalProperties, direction);
    for (const [name, field] of Object.entries(schema.properties ?? {})) {
      readSchema(readField(at, name, schema.required?.includes(name), direction), field, direction);
    }
  }

  function readBody(at: string, { content = {} }: any, direction: Direction) {
    promised.add(at);
    for (const type in content) readSchema(`${at} ${type}`, content[type].schema, direction);
  }

  for (const path in paths) {
    for (const method in paths[path]) {
      const { parameters = [], requestBody, responses, security } = paths[path][method];
      const call = `${method.toUpperCase()} ${path}`;
      promised.add(call);
      if (security?.length === 0) promised.add(`${call} without a session`);
      for (const { in: place, name, required, schema } of parameters) {
        readSchema(readField(call, `${place}.${name}`, required, 'request'), schema, 'request');
      }
      if (requestBody) readBody(`${call} body`, requestBody, 'request');
      for (const status in responses) readBody(`${call} ${status}`, responses[status], 'answer');
    }
  }
  return { promised, demanded };
}

/** What would break a program that was written to the earlier of two OpenAPI documents. */
export function breakingChanges(earlier: object, later: object): string[] {
  const [before, after] = [readTerms(earlier), readTerms(later)];
  const gone = [...before.promised].filter((term) => !after.promised.has(term));
  const required = [...after.demanded].filter(
    ([field, parent]) => before.promised.has(parent) && !before.demanded.has(field),
  );
  return [...gone.map((term) => `gone: ${term}`), ...required.map(([at]) => `required: ${at}`)];
}
