import { screen, waitFor } from '@testing-library/react-native';
import { device } from '../support/device';
import { aRepair, aUser } from '../support/fixtures';
import { signedInAs } from '../support/given';
import { renderApp } from '../support/renderApp';
import { aPage, DROPPED, refuse, Reply, server } from '../support/server';
import { press, type } from '../support/steps';

const aSession = (deviceName: string | null, current = false) => {
  const now = new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    kind: 'app',
    deviceName,
    current,
    signedInAt: now,
    lastUsedAt: now,
  };
};
const button = (name: string | RegExp) => screen.findByRole('button', { name });

const wait = (seconds: number) => jest.setSystemTime(Date.now() + seconds * 1000);

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

async function askForCode() {
  await renderApp({ signedOut: true });
  await press('Sign in');
  await type('E-mail address', 'ada@example.com');
  await press('Send code');
}

test('the e-mail screen counts a wait down, for that address only', async () => {
  server.on('POST /auth/code', refuse('rate_limited', { retryAfter: 19 }));
  await askForCode();
  expect(await button(/Try again in 0:1\d/)).toBeDisabled();
  await type('E-mail address', 'bo@example.com');
  expect(await button('Send code')).toBeEnabled();
  await type('E-mail address', 'Ada@example.com');
  wait(10);
  expect(await button(/Try again in 0:0\d/)).toBeDisabled();
  wait(10);
  expect(await button('Send code')).toBeEnabled();
  expect(screen.queryByText('Please wait a little')).toBeNull();
});

test('once a code is used up, a request that had no answer is not repeated', async () => {
  const problem = { code: 'code_used_up', params: {} };
  const error = { code: 'wrong_code', message: 'Used up', problem };
  server.on('POST /auth/verify', new Reply(refuse('wrong_code').status, { error }));
  await askForCode();
  await screen.findByLabelText('One-time code');
  server.on('POST /auth/code', new Reply(500, ''));
  wait(30);
  await press('Send a new code');
  await waitFor(async () => expect(await button('Send a new code')).toBeEnabled());
  await type('One-time code', '012345');
  await screen.findByText('That code’s tries are used up');
  await press('Send a new code');

  const ids = () => new Set(server.calls('POST /auth/code').map(({ body }) => body.id));
  await waitFor(() => expect(ids().size).toBe(3));
});

test('the code screen counts a wait down, and keeps the digits', async () => {
  server.on('POST /auth/verify', refuse('rate_limited', { retryAfter: 9 }));
  await askForCode();
  await type('One-time code', '012345');
  expect(await button(/Try again in 0:0\d/)).toBeDisabled();
  wait(10);
  await press('Sign in');
  const { email, attemptId } = server.calls('POST /auth/code')[0].body;
  const sent = { email, attemptId, code: '012345' };
  expect(sent.attemptId).toHaveLength(36);
  expect(server.calls('POST /auth/verify')).toMatchObject([{ body: sent }, { body: sent }]);
});

test('the link that launched the app opens after sign-in, and not after the next', async () => {
  const repair = aRepair();
  server.on('POST /auth/verify', signedInAs(aUser()));
  await renderApp({
    repairs: [repair],
    path: `repairs/${repair.id}`,
  });
  async function signIn() {
    await type('E-mail address', 'ada@example.com');
    await press('Send code');
    await type('One-time code', '012345');
  }
  await signIn();
  await screen.findByText(repair.issue);
  for (const step of ['Back', 'Profile', 'Sign out', 'Sign out', 'Sign in']) await press(step);
  await signIn();
  expect(await screen.findByRole('tab', { name: 'Shops' })).toBeOnTheScreen();
  expect(screen.queryByText(repair.issue)).toBeNull();
});

test('Profile leads to the devices, where one or all of the others are signed out', async () => {
  const [own, left, unknown] = [aSession('iPhone', true), aSession('Pixel 8'), aSession(null)];
  server.on('GET /me/sessions', aPage([own, left, unknown]));
  await renderApp({ user: aUser(), path: 'profile' });
  await press(/Signed-in devices/);

  await press('Sign out Pixel 8');
  server.on('GET /me/sessions', aPage([own, unknown]));
  server.on('DELETE /me/sessions/:id', {});
  await press('Sign out');
  await waitFor(() => expect(screen.queryByText('Pixel 8')).not.toBeOnTheScreen());
  expect(server.calls('DELETE /me/sessions/:id')).toMatchObject([{ id: left.id }]);

  server.on('DELETE /me/sessions', refuse('unavailable'));
  await press('Sign out all other devices');
  await press('Sign out');
  expect(await screen.findByText(/unavailable for a moment/)).toBeOnTheScreen();
  server.on('DELETE /me/sessions', {});
  server.on('GET /me/sessions', aPage([own]));
  await press('Sign out');
  expect(await screen.findByText('No other devices')).toBeOnTheScreen();
});

test('the token leaves the device without waiting for the server', async () => {
  server.hold('POST /auth/revoke');
  await renderApp({ user: aUser(), path: 'profile' });
  await press('Sign out');
  await press('Sign out');
  await waitFor(() => expect([...device.keychain.keys()]).toEqual(['mendlane.sign-outs']));
  expect(server.calls('POST /auth/revoke')).toHaveLength(1);
});

test('a change of address outlasts a restart, a wrong code and a lost reply', async () => {
  const moved = aUser({ email: 'new@example.com' });
  server.on('POST /me/email/code', {});
  await renderApp({ user: aUser(), path: 'profile' });
  await press(/Change e-mail address/);
  expect(screen.queryByText('Let someone else sign in')).toBeNull();
  await type('New e-mail address', ' New@Example.com');
  await press('Send code');
  await screen.findByLabelText('One-time code');
  screen.unmount();

  await renderApp({ user: aUser(), path: 'profile' });
  await press(/Change e-mail address/);
  server.on('POST /me/email', refuse('wrong_code'));
  await type('One-time code', '111111');
  await screen.findByText(/wrong or has expired/);
  server.on('POST /me/email', DROPPED);
  await type('One-time code', '012345');
  await screen.findAllByText(/Try again|isn’t answering|reach/);
  server.on('POST /me/email', moved);
  await press('Change address');

  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
  expect(device.keychain.get('mendlane.session')).toContain('new@example.com');
  const [{ body: asked }] = server.calls('POST /me/email/code');
  expect(server.calls('POST /me/email').at(-1).body).toEqual({
    email: 'new@example.com',
    attemptId: asked.attemptId,
    code: '012345',
  });
});
