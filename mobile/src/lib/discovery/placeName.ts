import type { Place } from '@mendlane/domain';

/**
 * "Portland, Maine, United States" is "Portland" within "Maine, United States". Distances are "from"
 * the `name`, which leaves out a postcode that is placed only at its town.
 */
export function splitLabel({ label, centreOf }: Place) {
  const [heading = label, ...rest] = label.split(', ');
  return { heading, name: centreOf ?? heading, within: rest.join(', ') };
}
