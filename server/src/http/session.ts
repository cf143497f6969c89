import type { Role, ShopRole } from '@mendlane/domain';
import { Refusal } from './refusal';
import type { App } from './types';

export interface Caller {
  id: string;
  role: Role | null;
  shopId: string | null;
  shopRole: ShopRole | null;
}

/** Staff act for their shop, and anyone else for themselves. */
export const partyOf = (caller: Caller): string => caller.shopId ?? caller.id;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no session, and has no `request.caller`. */
    public?: boolean;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

export function bearerToken({ headers }: { headers: { authorization?: string } }): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('signed_out');
  return token;
}

/** Every route needs a session unless it says `config: { public: true }`. */
export function requireSessions(app: App, identify: (token: string) => Promise<Caller>): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    request.caller = await identify(bearerToken(request));
  });
}
