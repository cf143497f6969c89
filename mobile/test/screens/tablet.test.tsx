import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ScreenStack } from 'react-native-screens';
import { BackSwipe } from '@/platform/BackSwipe';
import { aRepair, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { press, type } from '../support/steps';

function turnTo(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

const named = (model: string) =>
  aRepair({ id: crypto.randomUUID(), device: { ...aRepair().device, model } });
const repairs = [named('Alpha'), named('Beta')];
const openFirst = () => renderApp({ user: aUser(), repairs, path: `repairs/${repairs[0].id}` });
const row = (name: RegExp) => screen.queryByRole('button', { name });

test('a tablet has a native stack for the list and one for its item, and turns with nothing lost', async () => {
  turnTo(1180, 820);
  await openFirst();
  expect(await screen.findByRole('button', { name: /Alpha/ })).toBeSelected();
  expect(screen.getByRole('tab', { name: /Repairs/ })).toBeSelected();
  expect(screen.UNSAFE_getAllByType(ScreenStack)).toHaveLength(2);

  for (const name of [/History/, /Repairs/])
    await userEvent.press(screen.getByRole('tab', { name }));
  expect(screen.queryByLabelText('Message the shop')).toBeNull();
  await press(/Beta/);
  expect(row(/Beta/)).toBeSelected();
  expect(row(/Alpha/)).not.toBeSelected();
  await type('Message the shop', 'Is it ready?');

  turnTo(820, 1180);
  expect(row(/Alpha/)).toBeNull();
  expect(screen.getByDisplayValue('Is it ready?')).toBeOnTheScreen();

  await press('Back');
  expect(row(/Alpha/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message the shop')).toBeNull();
});

const backSwipes = () =>
  screen
    .UNSAFE_getAllByType(BackSwipe)
    .map((area) => area.findAllByType(GestureDetector)[0].props.gesture)
    .filter(({ config }) => config.enabled);

test('an upright iPad swipes back from an item to its list, as Android does by itself', async () => {
  turnTo(1180, 820);
  await openFirst();
  await screen.findByLabelText('Message the shop');
  expect(backSwipes()).toEqual([]);

  turnTo(820, 1180);
  expect(backSwipes()).toHaveLength(Platform.select({ ios: 1, android: 0 }));
  if (Platform.OS !== 'ios') return;

  jest.useFakeTimers();
  const swipe = (translationX: number, velocityX: number, finished = true) =>
    act(() => {
      backSwipes()[0].handlers.onEnd({ translationX, velocityX }, finished);
      jest.advanceTimersByTime(1000);
    });
  swipe(200, 0);
  swipe(600, -1500);
  swipe(600, 0, false);
  expect(screen.getByLabelText('Message the shop')).toBeOnTheScreen();

  swipe(200, 1500);
  await waitFor(() => expect(row(/Alpha/)).toBeOnTheScreen());
  expect(screen.queryByLabelText('Message the shop')).toBeNull();
  expect(backSwipes()).toEqual([]);
});

test('a large phone on its side keeps its one native stack', async () => {
  turnTo(932, 430);
  await openFirst();
  await screen.findByLabelText('Message the shop');
  expect(row(/Beta/)).toBeNull();
  expect(screen.UNSAFE_getAllByType(ScreenStack)).toHaveLength(1);
});
