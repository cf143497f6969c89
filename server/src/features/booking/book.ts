import { isAtRepairLimit, problem, type Booking, type User } from '@mendlane/domain';
import { spendDailyQuota } from '../../db/daily-quota';
import type { Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { transact } from '../../db/transact';
import { checkedPhone } from '../../http/checked-phone';
import { Refusal, refuseField } from '../../http/refusal';
import type { Creation } from '../../http/send-json';
import type { Caller } from '../../http/session';
import type { Services } from '../../services';
import { readUser } from '../account/auth/users';
import { reservePhotos } from '../repairs/attach-photos';
import { findState } from '../repairs/state';
import { publishRepair } from '../repairs/publish';
import { activeRepairsOf, readRepairJsonAhead } from '../repairs/queries';
import { findShopTerms, offeredSlot, shopCopy } from '../repairs/shop-terms';
import { findShownPrice } from '../shop/prices/shown-price';
import { queueRequestMail } from '../updates/mail/queue';
import { checkNotBooked, saveBookedDevice } from './booked-device';
import { checkFollowedRecord } from './followed-record';
import { insertRepair } from './insert-repair';

async function submit(trx: Trx, customer: User, booking: Booking, now: Date): Promise<void> {
  const { id, shopId, issue, follows } = booking;
  const { suspensionReason: reason } = customer;
  if (reason) {
    throw new Refusal('account_suspended', { problem: problem('suspended_because', { reason }) });
  }
  const [shop] = await findShopTerms(trx, { shopId });
  if (!shop?.approved) throw new Refusal('shop_unavailable');
  // A shop stands behind its work, also on a kind of device that it has stopped taking.
  const covered = await checkFollowedRecord(trx, customer.id, booking, now);
  const isClaim = covered?.id === booking.device.id || covered?.kind === booking.device.kind;
  if (!isClaim && !shop.deviceKinds.includes(booking.device.kind)) {
    throw refuseField('kind_not_repaired', 'device.kind');
  }
  const preferredSlot = booking.preferredSlot
    ? offeredSlot(shop, 'preferredSlot', booking.preferredSlot, now)
    : null;
  const reachPhone = checkedPhone(booking.reachPhone, shop.country, 'reachPhone');
  const active = await activeRepairsOf(trx, { partyId: customer.id });
  if (isAtRepairLimit(active)) throw new Refusal('repair_limit');
  if (booking.unlessBooked) await checkNotBooked(trx, customer.id, booking);
  const attachment = {
    repairId: id,
    userId: customer.id,
    partyId: customer.id,
    field: 'photoPaths',
  };
  const photos = await reservePhotos(trx, attachment, booking.photoPaths);

  const device = await saveBookedDevice(trx, customer.id, booking, now);
  const repair = {
    id,
    customerId: customer.id,
    customer: { name: customer.name, phone: customer.phone },
    reachPhone,
    shopId,
    shop: shopCopy(shop),
    deviceId: device.id,
    device,
    issue,
    service: booking.service,
    shownPrice: await findShownPrice(trx, shop, booking, now),
    photoPaths: photos.paths,
    preferredSlot,
    currency: shop.currency,
    followsId: follows?.repairId,
    followsReason: follows?.reason,
  };
  await insertRepair(trx, repair, now);
  await photos.attach();
  await queueRequestMail(trx, id, shop, now);
  await publishRepair(trx, { id });
}

export async function book(
  services: Services,
  caller: Caller,
  booking: Booking,
): Promise<Creation> {
  const key = { id: booking.id, partyId: caller.id };
  const { created, json } = await transact(services, async (trx) => {
    const [, customer, [earlier]] = await Promise.all([
      lockRows(trx, { users: [caller.id], shops: [booking.shopId] }),
      readUser(trx, caller.id),
      findState(trx, key),
    ]);
    if (customer.role !== 'customer') {
      throw new Refusal('not_allowed', { problem: 'only_customers_book' });
    }

    // Before any other check: a repeat gets its booking, even if a new one would now be refused.
    if (!earlier) {
      await spendDailyQuota(services, trx, 'bookings', customer.id);
      await submit(trx, customer, booking, services.clock());
    }
    return { created: !earlier, json: await readRepairJsonAhead(trx, key) };
  });
  return { created, json: json() };
}
