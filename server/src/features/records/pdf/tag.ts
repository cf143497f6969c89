import { deviceName, type Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import type { FixedPage } from '../../../pdf/content';

/** It stays on the device, where others may see it, so it has no phone number. */
export const tagPdf = (t: TFunction, repair: Repair, url: string): FixedPage => ({
  template: 'tag',
  kind: t('tagPdf.title'),
  label: repair.reference,
  timezone: repair.shop.timezone,
  cells: {
    code: { texts: [], qr: url },
    reference: { texts: [['headline', repair.reference]] },
    details: {
      texts: [
        ['strong', repair.customer.name],
        ['body', deviceName(repair.device)],
        ['caption', repair.issue.replace(/[\s\p{Cc}]+/gu, ' ')],
        ['caption', repair.shop.name],
      ],
    },
  },
});
