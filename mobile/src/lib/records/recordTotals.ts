import { warrantyDaysLeft, type Repair } from '@mendlane/domain';

/** Spend is what was charged, never an estimate, and each currency keeps its own sum. */
export function totalsOf(records: Repair[], now: Date) {
  const spend = new Map<string, number>();
  for (const { currency, totalMinor } of records) {
    if (totalMinor !== null) spend.set(currency, (spend.get(currency) ?? 0) + totalMinor);
  }
  return {
    spend: [...spend].map(([currency, minor]) => ({ currency, minor })),
    inWarranty: records.filter((record) => warrantyDaysLeft(record, now) !== null).length,
  };
}
