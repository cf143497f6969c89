import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device } from '../support/device';
import { anOwner, aRepair, aShop, aUser } from '../support/fixtures';
import { attachPhoto } from '../support/photoSteps';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { aPage, refuse, server } from '../support/server';
import { press, type } from '../support/steps';

async function choose(name: string | RegExp) {
  const choice = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(choice));
}

async function restart(world: Parameters<typeof renderApp>[0]) {
  await settle();
  screen.unmount();
  await renderApp(world);
}

const isLocked = (label: string) => Boolean(screen.getByLabelText(label).props.readOnly);

test('a photo that comes after the session has ended leaves the next account no draft', async () => {
  const [user, shop] = [aUser(), aShop({ deviceKinds: ['laptop'] })];
  await renderApp({ user, shops: [shop], path: `shops/${shop.id}/book/issue` });
  await type('Describe the problem', 'It will not charge.');
  let closePicker: () => void;
  device.photos.picking = new Promise((resolve) => (closePicker = resolve));
  await attachPhoto();

  server.on('GET /me', refuse('signed_out'));
  await device.setAppState('active');
  await screen.findByRole('button', { name: 'For businesses' });
  await act(async () => closePicker());
  await settle();

  const stored = JSON.parse((await AsyncStorage.getItem('mendlane.settings')) ?? '');
  expect(stored).toEqual({
    [`drafts-of.${user.id}`]: {
      'booking-draft': expect.objectContaining({ issue: 'It will not charge.' }),
    },
  });
});

test('a screen takes no typing while it is saved, and does again if that fails', async () => {
  const answer = server.hold('PATCH /me');
  await renderApp({ user: aUser(), path: 'profile' });
  await type('Your name', 'Ada King');
  await press('Save');
  await waitFor(() => expect(isLocked('Your name')).toBe(true));

  answer(refuse('not_allowed'));
  await waitFor(() => expect(isLocked('Your name')).toBe(false));
  expect(screen.getByDisplayValue('Ada King')).toBeOnTheScreen();
});

test('a new device is held still while it is saved, and a restart does not double it', async () => {
  const SAVE = 'PUT /devices/:id';
  const world = { user: aUser(), path: 'devices' };
  server.hold(SAVE);
  await renderApp(world);
  await press('Add a device');
  await choose('Laptop');
  await type('Brand', 'Dell');
  await type('Model', 'XPS 13');
  await press('Save');
  await waitFor(() => expect(server.calls(SAVE)).toHaveLength(1));
  expect(isLocked('Model')).toBe(true);
  expect(screen.getByRole('radio', { name: 'Phone' })).toBeDisabled();

  await restart(world);
  await press('Add a device');
  await press('Save');
  await waitFor(() => expect(server.calls(SAVE)).toHaveLength(2));
  const [first, second] = server.calls(SAVE);
  expect(second).toEqual(first);
});

test('a repair made elsewhere keeps its id and receipt through a lost answer and a restart', async () => {
  const SAVE = 'PUT /added-repairs/:id';
  const { device: laptop } = aRepair();
  const world = { user: aUser(), path: `devices/${laptop.id}` };
  server.on('GET /devices', aPage([laptop]));
  server.on('POST /photos', { path: `/photos/${laptop.id}` });
  server.hold(SAVE);
  await renderApp(world);
  await press('Add a repair made elsewhere');
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Battery' })));
  await attachPhoto();
  await press('Save');
  await waitFor(() => expect(server.calls(SAVE)).toHaveLength(1));

  await restart(world);
  await press('Add a repair made elsewhere');
  await press('Save');
  await waitFor(() => expect(server.calls(SAVE)).toHaveLength(2));
  const [first, second] = server.calls(SAVE);
  expect(first.body).toMatchObject({ services: ['battery'], photoPaths: [expect.any(String)] });
  expect(second).toEqual(first);
});

describe('at the counter', () => {
  const lines = [{ kind: 'labour', description: 'Fitting', amountMinor: 4000 }];
  function aReadyRepair() {
    const bill = { lines, totalMinor: 4000, dueMinor: 4000 };
    const repair = aRepair({ status: 'ready', outcome: 'repaired', ...bill });
    return { user: anOwner(), shops: [aShop()], repairs: [repair], path: `repairs/${repair.id}` };
  }

  test('a payment keeps its id through a lost answer and a restart', async () => {
    const [PAY, world] = ['POST /repairs/:id/payments', aReadyRepair()];
    server.hold(PAY);
    await renderApp(world);
    await press('Note a payment');
    await press('Note payment');
    await waitFor(() => expect(server.calls(PAY)).toHaveLength(1));

    await restart(world);
    await screen.findByText('Unfinished: Note a payment');
    expect(screen.getByText(/\$40\.00.+Card/)).toBeOnTheScreen();
    await press('Continue');
    await press('Note payment');
    await waitFor(() => expect(server.calls(PAY)).toHaveLength(2));
    const [first, second] = server.calls(PAY);
    expect(second).toEqual(first);
  });

  test.each([
    ['Correct the work or bill', /^Shown to future owners/],
    ['Correct the check-in', /^Serial/],
  ])('“%s” can be continued after a restart', async (task, field) => {
    const world = aReadyRepair();
    await renderApp(world);
    await press(new RegExp(task));
    await type(field, 'PF3K9XQ7');
    await restart(world);
    await screen.findByText(`Unfinished: ${task}`);
    await press('Continue');
    expect(await screen.findByDisplayValue('PF3K9XQ7')).toBeOnTheScreen();
  });
});

describe('a shop’s choices outlast a restart', () => {
  const SAVE = 'PATCH /shops/:id';
  const CENTRE = { lat: 40.739, lng: -73.982 };
  const owner = anOwner();
  const at = (section: string, changes = {}) => ({
    user: owner,
    shops: [aShop(changes)],
    path: `shop/${section}`,
  });

  beforeEach(() => {
    const { timezone } = aShop();
    server.on(SAVE, aShop());
    server.on('GET /geocode', {
      found: { ...CENTRE, precision: 'postcode' },
      choices: [],
      timezone,
      timezones: [timezone],
      currency: 'USD',
      currencies: ['USD', 'CAD'],
    });
  });

  async function expectResumedAndSaved(body: object) {
    await screen.findByText(/They aren’t saved yet/);
    await press('Save');
    await waitFor(() => expect(server.calls(SAVE)).toMatchObject([{ body }]));
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('mendlane.settings')).not.toContain('form-draft'),
    );
  }

  test('a currency, with the one that it was chosen in place of', async () => {
    await renderApp(at('region'));
    await press(/^Currency/);
    await choose(/^CAD/);
    await restart(at('region', { currency: 'EUR' }));
    await expectResumedAndSaved({ currency: 'CAD', expected: { currency: 'USD' } });
  });

  test('a pin that was put back at the address', async () => {
    const world = at('pin', { lat: 42, lng: -75 });
    await renderApp(world);
    await press('Put it back at the address');
    await restart(world);
    await expectResumedAndSaved(CENTRE);
  });
});

test('an overtaken message joins the record only once a begun addendum is out of the way', async () => {
  const repair = aRepair({ status: 'collected' });
  const body = 'Claim number 42.';
  await AsyncStorage.setItem(
    'mendlane.settings',
    JSON.stringify({
      [`message-draft.${repair.id}`]: { id: 'message', body: 'Is the charger with it?' },
      [`form-draft.repair.${repair.id}.addendum`]: {
        id: 'addendum',
        values: { body },
        words: [body],
      },
    }),
  );
  await renderApp({ user: aUser(), repairs: [repair], path: `repairs/${repair.id}` });
  await screen.findByText('Is the charger with it?');
  expect(screen.getByText(body)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Add to record' })).toBeNull();
});
