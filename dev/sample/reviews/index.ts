import type { CUSTOMERS } from '../people';
import { labour } from '../stories/charges';
import type { Story } from '../stories/story';
import { JOBS } from './jobs';
import { REVIEWS_BY_SHOP, type SampleReview } from './texts';

// Not the customer test login, who is left a repair to review.
const REVIEWERS = [
  'bea',
  'carlos',
  'tom',
  'jonah',
  'keisha',
  'andre',
  'fatima',
] as const satisfies (keyof typeof CUSTOMERS)[];

function stepsTo([job, stars, body, reply]: SampleReview): Story['steps'] {
  const { service, amountMinor, workDone } = JOBS[job];
  const lines = [labour(workDone, amountMinor)];
  return [
    { to: 'accepted' },
    { to: 'checked_in', after: 4 },
    { to: 'diagnosing', after: 0.5 },
    { to: 'ready', after: 3, outcome: 'repaired', services: [service], workDone, lines },
    { to: 'collected', after: 2 },
    { by: 'customer', review: { stars, body }, after: 3 },
    ...(reply ? [{ reviewReply: reply, after: 2 }] : []),
  ];
}

/** Each review is earned by a repair of its own, as a real one must be. */
export const REVIEWED: Story[] = Object.entries(REVIEWS_BY_SHOP).flatMap(([shop, reviews], turn) =>
  reviews.map((review, age) => ({
    customer: REVIEWERS[(turn + age) % REVIEWERS.length] ?? 'bea',
    shop,
    device: { ...JOBS[review[0]].device },
    issue: JOBS[review[0]].issue,
    daysAgo: 2 + turn + 7 * age,
    steps: stepsTo(review),
  })),
);
