import { act, waitFor } from '@testing-library/react-native';
import { usePosition } from '@/hooks/discovery/usePosition';
import { locate } from '@/platform/location';
import { device } from '../support/device';
import { aUser } from '../support/fixtures';
import { renderData } from '../support/renderData';

const start = () => renderData(usePosition, { user: aUser() });

test('nothing prompts until asked, and the position is rounded', async () => {
  const { result } = await start();
  expect(result.current.state).toBe('unasked');
  expect(device.location.prompts).toBe(0);

  await act(async () => result.current.request());
  await waitFor(() => expect(result.current.state).toBe('found'));
  expect(result.current.position).toEqual({ lat: 40.742, lng: -73.989 });
});

test.each(['denied', 'blocked'] as const)('%s lasts until allowed in Settings', async (answer) => {
  device.location.answer = answer;
  const { result } = await start();
  await act(async () => result.current.request());
  await waitFor(() => expect(result.current).toMatchObject({ state: answer, position: null }));

  await device.setAppState('background');
  device.location.permission = 'granted';
  await device.setAppState('active');
  await waitFor(() => expect(result.current.state).toBe('found'));
});

test('location that is switched off is named, and can be tried again', async () => {
  Object.assign(device.location, { permission: 'granted', switchedOn: false });
  const { result } = await start();
  await waitFor(() => expect(result.current.state).toBe('off'));

  device.location.switchedOn = true;
  await act(async () => result.current.request());
  await waitFor(() => expect(result.current.state).toBe('found'));
});

test('a position that never comes times out', async () => {
  device.location.position = null;
  jest.useFakeTimers();
  const fix = locate();
  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();
  expect(await fix).toEqual({ state: 'timedOut', position: null });
});
