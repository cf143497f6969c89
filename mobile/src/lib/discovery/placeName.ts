import type { Place } from '@mendlane/domain';

/** "Portland, Maine, United States" is "Portland" within "Maine, United States". */
export function splitLabel({ label }: Place): { name: string; within: string } {
  const [name = label, ...rest] = label.split(', ');
  return { name, within: rest.join(', ') };
}
