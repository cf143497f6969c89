import { isOfferedSlot, STATUSES } from '@mendlane/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SHOPS } from '../sample/shops';
import { STORIES } from '../sample/stories';
import { planStory } from '../sample/timetable';

const scheduleOf = (name: string) => {
  const { hours, timezone } = SHOPS.find(({ details }) => details.name === name)!.details;
  return { hours, timezone: timezone!, closures: [] };
};

test('whenever the first start comes, every story fits the past and its shop’s slots', () => {
  const moments = fc.date({ min: new Date('2026'), max: new Date('2032'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.noBias(moments), (now) => {
      for (const story of STORIES) {
        const schedule = scheduleOf(story.shop);
        const { bookedAt, dropOff, steps } = planStory(story, schedule, now);
        const times = [bookedAt, ...steps.map(({ at }) => at), now].map(Number);
        const accepted = steps.find(({ step }) => 'to' in step && step.to === 'accepted');

        expect(times).toEqual(times.toSorted((a, b) => a - b));
        expect(isOfferedSlot(schedule, dropOff, bookedAt)).toBe(true);
        expect(isOfferedSlot(schedule, dropOff, accepted?.at ?? bookedAt)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('the customer test login has a repair in every status', () => {
  const statuses = STORIES.filter(({ customer }) => customer === 'maya').map(
    ({ steps }) => steps.findLast((step) => 'to' in step)?.to ?? 'submitted',
  );
  expect(new Set(statuses)).toEqual(new Set(STATUSES));
});
