import { randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  listSlots,
  SLOT_MS,
  type Move,
  type Repair,
  type Service,
  type Shop,
  type WalkIn,
} from '@mendlane/domain';
import { subDays } from 'date-fns/subDays';
import type { Person, Profile } from '../accounts';
import type { Scene } from './play-story';
import { part } from './stories/charges';
import { techniciansOn } from './team';

const DAYS = 92;
const VISITS = 66;

type Job = [
  WalkIn['device']['kind'],
  brand: string,
  model: string,
  keyof typeof WORDS,
  dollars: number,
];

const WORDS = {
  screen: ['The screen is cracked.', 'Screen, fitted', 'Replaced the screen.'],
  battery: ['The battery runs down quickly.', 'Battery, fitted', 'Replaced the battery.'],
  charging: ['It won’t charge.', 'Charging port, fitted', 'Replaced the charging port.'],
  keyboard: ['Some keys don’t work.', 'Keyboard, fitted', 'Replaced the keyboard.'],
} as const satisfies Partial<Record<Service, unknown>>;

const JOBS: Job[] = [
  ['smartphone', 'Apple', 'iPhone 14', 'screen', 169],
  ['smartphone', 'Apple', 'iPhone SE', 'battery', 69],
  ['smartphone', 'Samsung', 'Galaxy S23', 'screen', 219],
  ['tablet', 'Apple', 'iPad 9', 'charging', 89],
  ['laptop', 'Dell', 'Latitude 5430', 'keyboard', 129],
  ['smartphone', 'Google', 'Pixel 9', 'screen', 189],
  ['macbook', 'Apple', 'MacBook Air M3', 'battery', 199],
  ['smartphone', 'Apple', 'iPhone XR', 'screen', 109],
];
const FIRST_NAMES = 'Alma Theo Nadia Luis Grace Kenji Ruth Samir Elena Marcus Wen'.split(' ');
const LAST_NAMES = 'Rossi Park Novak Adeyemi Brooks Haddad Silva'.split(' ');

function inTurn<Item>(items: readonly Item[], turn: number): Item {
  const item = items[turn % items.length];
  if (item === undefined) throw new Error('There is nothing to take turns.');
  return item;
}

/** Three months of everyday walk-ins, so that the shop's reports have something to compare. */
export function pastTradeScenes(
  { shop, owner }: { shop: Shop; owner: Profile },
  signedIn: (profile: Profile) => Promise<Person>,
  today: Date,
): Scene[] {
  const slots = listSlots(shop, subDays(today, DAYS), subDays(today, 1));
  const ids = Array.from({ length: VISITS }, () => randomUUID());

  return ids.flatMap((id, turn) => {
    const isReturn = turn % 19 === 18;
    const visit = isReturn ? turn - JOBS.length : turn;
    const [kind, brand, model, service, dollars] = inTurn(JOBS, visit);
    const [issue, description, workDone] = WORDS[service];
    const entry: WalkIn = {
      id,
      contact: {
        name: `${inTurn(FIRST_NAMES, visit)} ${inTurn(LAST_NAMES, visit)}`,
        phone: `516 555 0${100 + visit}`,
      },
      device: { kind, brand, model },
      service,
      issue,
      follows: isReturn ? { repairId: inTurn(ids, visit), reason: 'warranty' } : undefined,
    };

    // Trade picks up as the months go by.
    const start = Math.floor((slots.length - 30) * ((turn + 1) / VISITS) ** 0.85);
    const after = (openHours: number) => inTurn(slots, start + (openHours * HOUR_MS) / SLOT_MS);
    const staff = inTurn([...techniciansOn(after(0), today), owner], turn + Math.floor(turn / 4));
    const post = async (path: string, body: object) =>
      (await signedIn(staff)).post<Repair>(path, body);
    const enter = (rest?: object) => post(`/shops/${shop.id}/repairs`, { ...entry, ...rest });
    const move = (body: Move) => post(`/repairs/${id}/status`, body);
    const scene = (hours: number, play: Scene['play']): Scene => ({
      at: after(hours),
      play,
    });

    if (turn % 13 === 12) {
      const note = 'We didn’t see you at your drop-off time. You’re welcome to book again.';
      return [
        scene(0, () => enter({ confirmedSlot: after(2) })),
        scene(5, () => move({ to: 'cancelled', noShow: true, note })),
      ];
    }

    const hours = inTurn([1.5, 3, 9, 2, 11], turn);
    const bill = isReturn
      ? { noCharge: true }
      : { lines: [part(description, 100 * dollars, 'aftermarket')] };
    const payment = { id: randomUUID(), method: turn % 3 ? 'card' : 'cash' } as const;
    let amountMinor: number | null = null;
    return [
      scene(0, () => enter().then(() => move({ to: 'diagnosing' }))),
      scene(hours, async () => {
        const work = { outcome: 'repaired', workDone, warrantyDays: 90, ...bill } as const;
        amountMinor = (await move({ to: 'ready', services: [service], ...work })).dueMinor;
      }),
      scene(hours + 2, () =>
        move({ to: 'collected', payment: amountMinor ? { ...payment, amountMinor } : undefined }),
      ),
    ];
  });
}
