import type { Pin, Point, Shop } from '@mendlane/domain';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { ShopMap } from '@/components/discovery/map/ShopMap';
import type { ShopMapProps } from '@/lib/discovery/mapProps';
import '@/lib/i18n';
import { boundsAround } from '@/lib/discovery/mapBounds';
import { dragMap, layOutMap } from '../support/mapSteps';
import { settle } from '../support/renderData';

const here = { lat: 40.7, lng: -74 };
const shop = { ...here, id: 'copper', name: 'Copper Trace' } as Shop;
const pinAt = (point: Point, count = 1): Pin => ({
  ...point,
  count,
  bounds: boundsAround([point]),
});

async function show(props: Partial<ShopMapProps>) {
  const all = { label: 'Map', frame: boundsAround([here]), pins: [], ...props };
  render(<ShopMap {...all} />);
  layOutMap('Map');
  await settle();
  return (change: Partial<ShopMapProps>) => screen.rerender(<ShopMap {...all} {...change} />);
}

test('names its pins and reports the one pressed', async () => {
  const onPressPin = jest.fn();
  const cluster = pinAt({ lat: 40.71, lng: -74 }, 1234);
  await show({ pins: [{ ...pinAt(here), shop }, cluster], selectedShop: shop, onPressPin });
  fireEvent.press(screen.getByRole('button', { name: '1,234 shops' }));
  expect(onPressPin).toHaveBeenCalledWith(cluster);
  expect(screen.getAllByRole('button', { name: shop.name })).toHaveLength(1);
});

test.each([
  [true, shop.name],
  [false, undefined],
])('with a screen reader on (%s), a pin has the title that maps read out', async (isOn, title) => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isOn);
  await show({ pins: [{ ...pinAt(here), shop }] });
  expect(screen.getByTestId('marker').props.title).toBe(title);
});

test('leaves the cluster of the selected shop uncovered', async () => {
  await show({ pins: [pinAt(here, 3)], selectedShop: shop });
  expect(screen.getByTestId('marker')).toHaveTextContent('3');
});

test('caps 1,000 pins, keeps the selected shop and stops redrawing', async () => {
  const pins = Array.from({ length: 1000 }, (_, at) => pinAt({ lat: 40.7, lng: -74 + at / 1e5 }));
  await show({ pins, selectedShop: shop });
  expect(screen.getAllByTestId('marker')).toHaveLength(151);
  expect(screen.getByLabelText(shop.name)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getAllByTestId('marker').some(({ props }) => props.tracksViewChanges)).toBe(
      false,
    ),
  );
});

test('tells a drag from a new frame, also across 180°', async () => {
  const onViewChange = jest.fn();
  const change = await show({ onViewChange });
  dragMap({ latitude: -16.8, longitude: 180, latitudeDelta: 1, longitudeDelta: -358 });
  expect(onViewChange.mock.lastCall[0]).toMatchObject({
    byUser: true,
    bounds: { west: expect.closeTo(179), east: expect.closeTo(-179) },
  });

  change({ frame: boundsAround([here]) });
  expect(onViewChange.mock.lastCall[0]).toMatchObject({
    byUser: false,
    zoom: expect.closeTo(13),
    centre: { lat: expect.closeTo(here.lat), lng: expect.closeTo(here.lng) },
  });
});

test('rings the origin at round distances', async () => {
  await show({ origin: here });
  expect(screen.getAllByTestId('ring').map(({ props }) => Math.round(props.radius))).toEqual([
    805, 1609,
  ]);
  expect(screen.getByText('1 mi')).toBeOnTheScreen();
});

test('without a Google key, only Android goes without a map', () => {
  expect(jest.requireActual('@/platform/canShowMap').canShowMap).toBe(Platform.OS !== 'android');
});
