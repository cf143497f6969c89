import * as z from 'zod';
import { callAs, request } from '@/api/client';
import { withCredentials } from '@/api/credentials';
import { server } from '../support/server';

beforeEach(() => callAs({ token: 'a', onRefusal: jest.fn() }));

test.each(['/photos/1', 'https://mendlane.test/photos/1', 'https://mendlane.test:443/photos/1'])(
  '%s gets the token',
  async (url) => {
    expect(withCredentials(url, 'a')).toEqual({
      uri: 'https://mendlane.test/photos/1',
      headers: { Authorization: 'Bearer a' },
    });
    server.on('GET /photos/1', {});
    await request(z.unknown(), { url });
    expect(server.calls('GET /photos/1')).toMatchObject([
      { origin: 'https://mendlane.test', token: 'a' },
    ]);
  },
);

test.each([
  'https://elsewhere.test/photo',
  '//elsewhere.test/photo',
  '/\\elsewhere.test/photo',
  '/\t/elsewhere.test/photo',
  'http://mendlane.test/photo',
  'https://mendlane.test:8443/photo',
  'https://mendlane.test.elsewhere.test/photo',
  'https://mendlane.test@elsewhere.test/photo',
  'https://photos.mendlane.test/photo',
  'blob:https://mendlane.test/photo',
])('%j is refused before anything is sent', async (url) => {
  expect(() => withCredentials(url, 'a')).toThrow();
  await expect(request(z.unknown(), { url })).rejects.toMatchObject({ code: 'server_error' });
});

test('a path that resolves to two slashes stays on our server', async () => {
  server.on('GET //elsewhere.test/photo', {});
  await request(z.unknown(), { url: '/.//elsewhere.test/photo' });
  expect(server.calls('GET //elsewhere.test/photo')).toMatchObject([
    { origin: 'https://mendlane.test' },
  ]);
});

test.each(['http://mendlane.test', '', undefined])(
  'an app built for %j does not start',
  (apiOrigin) => {
    jest.resetModules();
    jest.doMock('expo-constants', () => ({ expoConfig: { extra: { apiOrigin } } }));
    expect(() => jest.requireActual('@/platform/apiOrigin')).toThrow('https://');
  },
);
