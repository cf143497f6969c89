import { useServices } from '@context/ServicesContext';
import { useAccountData } from '@context/SessionContext';
import { photoPathOf } from '@mendlane/domain';
import { act, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { aMessage, anOwner, aRepair } from '../support/fixtures';
import { renderData } from '../support/renderData';
import { server } from '../support/server';

test('a restarted feed takes an erased thread and its photos off a shop’s phone', async () => {
  const repair = aRepair({ status: 'repairing', messageCount: 1 });
  server.publish([repair], [aMessage({ repairId: repair.id })]);
  const { result } = await renderData(() => ({ ...useServices(), ...useAccountData() }), {
    user: anOwner(),
  });
  const { replica, database, seenPhotos, pause, refresh } = result.current;
  const savedMessages = () =>
    database.run((sqlite) => sqlite.getAllAsync('select * from messages'));
  const photo = new File(await seenPhotos.load(photoPathOf(crypto.randomUUID()), 'thumbnail'));
  await waitFor(async () => expect(await savedMessages()).toHaveLength(1));
  expect(photo.exists).toBe(true);

  const erased = { ...repair, messageCount: 0, version: repair.version + 1 };
  const page = { items: [erased], messages: [], next: null, since: '9', reset: true };
  server.on('GET /repairs', ({ query }) =>
    query.since === '9' ? new Promise(() => undefined) : page,
  );
  await act(async () => {
    pause();
    await refresh();
  });

  await waitFor(() => expect(photo.exists).toBe(false));
  expect(replica.store.getState().threads.size).toBe(0);
  expect(await savedMessages()).toEqual([]);
});
