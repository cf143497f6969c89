import { replaceEqualDeep } from '@tanstack/react-query';

export type Parts = Record<string, unknown>;

export const isEqual = (a: unknown, b: unknown): boolean => replaceEqualDeep(a, b) === a;

export const differences = (a: Parts, b: Parts): string[] =>
  Object.keys({ ...a, ...b }).filter((name) => !isEqual(a[name], b[name]));

export const pick = <Values extends Parts>(values: Values, names: string[]) =>
  Object.fromEntries(names.map((name) => [name, values[name]])) as Partial<Values>;
