import type { Status } from '@mendlane/domain';
import type { World } from './world';

export const homeShop =
  (rest = '') =>
  ({ cast }: World) =>
    `shops/${String(cast.owner.user.shopId)}${rest}`;

export const unpinnedShop = async (world: World) =>
  `shops/${await world.idOf(`select id from shops where pin_precision = 'postcode' order by lng`)}`;

const LATEST = `from repairs where device->>'model' = $1 and status = $2 order by created_at desc`;

export const repair = (model: string, status: Status) => async (world: World) =>
  `repairs/${await world.idOf(`select id ${LATEST}`, model, status)}`;

export const device = (model: string, status: Status) => async (world: World) =>
  `devices/${await world.idOf(`select device_id as id ${LATEST}`, model, status)}`;

export const openInvite = async (world: World) =>
  `invites/${await world.idOf('select id from invites where email = $1', world.cast.invited.user.email)}`;
