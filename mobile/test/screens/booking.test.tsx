import { addDaysToDate, dateInZone } from '@mendlane/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aRepair, aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { refuse, server } from '../support/server';
import { press, type } from '../support/steps';

async function reachIssue(changes = {}) {
  const shop = aShop({ deviceKinds: ['laptop'], ...changes });
  await renderApp({ user: aUser(), shops: [shop], path: `shops/${shop.id}` });
  await press('Book repair');
  expect(await screen.findByRole('radio', { name: 'Phone' })).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: 'Laptop' }));
  await type('Brand', ' Dell ');
  await type('Model', 'XPS  13');
  await press('Next');
  await type('Describe the problem', 'It will not charge.');
}

async function reachReview() {
  await reachIssue();
  await press('Next');
}

test('a booking sends what was typed, tidied, and opens its repair', async () => {
  await reachReview();
  server.on('POST /repairs', ({ body }) => aRepair({ id: body.id }));
  await press('Submit');

  expect(await screen.findByRole('heading', { name: 'ML-7K42-Q9' })).toBeVisible();
  expect(server.calls('POST /repairs')).toMatchObject([
    { body: { device: { kind: 'laptop', brand: 'Dell', model: 'XPS 13' }, preferredSlot: null } },
  ]);
});

test('a refused booking says why and keeps what was typed', async () => {
  await reachReview();
  server.on('POST /repairs', refuse('shop_unavailable'));
  await press('Submit');

  expect(await screen.findByText('This shop isn’t taking bookings right now.')).toBeVisible();
  expect(screen.getByText('It will not charge.')).toBeVisible();
});

test('the system’s calendar jumps to an open day, and explains a closed one', async () => {
  const [closed, open] = [5, 9].map((days) =>
    addDaysToDate(dateInZone(new Date(), aShop().timezone), days),
  );
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  const pick = (date?: string) =>
    act(async () =>
      (picker as jest.Mock).mock.lastCall[0].onValueChange({}, new Date(`${date}T12:00`)),
    );
  await reachIssue({ closures: [{ from: closed, to: closed, reason: null }] });
  await press('Pick a date');
  await press(/^Jump to a day/);

  await pick(closed);
  expect(screen.getByText(/no drop-off times on that day/)).toBeVisible();
  await pick(open);
  expect(screen.queryByText(/no drop-off times on that day/)).toBeNull();

  server.on('POST /repairs', ({ body }) => aRepair({ id: body.id }));
  fireEvent.press(screen.getByRole('radio', { name: /^10:30/ }));
  await press('Next');
  await press('Submit');
  expect(await screen.findByText('Request sent')).toBeVisible();
  expect(server.calls('POST /repairs')).toMatchObject([
    { body: { preferredSlot: expect.stringContaining(`${open}T`) } },
  ]);
});
