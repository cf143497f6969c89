import * as labels from '@mendlane/domain/locales/en/labels';
import { calendarFiles } from './calendar';
import type { AddressedRepair, NoticedEvent } from './queries';
import {
  formatAmount,
  formatDay,
  formatSlot,
  namesOf,
  pickupParts,
  requestParts,
  visitFacts,
  type Wording,
} from './wording';

function readyWording(repair: AddressedRepair): Wording {
  const { shop, device } = namesOf(repair);
  const { outcome, workDone } = repair;
  const { code, facts } = pickupParts(repair);
  return {
    heading: 'Ready for pickup',
    body: `You can collect your ${device} from ${shop}. Show this code at the counter.`,
    code,
    quotes: workDone ? [{ by: 'Work done', text: workDone }] : [],
    facts: { Outcome: outcome && labels.outcomes[outcome], ...facts },
  };
}

function moveWording(repair: AddressedRepair, { to }: NoticedEvent): Wording {
  const { shop, customer, device, other } = namesOf(repair);
  switch (to) {
    case 'submitted':
      return {
        heading: 'New request',
        body: `${customer} would like ${shop} to repair their ${device}.`,
        ...requestParts(repair),
      };
    case 'accepted':
      return {
        heading: 'Booking accepted',
        body: `${shop} is expecting your ${device}. Back it up before you go. The attached file adds the drop-off to your calendar.`,
        facts: visitFacts(repair),
      };
    case 'declined':
      return {
        heading: 'Request declined',
        body: `${shop} can’t take on your ${device}. You can send the same request to another shop.`,
        button: 'Try another shop',
      };
    case 'cancelled':
      return {
        heading: 'Repair cancelled',
        body: `The booking for the ${device} with ${other} has been cancelled.`,
      };
    case 'checked_in':
      return { heading: 'Checked in', body: `${shop} now has your ${device}.` };
    case 'diagnosing':
      return {
        heading: 'Diagnosis under way',
        body: `${shop} is finding out what is wrong with your ${device}.`,
      };
    case 'info_needed':
      return {
        heading: 'Your answer is needed',
        body: `${shop} has a question. Work on your ${device} waits until you reply.`,
        button: 'Reply to the shop',
      };
    case 'repairing':
      return { heading: 'Repair under way', body: `${shop} is working on your ${device}.` };
    case 'ready':
      return readyWording(repair);
    case 'collected':
      return {
        heading: 'Collected',
        body: `Your ${device} has been collected from ${shop}. Its service record is in your history.`,
        facts: {
          Total: formatAmount(repair, repair.totalMinor),
          Warranty: repair.warrantyUntil && `Until ${formatDay(repair.warrantyUntil)}`,
        },
        button: 'View the record',
      };
  }
}

function particularWording(repair: AddressedRepair, event: NoticedEvent): Wording {
  const { shop, customer, device } = namesOf(repair);
  const answered = (verb: string) => ({
    heading: `Estimate ${verb}`,
    body:
      event.byRole === 'staff'
        ? `${shop} has recorded that you ${verb} the estimate. If that is wrong, send them a message.`
        : `${customer} has ${verb} the estimate for their ${device}.`,
  });
  switch (event.kind) {
    case 'move':
      return moveWording(repair, event);
    case 'reschedule':
      return {
        heading: 'Drop-off rescheduled',
        body:
          repair.side === 'staff'
            ? `${customer} will bring their ${device} at a new time.`
            : `Your drop-off at ${shop} has a new time. The attached file updates your calendar.`,
        facts: visitFacts(repair),
      };
    case 'estimate':
      return {
        heading: 'New estimate',
        body: `${shop} has priced the work on your ${device}. Please approve or decline it.`,
      };
    case 'estimate_approved':
      return answered('approved');
    case 'estimate_declined':
      return answered('declined');
    case 'ready_by':
      return event.readyBy
        ? {
            heading: 'New ready-by date',
            body: `${shop} expects to have your ${device} ready by ${formatDay(event.readyBy)}.`,
          }
        : {
            heading: 'Ready-by date withdrawn',
            body: `${shop} can’t yet say when your ${device} will be ready.`,
          };
  }
}

export function eventWording(repair: AddressedRepair, event: NoticedEvent): Wording {
  const { note, byName, confirmedSlot, estimateMinor, kind } = event;
  const { quotes = [], facts, ...wording } = particularWording(repair, event);
  const asksApproval = estimateMinor !== null && (kind === 'move' || kind === 'estimate');
  return {
    button: asksApproval ? 'Review the estimate' : undefined,
    ...wording,
    quotes: note ? [...quotes, { by: byName || 'Note', text: note }] : quotes,
    facts: {
      'Drop-off': confirmedSlot && formatSlot(repair, confirmedSlot),
      Estimate: formatAmount(repair, estimateMinor),
      ...facts,
    },
    attachments: calendarFiles(repair, event),
  };
}
