import type { TeamNews } from '@mendlane/domain';
import { t } from 'i18next';
import { withNeutral } from '@/lib/tolerant';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';

const LOOKS = withNeutral<TeamNews['kind'], { icon: IconName; tone: Tone }>(
  { icon: 'people-outline', tone: 'grey' },
  {
    owner: { icon: 'key-outline', tone: 'violet' },
    check_contact: { icon: 'storefront-outline', tone: 'amber' },
    joined: { icon: 'person-add-outline', tone: 'emerald' },
    left: { icon: 'exit-outline', tone: 'grey' },
  },
);

export const describeTeamNews = ({ kind, name }: TeamNews) => ({
  ...LOOKS[kind],
  title: t(`team.news.kinds.${kind}.title`, { name: name ?? t('team.news.unnamed') }),
  text: t(`team.news.kinds.${kind}.text`),
});
