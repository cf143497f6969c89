import { AppState } from 'react-native';
import { pollingGateway } from '../../dev/pollingGateway';
import { aRepair } from '../support/fixtures';
import { server } from '../support/server';

beforeEach(() => void jest.useFakeTimers());

test('the development gateway has no token, and polls every 30 s while the app is open', async () => {
  expect(await pollingGateway.register()).toBeNull();
  const handler = jest.fn();
  const stop = pollingGateway.onReceive(handler);
  const repair = aRepair({ unread: 1 });
  server.publish([aRepair(), repair]);

  await jest.advanceTimersByTimeAsync(61_000);
  expect(handler.mock.calls).toEqual([[{ repairId: repair.id }]]);

  AppState.currentState = 'background';
  await jest.advanceTimersByTimeAsync(30_000);
  AppState.currentState = 'active';
  stop();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(server.calls('GET /repairs').map(({ query }) => query.since)).toEqual([undefined, '2']);
});
