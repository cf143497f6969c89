import { deviceName, endingReason, formatPhone, type Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { formatDate, moneyIn, type Facts } from '../../../format';
import type { Cell, PdfContent, Section, Text } from '../../../pdf/content';
import { paperSizeIn } from '../../../pdf/paper-size';
import { closingDay, dotted, formatMoment, warrantyTerms } from './format';
import { factRows, panelSection, photoRows, titleSection, type Album } from './layout';
import type { PrintedMessage } from './queries';
import { addendaSection, threadSection, timelineSection } from './record-log';
import { agreedSection, chargesSection } from './record-money';

function keyFacts(t: TFunction, repair: Repair): Facts {
  const { status, totalMinor, warrantyDays, warrantyUntil } = repair;
  const always = { reference: repair.reference, [status]: closingDay(t, repair) };
  if (status !== 'collected') return always;
  const unknown = t('recordPdf.notRecorded');
  const warranty = warrantyDays === null ? unknown : t('recordPdf.noWarranty');
  return {
    ...always,
    totalCharged: totalMinor === null ? unknown : moneyIn(t, repair.currency)(totalMinor),
    ...(warrantyUntil ? { warrantyUntil: formatDate(t, warrantyUntil) } : { warranty }),
  };
}

const party = (role: string, name: string, ...details: Text[1][]): Cell => ({
  texts: [['caption', role], ['strong', name], ...details.map((words): Text => ['body', words])],
});

function partiesSection(t: TFunction, { shop, customer, device }: Repair): Section {
  const serial = device.serial && t('recordPdf.serial', { serial: device.serial });
  const cells = [
    party(t('facts.shop'), shop.name, shop.addressText, shop.phone && formatPhone(shop.phone)),
    party(t('facts.owner'), customer.name, customer.phone && formatPhone(customer.phone)),
    party(t('facts.device'), deviceName(device), t(`deviceKinds.${device.kind}`), serial),
  ];
  return { rows: [{ cells }] };
}

function receivedFacts(t: TFunction, { events, intake, shop }: Repair): Facts {
  const checkIn = events.find(({ to }) => to === 'checked_in');
  return {
    checked_in: checkIn && formatMoment(t, checkIn.at, shop.timezone),
    serialOnDevice: intake?.serial,
    condition: intake?.condition,
    accessories: intake?.accessories,
  };
}

function closingFacts(t: TFunction, repair: Repair): Facts {
  if (repair.status !== 'collected') {
    return { reason: endingReason(repair, t) ?? t('recordPdf.noReason') };
  }
  return {
    pickupCode: t(`recordPdf.pickupCode.${repair.pickupCodeChecked ? 'checked' : 'unchecked'}`),
    warranty: warrantyTerms(t, repair),
  };
}

/** Draws on nothing but the closed repair, not even today's date, so it always reads the same. */
export function recordPdf(
  t: TFunction,
  repair: Repair,
  messages: PrintedMessage[],
  album: Album,
): PdfContent {
  const { outcome, workDone, status, shop, follows, addenda } = repair;
  const subtitle = dotted(
    t(outcome ? `outcomes.${outcome}` : `status.${status}`),
    shop.name,
    addenda.length > 0 ? t('recordPdf.seeAddenda') : null,
  );
  const stage = (name: 'reported' | 'received' | 'done', facts: Facts, photoPaths?: string[]) => ({
    heading: t(`recordPdf.stages.${name}`),
    rows: [...factRows(t, facts), ...photoRows(album, t('facts.photos'), photoPaths)],
  });
  const link = follows?.reason === 'warranty' ? 'claimOn' : 'follows';
  const zone = shop.timezone.replaceAll('_', ' ');
  return {
    kind: t('recordPdf.title'),
    label: repair.reference,
    size: paperSizeIn(shop.timezone),
    smallPrint: t('recordPdf.smallPrint', { date: closingDay(t, repair), zone }),
    sections: [
      titleSection(deviceName(repair.device), subtitle),
      panelSection(t, keyFacts(t, repair)),
      partiesSection(t, repair),
      stage('reported', { fault: repair.issue, [link]: follows?.reference }, repair.photoPaths),
      stage('received', receivedFacts(t, repair), repair.intake?.photoPaths),
      agreedSection(t, repair),
      stage('done', { outcome: outcome && t(`outcomes.${outcome}`), workDone }),
      chargesSection(t, repair),
      { heading: t(`status.${status}`), rows: factRows(t, closingFacts(t, repair)) },
      timelineSection(t, repair),
      threadSection(t, repair, messages, album),
      addendaSection(t, repair),
    ],
  };
}
