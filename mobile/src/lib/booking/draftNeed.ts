import {
  brandKey,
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

/** "Samsung Galaxy S23" fills both fields. */
function typedAs(name: string) {
  const [first = '', ...rest] = name.split(' ');
  return rest.length > 0 && squashModel(first) === brandKey(name)
    ? { brand: first, model: rest.join(' ') }
    : { brand: '', model: name };
}

function deviceFor({ kind, model }: Need, typed: BookingDraft['device'], saved: Device[]) {
  function fits(device: Partial<Device>) {
    const name = deviceName({ brand: device.brand ?? '', model: device.model ?? '' });
    const isModel =
      [name, device.model].map(modelKey).includes(modelKey(model)) &&
      brandsAgree(brandKey(name), brandKey(model));
    return (!kind || device.kind === kind) && (!model || isModel);
  }
  if (typed && fits(typed)) return typed;
  if (!model) return { kind };
  const [only, another] = saved.filter(fits);
  return only && !another ? only : { kind, ...typedAs(model) };
}

/** Each need fills a draft once, so that what is then changed by hand stays. */
export function draftWithNeed(draft: BookingDraft, need: Need, saved: Device[]): BookingDraft {
  const { kind, service, model } = need;
  // A kind alone is only a filter, which may be months old.
  const saysSomething = service ?? model ?? (draft.device ? undefined : kind);
  if (!saysSomething || draft.need === needKey(need)) return draft;

  const filled = { ...draft, need: needKey(need), device: deviceFor(need, draft.device, saved) };
  if (!service || draft.services?.[0] === service) return filled;
  const cleared = (draft.services ?? []).reduce<Faults>(
    (faults, other) => withService(faults, other, false),
    draft,
  );
  return { ...filled, ...withService(cleared, service, true) };
}
