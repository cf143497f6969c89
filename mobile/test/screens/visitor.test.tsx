import { DAY_MS, LIMITS, type User } from '@mendlane/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device } from '../support/device';
import { anOwner, aRepair, aShop, aUser } from '../support/fixtures';
import { signedInAs, type World } from '../support/given';
import { attachPhoto } from '../support/photoSteps';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { aPage, refuse, server } from '../support/server';
import { press, type } from '../support/steps';

const BOOK = 'POST /repairs';
const ISSUE = 'It will not charge.';
const shop = aShop({ deviceKinds: ['laptop'] });
const laptop = { id: crypto.randomUUID(), kind: 'laptop', brand: 'Dell', model: 'XPS 13' } as const;
const savedLaptop = { ...laptop, id: crypto.randomUUID(), serial: 'SN-1' };

const storedSettings = async () => String(await AsyncStorage.getItem('mendlane.settings'));

async function review(world: World = {}, draft = {}, others = {}) {
  const typed = { id: crypto.randomUUID(), device: laptop, issue: ISSUE, ...draft };
  const settings = JSON.stringify({ 'booking-draft': typed, ...others });
  await AsyncStorage.setItem('mendlane.settings', settings);
  await renderApp({ shops: [shop], ...world, path: `shops/${shop.id}/book/review` });
}

async function submit(...given: Parameters<typeof review>) {
  await review(...given);
  await press('Submit');
}

async function signInAs(user: User) {
  server.on('POST /auth/verify', signedInAs(user));
  server.on('GET /me', user);
  await type('E-mail address', user.email);
  await press('Send code');
  await type('One-time code', '012345');
  await settle();
}

async function restart(path?: string) {
  await settle();
  screen.unmount();
  await renderApp({ path });
}

async function sentBooking() {
  await waitFor(() => expect(server.calls(BOOK)).toHaveLength(1));
  return server.calls(BOOK)[0];
}

beforeEach(() => server.on(BOOK, ({ body }) => aRepair({ id: body.id })));

test('a booking and its photo outlast a business account, a wrong account and a restart', async () => {
  await renderApp({ shops: [shop], path: `shops/${shop.id}/book` });
  fireEvent.press(await screen.findByRole('radio', { name: 'Laptop' }));
  await type('Brand', 'Dell');
  await type('Model', 'XPS 13');
  await press('Next');
  await type('Describe the problem', ISSUE);
  await attachPhoto();
  await press('Next');
  await press('Submit');
  expect([...server.calls('GET /devices'), ...server.calls('POST /photos')]).toEqual([]);

  await signInAs(anOwner());
  await screen.findByText('A business account can’t book');
  await press('Use another e-mail address');
  await signInAs(aUser({ id: crypto.randomUUID(), role: null, email: 'wrong@example.com' }));
  await type('Your name', 'Not Mine');
  await press('Sign out');
  await restart();
  expect(await storedSettings()).not.toMatch(/Not Mine|@/);

  await signInAs(aUser());
  const { body, token } = await sentBooking();
  expect(token).toBe(signedInAs(aUser()).token);
  expect(body).toMatchObject({ issue: ISSUE, photoPaths: [expect.any(String)] });
  expect(server.calls('POST /photos')).toHaveLength(1);
});

test('at the limit the booking is kept, and does not go by itself when there is room', async () => {
  const repairs = Array.from({ length: LIMITS.activeRepairs }, () => aRepair());
  await submit({ repairs });
  await signInAs(aUser());
  await screen.findByText(/What you filled in is kept/);

  await act(async () => server.publish([{ ...repairs[0], status: 'cancelled', version: 99 }]));
  expect(await screen.findByRole('button', { name: 'Submit' })).toBeEnabled();
  expect(server.calls(BOOK)).toEqual([]);
});

test('a suspension met at Submit gives its reason, and signing out warns of the booking', async () => {
  await submit();
  await signInAs(aUser({ suspensionReason: 'Three missed drop-offs.' }));
  await screen.findByText('Three missed drop-offs.');
  expect(server.calls(BOOK)).toEqual([]);

  await restart('profile');
  await press('Sign out');
  expect(await screen.findByText('1 booking hasn’t been sent')).toBeOnTheScreen();
});

test('the price beside Submit outlasts a wrong account, and a rise meanwhile', async () => {
  const charge = (fromMinor: number) =>
    server.on('GET /shops/:id', {
      ...shop,
      price: { fromMinor, kind: 'laptop', model: null, minutes: null },
    });
  await review({}, { services: ['charging'] });
  charge(8900);
  await restart(`shops/${shop.id}/book/review`);
  await screen.findByText('from $89');
  await press('Submit');
  charge(12_900);

  await signInAs(anOwner());
  await press('Use another e-mail address');
  await signInAs(aUser());
  expect((await sentBooking()).body.shownPrice).toEqual({ fromMinor: 8900, currency: 'USD' });
});

test('a tapped price fills in its brand, and stays with the booking on a slow server', async () => {
  const items = [
    { kind: 'laptop', service: 'screen', model: 'Dell XPS 13', fromMinor: 18_900, minutes: null },
  ];
  server.on('GET /shops/:id/prices', { currency: 'USD', items });
  await renderApp({ shops: [shop], path: `shops/${shop.id}` });
  const row = await screen.findByRole('button', { name: /XPS 13/ });
  server.hold('GET /shops/:id');
  fireEvent.press(row);
  for (const step of ['Next', 'Next', 'Submit']) await press(step);
  await signInAs(aUser());
  expect((await sentBooking()).body).toMatchObject({
    device: { brand: 'Dell', model: 'XPS 13' },
    shownPrice: { fromMinor: 18_900 },
  });
});

test.each([
  [/Dell XPS 13/, savedLaptop],
  [/A different device/, laptop],
])('a typed device that is like a saved one is asked about: %s', async (name, booked) => {
  server.on('GET /devices', aPage([savedLaptop]));
  await submit();
  await signInAs(aUser());
  fireEvent.press(await screen.findByRole('radio', { name }));
  await press('Submit');
  expect((await sentBooking()).body.device).toMatchObject(booked);
});

test('a device that the account has booked already is asked about', async () => {
  await submit({ repairs: [aRepair({ device: savedLaptop })] });
  await signInAs(aUser());
  await screen.findByText('This device is already booked');
  expect(server.calls(BOOK)).toEqual([]);
  await press('Book anyway');
  expect((await sentBooking()).body.unlessBooked).toBe(false);
});

test('a drop-off time that passed during the sign-in is chosen again', async () => {
  await submit({}, { preferredSlot: new Date(Date.now() - DAY_MS).toISOString() });
  await signInAs(aUser());
  await screen.findByText(/is no longer available/);
  expect(screen.getByDisplayValue(ISSUE)).toBeOnTheScreen();
  expect(server.calls(BOOK)).toEqual([]);
});

test('going back from the sign-in takes the Submit back, and keeps the draft', async () => {
  await submit();
  for (const step of ['Back', 'Back', 'Sign in']) await press(step);
  await signInAs(aUser());
  await screen.findByRole('tab', { name: 'Shops' });
  expect(server.calls(BOOK)).toEqual([]);
  expect(await storedSettings()).toContain(ISSUE);
});

test('a draft that the account had set aside waits behind the visitor’s', async () => {
  const older = { 'booking-draft': { issue: 'The hinge is loose.' } };
  await submit({}, {}, { [`drafts-of.${aUser().id}`]: older });
  await signInAs(aUser());
  expect((await sentBooking()).body.issue).toBe(ISSUE);
  await settle();
  expect(JSON.parse(await storedSettings())).toMatchObject(older);
});

test('a shop’s link stays open when the session turns out to have ended', async () => {
  const answer = server.hold('GET /repairs');
  await renderApp({ user: aUser(), shops: [shop], path: `shops/${shop.id}` });
  await screen.findByRole('button', { name: 'Book repair' });
  await act(async () => answer(refuse('signed_out')));
  await waitFor(() => expect(device.keychain.size).toBe(0));
  expect(await screen.findByRole('button', { name: 'Book repair' })).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
});

test('a session that the keychain lost leaves a visitor none of its draft', async () => {
  const path = `shops/${shop.id}/book/issue`;
  await renderApp({ user: aUser(), shops: [shop], path });
  await type('Describe the problem', ISSUE);
  device.keychain.clear();
  await restart(path);
  expect(await screen.findByLabelText('Describe the problem')).toHaveDisplayValue('');
});

test('the shops that a visitor saw after a sign-out are there offline', async () => {
  await renderApp({ user: aUser(), shops: [shop], path: 'profile' });
  await press('Sign out');
  await press('Sign out');
  await screen.findByRole('button', { name: 'For businesses' });
  await screen.findByText(shop.name);
  device.online = false;
  await restart();
  expect(await screen.findByText(shop.name)).toBeOnTheScreen();
});

test('the way in for businesses chooses that role', async () => {
  await renderApp();
  await press('For businesses');
  await signInAs(aUser({ role: null }));
  expect(await screen.findByRole('radio', { name: /I’m a business/ })).toBeChecked();
});

test('signing in from a tracking page says which address to use', async () => {
  await renderApp({ path: 'claim/a' });
  expect(await screen.findByText(/If you gave the shop an e-mail address/)).toBeVisible();
});
