import { HOME_SHOP } from '../shops';
import type { JOBS } from './jobs';

export type SampleReview = [job: keyof typeof JOBS, stars: number, body?: string, reply?: string];

/** By shop, newest first. Every other shop has none. */
export const REVIEWS_BY_SHOP: Record<string, SampleReview[]> = {
  [HOME_SHOP]: [
    ['screen', 5, 'Done over lunch, for the price they quoted. Face ID still works.'],
    [
      'spill',
      5,
      'Two other places told me to buy a new one. Daniel found one corroded chip, and all my files are still there.',
    ],
    [
      'fan',
      3,
      'Good work, but it was ready later than I was told and I had to ask.',
      'Sorry about the wait. The first fan arrived damaged, and we should have told you that day.',
    ],
    ['hdmi', 5, 'They plugged it in at the counter so I could see it working before I paid.'],
    ['battery', 5],
    ['port', 5, 'Friendly, quick, and no upselling.'],
    ['watch', 4, 'Lasts all day again. The shop is tiny, so expect to wait outside on a Saturday.'],
  ],
  'Second Spark Electronics': [
    ['battery', 5, 'In and out while I had a coffee next door.'],
    [
      'screen',
      4,
      'Fast and fairly priced. The new screen is a touch cooler in colour than the old one.',
      'Thanks! Drop by any time and we’ll adjust the colour for free.',
    ],
    ['port', 5],
    ['watch', 4, 'No complaints.'],
  ],
  'Bowery Board Works': [
    [
      'spill',
      5,
      'Ilya sent microscope photos of the damage before touching anything. Not cheap, and worth it.',
    ],
    ['fan', 5, 'Silent for the first time in a year.'],
  ],
  'Night Owl Phone Clinic': [
    ['screen', 5, 'Fixed the night before my flight.'],
    [
      'port',
      2,
      'It charges, but the cable sits loose and nobody picked up the phone when I called.',
      'That port is under warranty. Report it from your record and we’ll swap it the same night.',
    ],
    ['battery', 4],
  ],
  'Tompkins Console Garage': [['hdmi', 5, 'Cleaned out years of dust too, without being asked.']],
  'Chelsea Logic Lab': [
    ['spill', 4, 'The loan laptop saved my week. A little pricier than others.'],
    ['screen', 5, 'Clear updates at every step.'],
  ],
  'Fogline Repair': [
    ['battery', 5, 'Booked in the morning, picked it up after work.'],
    ['fan', 4],
  ],
  'Flux & Ferrule': [
    ['screen', 5, 'Brilliant. Looks like new, and they put a protector on for nothing.'],
    ['spill', 4, 'Sorted, and honest about the odds beforehand.'],
  ],
  'Lötpunkt Kreuzberg': [
    ['port', 5, 'Schnell, freundlich und genau zum genannten Preis.'],
    ['battery', 4, 'Hält wieder den ganzen Tag.'],
  ],
};
