import { sql } from 'kysely';
import * as z from 'zod';
import { answers } from '../../http/schemas';
import type { App } from '../../http/types';
import type { Services } from '../../services';

export function healthRoutes(app: App, { db }: Services): void {
  app.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Check that the server and its database answer',
        tags: ['Service'],
        response: answers({ 200: z.object({ status: z.literal('ok') }) }),
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    },
  );
}
