import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { en } from '@/locales/en';
import { navigationRef } from '@/navigation/frontScreen';
import { createSettings } from '@/offline/settings';
import { device } from '../support/device';
import { anOwner, aRepair, aShop } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { server } from '../support/server';
import { press, type } from '../support/steps';

const SLIP = 'GET /repairs/:id/slip.pdf';
const repair = aRepair({ status: 'checked_in', reference: 'ML-7K42-Q9' });
const TAG = `https://mendlane.test/app/tags/${repair.reference}`;

const open = (path: string) =>
  renderApp({ user: anOwner(), shops: [aShop()], repairs: [repair], path });
const film = (data: string) =>
  act(async () => screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ data }));
const expectOpen = (repairId: string) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { repairId } }));

test('a slip goes to the print dialog on the chosen paper, which outlasts a sign-out', async () => {
  server.on(SLIP, () => '%PDF');
  await open(`repairs/${repair.id}`);
  await press('Print');
  await act(async () => fireEvent.press(screen.getByText('80 mm roll')));

  const closed = Object.assign(new Error('Closed'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValueOnce(closed).mockRejectedValueOnce(new Error('Jam'));
  await press('Print slip');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  await settle();
  expect(await new File(jest.mocked(printAsync).mock.lastCall[0].uri).text()).toBe('%PDF');
  expect(server.calls(SLIP)[0].query).toEqual({ paper: 'roll' });
  expect(screen.queryByText(en.failure.unexpected)).toBeNull();

  await press('Print slip');
  await screen.findByText(en.failure.unexpected);

  const settings = createSettings(AsyncStorage);
  await settings.wipe();
  expect(Object.values(settings.store.getState().values)).toEqual(['roll']);
});

test('the camera opens a saved repair with no connection, and names any other code', async () => {
  await open('scan');
  await screen.findByText(en.scan.help);
  await device.setOnline(false);
  await film('WIFI:S:Shop;;');
  await screen.findByText(en.problems.not_a_tag);
  await film(TAG);
  await expectOpen(repair.id);
});

test('with the camera refused, a typed reference finds even a record that is not saved', async () => {
  const old = aRepair({ status: 'collected', reference: 'ML-2WQ8-TD' });
  server.on('POST /repairs/scan', old);
  await jest.mocked(useCameraPermissions).withImplementation(
    () => [{ granted: false }],
    async () => {
      await open('scan');
      await screen.findByText('Open settings');
    },
  );
  await type(en.scan.reference, 'ml 2wq8 td');
  await press('Open repair');
  await expectOpen(old.id);
});

test('a keyboard scanner’s code in the search field opens the repair', async () => {
  await open('in-progress');
  const search = await screen.findByLabelText(en.bench.search);
  await act(async () => fireEvent(search, 'submitEditing', { nativeEvent: { text: TAG } }));
  await expectOpen(repair.id);
});

test('a tag’s link gives way to its repair', async () => {
  server.on('POST /repairs/scan', repair);
  await open(`tags/${repair.reference}`);
  await expectOpen(repair.id);
  expect(navigationRef.getRootState().routes).toHaveLength(2);
});
