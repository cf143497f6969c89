import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/ui/IconLine';
import { useConnection } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/lib/relativeTime';
import { Column } from './Column';

/** Says that what is on screen is saved data, and how old it is. */
export function ConnectionBar() {
  const { t } = useTranslation();
  const { state, syncedAt } = useConnection();
  const now = useNow();
  if (state === 'online') return null;

  const cause = t(`failure.${state}.title`);
  return (
    <View role="status" className="border-b border-amber-line bg-amber-fill">
      <Column className="py-2">
        <IconLine
          icon={state === 'offline' ? 'cloud-offline-outline' : 'shield-outline'}
          color="amber-text"
          text={syncedAt ? t('failure.savedData', { cause, age: formatAge(syncedAt, now) }) : cause}
        />
      </Column>
    </View>
  );
}
