import type { FailureArea } from './crashTypes';

const CLASS_NAME = /^[A-Za-z]*(?:Error|Exception)$/;
const LIBRARY_CODE = /^ERR_[A-Z_]+$/;
// A line of a Hermes stack, such as "at send (address at /path/main.jsbundle:1:4096)".
const BUNDLE_FRAME =
  /^ +at ([\w$?.]+) \((?:[^()\n]*[ /])?((?:main\.jsbundle|index\.android\.bundle):\d+:\d+)\)$/gm;

const matching = (pattern: RegExp, value: unknown) =>
  typeof value === 'string' && pattern.test(value) ? value : undefined;

/**
 * A new error that has only the old one's class, library code and places in the bundle. Messages
 * quote whatever was being handled, and no pattern can tell a name or an address, so none is kept.
 */
export function scrubError(area: FailureArea, thrown: unknown): Error {
  const source: Partial<Error> & { code?: unknown } = thrown instanceof Error ? thrown : {};
  const name = matching(CLASS_NAME, source.name) ?? 'Error';
  const code = matching(LIBRARY_CODE, source.code);
  const summary = `${area}: ${code ? `${name} ${code}` : name}`;

  // A stack opens with the message, whose lines may look like frames.
  const trace = source.stack?.replace(source.message ?? '', '') ?? '';
  const frames = Array.from(trace.matchAll(BUNDLE_FRAME), ([frame]) =>
    frame.replace(BUNDLE_FRAME, '    at $1 ($2)'),
  );
  return Object.assign(new Error(summary), { stack: [summary, ...frames].join('\n') });
}
