import * as z from 'zod';
import type { shared } from '../locales/en/shared';

type Sentences = typeof shared.problems;
export type ProblemCode = keyof Sentences;

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

export type ParamsOf<Code extends ProblemCode> = Sentences[Code] extends `${string}{{${string}`
  ? [params: Record<Placeholders<Sentences[Code]>, string | number>]
  : [];

type PlainCode = keyof { [Code in ProblemCode as ParamsOf<Code> extends [] ? Code : never]: Code };

/** What is wrong, not yet worded: `too_long {"count":80}`. Schemas and forms carry only strings. */
export type Problem = PlainCode | `${string} {${string}}`;

export const problemSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.string().or(z.number())),
});
export type ProblemParts = z.infer<typeof problemSchema>;

export const writeProblem = ({ code, params }: ProblemParts) =>
  `${code} ${JSON.stringify(params)}` as Problem;

export const problem = <Code extends ProblemCode>(code: Code, ...[params]: ParamsOf<Code>) =>
  writeProblem({ code, params: params ?? {} });

export function readProblem(text: string): ProblemParts | undefined {
  const [, code, params = '{}'] = /^([a-z\d_]+)(?: (\{.*\}))?$/s.exec(text) ?? [];
  return code ? { code, params: JSON.parse(params) as ProblemParts['params'] } : undefined;
}

/** Its key for `t`. The type stands for any of them, since `problem` has checked the parameters. */
export const problemKey = ({ code }: ProblemParts) => `problems.${code}` as 'problems.invalid';

/** Typed text read as a value, or why it could not be. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; problem: Problem };

export const unparsed = (cause: Problem): Parsed<never> => ({ ok: false, problem: cause });
