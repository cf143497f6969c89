import { DEVICE_KINDS, USUAL_SERVICES, type DeviceKind } from '@mendlane/domain';

export const usualServices = (kind: DeviceKind | 'unknown') =>
  USUAL_SERVICES[DEVICE_KINDS.find((known) => known === kind) ?? 'other'];

/** Adds a fault's sentence after what has been typed, or takes it out and leaves the rest. */
export function toggleFault(issue: string, sentence: string): string {
  if (issue.includes(sentence)) {
    return issue.replace(`${sentence}\n`, '').replace(sentence, '').trim();
  }
  return `${issue.trimEnd()}\n${sentence}`.trimStart();
}
