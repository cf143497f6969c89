import { repairSchema } from '@mendlane/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useDevices } from '@/hooks/records/useDevices';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { tolerant } from '@/lib/tolerant';
import { en } from '@/locales/en';
import { device as phone } from '../support/device';
import { anOwner, aRepair, aShop, aUser } from '../support/fixtures';
import { answerAsLaterServer, grown, LATER } from '../support/laterServer';
import { renderApp } from '../support/renderApp';
import { renderData, settle } from '../support/renderData';
import { AUDIENCES } from '../support/screenCases';
import { REPLIES, SETTINGS, WORLD } from '../support/screenData';
import { server } from '../support/server';
import { press, type } from '../support/steps';

const { device } = SETTINGS['booking-draft'];

function script(replies: Record<string, object> = {}) {
  for (const [route, reply] of Object.entries(replies)) server.on(route, reply);
}

async function expectNeutral() {
  await settle();
  expect(screen.queryByText(en.crash.title)).toBeNull();
  expect(screen.queryAllByText(LATER, { exact: false })).toHaveLength(0);
  expect(screen.queryAllByLabelText(LATER, { exact: false })).toHaveLength(0);
  const blankIcons = screen.root.findAll(
    ({ props }) => props['aria-hidden'] && 'name' in props && !props.name,
  );
  expect(blankIcons.length).toBe(0);
}

async function sentTo(route: string) {
  await waitFor(() => expect(server.calls(route)).toHaveLength(1));
  return server.calls(route)[0]?.body;
}

beforeEach(async () => {
  answerAsLaterServer();
  script(REPLIES);
  phone.location.permission = 'granted';
  await AsyncStorage.setItem('mendlane.settings', JSON.stringify(grown(SETTINGS)));
});

describe.each(['customer', 'staff'] as const)('with every list grown, for %s', (audience) => {
  const { user, cases } = AUDIENCES[audience];
  const oneEach = [...new Map(cases.map((each) => [each.route, each])).values()];
  test.each(oneEach)('$route shows no raw value', async ({ route, path, shows, replies }) => {
    script(replies);
    await renderApp({ ...WORLD, user, path });
    // A price for a service that the app cannot name is left out.
    await screen.findAllByText(route === 'ShopPrices' ? en.prices.ask : shows, { exact: false });
    await expectNeutral();
  });

  test.each(['repairing', 'collected'] as const)(
    'so does a full repair when %s',
    async (status) => {
      const { id, createdAt: at } = aRepair();
      const repair = aRepair({
        status,
        estimateMinor: 9000,
        estimateDecision: 'approved',
        outcome: 'repaired',
        lines: [{ kind: 'part', description: 'Rotor', amountMinor: 9000 }],
        follows: { repairId: id, reason: 'again', reference: 'ML-1111-AA' },
        addenda: [{ id, at, body: 'Flies well.', byName: 'Bo', byRole: 'staff' }],
      });
      await renderApp({ ...WORLD, user, repairs: [repair], path: `repairs/${repair.id}` });
      await screen.findByText('Follows ML-\u20601111-\u2060AA');
      expect(screen.queryByRole('button', { name: en.estimate.approve })).toBeNull();
      await expectNeutral();
    },
  );
});

test('a device keeps its unknown kind when it is renamed', async () => {
  server.on('PATCH /devices/:id', device);
  await renderApp({ user: aUser(), path: `devices/${device.id}` });
  await press('Edit');
  await type('Model', 'Mini 4');
  await press('Save');
  expect(await sentTo('PATCH /devices/:id')).toEqual({
    model: 'Mini 4',
    expected: { model: device.model },
  });
});

test('and when it is booked', async () => {
  server.on('POST /repairs', ({ body }) => aRepair({ id: body.id }));
  await renderApp({ user: aUser(), shops: [aShop()], path: `shops/${aShop().id}/book/review` });
  await press('Submit');
  expect((await sentTo('POST /repairs')).device).toEqual({ ...device, kind: LATER });
});

test('a shop keeps its unknown kinds when it adds another', async () => {
  server.on('PATCH /shops/:id', aShop());
  await renderApp({ user: anOwner(), shops: [aShop()], path: 'shop/kinds' });
  const phones = await screen.findByRole('checkbox', { name: /Phones/ });
  await act(async () => fireEvent.press(phones));
  await press('Save');
  expect(await sentTo('PATCH /shops/:id')).toMatchObject({ deviceKinds: [LATER, 'smartphone'] });
});

test('the sync goes on, and saves answers whole for the app that will know them', async () => {
  const [first, second] = [aRepair(), aRepair()];
  const useSaved = () => ({ repairs: useRepairs().data, devices: useDevices().data });
  const user = aUser({ shopRole: LATER as 'tech' });
  const app = await renderApp({ user, repairs: [first], path: 'repairs' });
  await screen.findByText(device.model, { exact: false });
  await act(async () => server.publish([second]));
  await waitFor(() => expect(screen.getAllByText(device.model, { exact: false })).toHaveLength(2));
  await settle();
  app.unmount();

  phone.online = false;
  const { result } = await renderData(useSaved);
  await waitFor(() => expect(result.current.repairs).toHaveLength(2));
  expect(result.current.repairs).toEqual(expect.arrayContaining([grown(first), grown(second)]));
  expect(result.current.devices).toEqual([grown(device)]);
});

test.each([{ status: LATER }, { outcome: 7 }, { outcome: undefined }])(
  '%j is a fault, not growth',
  (change) => {
    expect(tolerant(repairSchema).safeParse({ ...aRepair(), ...change }).success).toBe(false);
  },
);
