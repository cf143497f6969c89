import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { NETWORK_RATE_FACTOR, RATES } from '@mendlane/domain';
import type { Services } from '../services';
import { Allowance } from './allowance';
import { clientNetwork } from './client-network';
import { createPacer } from './pace';
import { Refusal } from './refusal';
import type { Request } from './types';

type Rate = keyof typeof RATES;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What its calls count as, where that is not `reads` or `writes` by the method. */
    rate?: Rate | 'unlimited';
  }
}

const LONGEST_PAUSE_MS = 500;
const TOO_FAST = new Refusal('rate_limited', { problem: 'too_fast', retryAfterSeconds: 1 });
const paceRefusals = createPacer(1);

export const usualRate = ({ method }: Request): Rate =>
  method === 'GET' || method === 'HEAD' ? 'reads' : 'writes';

/** The pause spreads out a burst's refusals, and slows a client that asks again as soon as it hears. */
export async function refuseForRate(): Promise<never> {
  await sleep(randomInt(LONGEST_PAUSE_MS));
  // Or all the pauses that end during a stall would make the next one.
  await new Promise<void>((resolve) => {
    paceRefusals('any', resolve);
  });
  throw TOO_FAST;
}

/** Counts calls in this process's memory. Each function takes one, and tells whether there was one. */
export function createRates({ settings, clock }: Services) {
  function counter(share: number) {
    const factor = share * settings.RATE_LIMIT_FACTOR;
    const allowances = new Map(
      Object.entries(RATES).map(([rate, { burst, perSecond }]) => [
        rate,
        new Allowance(burst * factor, perSecond * factor),
      ]),
    );
    return (rate: Rate | 'unlimited', client: string) =>
      allowances.get(rate)?.take(client, clock().getTime()) ?? true;
  }
  const ofNetwork = counter(NETWORK_RATE_FACTOR);
  return {
    admitAccount: counter(1),
    admitNetwork: (rate: Rate | 'unlimited', request: Request) =>
      ofNetwork(rate, clientNetwork(request)),
  };
}

export type Rates = ReturnType<typeof createRates>;
