import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { device } from './device';
import { createDatabase } from './standIns/sqlite';

const FOLDER = join(__dirname, '../../../test/upgrade/releases');

function readRelease(version: string) {
  const read = (name: string) => readFileSync(join(FOLDER, version, name));
  const phone = JSON.parse(read('phone.json').toString());
  const answers = JSON.parse(read('answers.json').toString());

  /** Leaves the device as that release's app left it. */
  async function restore() {
    device.keychain = new Map(Object.entries(phone.keychain));
    device.databases.set('mendlane.db', createDatabase(gunzipSync(read('mendlane.db.gz'))));
    await AsyncStorage.multiSet(Object.entries(phone.storage));
    for (const [path, base64] of Object.entries<string>(phone.documents)) {
      const file = new File(Paths.document, path);
      file.parentDirectory.create({ idempotent: true, intermediates: true });
      file.write(Uint8Array.from(Buffer.from(base64, 'base64')));
    }
  }

  const answerTo = (start: string) => answers.find(({ url }) => url.startsWith(start)).body;
  return { version, phone, answerTo, restore };
}

export const PAST_RELEASES = readdirSync(FOLDER, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => readRelease(name));
