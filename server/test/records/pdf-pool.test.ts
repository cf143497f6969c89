import { once } from 'node:events';
import { connect } from 'node:http2';
import { LIMITS } from '@mendlane/domain';
import { Piscina } from 'piscina';
import { expect, test, vi } from 'vitest';
import { fetchPdf } from '../support/pdf';
import { openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

test('the PDFs that wait are dropped when their client leaves', async () => {
  const { customer, repairIn } = await openShop(server);
  const { id, reference } = await repairIn('cancelled');
  const path = `/repairs/${id}/record.pdf`;
  const [session, connected] = [
    connect(`https://localhost:${server.port}`),
    once(server.app.server, 'session'),
  ];

  const draws = vi.spyOn(Piscina.prototype, 'run').mockImplementationOnce(async () => {
    const [serverSide] = await connected;
    session.destroy();
    await once(serverSide, 'close');
    return Buffer.from('%PDF');
  });
  for (let sent = 0; sent < 3; sent++) {
    session
      .request({ ':path': path, authorization: `Bearer ${customer.token}` })
      .on('error', () => undefined);
  }

  await expect.poll(() => draws).toHaveResolvedTimes(1);
  expect((await fetchPdf(server, customer, path)).text).toContain(reference);
  expect(draws).toHaveBeenCalledTimes(2);
  expect(server.logs.join()).not.toContain('failed');
});

test('one person’s PDFs wait their turn, up to a limit, and hold up nobody else’s', async () => {
  const { customer, staff, repairIn } = await openShop(server);
  const url = `/repairs/${(await repairIn('cancelled')).id}/record.pdf`;
  let finish: (file: Buffer) => void;
  vi.spyOn(Piscina.prototype, 'run').mockReturnValueOnce(
    new Promise((resolve) => (finish = resolve)),
  );

  const statuses: number[] = [];
  const calls = Array.from({ length: LIMITS.pdfsAtOnce + 1 }, async () => {
    const headers = { authorization: `Bearer ${customer.token}` };
    statuses.push((await server.app.inject({ url, headers })).statusCode);
  });
  await expect.poll(() => Piscina.prototype.run).toHaveBeenCalledOnce();
  await fetchPdf(server, staff, url);
  expect(statuses).toEqual([429]);

  finish(Buffer.from('%PDF'));
  await Promise.all(calls);
  expect(statuses.slice(1)).toEqual(Array(LIMITS.pdfsAtOnce).fill(200));
});
