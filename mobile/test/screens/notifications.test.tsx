import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { device } from '../support/device';
import { anOwner, aRepair, aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { refuse, server } from '../support/server';
import { press } from '../support/steps';

const onIos = Platform.OS === 'ios' ? test : test.skip;

test('the icon’s badge is offered only where it can be shown', async () => {
  const offers = Platform.OS === 'ios' ? 1 : 0;
  await renderApp({ user: anOwner(), shops: [aShop()] });
  await screen.findByText('Flatiron Fix');
  await settle();
  expect(screen.queryAllByText('See unread updates at a glance')).toHaveLength(offers);
  await press('Profile');
  await screen.findByLabelText('E-mail updates');
  expect(screen.queryAllByText('Badge on the app icon')).toHaveLength(offers);
});

onIos.each([
  ['Allow', 1],
  ['Not now', 0],
])('a shop is offered notifications once: %s', async (answer, prompts) => {
  const first = await renderApp({ user: anOwner(), shops: [aShop()] });
  await screen.findByText('See unread updates at a glance');
  expect(device.notifications.prompts).toBe(0);
  await press(answer);
  await settle();
  first.unmount();

  await renderApp();
  await screen.findByText('Flatiron Fix');
  await settle();
  expect(screen.queryByText('See unread updates at a glance')).toBeNull();
  expect(device.notifications.prompts).toBe(prompts);
});

onIos('the app icon counts unread updates once Settings allows it, until sign-out', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  device.notifications.permission = 'blocked';
  await renderApp({ user: aUser(), repairs: [aRepair({ unread: 2 }), aRepair({ unread: 1 })] });
  await screen.findByRole('button', { name: 'Updates, 3 unread' });
  expect(device.notifications.badge).toBe(0);

  await press('Profile');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await device.setAppState('background');
  device.notifications.permission = 'granted';
  await device.setAppState('active');
  await waitFor(() => expect(device.notifications.badge).toBe(3));

  await press('Sign out');
  await press('Sign out');
  await waitFor(() => expect(device.notifications.badge).toBe(0));
});

test('the e-mail toggle goes back when it is refused, and stays when it is saved', async () => {
  await renderApp({ user: aUser(), path: 'profile' });
  const toggle = await screen.findByLabelText('E-mail updates');
  server.on('PATCH /me', refuse('not_found'));
  fireEvent(toggle, 'valueChange', false);
  await settle();
  expect(toggle).toHaveProp(Platform.OS === 'ios' ? 'value' : 'on', true);

  server.on('PATCH /me', aUser({ notifyEnabled: false }));
  fireEvent(toggle, 'valueChange', false);
  await settle();
  expect(toggle).toHaveProp(Platform.OS === 'ios' ? 'value' : 'on', false);
  expect(server.calls('PATCH /me')[1]?.body).toEqual({ notifyEnabled: false });
});
