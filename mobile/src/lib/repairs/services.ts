import type { Repair } from '@mendlane/domain';
import { t } from 'i18next';

export const describeServices = ({ services }: Pick<Repair, 'services'>): string =>
  services.map((service) => t(`services.${service}`)).join(' · ');
