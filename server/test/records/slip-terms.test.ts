import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { personalFiles } from '../../src/features/account/export/files';
import { FROZEN, run } from '../support/freeze';
import { fetchPdf } from '../support/pdf';
import { useServer } from '../support/server';
import { openCounter } from '../support/walk-ins';

const server = useServer();
const SIGNED = 'Devices left for 90 days may be recycled.';
const LATER = 'Storage costs a dollar a day.';

async function checkedIn(terms: string | null) {
  const shop = await openCounter(server, { terms });
  const repair = await shop.repairIn('checked_in');
  const textOf = async (paper: string, who = shop.staff) =>
    (await fetchPdf(server, who, `/repairs/${repair.id}/${paper}.pdf`)).text;
  const setTerms = (terms: string) => shop.staff.patch(`/shops/${shop.shopId}`, { terms });
  return { ...shop, repair, textOf, setTerms };
}

test('the terms that a slip first bore stay with its reprints, record and download', async () => {
  const { repair, customer, textOf, setTerms, finish } = await checkedIn(null);
  expect(await textOf('slip')).not.toContain('Terms');
  await setTerms(SIGNED);
  for (const slip of await Promise.all([textOf('slip'), textOf('slip')])) {
    expect(slip).toContain(SIGNED);
  }

  expect((await setTerms(LATER)).body.terms).toBe(LATER);
  expect(await textOf('slip')).toContain(SIGNED);
  await finish(repair);
  expect(await textOf('record', customer)).toContain(`Terms on the claim slip ${SIGNED}`);
  const files = await Readable.from(personalFiles(server.db, customer.user.id)).toArray();
  const { input } = files.find(({ name }) => name.endsWith('/repair.json'));
  expect(JSON.parse(input).slipTerms).toBe(SIGNED);

  for (const change of [`update slip_terms set terms = 'None'`, 'delete from slip_terms']) {
    await expect(run(server.db, `${change} where repair_id = $1`, repair)).rejects.toThrow(FROZEN);
  }
});

test('a repair that closed with no slip printed never gains terms', async () => {
  const { repair, textOf, finish } = await checkedIn(SIGNED);
  await finish(repair);
  expect(await textOf('slip')).not.toContain('Terms');
  expect(await textOf('record')).not.toContain('Terms');
  const insert = `insert into slip_terms values ($1, 'None')`;
  await expect(run(server.db, insert, repair)).rejects.toThrow(FROZEN);
});
