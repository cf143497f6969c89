import { randomUUID } from 'node:crypto';
import {
  listSlots,
  type Move,
  type Page,
  type PastCustomer,
  type Shop,
  type WalkIn,
} from '@mendlane/domain';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import type { Person, Profile } from '../accounts';
import { CUSTOMERS } from './people';
import type { Scene } from './play-story';

interface Visit extends Omit<WalkIn, 'id'> {
  hoursAgo: number;
  /** An hour apart. */
  moves?: Move[];
  /** They phoned, and are found among the shop's past customers. */
  dueInDays?: number;
}

const mended = (workDone: string, description: string, amountMinor: number): Move[] => [
  { to: 'diagnosing' },
  { to: 'repairing' },
  {
    to: 'ready',
    outcome: 'repaired',
    workDone,
    lines: [{ kind: 'part', description, amountMinor }],
  },
];

const VISITS: Visit[] = [
  {
    hoursAgo: 33 * 24,
    contact: { name: 'Lena Fischer', phone: '929 555 0147' },
    device: { kind: 'tablet', brand: 'Amazon', model: 'Fire HD 10' },
    service: 'charging',
    issue: 'The cable only charges at an angle.',
    moves: mended('Replaced the charging port.', 'Charging port, fitted', 5900),
  },
  {
    hoursAgo: 20 * 24,
    contact: { name: 'Inês Duarte', phone: '646 555 0114', email: 'ines.duarte@mendlane.test' },
    device: { kind: 'smartphone', brand: 'Google', model: 'Pixel 6a' },
    service: 'battery',
    issue: 'The battery runs down quickly.',
    intake: { serial: '354512340987651' },
    deposit: { amountMinor: 3000, method: 'card' },
    moves: [...mended('Replaced the battery.', 'Battery, fitted', 6900), { to: 'collected' }],
  },
  {
    hoursAgo: 26,
    contact: { name: 'Ravi Menon', phone: '718 555 0163' },
    device: { kind: 'laptop', brand: 'HP', model: 'Envy 14' },
    service: 'heat',
    issue: 'It runs hot and the fan is loud.',
    estimateMinor: 9900,
    deposit: { amountMinor: 2000, method: 'cash' },
    moves: mended('Replaced the fan and renewed the paste.', 'Fan, fitted', 8900),
  },
  {
    hoursAgo: 2,
    contact: { name: 'Omar Farouk', phone: '347 555 0128', email: 'omar.farouk@mendlane.test' },
    device: { kind: 'smartphone', brand: 'Motorola', model: 'Edge 40' },
    service: 'screen',
    issue: 'The screen is cracked. Touch still works.',
    estimateMinor: 11900,
    deposit: { amountMinor: 5000, method: 'card' },
    intake: { condition: 'Scuffed corner', accessories: 'Case' },
  },
  {
    hoursAgo: 1,
    dueInDays: 2,
    contact: { name: 'Maya Chen', phone: CUSTOMERS.maya.phone },
    device: { kind: 'other', brand: 'Bose', model: 'SoundLink Flex' },
    service: 'charging',
    issue: 'It won’t charge.',
  },
];

export function walkInScenes(
  { shop, owner }: { shop: Shop; owner: Profile },
  signedIn: (profile: Profile) => Promise<Person>,
  today: Date,
): Scene[] {
  return VISITS.flatMap(({ hoursAgo, moves = [], dueInDays, ...walkIn }) => {
    const [id, at] = [randomUUID(), subHours(today, hoursAgo)];

    async function enter(staff: Person) {
      const search = `/shops/${shop.id}/customers?q=${encodeURIComponent(walkIn.contact.name)}`;
      const pastCustomerId = (await staff.get<Page<PastCustomer>>(search)).items[0]?.id;
      const confirmedSlot = dueInDays && listSlots(shop, addDays(today, dueInDays))[0];
      await staff.post(`/shops/${shop.id}/repairs`, {
        id,
        ...walkIn,
        pastCustomerId,
        confirmedSlot,
      });
    }

    async function take(staff: Person, move: Move) {
      const { dueMinor } = await staff.get<{ dueMinor: number | null }>(`/repairs/${id}`);
      const payment = dueMinor
        ? { id: randomUUID(), amountMinor: dueMinor, method: 'card' }
        : undefined;
      await staff.post(`/repairs/${id}/status`, { ...move, payment });
    }

    return [
      { at, play: async () => enter(await signedIn(owner)) },
      ...moves.map((move, index) => ({
        at: addHours(at, index + 1),
        play: async () => take(await signedIn(owner), move),
      })),
    ];
  });
}
