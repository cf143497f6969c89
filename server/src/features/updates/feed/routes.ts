import { feedQuerySchema, feedSchema, LIMITS, problem } from '@mendlane/domain';
import { whenClosed } from '../../../http/client-gone';
import { clientTurns } from '../../../http/client-turns';
import { answers, operationsUnder } from '../../../http/schemas';
import { sendJson } from '../../../http/send-json';
import { partyOf, bearerToken, type Caller } from '../../../http/session';
import type { Request, Routes } from '../../../http/types';
import { identify } from '../../account/auth/sessions';
import { readPage } from './read-page';

/** Such a call costs little until a write brings news, and it is writes that are refused. */
function isFollowing({ query }: Request): boolean {
  const { since, wait } = query as Record<string, unknown>;
  return Boolean(since) && Number(wait) > 0;
}

const operation = operationsUnder('Repairs', { spared: isFollowing });

export const feedRoutes: Routes = (app, services) => {
  const { changes } = services;
  const urgently = { ...services, db: services.urgentDb };
  const atOnce = LIMITS.heldCallsPerSession;
  const heldCalls = clientTurns(problem('held_call_limit', { count: atOnce }), { atOnce });

  app.get(
    '/repairs',
    operation('List your repairs, or those that changed since an earlier answer', {
      querystring: feedQuerySchema,
      response: answers({ 200: feedSchema }),
    }),
    async (request, reply) => {
      const { caller, query } = request;
      if (!query.wait) return sendJson(reply, (await readPage(services, caller, query)).json());

      const token = bearerToken(request);
      const waitMs = query.wait * 1000;
      await heldCalls.run(token, async () => {
        // Watching starts before the first read, so that no change can fall between the two.
        const watch = changes.watch(partyOf(caller), waitMs);
        whenClosed(reply, watch.end);

        // The page stays in here. In a call that has waited, it would last until a full collection.
        async function answerIfDue(reader: Caller) {
          const page = await readPage(urgently, reader, query);
          const isDue = page.hasNews || watch.over;
          if (isDue) sendJson(reply, page.json());
          return isDue;
        }

        let reader = caller;
        while (!(await answerIfDue(reader))) {
          await watch.next();
          // The session, or the caller's membership of the shop, may have ended during the wait.
          reader = await identify(services, token);
        }
      });
      return reply;
    },
  );
};
