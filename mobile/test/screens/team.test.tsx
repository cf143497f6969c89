import { screen, waitFor } from '@testing-library/react-native';
import { openSqlite } from '@/platform/sqlite';
import { device } from '../support/device';
import { anOwner, aRepair, aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { aPage, refuse, server } from '../support/server';
import { press, type } from '../support/steps';

const shop = aShop();
const owner = anOwner();
const tech = anOwner({
  id: crypto.randomUUID(),
  name: 'Tess Marlowe',
  email: 'tess@example.com',
  shopRole: 'tech',
});
const members = [owner, tech].map((user) => ({
  ...user,
  role: user.shopRole,
  joinedAt: user.createdAt,
}));
const invite = {
  id: crypto.randomUUID(),
  shopId: shop.id,
  email: 'bo@example.com',
  sentAt: owner.createdAt,
  expiresAt: '2999-01-01T00:00:00.000Z',
  shopName: shop.name,
  addressText: shop.addressText,
  byName: owner.name,
  obstacle: null,
};

test('a refused invite keeps the address, and a sent one shows in the list', async () => {
  server.on('GET /shops/:id/team', { members, invites: [], news: [], version: 0 });
  server.on('POST /shops/:id/invites', refuse('team_limit'));
  await renderApp({ user: owner, shops: [shop], path: 'team' });
  await press('Invite a technician');
  await type('E-mail address', ' Bo@Example.com');
  await press('Send invite');
  expect(await screen.findByText(/at most 50 people/)).toBeOnTheScreen();

  server.on('POST /shops/:id/invites', invite);
  server.on('GET /shops/:id/team', { members, invites: [invite], news: [], version: 0 });
  await press('Send invite');
  expect(await screen.findByRole('button', { name: /bo@example.com/ })).toBeOnTheScreen();
  expect(server.calls('POST /shops/:id/invites')[1]?.body).toEqual({ email: 'bo@example.com' });
});

test('a new business is offered the invite first, and may set up a shop instead', async () => {
  server.on('GET /me/invites', aPage([invite]));
  await renderApp({ user: aUser({ role: 'staff' }), path: `invites/${invite.id}` });
  expect(await screen.findByRole('button', { name: `Join ${shop.name}` })).toBeOnTheScreen();
  await press('Not now');
  expect(await screen.findByText(/Step 1 of/)).toBeOnTheScreen();
});

test('the link of an expired invite says so, and offers no Join', async () => {
  server.on('GET /me/invites', aPage([{ ...invite, obstacle: 'invite_expired' }]));
  await renderApp({ user: aUser({ role: null, name: '' }), path: `invites/${invite.id}` });
  expect(await screen.findByText('This invite has expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Join/ })).toBeNull();
});

test('a link opened with the wrong address names that address, then leads on to setup', async () => {
  server.on('GET /me/invites', aPage([]));
  await renderApp({ user: aUser({ role: null, name: '' }), path: `invites/${invite.id}` });
  expect(await screen.findByText(/signed in as ada@example.com/)).toBeOnTheScreen();
  await press('Continue');
  expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
});

test('a customer finds their invite in Profile, and joining opens the queue', async () => {
  const joined = aUser({ role: 'staff', shopId: shop.id, shopRole: 'tech' });
  server.on('GET /me/invites', aPage([invite]));
  server.on('POST /invites/:id/accept', joined);
  await renderApp({ user: aUser(), shops: [shop] });
  await press('Profile');
  await press(/Invite from/);
  await press(`Join ${shop.name}`);
  expect(await screen.findByRole('tab', { name: /Queue/ })).toBeOnTheScreen();
});

test.each(['the feed', 'the profile'])(
  'a removal that %s reveals wipes the shop’s data',
  async (by) => {
    const repair = aRepair({ status: 'diagnosing' });
    const saved = async () =>
      (await openSqlite()).getAllAsync(
        'select id from repairs union all select id from outbox_items',
      );
    server.hold('POST /repairs/:id/messages');
    await renderApp({ user: tech, shops: [shop], repairs: [repair], path: `repairs/${repair.id}` });
    await type('Message the customer', 'The part is here.');
    await press('Send');
    await waitFor(async () => expect(await saved()).toHaveLength(2));

    if (by === 'the feed') {
      server.hold('GET /me');
      server.on('GET /repairs', refuse('left_shop'));
    } else server.on('GET /me', { ...tech, shopId: null, shopRole: null });
    await device.setAppState('active');

    expect(await screen.findByText('You’re no longer on the team')).toBeOnTheScreen();
    await waitFor(async () => expect(await saved()).toEqual([]));
    expect(device.keychain.get('mendlane.session')).not.toContain(shop.id);
  },
);
