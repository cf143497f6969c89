import { deviceName, isClosed, type Repair, type SlipPaper } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import type { TFunction } from 'i18next';
import { formatDate, knownFacts, moneyIn, type Facts } from '../../../format';
import type { Cell, PdfContent, Row, Section, Text } from '../../../pdf/content';
import { paperSizeIn } from '../../../pdf/paper-size';
import { closingDay, formatMoment } from './format';
import { factRows, panelSection, qrSection, titleSection } from './layout';
import { addresseeCell, deviceCell, shopCell } from './parties';

export interface Slip {
  repair: Repair;
  terms?: string;
  /** Where the customer follows the repair. */
  url: string;
  paper?: SlipPaper;
}

const SIZES = { a4: 'A4', letter: 'LETTER', roll: 'ROLL' } as const;
const SIGNATURE_WIDTH = 198;
const ROLL_LABEL_WIDTH = 62;
const ROLL_QR_WIDTH = 124;

function promises(t: TFunction, repair: Repair): Facts {
  const { status, readyBy, estimateMinor, paidMinor } = repair;
  const money = moneyIn(t, repair.currency);
  return {
    ...(isClosed(status)
      ? { [status]: closingDay(t, repair) }
      : { readyBy: readyBy && formatDate(t, readyBy, repair.shop.timezone) }),
    estimate: estimateMinor === null ? null : money(estimateMinor),
    paid: paidMinor > 0 ? money(paidMinor) : null,
  };
}

function received(t: TFunction, repair: Repair): Facts {
  const { events, confirmedSlot, intake, follows, shop } = repair;
  const checkIn = events.find(({ to }) => to === 'checked_in');
  return {
    ...(checkIn
      ? { checked_in: formatMoment(t, checkIn.at, shop.timezone) }
      : { dropOff: confirmedSlot && formatMoment(t, confirmedSlot, shop.timezone) }),
    fault: repair.issue,
    condition: intake?.condition,
    accessories: intake?.accessories,
    claimOn: follows?.reason === 'warranty' ? follows.reference : null,
  };
}

const followHelp = (t: TFunction, { awaitingClaim }: Repair) =>
  t(`slipPdf.followHelp.${awaitingClaim ? 'tracking' : 'account'}`);

function termsSection(t: TFunction, terms: Slip['terms'], style: Text[0]): Section {
  if (!terms) return { rows: [] };
  const signature: Cell = {
    texts: [['caption', t('slipPdf.signature')]],
    signed: true,
    width: SIGNATURE_WIDTH,
  };
  return {
    heading: t('slipPdf.terms'),
    rows: [{ cells: [{ texts: [[style, terms]] }] }, { cells: [signature] }],
  };
}

function sheetSections(t: TFunction, { repair, terms, url }: Slip): Section[] {
  const parties = [shopCell(t, repair), addresseeCell(t, repair), deviceCell(t, repair)];
  return [
    titleSection(deviceName(repair.device), repair.shop.name),
    panelSection(t, { reference: repair.reference, ...promises(t, repair) }),
    { rows: [{ cells: parties }] },
    { heading: t('slipPdf.received'), rows: factRows(t, received(t, repair)) },
    qrSection(url, t('slipPdf.follow'), followHelp(t, repair)),
    termsSection(t, terms, 'body'),
  ];
}

const centred = (...texts: Text[]): Row => ({ look: 'ruled', cells: [{ texts, align: 'center' }] });

function rollSections(t: TFunction, { repair, terms, url }: Slip): Section[] {
  const { shop } = repair;
  const facts = knownFacts(t, received(t, repair), promises(t, repair)).map(
    ({ label, value }): Row => ({
      cells: [
        { texts: [['body', label]], width: ROLL_LABEL_WIDTH },
        { texts: [['strong', value]] },
      ],
    }),
  );
  const follow: Text[] = [
    ['figure', t('slipPdf.follow')],
    ['caption', followHelp(t, repair)],
    ['caption', url],
  ];
  return [
    {
      rows: [
        centred(
          ['headline', shop.name],
          ['body', shop.addressText],
          ['body', shop.phone && formatPhone(shop.phone)],
        ),
        centred(['body', t('slipPdf.title')], ['title', repair.reference]),
        { look: 'spaced', cells: [addresseeCell(t, repair)] },
        { look: 'ruled', cells: [deviceCell(t, repair)] },
      ],
    },
    { rows: facts },
    {
      rows: [
        { cells: [{ texts: [] }, { texts: [], qr: url, width: ROLL_QR_WIDTH }, { texts: [] }] },
        { cells: [{ texts: follow, align: 'center' }] },
      ],
    },
    termsSection(t, terms, 'caption'),
  ];
}

/** What the customer takes away in place of the device. */
export function slipPdf(t: TFunction, slip: Slip): PdfContent {
  const { paper, repair } = slip;
  return {
    kind: t('slipPdf.title'),
    label: repair.reference,
    size: paper ? SIZES[paper] : paperSizeIn(repair.shop.timezone),
    timezone: repair.shop.timezone,
    smallPrint: t('slipPdf.smallPrint'),
    sections: (paper === 'roll' ? rollSections : sheetSections)(t, slip),
  };
}
