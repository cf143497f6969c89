import type { Device, Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import type { PdfContent } from '../../../pdf/content';
import { paperSizeIn } from '../../../pdf/paper-size';
import { closingDay, dotted, warrantyTerms } from './format';
import { factRows, panelSection, titleSection } from './layout';
import { privacyFilterFor, type PrivacyFilter } from './privacy-filter';

const SERIAL_ENDING = 4;
const WITHHELD = '[…]';

/** Enough for a buyer to match the device in their hand. */
const serialEnding = (t: TFunction, serial: string | null) =>
  serial && t('historyPdf.serial', { ending: Array.from(serial).slice(-SERIAL_ENDING).join('') });

const withGaps = (parts: (string | null)[], separator: string) =>
  parts
    .filter((part, index) => part !== null || parts[index - 1] !== null)
    .map((part) => part ?? WITHHELD)
    .join(separator);

function repairSection(t: TFunction, repair: Repair, subject: Device, filter: PrivacyFilter) {
  const { outcome, workDone, lines } = repair;
  const identify = (device: Device) =>
    dotted(filter.nameOf(device), serialEnding(t, device.serial));
  const recordedAs = identify(repair.device);
  const parts = lines
    .filter(({ kind }) => kind === 'part')
    .map(({ description }) => filter.itemOf(description));
  return {
    heading: dotted(closingDay(t, repair), outcome && t(`outcomes.${outcome}`)),
    rows: factRows(t, {
      shop: repair.shop.name,
      // Editing a saved device must not pass one device's repairs off as another's.
      recordedAs: recordedAs === identify(subject) ? null : recordedAs,
      workDone: workDone && withGaps(filter.sentencesOf(workDone), ' '),
      parts: withGaps(parts, '\n'),
      warranty: warrantyTerms(t, repair),
      reference: repair.reference,
    }),
  };
}

/** `repairs` come newest first. The device is named as the newest has it, or else as saved. */
export function deviceHistoryPdf(
  t: TFunction,
  saved: Device,
  ownerName: string,
  repairs: Repair[],
): PdfContent {
  const [latest] = repairs;
  const device = latest?.device ?? saved;
  const filter = privacyFilterFor(device, ownerName, repairs);
  const kind = t(`deviceKinds.${device.kind}`);
  const name = filter.nameOf(device) || kind;
  return {
    kind: t('historyPdf.title'),
    label: name,
    size: paperSizeIn(latest?.shop.timezone ?? 'UTC'),
    smallPrint: t('historyPdf.smallPrint', { mark: WITHHELD }),
    sections: [
      titleSection(name, dotted(kind, serialEnding(t, device.serial))),
      panelSection(t, {
        visits: latest ? String(repairs.length) : t('historyPdf.noVisits'),
        latest: latest && closingDay(t, latest),
      }),
      ...repairs.map((repair) => repairSection(t, repair, device, filter)),
    ],
  };
}
