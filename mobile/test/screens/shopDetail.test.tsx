import { screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { device } from '../support/device';
import { aShop, aUser } from '../support/fixtures';
import { layOutMap } from '../support/mapSteps';
import { renderApp } from '../support/renderApp';
import { REPLIES } from '../support/screenData';
import { server } from '../support/server';
import { press } from '../support/steps';

const shop = aShop({ name: 'Flux & Fuse', phone: '+12125550142', addressText: '1 A St, Troy' });
const openShop = (changes = {}) =>
  renderApp({ user: aUser(), shops: [{ ...shop, ...changes }], path: `shops/${shop.id}` });

test('Share hands the sheet an https link in the field that the system reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openShop();
  await press('Share');

  const [title, url] = ['Flux & Fuse on Mendlane', `https://mendlane.test/app/shops/${shop.id}`];
  expect(share).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );

  share.mockRejectedValue(new Error('No sheet'));
  await press('Share');
  expect(await screen.findByText('The link couldn’t be shared.')).toBeOnTheScreen();
});

test('Call and Directions open the system’s apps', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openShop();
  await press('Call');
  expect(openURL).toHaveBeenLastCalledWith('tel:+12125550142');
  await press('Directions');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('=40.741500%2C-73.990300'));
});

test.each([
  ['postcode', 1200],
  ['town', 5000],
  ['county', 5000],
])('a pin at the %s is an area, and Directions go to the address', async (pinPrecision, radius) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openShop({ pinPrecision });
  await press('Directions');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('=1%20A%20St%2C%20Troy'));

  layOutMap('Map of Flux & Fuse');
  expect(screen.getByTestId('ring').props).toMatchObject({ radius });
  expect(screen.queryByTestId('marker')).toBeNull();
});

test('the rating and reviews that were seen are there after a restart with no network', async () => {
  const page = REPLIES['GET /shops/:id/reviews'];
  const {
    rating,
    items: [{ body }],
  } = page;
  server.on('GET /shops/:id/reviews', page);
  const first = await openShop({ rating });
  await screen.findByText(body);
  first.unmount();

  await device.setOnline(false);
  await openShop();
  expect(await screen.findByText(body)).toBeOnTheScreen();
  expect(screen.getByLabelText('1 review gives 4 out of 5')).toBeOnTheScreen();
});

test('held sideways, the screen stays clear of the notch', async () => {
  await jest.mocked(useSafeAreaInsets).withImplementation(
    () => ({ top: 0, right: 48, bottom: 21, left: 59 }),
    async () => {
      await renderApp({ shops: [aShop()], path: `shops/${aShop().id}` });
      let frame = await screen.findByRole('button', { name: 'Book repair' });
      while (frame && frame.props.style?.paddingLeft !== 59) frame = frame.parent;
      expect(frame?.props.style).toEqual({ paddingLeft: 59, paddingRight: 48 });
    },
  );
});
