import type { AddedRepair, AddedRepairDetails } from '@mendlane/domain';
import { t } from 'i18next';
import { formatDate } from '@/lib/dates';
import type { EditRules } from '@/lib/edits';
import { describeServices } from '@/lib/repairs/services';

export const ADDED_REPAIR_EDITS: EditRules<AddedRepair> = {
  describe(part, { date, services, shopName, summary, photoPaths }) {
    const field = part as keyof AddedRepairDetails;
    const values = {
      date: formatDate(date, 'date'),
      services: describeServices({ services }),
      shopName,
      summary,
      photoPaths: t('addedRepair.photos', { count: photoPaths.length }),
    };
    return { label: t(`addedRepair.fields.${field}`), value: values[field] };
  },
};
