import { DEVICE_KIND_LABELS, OUTCOME_LABELS, type Device, type Repair } from '@mendlane/domain';
import type { PdfContent, Section } from '../../../pdf/content';
import { paperSizeIn } from '../../../pdf/paper-size';
import { closingDay, dotted, warrantyTerms } from './format';
import { factRows, panelSection, titleSection } from './layout';
import { privacyFilterFor, type PrivacyFilter } from './privacy-filter';

const SERIAL_ENDING = 4;
const WITHHELD = '[…]';

const SMALL_PRINT =
  'Lists this device’s collected repairs that its owner booked through Mendlane, newest first. ' +
  'Work done elsewhere is not shown. Personal details and prices are left out, and ' +
  `${WITHHELD} marks text from the shop that might have held them.`;

/** Enough for a buyer to match the device in their hand. */
const serialEnding = (serial: string | null) =>
  serial && `Serial ending ${Array.from(serial).slice(-SERIAL_ENDING).join('')}`;

const withGaps = (parts: (string | null)[], separator: string) =>
  parts
    .filter((part, index) => part !== null || parts[index - 1] !== null)
    .map((part) => part ?? WITHHELD)
    .join(separator);

function repairSection(repair: Repair, subject: Device, privacyFilter: PrivacyFilter): Section {
  const { outcome, workDone, lines } = repair;
  const identify = (device: Device) =>
    dotted(privacyFilter.nameOf(device), serialEnding(device.serial));
  const recordedAs = identify(repair.device);
  const parts = lines
    .filter(({ kind }) => kind === 'part')
    .map(({ description }) => privacyFilter.itemOf(description));
  return {
    heading: dotted(closingDay(repair), outcome && OUTCOME_LABELS[outcome]),
    rows: factRows([
      ['Shop', repair.shop.name],
      // Editing a saved device must not pass one device's repairs off as another's.
      ['Recorded as', recordedAs === identify(subject) ? null : recordedAs],
      ['Work done', workDone && withGaps(privacyFilter.sentencesOf(workDone), ' ')],
      ['Parts', withGaps(parts, '\n')],
      ['Warranty', warrantyTerms(repair)],
      ['Reference', repair.reference],
    ]),
  };
}

/** `repairs` come newest first. The device is named as the newest has it, or else as saved. */
export function deviceHistoryPdf(saved: Device, ownerName: string, repairs: Repair[]): PdfContent {
  const [latest] = repairs;
  const device = latest?.device ?? saved;
  const privacyFilter = privacyFilterFor(device, ownerName, repairs);
  const kind = DEVICE_KIND_LABELS[device.kind];
  const name = privacyFilter.nameOf(device) || kind;
  return {
    kind: 'Service history',
    label: name,
    size: paperSizeIn(latest?.shop.timezone ?? 'UTC'),
    smallPrint: SMALL_PRINT,
    sections: [
      titleSection(name, dotted(kind, serialEnding(device.serial))),
      panelSection([
        ['Shop visits on record', latest ? String(repairs.length) : 'None'],
        ['Latest', latest && closingDay(latest)],
      ]),
      ...repairs.map((repair) => repairSection(repair, device, privacyFilter)),
    ],
  };
}
