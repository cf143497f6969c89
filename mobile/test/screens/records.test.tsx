import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { anOwner, aRepair, aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { aPage, refuse, server } from '../support/server';
import { press, type } from '../support/steps';

test('a repair that a colleague closes joins the records on screen', async () => {
  const repair = aRepair({ status: 'ready' });
  server.on('GET /records', aPage([]));
  await renderApp({ user: anOwner(), shops: [aShop()], repairs: [repair], path: 'records' });
  await screen.findByText(/No records yet/);
  await screen.findByText(/all caught up/, { includeHiddenElements: true });

  const record = aRepair({ id: repair.id, status: 'collected', version: 99 });
  server.on('GET /records', aPage([record]));
  server.publish([record]);
  expect(await screen.findByRole('button', { name: /ThinkPad/ })).toBeVisible();
});

test('trying again makes no second link, and the link goes to the share sheet', async () => {
  const MAKE = 'POST /devices/:id/shares';
  const { device, createdAt } = aRepair();
  const url = 'https://mendlane.example/history/abc';
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  server.on('GET /devices', aPage([device]));
  server.on('GET /devices/:id/shares', { items: [] });
  server.on('GET /devices/:id/history', {
    device,
    serialEnding: null,
    serialRead: false,
    mayBeIncomplete: false,
    entries: [],
  });
  server.on(MAKE, refuse('share_limit'));
  await renderApp({ user: aUser(), path: `devices/${device.id}/share` });
  await press('Make a link');
  await screen.findByText(/at most 10 links/);

  server.on(MAKE, ({ body }) => ({ ...body, url, createdAt, expiresAt: createdAt }));
  await press('Make a link');
  await screen.findByLabelText('QR code of the link');
  await press('Share link');
  const [first, second] = server.calls(MAKE);
  expect(second).toEqual(first);
  expect(JSON.stringify(share.mock.calls)).toContain(url);
});

test('History lists and finds the repairs that their owner added, marked as theirs', async () => {
  const record = aRepair({ status: 'collected' });
  const { id, device, deviceId } = record;
  const told = { date: '2025-06-14', services: ['battery'], shopName: 'Lisbon Fix', summary: null };
  server.on('GET /devices', aPage([device]));
  server.on('GET /added-repairs', aPage([{ id, deviceId, ...told, photoPaths: [] }]));
  await renderApp({ user: aUser(), repairs: [record], path: 'history' });
  await screen.findByText('Added by the owner');

  await type('Device, shop or reference', 'porto');
  expect(screen.queryByText('Added by the owner')).toBeNull();
  await type('Device, shop or reference', 'lisbon battery');
  await press(/Lisbon Fix/);
  expect(await screen.findByText('Edit repair')).toBeOnTheScreen();
});

test('a long History draws only the records in and near view', async () => {
  const repairs = Array.from({ length: 80 }, () => aRepair({ status: 'collected' }));
  await renderApp({ user: aUser(), repairs, path: 'history' });
  const drawn = () => screen.queryAllByText(new RegExp(repairs[0].device.model)).length;
  await waitFor(() => expect(drawn()).toBeGreaterThan(5));
  expect(drawn()).toBeLessThan(40);
});
