import {
  brandKey,
  brandName,
  brandsAgree,
  deviceName,
  modelKey,
  squashModel,
  type Device,
  type Need,
  type Service,
} from '@mendlane/domain';
import { t } from 'i18next';
import { needKey } from '@/lib/discovery/need';
import type { BookingDraft } from './bookingDraft';
import { toggleFault } from './faults';

type Faults = Pick<BookingDraft, 'issue' | 'services'>;

/** Chooses a service or lets it go, and its sentence in the description with it. */
export function withService({ issue = '', services = [] }: Faults, service: Service, on: boolean) {
  const sentence = t(`faults.${service}.sentence`);
  const others = services.filter((other) => other !== service);
  return {
    issue:
      sentence === '' || issue.includes(sentence) === on ? issue : toggleFault(issue, sentence),
    services: on ? [...others, service] : others,
  };
}

type Name = string | null | undefined;

/** "Samsung Galaxy S23" fills both fields, and so does "Galaxy S23" where it is known as that. */
function typedAs(name: string, known: Name[]) {
  const [first = '', ...rest] = name.split(' ');
  const same = known.filter((other) => modelKey(other) === modelKey(name));
  const [only = '', another] = new Set(same.map(brandKey).filter(Boolean));
  return {
    brand: brandName(brandKey(name) || (another ? '' : only)) ?? '',
    model: rest.length > 0 && squashModel(first) === brandKey(name) ? rest.join(' ') : name,
  };
}

function deviceFor(
  { kind, model }: Need,
  typed: BookingDraft['device'],
  saved: Device[],
  known: Name[],
) {
  function fits(device: Partial<Device>) {
    const name = deviceName({ brand: device.brand ?? '', model: device.model ?? '' });
    const isModel =
      [name, device.model].map(modelKey).includes(modelKey(model)) &&
      brandsAgree(brandKey(name), brandKey(model));
    return (!kind || device.kind === kind) && (!model || isModel);
  }
  if (typed && fits(typed)) return typed;
  if (!model) return { kind };
  const alike = saved.filter(fits);
  return alike.length === 1
    ? alike[0]
    : { kind, ...typedAs(model, [...known, ...alike.map(deviceName)]) };
}

/**
 * Each need fills a draft once, so that what is then changed by hand stays. `known` are other names
 * that its model may go by, such as on the shop's price list.
 */
export function draftWithNeed(
  draft: BookingDraft,
  need: Need,
  saved: Device[],
  known: Name[] = [],
): BookingDraft {
  const { kind, service, model } = need;
  // A kind alone is only a filter, which may be months old.
  const saysSomething = service ?? model ?? (draft.device ? undefined : kind);
  if (!saysSomething || draft.need === needKey(need)) return draft;

  const filled = {
    ...draft,
    need: needKey(need),
    device: deviceFor(need, draft.device, saved, known),
  };
  if (!service || draft.services?.[0] === service) return filled;
  const cleared = (draft.services ?? []).reduce<Faults>(
    (faults, other) => withService(faults, other, false),
    draft,
  );
  return { ...filled, ...withService(cleared, service, true) };
}
