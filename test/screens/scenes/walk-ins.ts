import { button, control, field } from '../../support/steps';
import { repair } from '../addresses';
import { enterWalkIn } from '../enter-walk-in';
import type { Scene } from '../scene';
import type { World } from '../world';

const who = 'owner';
const checkedIn = repair('Edge 40', 'checked_in');

const linkOf = (folder: string, model: string) => async (world: World) =>
  `${folder}/${await world.idOf(
    `select token as id from contacts join repairs on repairs.id = repair_id where device->>'model' = $1`,
    model,
  )}`;

async function voidedEntry(world: World) {
  const id = await enterWalkIn(world, { deposit: { amountMinor: 2000, method: 'cash' } });
  await world.cast.troubledOwner.post(`/repairs/${id}/void`);
  return id;
}

async function withOpenEstimate(world: World) {
  const { troubledOwner } = world.cast;
  const id = await enterWalkIn(world);
  for (const to of ['diagnosing', 'repairing']) {
    await troubledOwner.post(`/repairs/${id}/status`, { to });
  }
  await troubledOwner.post(`/repairs/${id}/estimate`, {
    estimateMinor: 14_900,
    note: 'The frame is bent too. Shall we replace it?',
  });
  return id;
}

const trackingOf = (enter: (world: World) => Promise<string>) => async (world: World) =>
  `../track/${await world.idOf('select token as id from contacts where repair_id = $1', await enter(world))}`;

export const WALK_INS: Scene[] = [
  {
    name: 'new-repair',
    who,
    path: 'new-repair',
    from: ['queue', 'New repair'],
    shows: 'Phone or name',
    fetches: true,
  },
  {
    name: 'new-repair-returning',
    who,
    path: 'new-repair',
    async steps(page) {
      await field(page, 'Phone or name').fill('646 555 0114');
      await control(page, 'radio', /Inês Duarte/).click();
      await control(page, 'checkbox', 'Cracked screen').click();
    },
    shows: 'Back under warranty',
    keepsDraft: true,
  },
  {
    name: 'new-repair-problems',
    who,
    path: 'new-repair',
    async steps(page) {
      await field(page, 'Phone or name').fill('212 55');
      await control(page, 'radio', /New customer/).click();
      await field(page, 'Deposit taken').fill('20');
      await button(page, 'Serial, condition and photos').click();
      await button(page, 'Check in and print').click();
    },
    shows: 'Enter the customer’s name.',
    fleeting: true,
  },
  {
    name: 'new-repair-unapproved',
    who: 'pendingOwner',
    path: 'new-repair',
    shows: 'Your shop isn’t approved',
  },
  {
    name: 'job-walk-in',
    who,
    path: checkedIn,
    shows: 'At the counter',
    sheets: [{ name: 'correct', opener: 'Correct device or fault' }],
  },
  {
    name: 'walk-in',
    who,
    path: async (world) => `${await checkedIn(world)}/contact`,
    from: [checkedIn, /Walk-in, with no account/],
    shows: 'Tracking link',
    fetches: true,
    sheets: [
      { name: 'correct', opener: 'Correct details' },
      { name: 'replace-link', opener: 'Replace link', confirm: 'Replace link' },
      { name: 'void', opener: /Void entry/, confirm: 'Void entry' },
      { name: 'erase', opener: /Erase customer/, confirm: 'Erase customer' },
    ],
  },
  {
    name: 'walk-in-voided',
    who: 'troubledOwner',
    path: async (world) => `repairs/${await voidedEntry(world)}`,
    shows: 'Entry voided',
  },
  {
    name: 'tracking',
    path: linkOf('../track', 'Envy 14'),
    shows: 'Your device is ready to collect.',
  },
  {
    name: 'tracking-booked',
    path: linkOf('../track', 'SoundLink Flex'),
    shows: /^The shop is expecting your device/,
  },
  {
    name: 'tracking-estimate',
    path: trackingOf(withOpenEstimate),
    shows: /^The estimate is waiting/,
  },
  {
    name: 'tracking-collected',
    path: linkOf('../track', 'Pixel 6a'),
    shows: 'Your device has been collected.',
  },
  {
    name: 'tracking-voided',
    path: trackingOf(voidedEntry),
    shows: 'The shop entered this repair by mistake.',
  },
  {
    name: 'tracking-ended',
    path: '../track/gone',
    shows: 'This link no longer works',
    provokes: /404/,
  },
  {
    name: 'claim',
    who: 'customer',
    path: linkOf('claim', 'Envy 14'),
    shows: 'Add to my account',
    fetches: true,
  },
  {
    name: 'claim-ended',
    who: 'customer',
    path: 'claim/gone',
    shows: 'This link no longer works',
    provokes: /404/,
  },
];
