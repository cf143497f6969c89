import {
  DEVICE_KIND_LABELS,
  deviceName,
  formatPhone,
  OUTCOME_LABELS,
  STATUS_LABELS,
  type Repair,
} from '@mendlane/domain';
import { moneyIn } from '../../../money';
import type { Cell, PdfContent, Section, Text } from '../../../pdf/content';
import { paperSizeIn } from '../../../pdf/paper-size';
import { closingDay, dotted, formatDate, formatMoment, warrantyTerms } from './format';
import { factRows, panelSection, photoRows, titleSection, type Album, type Fact } from './layout';
import type { PrintedMessage } from './queries';
import { addendaSection, threadSection, timelineSection } from './record-log';
import { agreedSection, chargesSection } from './record-money';

const NOT_RECORDED = 'Not recorded';

function keyFacts(repair: Repair): Fact[] {
  const { status, totalMinor, warrantyDays, warrantyUntil } = repair;
  const always: Fact[] = [
    ['Reference', repair.reference],
    [STATUS_LABELS[status], closingDay(repair)],
  ];
  if (status !== 'collected') return always;
  const noWarranty = warrantyDays === null ? NOT_RECORDED : 'None';
  return [
    ...always,
    ['Total charged', totalMinor === null ? NOT_RECORDED : moneyIn(repair.currency)(totalMinor)],
    warrantyUntil ? ['Warranty until', formatDate(warrantyUntil)] : ['Warranty', noWarranty],
  ];
}

const party = (role: string, name: string, ...details: Text[1][]): Cell => ({
  texts: [['caption', role], ['strong', name], ...details.map((words): Text => ['body', words])],
});

function partiesSection({ shop, customer, device }: Repair): Section {
  const cells = [
    party('Shop', shop.name, shop.addressText, shop.phone && formatPhone(shop.phone)),
    party('Owner', customer.name, customer.phone && formatPhone(customer.phone)),
    party(
      'Device',
      deviceName(device),
      DEVICE_KIND_LABELS[device.kind],
      device.serial && `Serial ${device.serial}`,
    ),
  ];
  return { rows: [{ cells }] };
}

const reportedFacts = ({ issue, follows }: Repair): Fact[] => [
  ['Fault', issue],
  [follows?.reason === 'warranty' ? 'Warranty claim on' : 'Follows', follows?.reference],
];

function receivedFacts({ events, intake, shop }: Repair): Fact[] {
  const checkIn = events.find(({ to }) => to === 'checked_in');
  return [
    [STATUS_LABELS.checked_in, checkIn && formatMoment(checkIn.at, shop.timezone)],
    ['Serial on the device', intake?.serial],
    ['Condition', intake?.condition],
    ['Accessories', intake?.accessories],
  ];
}

const doneFacts = ({ outcome, workDone }: Repair): Fact[] => [
  ['Outcome', outcome && OUTCOME_LABELS[outcome]],
  ['Work done', workDone],
];

function closingFacts(repair: Repair): Fact[] {
  if (repair.status !== 'collected') {
    return [['Reason', repair.declineReason ?? repair.events.at(-1)?.note ?? 'None given']];
  }
  return [
    [
      'Pickup code',
      repair.pickupCodeChecked ? 'Checked at handover' : 'Handed over without the code',
    ],
    ['Warranty', warrantyTerms(repair)],
  ];
}

const smallPrint = (repair: Repair) =>
  `Entered by the shop and the owner, and closed to edits on ${closingDay(repair)}. ` +
  'Anything added later is a dated addendum. An estimate is not a charge, and this record is ' +
  `not a receipt for payment. Times are the shop’s (${repair.shop.timezone.replaceAll('_', ' ')}).`;

/** Draws on nothing but the closed repair, not even today's date, so it always reads the same. */
export function recordPdf(repair: Repair, messages: PrintedMessage[], album: Album): PdfContent {
  const { outcome, status, shop, addenda } = repair;
  const subtitle = dotted(
    outcome ? OUTCOME_LABELS[outcome] : STATUS_LABELS[status],
    shop.name,
    addenda.length > 0 ? 'See the addenda at the end' : null,
  );
  return {
    kind: 'Service record',
    label: repair.reference,
    size: paperSizeIn(shop.timezone),
    smallPrint: smallPrint(repair),
    sections: [
      titleSection(deviceName(repair.device), subtitle),
      panelSection(keyFacts(repair)),
      partiesSection(repair),
      {
        heading: 'Reported',
        rows: [
          ...factRows(reportedFacts(repair)),
          ...photoRows(album, 'Photos', repair.photoPaths),
        ],
      },
      {
        heading: 'Received',
        rows: [
          ...factRows(receivedFacts(repair)),
          ...photoRows(album, 'Photos', repair.intake?.photoPaths),
        ],
      },
      agreedSection(repair),
      { heading: 'Done', rows: factRows(doneFacts(repair)) },
      chargesSection(repair),
      { heading: STATUS_LABELS[status], rows: factRows(closingFacts(repair)) },
      timelineSection(repair),
      threadSection(repair, messages, album),
      addendaSection(repair),
    ],
  };
}
