import { noteOf, serialsDiffer } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { formatDate } from '../../../format';
import { asksApproval } from './needed';
import type { AddressedRepair, NoticedEvent } from './queries';
import {
  about,
  billFacts,
  dropOffFacts,
  formatAmount,
  formatSlot,
  pickupParts,
  requestParts,
  visitFacts,
  type Wording,
} from './wording';

function wordsKey(
  { side, trackingUrl }: AddressedRepair,
  { kind, to, byRole, readyBy }: NoticedEvent,
) {
  if (kind === 'move' && to === 'collected' && trackingUrl) return 'walkInMail.collected';
  if (kind === 'move') return `moveMail.${to}` as const;
  if (kind === 'reschedule') return `eventMail.reschedule.${side}` as const;
  if (kind === 'address_changed' || kind === 'drop_off_stranded' || kind === 'drop_off_restored') {
    return `eventMail.${kind}` as const;
  }
  if (kind === 'shop_closed') throw new Error('A closing is mailed with the deletion.');
  if (kind === 'payment' || kind === 'refund') throw new Error('A payment is not mailed.');
  if (kind === 'payment_removed' || kind === 'intake_corrected' || kind === 'work_corrected') {
    return `eventMail.${kind}` as const;
  }
  if (kind === 'parts_awaited' || kind === 'parts_wait_ended') return `eventMail.${kind}` as const;
  if (kind === 'ready_by') return readyBy ? 'eventMail.ready_by' : 'eventMail.ready_by_withdrawn';
  if (kind === 'decision_withdrawn') return 'eventMail.decision_withdrawn';
  return kind === 'estimate' ? 'eventMail.estimate' : (`eventMail.${kind}.${byRole}` as const);
}

function extraParts(t: TFunction, repair: AddressedRepair, event: NoticedEvent): Partial<Wording> {
  const { outcome, workDone, warrantyUntil } = repair;
  const corrected = event.detail?.corrected?.map((part) => t(`correctedParts.${part}`)).join(' · ');
  switch (event.kind === 'move' ? event.to : event.kind) {
    case 'submitted':
      return requestParts(t, repair);
    case 'accepted':
    case 'address_changed':
      return { facts: visitFacts(repair) };
    case 'reschedule':
      return { facts: { readyBy: event.readyBy && t('repairMail.noDate'), ...visitFacts(repair) } };
    case 'parts_awaited': {
      const due = event.detail?.partsDue;
      const partsDue = due && formatDate(t, due, repair.shop.timezone, 'day');
      return { facts: { partsDue, readyBy: event.readyBy && t('repairMail.noDate') } };
    }
    case 'drop_off_stranded':
    case 'drop_off_restored':
      return { facts: dropOffFacts(t, repair) };
    case 'ready': {
      const { code, facts } = pickupParts(t, repair);
      const quotes = workDone ? [{ by: t('facts.workDone'), text: workDone }] : [];
      return { code, quotes, facts: { outcome: outcome && t(`outcomes.${outcome}`), ...facts } };
    }
    case 'collected': {
      const date = warrantyUntil && formatDate(t, warrantyUntil, repair.shop.timezone, 'day');
      const warranty = date && t('repairMail.until', { date });
      return { facts: { ...billFacts(t, repair), warranty } };
    }
    case 'checked_in':
    case 'intake_corrected': {
      const differs = serialsDiffer(repair.intake?.serial, repair.intake?.bookedSerial);
      return { facts: { corrected, serialOnDevice: differs ? t('repairMail.otherSerial') : null } };
    }
    case 'work_corrected':
    case 'payment_removed':
      return { facts: { corrected, ...billFacts(t, repair) } };
    default:
      return {};
  }
}

export function eventWording(t: TFunction, repair: AddressedRepair, event: NoticedEvent): Wording {
  const { byName, confirmedSlot, estimateMinor, kind } = event;
  // A new address is among the facts.
  const note = kind === 'address_changed' ? null : noteOf(event, t);
  const { quotes = [], facts, ...parts } = extraParts(t, repair, event);
  const date = event.readyBy ? formatDate(t, event.readyBy, repair.shop.timezone, 'day') : '';
  return {
    button: asksApproval(event) ? t('repairMail.button.review') : undefined,
    ...t(wordsKey(repair, event), { date, ...about(t, repair) }),
    ...parts,
    quotes: note ? [...quotes, { by: byName || t('repairMail.unsignedNote'), text: note }] : quotes,
    facts: {
      dropOff: confirmedSlot && formatSlot(t, repair, confirmedSlot),
      estimate: formatAmount(t, repair, estimateMinor),
      ...facts,
    },
  };
}
