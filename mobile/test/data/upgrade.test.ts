import '@/lib/i18n';
import { useSession } from '@context/SessionContext';
import { photoPathOf } from '@mendlane/domain';
import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { useStoredBookingDraft } from '@/hooks/booking/useBookingDraft';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { useDevices } from '@/hooks/records/useDevices';
import { useMessageDraft } from '@/hooks/repairs/useMessageDraft';
import { useHistory, useRepairs } from '@/hooks/repairs/useRepairs';
import { useThread } from '@/hooks/repairs/useThread';
import { useQueuedBookings, useQueuedMessages } from '@/hooks/useOutbox';
import { useShop } from '@/hooks/useShops';
import { migrate } from '@/offline/migrations';
import { device } from '../support/device';
import { aMessage, aRepair } from '../support/fixtures';
import { PAST_RELEASES } from '../support/pastReleases';
import { renderData, settle } from '../support/renderData';
import { server } from '../support/server';

const byId = (items: { id: string }[]) => Object.fromEntries(items.map((item) => [item.id, item]));

describe.each(PAST_RELEASES)('on a phone that ran $version', ({ phone, answerTo, restore }) => {
  const { refused, booking, message, repairId } = phone.outbox;
  const feed = answerTo('/repairs?');
  const threaded = feed.items.find(({ messageCount }) => messageCount > 1);

  const useApp = () => ({
    user: useSession().user,
    repairs: [...(useRepairs().data ?? []), ...(useHistory().data ?? [])],
    thread: useThread(threaded).data,
    shop: useShop(booking.shopId).data,
    devices: useDevices().data,
    queued: [...useQueuedBookings(), ...useQueuedMessages(repairId)],
    bookingDraft: useStoredBookingDraft('plain').draft,
    messageDraft: useMessageDraft(repairId).draft,
    filters: useShopFilters().filters,
    origin: useOrigin().origin,
  });

  async function startOffline() {
    await restore();
    device.online = false;
    const { result } = await renderData(useApp);
    await waitFor(() => expect(result.current.queued).toHaveLength(3));
    return result;
  }

  test('the session and all that was saved open with no network', async () => {
    const app = await startOffline();
    await waitFor(() => expect(app.current.shop).toMatchObject(answerTo('/shops/')));
    expect(app.current.user).toMatchObject(answerTo('/me'));
    expect(byId(app.current.repairs)).toMatchObject(byId(feed.items));
    expect(app.current.thread).toMatchObject(
      feed.messages.filter((each) => each.repairId === threaded.id),
    );
    expect(app.current.devices).toMatchObject(answerTo('/devices').items);
    expect(app.current).toMatchObject(phone.shown);
  });

  test('that release can have its database back, and its sign-out leaves no answer behind', async () => {
    const inDatabase = async (sql: string) =>
      (await openDatabaseAsync('mendlane.db')).getAllAsync(sql);
    await restore();
    const itsVersion = await inDatabase('pragma user_version');
    await startOffline();
    expect(await inDatabase('pragma user_version')).toEqual(itsVersion);

    await inDatabase(`insert into seen_answers values ('report', 0, '{}')`);
    await inDatabase('delete from feed');
    expect(await inDatabase('select * from seen_answers')).toEqual([]);
  });

  test('the outbox goes once, with its photos, and what was refused stays', async () => {
    const uploads: string[][] = [];
    server.on('POST /photos', async ({ body: { id, photo } }) => {
      const bytes = Buffer.from(await new File(photo.uri).bytes());
      uploads.push([photoPathOf(id), bytes.toString('base64')]);
      return { path: photoPathOf(id) };
    });
    server.on('POST /repairs', aRepair({ id: booking.id }));
    server.on('POST /repairs/:id/messages', aMessage({ id: message.id, repairId }));
    server.hold('GET /repairs');
    const app = await startOffline();

    await device.setOnline(true);
    await waitFor(() => expect(app.current.queued).toHaveLength(1));
    await settle();
    expect(server.calls('POST /repairs')).toMatchObject([{ body: booking }]);
    expect(server.calls('POST /repairs/:id/messages')).toMatchObject([
      { id: repairId, body: message },
    ]);
    const photos = [...booking.photoPaths, message.photoPath].sort();
    expect(uploads.sort()).toEqual(
      photos.map((path) => [path, phone.documents[`${path.slice(1)}.jpg`]]),
    );
    expect(app.current.queued).toMatchObject([
      { state: 'refused', booking: refused.booking, reason: { code: refused.refusal.code } },
    ]);
  });

  test('the feed goes on from its saved cursor, with the saved session', async () => {
    server.hold('GET /repairs');
    await startOffline();
    await device.setOnline(true);
    const { token } = JSON.parse(phone.keychain['mendlane.session']);
    await waitFor(() =>
      expect(server.calls('GET /repairs')[0]).toMatchObject({
        token,
        query: { since: feed.since },
      }),
    );
  });
});

test('a later release’s database does not open', async () => {
  const sqlite = await openDatabaseAsync('mendlane.db');
  await migrate(sqlite);
  expect(await sqlite.getFirstAsync('pragma user_version')).toEqual({ user_version: 2 });

  await sqlite.execAsync('pragma user_version = 3');
  await expect(migrate(sqlite)).rejects.toThrow('later release');
});
