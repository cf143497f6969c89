import { DEVICE_KIND_LABELS, OUTCOME_LABELS, type Device, type Repair } from '@mendlane/domain';
import type { Paper, Section } from '../../pdf/paper';
import { paperSizeIn } from '../../pdf/paper-size';
import { discretionFor, type Discretion } from './discretion';
import { closingDay, dotted, warrantyTerms } from './format';
import { factRows, panelSection, titleSection } from './layout';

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

function repairSection(repair: Repair, subject: Device, discretion: Discretion): Section {
  const { outcome, workDone, lines } = repair;
  const identify = (device: Device) =>
    dotted(discretion.nameOf(device), serialEnding(device.serial));
  const recordedAs = identify(repair.device);
  const parts = lines
    .filter(({ kind }) => kind === 'part')
    .map(({ description }) => discretion.itemOf(description));
  return {
    heading: dotted(closingDay(repair), outcome && OUTCOME_LABELS[outcome]),
    rows: factRows([
      ['Shop', repair.shop.name],
      // Editing a saved device must not pass one device's repairs off as another's.
      ['Recorded as', recordedAs === identify(subject) ? null : recordedAs],
      ['Work done', workDone && withGaps(discretion.sentencesOf(workDone), ' ')],
      ['Parts', withGaps(parts, '\n')],
      ['Warranty', warrantyTerms(repair)],
      ['Reference', repair.reference],
    ]),
  };
}

/** `repairs` come newest first. The device is named as the newest has it, or else as saved. */
export function deviceHistoryPaper(saved: Device, ownerName: string, repairs: Repair[]): Paper {
  const [latest] = repairs;
  const device = latest?.device ?? saved;
  const discretion = discretionFor(device, ownerName, repairs);
  const kind = DEVICE_KIND_LABELS[device.kind];
  const name = discretion.nameOf(device) || kind;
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
      ...repairs.map((repair) => repairSection(repair, device, discretion)),
    ],
  };
}
