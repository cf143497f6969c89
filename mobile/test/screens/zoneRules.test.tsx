/** @runs-alone The app keeps its date formatters, which must be made without zones here. */
import { setZoneRules, ZONE_RULES_HEADER, zoneRules, type Shop } from '@mendlane/domain';
import { act, screen } from '@testing-library/react-native';
import { fetchAbout } from '@/api/about';
import { device } from '../support/device';
import { aRepair, aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { aPage, refuse, Reply, server } from '../support/server';

const shipped = zoneRules();
const LATER = {
  version: '2099a',
  zones: [
    { names: ['America/Denver', 'Europe/Atlantis'], changes: [], offsets: ['+00:30'] },
    ...shipped.zones,
  ],
};
const withLaterRules = (body: object) =>
  new Reply(200, body, { [ZONE_RULES_HEADER]: LATER.version });

const anAnswerComes = () =>
  act(async () => {
    server.on('GET /about', withLaterRules(await fetchAbout()));
    await fetchAbout();
  });

function dropOffIn(timezone: string) {
  const repair = aRepair({ status: 'accepted', confirmedSlot: '2027-01-11T16:00:00.000Z' });
  return {
    repairs: [{ ...repair, shop: { ...repair.shop, timezone } }],
    path: `repairs/${repair.id}`,
  };
}
const dropOffAt = (time: string) => screen.findAllByText(new RegExp(`Jan 11, ${time}`));

// A system that knows no zone at all.
const { DateTimeFormat } = Intl;
beforeAll(() => {
  Intl.DateTimeFormat = new Proxy(DateTimeFormat, {
    construct(_, [locale, options]) {
      if ((options?.timeZone ?? 'UTC') !== 'UTC') throw new RangeError('Invalid time zone');
      return new DateTimeFormat(locale, options);
    },
  });
});
afterAll(() => (Intl.DateTimeFormat = DateTimeFormat));

beforeEach(() => {
  setZoneRules(shipped);
  server.on('GET /time-zones', withLaterRules(LATER));
});

async function openShopsTab(shop: Shop, reply = (body: object) => body) {
  server.on('GET /shops', reply(aPage([shop])));
  await renderApp({ user: aUser() });
}

// It is 16:05 in UTC.
test('the Shops tab shows a zone that the system does not know', async () => {
  await openShopsTab(aShop({ timezone: 'Europe/Kyiv' }));
  expect(await screen.findByText(/Opens tomorrow 9\sAM/)).toBeOnTheScreen();
  expect(server.calls('GET /time-zones')).toEqual([]);
});

test('a zone that is newer than the app comes from the server, once', async () => {
  await openShopsTab(aShop({ timezone: 'Europe/Atlantis' }), withLaterRules);
  expect(await screen.findByText(/Closes in 2\d min/)).toBeOnTheScreen();
  await anAnswerComes();
  expect(server.calls('GET /time-zones')).toHaveLength(1);
});

test('Vancouver does not fall back', async () => {
  await renderApp({ user: aUser(), ...dropOffIn('America/Vancouver') });
  expect(await dropOffAt('9:00')).not.toEqual([]);
});

test('later rules correct the open screen, and hold through a restart offline', async () => {
  const world = dropOffIn('America/Denver');
  const view = await renderApp({ user: aUser(), ...world });
  await dropOffAt('9:00');
  await anAnswerComes();
  await dropOffAt('4:30');
  expect(screen.queryByText(/Jan 11, 9:00/)).toBeNull();

  await settle();
  view.unmount();
  setZoneRules(shipped);
  device.online = false;
  await renderApp({ path: world.path });
  expect(await dropOffAt('4:30')).not.toEqual([]);
});

test('rules that fail to come hold nothing up, and are asked for again', async () => {
  server.on('GET /time-zones', refuse('unavailable'));
  await renderApp({ user: aUser(), ...dropOffIn('America/Denver') });
  await anAnswerComes();
  await dropOffAt('9:00');

  server.on('GET /time-zones', withLaterRules(LATER));
  await anAnswerComes();
  expect(await dropOffAt('4:30')).not.toEqual([]);
});
