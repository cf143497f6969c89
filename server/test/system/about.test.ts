import { DEVICE_KINDS } from '@mendlane/domain';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { useServer } from '../support/server';

const server = useServer();

test('the app of this release is one that the server supports', async () => {
  const { body } = await server.anonymous.get('/about');
  expect(body).toMatchObject({ version, oldestAppVersion: '0.2.0', appStoreId: null });
  expect(version.localeCompare(body.oldestAppVersion, 'en', { numeric: true })).not.toBe(-1);
});

test('it names the iOS app that an old one should update to', async () => {
  const { app, close } = await server.startAnother({ APP_STORE_ID: ' 6450000000 ' });
  onTestFinished(close);
  expect((await app.inject('/about')).json().appStoreId).toBe('6450000000');
});

test('the reference lists the values that are known today', async () => {
  const { body } = await server.app.inject('/openapi.json');
  expect(body).toContain(`"enum":${JSON.stringify(DEVICE_KINDS)}`);
});
