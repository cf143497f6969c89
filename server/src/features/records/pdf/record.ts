import { deviceName, dotted, endingReason, serialsDiffer, type Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { formatDate, type Facts } from '../../../format';
import type { PdfContent, Section } from '../../../pdf/content';
import { paperSizeIn } from '../../../pdf/paper-size';
import { chargesSection, paymentsSection } from './bill';
import { closingDay, formatMoment, warrantyTerms } from './format';
import { factRows, panelSection, photoRows, titleSection, type Album } from './layout';
import { customerCell, deviceCell, shopCell } from './parties';
import type { PrintedMessage } from './queries';
import { addendaSection, threadSection, timelineSection } from './record-log';
import { agreedSection, mainAmount } from './record-money';

export interface RecordSource {
  repair: Repair;
  messages: PrintedMessage[];
  album: Album;
  terms?: string;
}

function keyFacts(t: TFunction, repair: Repair): Facts {
  const { status, warrantyDays, warrantyMonths, warrantyUntil } = repair;
  const always = { reference: repair.reference, [status]: closingDay(t, repair) };
  if (status !== 'collected') return always;
  const unknown = warrantyDays === null && warrantyMonths === null;
  const warranty = t(unknown ? 'recordPdf.notRecorded' : 'recordPdf.noWarranty');
  return {
    ...always,
    ...mainAmount(t, repair),
    ...(warrantyUntil
      ? { warrantyUntil: formatDate(t, warrantyUntil, repair.shop.timezone) }
      : { warranty }),
  };
}

function receivedFacts(t: TFunction, { events, intake, shop }: Repair): Facts {
  const checkIn = events.find(({ to }) => to === 'checked_in');
  return {
    checked_in: checkIn && formatMoment(t, checkIn.at, shop.timezone),
    serialOnDevice: intake?.serial,
    serialAsBooked: serialsDiffer(intake?.serial, intake?.bookedSerial)
      ? intake?.bookedSerial
      : null,
    condition: intake?.condition,
    accessories: intake?.accessories,
  };
}

const workFacts = (t: TFunction, { outcome, services, workDone, summary }: Repair): Facts => ({
  outcome: outcome && t(`outcomes.${outcome}`),
  workDone,
  services: dotted(...services.map((service) => t(`services.${service}`))),
  summary,
});

function closingFacts(t: TFunction, repair: Repair): Facts {
  if (repair.status !== 'collected') {
    return { reason: endingReason(repair, t) ?? t('recordPdf.noReason') };
  }
  const { receiptNumber: number } = repair;
  return {
    pickupCode: t(`recordPdf.pickupCode.${repair.pickupCodeChecked ? 'checked' : 'unchecked'}`),
    warranty: warrantyTerms(t, repair),
    receipt: number === null ? null : t('receiptPdf.number', { number }),
  };
}

const termsSection = (t: TFunction, terms?: string): Section => ({
  heading: t('recordPdf.slipTerms'),
  rows: terms ? [{ cells: [{ texts: [['body', terms]] }] }] : [],
});

/** Draws on nothing but the closed repair, not even today's date, so it always reads the same. */
export function recordPdf(
  t: TFunction,
  { repair, messages, album, terms }: RecordSource,
): PdfContent {
  const { outcome, status, shop, follows, addenda } = repair;
  const subtitle = dotted(
    t(outcome ? `outcomes.${outcome}` : `status.${status}`),
    shop.name,
    addenda.length > 0 ? t('recordPdf.seeAddenda') : null,
  );
  const stage = (name: 'reported' | 'received' | 'done', facts: Facts, photoPaths?: string[]) => ({
    heading: t(`recordPdf.stages.${name}`),
    rows: [...factRows(t, facts), ...photoRows(album, t('facts.photos'), photoPaths)],
  });
  const owner = customerCell(t('facts.owner'), repair);
  const link = follows?.reason === 'warranty' ? 'claimOn' : 'follows';
  const zone = shop.timezone.replaceAll('_', ' ');
  return {
    kind: t('recordPdf.title'),
    label: repair.reference,
    size: paperSizeIn(shop.timezone),
    timezone: shop.timezone,
    smallPrint: t('recordPdf.smallPrint', { date: closingDay(t, repair), zone }),
    sections: [
      titleSection(deviceName(repair.device), subtitle),
      panelSection(t, keyFacts(t, repair)),
      { rows: [{ cells: [shopCell(t, repair), owner, deviceCell(t, repair)] }] },
      stage('reported', { fault: repair.issue, [link]: follows?.reference }, repair.photoPaths),
      stage('received', receivedFacts(t, repair), repair.intake?.photoPaths),
      agreedSection(t, repair),
      stage('done', workFacts(t, repair)),
      chargesSection(t, repair),
      paymentsSection(t, repair),
      { heading: t(`status.${status}`), rows: factRows(t, closingFacts(t, repair)) },
      termsSection(t, terms),
      timelineSection(t, repair),
      threadSection(t, repair, messages, album),
      addendaSection(t, repair),
    ],
  };
}
