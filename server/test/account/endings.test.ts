import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useErasure } from '../support/erasure';
import { fetchPdf } from '../support/pdf';
import { openShop, reread } from '../support/repairs';

const { server, leave, erasedAfter, mailTo, foundInDump } = useErasure();

test.each([
  ['customer', 'account_deleted', 'Repair cancelled', 'The customer deleted their account.'],
  ['staff', 'shop_closed', 'Request declined', 'The shop has closed.'],
] as const)(
  'when %s leaves, %s is stored, and worded for each reader',
  async (leaver, cause, subject, words) => {
    const shop = await openShop(server);
    const reader = leaver === 'staff' ? shop.customer : shop.staff;
    const repair = await shop.repairIn('submitted');
    await leave(shop[leaver]);
    expect((await mailTo(reader, subject)).text).toContain(words);

    // Erasure writes a record's texts back, and must not write the sentence with them.
    await erasedAfter(7, shop[leaver]);
    expect(await foundInDump([words])).toEqual([]);
    expect(await reread(reader, repair)).toMatchObject({
      declineReason: leaver === 'staff' ? words : null,
      events: [
        { cause: null, note: null },
        { cause, note: words },
      ],
    });
    const { text } = await fetchPdf(server, reader, `/repairs/${repair.id}/record.pdf`);
    expect(text).toContain(`Reason ${words}`);
    const headers = { authorization: `Bearer ${reader.token}` };
    expect((await server.app.inject({ url: '/records.csv', headers })).body).toContain(words);

    const forget = sql`update status_events set cause = null where cause = ${cause}`;
    await expect(forget.execute(server.db)).rejects.toThrow('record cannot change');
  },
);
