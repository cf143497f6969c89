import type { Message, Repair, Status } from '@mendlane/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { cannedGateway } from '../support/cannedGateway';
import { device } from '../support/device';
import { aMessage, anOwner, aRepair, aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { refuse, server } from '../support/server';
import { press } from '../support/steps';

const user = aUser();
const seenUpTo = (events: number) => ({ events, messages: 0, addenda: 0 });
const moved = ({ id, seen }: Repair, status: Status) => aRepair({ id, status, seen, unread: 1 });
const toast = () => screen.queryByRole('link', { name: /ThinkPad|new updates/ });

async function arrive(repairs: Repair[], messages?: Message[]) {
  await act(async () => server.publish(repairs, messages));
  await settle();
}

test('Updates lists the other side’s news from the cache, newest first, with unread ones marked', async () => {
  const repair = aRepair({ status: 'checked_in', seen: seenUpTo(2), messageCount: 2, unread: 2 });
  const messages = [
    aMessage({ repairId: repair.id, senderRole: 'customer', body: 'Any news?' }),
    aMessage({ repairId: repair.id, position: 2, at: '2027-01-05T15:00:00.000Z' }),
  ];
  const first = await renderApp({ user, path: 'repairs', repairs: [repair], messages });
  await screen.findByRole('button', { name: 'Updates, 2 unread' });
  expect(toast()).toBeNull();
  await settle();
  first.unmount();

  device.online = false;
  await renderApp({ path: 'updates' });
  await screen.findByText('We have the part in stock.');
  const [message, checkIn, acceptance, ...rest] = screen.getAllByRole('button', {
    name: /ThinkPad/,
  });
  expect(message).toHaveTextContent(/New message/);
  expect(checkIn).toHaveTextContent(/Device checked in/);
  expect(acceptance).toHaveTextContent(/Booking accepted/);
  expect(rest).toHaveLength(0);
  expect(screen.getAllByLabelText('Unread')).toHaveLength(2);
});

test('Mark all read marks only the repairs with news, as far as they are held', async () => {
  const unread = moved(aRepair(), 'accepted');
  await renderApp({ user, path: 'updates', repairs: [unread, aRepair({ status: 'ready' })] });
  await press('Mark all read');
  expect(server.calls('POST /repairs/read')).toMatchObject([
    { body: { marks: [{ repairId: unread.id, ...seenUpTo(2) }] } },
  ]);
});

test('news still arrives after Mark all read has failed', async () => {
  const unread = moved(aRepair(), 'accepted');
  await renderApp({ user, path: 'updates', repairs: [unread] });
  server.on('POST /repairs/read', refuse('not_allowed'));
  await press('Mark all read');
  await screen.findByText('Your account can’t do that.');
  await arrive([moved(aRepair(), 'accepted')]);
  await screen.findByText('2 unread');
});

test('news shows as a toast that opens its repair, where there are no more toasts', async () => {
  const repair = aRepair();
  await renderApp({ user, path: 'repairs', repairs: [repair] });
  await screen.findByRole('button', { name: /ThinkPad/ });
  await arrive([moved(repair, 'accepted')]);
  fireEvent.press(await screen.findByRole('link', { name: /Booking accepted/ }));
  await screen.findByRole('heading', { name: repair.reference });

  await arrive([moved(repair, 'checked_in')]);
  expect(toast()).toBeNull();
});

test('a colleague’s move is no news, and several requests make one toast', async () => {
  const repair = aRepair();
  await renderApp({ user: anOwner(), shops: [aShop()], repairs: [repair] });
  await screen.findAllByRole('button', { name: 'Accept' });
  await arrive([aRepair({ id: repair.id, status: 'accepted', seen: repair.seen })]);
  expect(toast()).toBeNull();

  await arrive([1, 2].map(() => aRepair({ seen: seenUpTo(0), unread: 1 })));
  fireEvent.press(await screen.findByRole('link', { name: /2 new updates/ }));
  expect(await screen.findAllByLabelText('Unread')).toHaveLength(2);
});

test('what the push gateway delivers triggers a sync', async () => {
  const pushGateway = cannedGateway();
  const repair = aRepair();
  await renderApp({ user, path: 'repairs', repairs: [repair], pushGateway });
  await screen.findByRole('button', { name: /ThinkPad/ });

  // The call that is being held never hears of this.
  const page = { items: [moved(repair, 'accepted')], next: null, since: '2', reset: false };
  server.on('GET /repairs', ({ query }) => (query.wait ? new Promise(() => undefined) : page));
  await pushGateway.emit({ repairId: repair.id });
  expect(await screen.findByRole('button', { name: 'Updates, 1 unread' })).toBeOnTheScreen();
});
