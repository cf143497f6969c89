import { useServices } from '@context/ServicesContext';
import { photoPathOf } from '@mendlane/domain';
import { act, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { useSignOut } from '@/hooks/account/useAccount';
import { DownloadFailure } from '@/platform/DownloadFailure';
import { device } from '../support/device';
import { aUser } from '../support/fixtures';
import { renderData, settle } from '../support/renderData';
import { refuse, server } from '../support/server';

const UPLOAD = 'POST /photos';
const DOWNLOAD = 'GET /photos/:id';
const ON_SERVER = photoPathOf(crypto.randomUUID());
const JPEG = Uint8Array.from(Buffer.from('a picked photo'));

async function startApp() {
  const { result, unmount } = await renderData(() => ({ ...useServices(), leave: useSignOut() }), {
    user: aUser(),
  });
  // Or a restart would share the connection with writes that the first run still has queued.
  await act(() => result.current.database.run(async () => undefined));
  return { ...result.current, quit: unmount };
}

const contentsOf = (uri: string | null) => new File(uri ?? '').text();

describe('a kept photo', () => {
  test('outlasts a session that ends while the outbox cannot be read', async () => {
    const { keptPhotos, seenPhotos, database } = await startApp();
    const path = await keptPhotos.keep(JPEG);
    const seen = new File(await seenPhotos.load(ON_SERVER, 'thumbnail'));

    jest.spyOn(database, 'run').mockRejectedValue(new DownloadFailure());
    server.on(DOWNLOAD, refuse('signed_out'));
    await act(() => seenPhotos.load(ON_SERVER, 'full').catch(() => null));
    await waitFor(() => expect(seen.exists).toBe(false));
    await settle();
    expect(await contentsOf(await keptPhotos.uriOf(path))).toBe('a picked photo');
  });

  test('is sent under its own id, after an emptied cache folder and a restart', async () => {
    const first = await startApp();
    const path = await first.keptPhotos.keep(JPEG);
    first.quit();
    for (const entry of Paths.cache.list()) entry.delete();

    const { keptPhotos } = await startApp();
    await keptPhotos.upload(path);
    const [{ body }] = server.calls(UPLOAD);
    expect(photoPathOf(body.id)).toBe(path);
    expect(body.photo.type).toBe('image/jpeg');
    expect(await contentsOf(body.photo.uri)).toBe('a picked photo');
  });

  test('outlives a failed upload, and shows progress only while on its way', async () => {
    const { keptPhotos } = await startApp();
    const path = await keptPhotos.keep(JPEG);
    const answer = server.hold(UPLOAD);
    const upload = keptPhotos.upload(path);
    await settle();
    expect(keptPhotos.progress.getState()[path]).toBe(0);

    answer(refuse('unavailable'));
    await expect(upload).rejects.toMatchObject({ name: 'ApiError', code: 'unavailable' });
    expect(keptPhotos.progress.getState()[path]).toBeUndefined();
    expect(await contentsOf(await keptPhotos.uriOf(path))).toBe('a picked photo');
  });

  test('once sent and discarded is neither sent nor fetched again', async () => {
    const { keptPhotos, seenPhotos } = await startApp();
    const [sent, waiting] = [await keptPhotos.keep(JPEG), await keptPhotos.keep(JPEG)];
    await keptPhotos.upload(sent);
    await keptPhotos.discardAllBut([waiting]);
    await keptPhotos.upload(sent);

    expect(server.calls(UPLOAD)).toHaveLength(1);
    expect(await contentsOf(await seenPhotos.load(sent, 'thumbnail'))).toBe('a picked photo');
    expect(await keptPhotos.uriOf(waiting)).not.toBeNull();
  });
});

describe('a photo on the server', () => {
  test('is fetched once with the session, then reads offline after a restart', async () => {
    const first = await startApp();
    await first.seenPhotos.load(ON_SERVER, 'thumbnail');
    expect(server.calls(DOWNLOAD)).toMatchObject([{ token: expect.any(String) }]);
    first.quit();

    await device.setOnline(false);
    const { seenPhotos } = await startApp();
    expect(await contentsOf(await seenPhotos.load(ON_SERVER, 'thumbnail'))).toBe(
      'a thumbnail photo',
    );
  });

  test('is copied for another booking under a new path', async () => {
    const { keptPhotos } = await startApp();
    const [copy] = await keptPhotos.copy([ON_SERVER]);
    expect(copy).not.toBe(ON_SERVER);
    expect(await contentsOf(await keptPhotos.uriOf(copy))).toBe('a full photo');
  });

  test('is not asked for at another origin', async () => {
    const { seenPhotos } = await startApp();
    await expect(seenPhotos.load(`//elsewhere.test${ON_SERVER}`, 'full')).rejects.toMatchObject({
      code: 'server_error',
    });
    expect(server.calls(DOWNLOAD)).toEqual([]);
  });

  test.each(['signing out', 'a 401'])('is wiped by %s', async (cause) => {
    const { seenPhotos, leave } = await startApp();
    const saved = new File(await seenPhotos.load(ON_SERVER, 'thumbnail'));
    expect(saved.exists).toBe(true);

    server.on(DOWNLOAD, refuse('signed_out'));
    await act(() =>
      cause === 'a 401'
        ? seenPhotos.load(ON_SERVER, 'full').catch(() => null)
        : leave.mutateAsync(),
    );
    await waitFor(() => expect(saved.exists).toBe(false));
  });
});
