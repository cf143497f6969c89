import type { Point } from '@mendlane/domain';
import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { Alert, AppState } from 'react-native';

type Permission = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** Without a size it is no picture. `savedBytes` is its length once it is a JPEG. */
interface Picture {
  format: string;
  width?: number;
  height?: number;
  savedBytes?: number;
}

const events = new EventEmitter();

const factoryFresh = () => ({
  online: true,
  keychain: new Map<string, string>(),
  databases: new Map<string, unknown>(),
  notifications: {
    permission: 'undetermined' as Permission,
    answer: 'granted' as Permission,
    prompts: 0,
    badge: 0,
  },
  photos: {
    camera: 'undetermined' as Permission,
    library: 'undetermined' as Permission,
    /** What the person chooses at the camera's prompt. */
    answer: 'granted' as Permission,
    chosen: [{ format: 'heic', width: 3024, height: 4032 }] as Picture[],
    /** The picker stays open until this settles. */
    picking: Promise.resolve(),
    /** The app was ended while the picker was open, and the choice waits for it. */
    pending: false,
  },
  files: {
    /** What the person chooses once a file is ready. */
    answer: 'Share',
    /** Runs before each piece of a download, with the bytes so far. Throwing cuts it off. */
    beforePiece: (() => undefined) as (received: number) => void,
  },
  location: {
    permission: 'undetermined' as Permission,
    /** What the person chooses at the prompt. */
    answer: 'granted' as Permission,
    prompts: 0,
    switchedOn: true,
    /** Null for a fix that never comes. */
    position: { lat: 40.741895, lng: -73.989308 } as Point | null,
    lastKnown: null as object | null,
  },
});

/** The phone under the app. Its storage outlives an unmount, so a second render is a restart. */
export const device = {
  ...factoryFresh(),

  listen(event: string, listener: Parameters<EventEmitter['on']>[1]) {
    events.on(event, listener);
    return { remove: () => void events.off(event, listener) };
  },

  async setOnline(online: boolean, type = online ? 'WIFI' : 'NONE') {
    device.online = online;
    await act(async () => void events.emit('network', { isConnected: online, type }));
  },

  async setAppState(state: 'active' | 'background') {
    AppState.currentState = state;
    await act(async () => void events.emit('change', state));
  },

  reset() {
    Object.assign(device, factoryFresh());
    events.removeAllListeners().setMaxListeners(0);
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation(device.listen);
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_, __, buttons) =>
        buttons?.find(({ text }) => text === device.files.answer)?.onPress?.(),
      );
  },
};
