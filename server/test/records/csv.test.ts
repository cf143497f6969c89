import { once } from 'node:events';
import { connect } from 'node:http2';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { streamRecordsCsv } from '../../src/features/records/csv';
import * as queries from '../../src/features/records/queries';
import { refusal } from '../support/client';
import { move, newDevice, openShop } from '../support/repairs';
import { useServer, type Person } from '../support/server';

const server = useServer();

const download = ({ token }: Person) =>
  server.app.inject({ url: '/records.csv', headers: { authorization: `Bearer ${token}` } });
const rowsIn = (csv: string) => parse<Record<string, string>>(csv, { bom: true, columns: true });
const rowsOf = async (who: Person) => rowsIn((await download(who)).body);

function watchReads() {
  const reads = vi.spyOn(queries, 'findRecordFacts');
  onTestFinished(() => reads.mockRestore());
  return reads;
}

test.each([
  ['USD', '1234.50', '1235.00'],
  ['JPY', '123450', '123500'],
  ['KWD', '123.450', '123.500'],
])(
  'both sides export a record, with plain %s amounts and shop time',
  async (currency, part, total) => {
    const { customer, staff, repairIn } = await openShop(server, { currency });
    await repairIn('submitted');
    const repair = await repairIn('repairing');
    await move(staff, repair, 'ready', {
      outcome: 'repaired',
      workDone: 'New 14" panel, tested\n画面交換',
      warrantyDays: 30,
      lines: [
        { kind: 'part', description: 'Panel', amountMinor: 123450 },
        { kind: 'labour', description: 'Fitting', amountMinor: 50 },
      ],
    });
    await move(staff, repair, 'collected');

    const { body, headers } = await download(customer);
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(body.replace(/"[^"]*"/g, '')).toMatch(/^\ufeffReference,.*\r\nML-.*\r\n$/);
    expect(rowsIn(body)).toMatchObject([
      {
        Reference: repair.reference,
        Status: 'Collected',
        Closed: '2027-03-01 07:00',
        'Work done': 'New 14" panel, tested\n画面交換',
        Charges: expect.stringContaining(`Panel (${part})\n`),
        Parts: part,
        Total: total,
        Currency: currency,
        'Warranty until': '2027-03-31',
      },
    ]);
    expect((await download(staff)).body).toBe(body);
    expect((await download(await server.signUp('staff'))).body).toMatch(/^\ufeffReference,.*\r\n$/);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '356938035643809', '00123', '12E45', '1-2'])(
  'a spreadsheet keeps “%s” as text',
  async (serial) => {
    const { staff, book } = await openShop(server);
    const { body } = await book({ device: newDevice({ serial }), issue: '=HYPERLINK("a","b")' });
    await move(staff, body, 'declined', { declineReason: '-2+3' });
    expect(await rowsOf(staff)).toMatchObject([
      {
        'Serial or IMEI': `'${serial}`,
        Fault: `'=HYPERLINK("a","b")`,
        'Closing note': "'-2+3",
        Total: '',
      },
    ]);
  },
);

test('a long export has every record once, and reads no further than its reader', async () => {
  const { shopId, repairIn } = await openShop(server);
  const { id } = await repairIn('cancelled');
  await sql`
    with copies as (
      insert into repairs select copy.* from repairs, generate_series(1, 600) as n,
        json_populate_record(repairs, json_build_object('id', gen_random_uuid(), 'reference', n)) as copy
      where repairs.id = ${id} returning id, closed_at
    ), sides as (
      insert into repair_sides (repair_id, party_id, role) select id, ${shopId}, 'staff' from copies
    )
    insert into record_index
    select ${shopId}, closed_at, id, 'epoch', 2027, ' copy', 'cancelled', 'laptop' from copies
  `.execute(server.db);

  const reads = watchReads();
  const csv = await streamRecordsCsv(server.db, shopId);
  await once(csv, 'readable');
  await setImmediate();
  expect(reads).toHaveBeenCalledTimes(1);

  const references = rowsIn(await text(csv)).map((row) => row.Reference);
  expect([references.length, new Set(references).size]).toEqual([601, 601]);
});

test.each(['identity', 'gzip'])('a failure midway breaks the download (%s)', async (encoding) => {
  const { staff, repairIn } = await openShop(server);
  await repairIn('cancelled');
  const session = connect(`https://localhost:${server.port}`);
  onTestFinished(() => session.destroy());
  const call = session.request({
    ':path': '/records.csv',
    authorization: `Bearer ${staff.token}`,
    'accept-encoding': encoding,
  });
  const begun = once(call, 'response');
  const read = queries.findRecordFacts;
  watchReads()
    .mockImplementationOnce(async (...args) => Array(250).fill((await read(...args))[0]))
    .mockImplementationOnce(() => begun.then(() => Promise.reject(new Error('Connection lost'))));

  await expect(text(call)).rejects.toThrow('NGHTTP2_INTERNAL_ERROR');
  expect((await begun)[0]).toMatchObject({ ':status': 200 });
});

test('a failure at the start is a refusal, and no file', async () => {
  const customer = await server.signUp('customer');
  watchReads().mockRejectedValueOnce(new Error('Broken'));
  expect(await customer.get('/records.csv')).toMatchObject(refusal(500, 'server_error'));
});
