import { billFault, billTotals, type Repair, type Tax, type TypedWork } from '@mendlane/domain';
import { invalidField } from '../../../http/refusal';
import type { Effects } from '../add-event';
import type { WorkTerms } from '../state';

type Warranty = Pick<Repair, 'warrantyDays' | 'warrantyMonths'>;
type Bill = Pick<Repair, 'lines' | 'discountMinor' | 'tax' | 'taxMinor' | 'totalMinor'>;
export type Work = Bill & Warranty & Pick<Repair, 'outcome' | 'services' | 'workDone' | 'summary'>;

const inOneUnit = ({ warrantyDays = null, warrantyMonths }: Partial<Warranty>): Warranty =>
  warrantyMonths ? { warrantyDays: null, warrantyMonths } : { warrantyDays, warrantyMonths: null };

function warrantyAfter(was: Work, typed: TypedWork, terms: WorkTerms): Warranty {
  const { outcome = was.outcome, warrantyDays, warrantyMonths } = typed;
  if (warrantyDays && warrantyMonths) throw invalidField('warrantyMonths', 'warranty_twice');
  if (warrantyDays !== undefined || warrantyMonths !== undefined) {
    return inOneUnit({ warrantyDays: warrantyDays ?? 0, warrantyMonths });
  }
  if (outcome === was.outcome) return inOneUnit(was);
  if (outcome !== 'repaired') return inOneUnit(was.outcome === 'repaired' ? {} : was);
  return inOneUnit((was.warrantyDays ?? was.warrantyMonths) === null ? terms : was);
}

function billAfter(was: Bill, typed: TypedWork, tax: Tax | null): Bill {
  if (typed.noCharge && typed.lines?.length) throw invalidField('noCharge', 'no_charge_with_lines');
  const { lines = typed.noCharge ? [] : was.lines } = typed;
  const { discountMinor = lines.length > 0 ? was.discountMinor : 0 } = typed;
  const charges = { lines, discountMinor, tax };
  const fault = billFault(charges);
  if (fault) throw invalidField(fault.field, fault.problem);
  if (lines.length > 0) return { ...charges, ...billTotals(charges) };

  const { noCharge = was.lines.length === 0 && was.totalMinor === 0 } = typed;
  return { ...charges, taxMinor: 0, totalMinor: noCharge ? 0 : null };
}

/** The work as marking it ready, or a correction, leaves it. What is left out stays as it was. */
export function workAfter(was: Work, typed: TypedWork, terms: WorkTerms): Work {
  const { outcome = was.outcome, services = was.services } = typed;
  const { workDone = was.workDone, summary = was.summary } = typed;
  return {
    outcome,
    services,
    workDone,
    summary,
    ...billAfter(was, typed, terms.tax),
    ...warrantyAfter(was, typed, terms),
  };
}

export const workEffects = (work: Work): Effects => ({
  ...work,
  lines: JSON.stringify(work.lines),
});
