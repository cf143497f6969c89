import type { Role, ShopRole } from '@mendlane/domain';
import { refuseForRate, usualRate, type Rates } from './rates';
import { Refusal } from './refusal';
import type { App } from './types';

export interface Caller {
  id: string;
  role: Role | null;
  shopId: string | null;
  shopRole: ShopRole | null;
}

/** Staff act for their shop, and anyone else for themselves. */
export const partyOf = (caller: Pick<Caller, 'id' | 'shopId'>): string =>
  caller.shopId ?? caller.id;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no session, and has no `request.caller`. */
    public?: boolean;
  }
  interface FastifyRequest {
    caller: Caller;
    /** For a public route: looks the session up now. One that has ended counts as none. */
    callerIfAny: () => Promise<Caller | null>;
  }
}

export function bearerToken({ headers }: { headers: { authorization?: string } }): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('signed_out');
  return token;
}

/**
 * Every route needs a session unless it says `config: { public: true }`. A call counts towards its
 * account's rate, or without one its network's.
 */
export function admitCallers(
  app: App,
  rates: Rates,
  identify: (token: string) => Promise<Caller>,
): void {
  app.decorateRequest('caller');
  app.decorateRequest('callerIfAny', async function () {
    try {
      return await identify(bearerToken(this));
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  });
  app.addHook('onRequest', async (request) => {
    const { public: isPublic = request.is404, rate = usualRate(request) } =
      request.routeOptions.config;
    // Only once its network has run out is a public call's session looked up, to count it there.
    if (isPublic && rates.admitNetwork(rate, request)) return;

    let caller: Caller;
    try {
      caller = await identify(bearerToken(request));
    } catch (error) {
      if (isPublic || (error instanceof Refusal && !rates.admitNetwork(rate, request)))
        await refuseForRate();
      throw error;
    }
    if (!rates.admitAccount(rate, caller.id)) await refuseForRate();
    if (!isPublic) request.caller = caller;
  });
}
