import type { Message, Repair, Shop, User } from '@mendlane/domain';
import { device } from './device';
import { aPage, refuse, server } from './server';

export interface World {
  /** Who is signed in on the device. */
  user?: User;
  shops?: Shop[];
  repairs?: Repair[];
  messages?: Message[];
}

export const signedInAs = (user: User) => ({ token: `${user.id}.secret`, user });

export function given({ user, shops, repairs, messages }: World): void {
  if (user) {
    device.keychain.set('mendlane.session', JSON.stringify(signedInAs(user)));
    server.on('GET /me', user);
  }
  if (shops) {
    server.on('GET /shops', ({ query: { kind } }) =>
      aPage(shops.filter((shop) => shop.approved && (!kind || shop.deviceKinds.includes(kind)))),
    );
    server.on('GET /repairs/:id/shop', ({ id }) => {
      const shopId = repairs?.find((repair) => repair.id === id)?.shopId;
      return shops.find((shop) => shop.id === shopId) ?? refuse('not_found');
    });
    server.on(
      'GET /shops/:id',
      ({ id }) => shops.find((shop) => shop.id === id) ?? refuse('not_found'),
    );
  }
  if (repairs) server.publish(repairs, messages);
}
