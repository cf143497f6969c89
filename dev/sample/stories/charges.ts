import type { ChargeLine, PartOrigin } from '@mendlane/domain';
import type { Step } from './story';

const line =
  (kind: ChargeLine['kind']) =>
  (description: string, amountMinor: number, origin?: PartOrigin): ChargeLine => ({
    kind,
    description,
    amountMinor,
    origin,
  });

export const part = line('part');
export const labour = line('labour');

export const approves = (amountMinor: number): Step => ({
  by: 'customer',
  decision: 'approved',
  amountMinor,
  after: 0.5,
});

/** The usual middle of a repair: the shop names its price, the customer agrees and work starts. */
export const agreedAt = (estimateMinor: number, note?: string): Step[] => [
  { to: 'diagnosing', estimateMinor, note },
  approves(estimateMinor),
  { to: 'repairing' },
];
