import { DAY_MS, HOUR_MS, listSlots, MINUTE_MS, SLOT_MS, type Schedule } from '@mendlane/domain';
import type { Step, Story } from './stories/story';

interface Timetable {
  bookedAt: Date;
  dropOff: Date;
  steps: { step: Step; at: Date }[];
}

const LONGEST_STORY_MS = 28 * DAY_MS;

const slotsIn = (hours: number) => (hours * HOUR_MS) / SLOT_MS;

/** Lays a story out backwards from its end, within the shop's opening hours. */
export function planStory(story: Story, schedule: Schedule, now: Date): Timetable {
  const end = now.getTime() - story.daysAgo * DAY_MS;
  const past = listSlots(schedule, new Date(end - LONGEST_STORY_MS), new Date(end - SLOT_MS));

  function slotAfter(stepsDone: number) {
    const hoursLeft = story.steps.slice(stepsDone).reduce((sum, { after = 1 }) => sum + after, 0);
    const slot = past.at(-1 - slotsIn(hoursLeft));
    if (!slot) throw new Error(`This story is too long for its shop’s hours: ${story.issue}`);
    return slot;
  }

  // People do not act on the half hour.
  const timeAfter = (stepsDone: number) =>
    new Date(
      slotAfter(stepsDone).getTime() +
        (((story.issue.length + 11 * stepsDone) * MINUTE_MS) % SLOT_MS),
    );

  const checkIn = story.steps.findIndex((step) => 'to' in step && step.to === 'checked_in');
  // A device that has not come in is still due or, in an old story, was due after its end.
  const dueFrom = story.daysAgo < 7 ? now : new Date(end);
  const { dueIn = 8 + (story.issue.length % 12) } = story;
  const dropOff =
    checkIn >= 0 ? slotAfter(checkIn + 1) : listSlots(schedule, dueFrom).at(slotsIn(dueIn));
  if (!dropOff) throw new Error(`${story.shop} offers too few slots.`);

  return {
    bookedAt: timeAfter(0),
    dropOff,
    steps: story.steps.map((step, index) => ({ step, at: timeAfter(index + 1) })),
  };
}
