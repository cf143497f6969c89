import { randomUUID } from 'node:crypto';
import type { Device, NewAddedRepair, NewShare, Page } from '@mendlane/domain';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import type { Person } from '../accounts';
import { uploadPhotos } from './photos/upload';
import type { Scene } from './play-story';
import { DEVICES } from './stories/devices';

/** The customer gets her phone ready to sell: a repair made elsewhere, and a link for a buyer. */
export function resaleScene(signedIn: () => Promise<Person>, today: Date): Scene {
  async function play() {
    const customer = await signedIn();
    const { items } = await customer.get<Page<Device>>('/devices');
    const phone = items.find(({ serial }) => serial === DEVICES.phone.serial);
    if (!phone) throw new Error('The sample customer has no phone to sell.');
    await customer.send('PUT', `/added-repairs/${randomUUID()}`, {
      deviceId: phone.id,
      date: lightFormat(subDays(today, 410), 'yyyy-MM-dd'),
      services: ['battery'],
      shopName: 'A shop in Lisbon',
      summary: 'Battery replaced.',
      photoPaths: await uploadPhotos(customer, ['tillReceipt']),
    } satisfies NewAddedRepair);
    await customer.post(`/devices/${phone.id}/shares`, { id: randomUUID() } satisfies NewShare);
  }
  return { at: subDays(today, 2), play };
}
