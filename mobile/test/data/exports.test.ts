import '@/lib/i18n';
import { act, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { useSignOut } from '@/hooks/account/useAccount';
import { useExport } from '@/hooks/useExport';
import { wipeExports } from '@/platform/exportedFiles';
import { device } from '../support/device';
import { aUser } from '../support/fixtures';
import { renderData } from '../support/renderData';
import { refuse, Reply, server } from '../support/server';

const ROUTE = 'GET /repairs/:id/record.pdf';
const RECORD = { path: `/repairs/${crypto.randomUUID()}/record.pdf`, fileName: 'ML-7K42-Q9.pdf' };

const share = jest.mocked(shareAsync);
const lastShared = () => new File(share.mock.lastCall?.[0] ?? '');

const exportFolder = () => new Directory(Paths.cache, 'exports');
const keptFiles = () =>
  exportFolder()
    .list()
    .flatMap((folder) => folder.list());
const coded = (code: string) => Object.assign(new Error(code), { code });

beforeEach(wipeExports);

async function renderExport() {
  share.mockClear();
  server.on(ROUTE, () => '%PDF é');
  const { result } = await renderData(() => ({ file: useExport(), signOut: useSignOut() }), {
    user: aUser(),
  });
  return {
    save: async (file = RECORD) => {
      let failure: unknown;
      await act(() => result.current.file.mutateAsync(file).catch((error) => (failure = error)));
      return failure;
    },
    signOut: () => act(() => result.current.signOut.mutateAsync()),
  };
}

test('a file is fetched with the session and handed to the share sheet, again and again', async () => {
  const { save } = await renderExport();
  await save();
  expect(server.calls(ROUTE)[0]?.token).toEqual(expect.any(String));
  expect(share).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/ML-7K42-Q9\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect(await lastShared().text()).toBe('%PDF é');

  server.on(ROUTE, () => '%PDF');
  await save();
  expect(await lastShared().text()).toBe('%PDF');
});

test('each piece is on disk before the next comes, and half a file is never offered', async () => {
  const { save } = await renderExport();
  const onDisk: number[] = [];
  device.files.beforePiece = (received) => {
    onDisk.push(keptFiles()[0].size);
    if (received === 6) throw new Error('The connection was lost');
  };
  expect(await save()).toMatchObject({ kind: 'unreachable' });
  expect(onDisk).toEqual([0, 3, 6]);
  expect(keptFiles()).toEqual([]);
  expect(share).not.toHaveBeenCalled();

  server.hold(ROUTE);
  expect(await save({ ...RECORD, timeout: 1 })).toMatchObject({ kind: 'timeout' });
});

test('Save puts the file in the picked folder, beside one of the same name', async () => {
  const { save } = await renderExport();
  const folder = new Directory(Paths.document, 'Receipts');
  folder.create();
  const pick = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  device.files.answer = 'Save';
  expect(await save()).toBeUndefined();
  if (Platform.OS === 'android') {
    jest
      .spyOn(File.prototype, 'copy')
      .mockRejectedValueOnce(coded('ERR_DESTINATION_ALREADY_EXISTS'));
  }
  server.on(ROUTE, () => '%PDF');
  expect(await save()).toBeUndefined();

  pick.mockRejectedValue(
    coded(Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED'),
  );
  expect(await save()).toBeUndefined();
  expect(folder.list().map((file) => [file.name, file.textSync()])).toEqual([
    ['ML-7K42-Q9.pdf', '%PDF é'],
    ['ML-7K42-Q9(2).pdf', '%PDF'],
  ]);
  expect(keptFiles()).toEqual([]);
  expect(share).not.toHaveBeenCalled();
});

test('typed text in a name cannot lead out of the folder', async () => {
  const { save } = await renderExport();
  server.on('GET /records.csv', () => 'a,b');
  await save({ path: '/records.csv', fileName: '../iPad 10.2" A/B.csv' });
  expect(decodeURI(lastShared().uri)).toMatch(/\/exports\/[\da-f-]+\/iPad 10\.2 A B\.csv$/);
  expect(share.mock.lastCall?.[1]).toMatchObject({ mimeType: 'text/csv' });
});

test('a refusal, a gateway’s page and a lost network each say why, and share nothing', async () => {
  const { save } = await renderExport();
  server.on(ROUTE, refuse('not_found'));
  expect(await save()).toMatchObject({ name: 'ApiError', code: 'not_found' });
  server.on(ROUTE, new Reply(502, '<html>'));
  expect(await save()).toMatchObject({ code: 'unavailable' });
  await device.setOnline(false);
  expect(await save()).toMatchObject({ kind: 'offline' });
  expect(share).not.toHaveBeenCalled();
});

test.each(['signing out', 'a 401'])('%s wipes exported files', async (cause) => {
  const { save, signOut } = await renderExport();
  await save();
  expect(lastShared().exists).toBe(true);

  server.on(ROUTE, refuse('signed_out'));
  await (cause === 'a 401' ? save() : signOut());
  await waitFor(() => expect(lastShared().exists).toBe(false));
});
