import { LIMITS, photoPathOf } from '@mendlane/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Modal, Platform } from 'react-native';
import { device } from '../support/device';
import { anOwner, aRepair, aShop, aUser } from '../support/fixtures';
import { attachPhoto } from '../support/photoSteps';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { aPage, refuse, server } from '../support/server';
import { press, type } from '../support/steps';

const MOVE = 'POST /repairs/:id/status';
const UPLOAD = 'POST /photos';
const SMALL = { format: 'png', width: 640, height: 480 };

const keptPictures = () =>
  new Directory(Paths.document, 'photos')
    .list()
    .map(({ uri }) => JSON.parse(new File(uri).textSync()));

describe('at check-in', () => {
  beforeEach(async () => {
    const repair = aRepair({ status: 'accepted' });
    await renderApp({
      user: anOwner(),
      shops: [aShop()],
      repairs: [repair],
      path: `repairs/${repair.id}`,
    });
    server.on(MOVE, ({ id, body }) => aRepair({ id, status: body.to }));
    await press('Check in');
  });

  test('HEIC and PNG become JPEG of at most 1600 px, and no original stays behind', async () => {
    await attachPhoto('Take a photo');
    device.photos.chosen = [SMALL];
    await attachPhoto();

    expect(await screen.findByText('2 of 4')).toBeVisible();
    expect(keptPictures()).toEqual([
      { format: 'jpeg', width: 1200, height: 1600 },
      { format: 'jpeg', width: 640, height: 480 },
    ]);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('what is transparent is put on white where the encoder would make it black, at full size', async () => {
    device.photos.chosen = [{ format: 'png', width: 1000, height: 2000, rgba: [200, 0, 0, 51] }];
    await attachPhoto();

    expect(await screen.findByText('1 of 4')).toBeVisible();
    const ground = Platform.select({ android: 'white' });
    expect(keptPictures()).toEqual([
      { format: 'jpeg', width: 800, height: 1600, rgba: [200, 0, 0, 51], ground },
    ]);
    expect(Paths.cache.list()).toEqual([]);
  });

  test.each([
    [/can’t be read as a photo/, [{ format: 'pdf' }, SMALL], '1 of 4'],
    [/over 5 MB/, [{ ...SMALL, savedBytes: LIMITS.photoBytes + 1 }, SMALL], '1 of 4'],
    [/Only 4 photos fit/, Array(5).fill(SMALL), '4 of 4'],
  ])('%s is said, and the other photos stay', async (problem, chosen, tally) => {
    device.photos.chosen = chosen;
    await attachPhoto();
    expect(await screen.findByText(problem)).toBeVisible();
    expect(screen.getByText(tally)).toBeVisible();
  });

  test('a denied camera swaps attach for a settings link, until it is allowed there', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    device.photos.answer = 'blocked';
    await attachPhoto('Take a photo');
    const sheet = within(screen.UNSAFE_getByType(Modal));
    fireEvent.press(await sheet.findByRole('link', { name: 'Allow photos in Settings' }));
    expect(openSettings).toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();

    await device.setAppState('background');
    device.photos.camera = 'granted';
    await device.setAppState('active');
    await attachPhoto('Take a photo');
    expect(await screen.findByText('1 of 4')).toBeVisible();
  });

  test('the move waits for its photos, and a failed upload loses none', async () => {
    device.photos.chosen = [SMALL, SMALL];
    await attachPhoto();
    await press('Remove photo 1');
    expect(keptPictures()).toHaveLength(1);

    const answer = server.hold(UPLOAD);
    await press('Check in');
    expect(await screen.findByRole('progressbar', { name: 'Sending photo' })).toBeVisible();
    answer(refuse('unavailable'));
    await settle();
    expect(server.calls(MOVE)).toEqual([]);

    const path = photoPathOf(server.calls(UPLOAD)[0].body.id);
    server.on(UPLOAD, { path });
    await press('Check in');
    await waitFor(() => expect(keptPictures()).toEqual([]));
    expect(server.calls(MOVE)).toMatchObject([{ body: { intake: { photoPaths: [path] } } }]);
  });

  test('closing the sheet during an upload checks nothing in', async () => {
    await attachPhoto();
    const answer = server.hold(UPLOAD);
    await press('Check in');
    await press('Close');
    await press('Discard');
    answer({ path: photoPathOf(server.calls(UPLOAD)[0].body.id) });
    await settle();
    expect(server.calls(MOVE)).toEqual([]);
    expect(keptPictures()).toEqual([]);
  });
});

test('a record’s photo can be retried, viewed and zoomed, and Back closes the viewer', async () => {
  const photoPaths = [1, 2].map(() => photoPathOf(crypto.randomUUID()));
  const record = aRepair({ status: 'collected', photoPaths });
  server.on('GET /photos/:id', refuse('unavailable'));
  await renderApp({ user: aUser(), repairs: [record], path: `repairs/${record.id}` });
  await screen.findByRole('button', { name: /Photo 2 didn’t load/ });

  server.on('GET /photos/:id', ({ query }) =>
    query.size === 'full' ? refuse('unavailable') : 'a thumbnail',
  );
  await press(/Photo 1 didn’t load/);
  await press('Photo 1 of 2');
  expect(await screen.findByText(/This is a preview/)).toBeVisible();
  await press('Zoom in');
  expect(screen.getByText('200%')).toBeVisible();
  await press('Next photo');
  expect(screen.getByText('Photo 2 of 2')).toBeVisible();
  expect(screen.getByText('100%')).toBeVisible();

  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
  expect(screen.queryByText('Photo 2 of 2')).toBeNull();
});

const onAndroid = Platform.OS === 'android' ? describe : describe.skip;

onAndroid('when the app is ended behind the camera', () => {
  const [shop, repair] = [aShop(), aRepair({ status: 'accepted' })];
  const saved = { ...repair.device, id: crypto.randomUUID() };
  const booking = { path: `shops/${shop.id}/book/issue`, field: 'Describe the problem' };
  const about = { user: anOwner(), path: 'shop/about', field: 'About the shop' };

  async function leaveForCamera({ user, path, opener, field, add = 'Add a photo' }) {
    server.on('GET /devices', aPage([saved]));
    await renderApp({ user, path, shops: [shop], repairs: [repair] });
    if (opener) await press(opener);
    await type(field, 'TYPED BEFORE');
    device.photos.picking = new Promise(() => undefined);
    await press(add);
    await press('Take a photo');
    await settle();
    screen.unmount();
    device.photos.picking = Promise.resolve();
  }

  test.each([
    ['a booking', { ...booking, user: aUser() }],
    ['a visitor’s booking', booking],
    ['a message', { user: aUser(), path: `repairs/${repair.id}`, field: 'Message the shop' }],
    [
      'a check-in',
      {
        user: anOwner(),
        path: `repairs/${repair.id}`,
        opener: 'Check in',
        field: /^Serial number/,
      },
    ],
    [
      'a new repair',
      {
        user: anOwner(),
        path: 'new-repair',
        opener: /condition and photos/,
        field: /^Serial number/,
      },
    ],
    [
      'an added repair',
      {
        user: aUser(),
        path: `devices/${saved.id}`,
        opener: /made elsewhere/,
        field: /^Who repaired it/,
      },
    ],
    ['the logo', { ...about, add: 'Add a logo', remove: 'Remove the logo' }],
    ['the shop’s page', about],
  ])('%s comes back with its words and the photo', async (_, form) => {
    await leaveForCamera(form);
    device.photos.pending = true;
    await renderApp();
    await screen.findByRole('button', { name: form.remove ?? 'Remove photo 1' });
    expect(screen.getByDisplayValue('TYPED BEFORE')).toBeVisible();
    expect(keptPictures()).toHaveLength(1);
  });

  test('with no photo taken the form still comes back, and only once', async () => {
    await leaveForCamera(about);
    await renderApp();
    await screen.findByDisplayValue('TYPED BEFORE');
    screen.unmount();
    await renderApp();
    await screen.findByRole('button', { name: 'Profile' });
    expect(screen.queryByDisplayValue('TYPED BEFORE')).toBeNull();
  });
});
