import type { Shop } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import type { TFunction } from 'i18next';
import type { Cell, FixedPage, Text } from '../../../pdf/content';
import { paperSizeIn } from '../../../pdf/paper-size';

const cell = (...texts: Text[]): Cell => ({ texts });

/** It hangs for years, so it has nothing that changes, such as a price or a rating. */
export function posterPdf(t: TFunction, shop: Shop, url: string): FixedPage {
  const step = (name: 'book' | 'follow' | 'keep') =>
    cell(
      ['headline', t(`posterPdf.steps.${name}.title`)],
      ['quiet', t(`posterPdf.steps.${name}.text`)],
    );
  return {
    template: 'poster',
    kind: t('posterPdf.title'),
    label: shop.name,
    size: paperSizeIn(shop.timezone),
    timezone: shop.timezone,
    cells: {
      shop: cell(['headline', shop.name]),
      headline: cell(['headline', t('posterPdf.headline')]),
      lead: cell(['body', t('posterPdf.lead')]),
      code: { texts: [], qr: url },
      action: cell(['headline', t('posterPdf.action')]),
      step1: step('book'),
      step2: step('follow'),
      step3: step('keep'),
      contact: cell(['strong', shop.addressText], ['body', shop.phone && formatPhone(shop.phone)]),
    },
  };
}
