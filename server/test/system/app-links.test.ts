import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/settings';
import { useServer } from '../support/server';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';
const [UPLOAD, PLAY] = ['A1', 'B2'].map((pair) => Array(32).fill(pair).join(':'));

const server = useServer();

test('with no phone app named, none may open the server’s links', async () => {
  for (const url of [APPLE, ANDROID]) expect((await server.anonymous.get(url)).status).toBe(404);
});

test('each platform reads its file as JSON, with no session', async () => {
  const { app, close } = await server.startAnother({
    APPLE_TEAM_ID: ' abcde12345 ',
    ANDROID_CERT_FINGERPRINTS: `${UPLOAD.toLowerCase()},\n${PLAY}`,
  });
  onTestFinished(close);

  const apple = await app.inject(APPLE);
  expect(apple.headers['content-type']).toMatch(/^application\/json/);
  expect(apple.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.mendlane'], components: [{ '/': '/app/*' }] },
  ]);
  expect((await app.inject(ANDROID)).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.mendlane',
        sha256_cert_fingerprints: [UPLOAD, PLAY],
      },
    },
  ]);
});

test.each([
  ['APPLE_TEAM_ID', 'ABCDE12345.app.mendlane'],
  ['ANDROID_CERT_FINGERPRINTS', UPLOAD.slice(0, 59)],
  ['ANDROID_CERT_FINGERPRINTS', ','],
])('%s cannot be %s', (name, value) => {
  expect(() => readSettings({ ...server.environment(), [name]: value })).toThrow(`${name} must`);
});
