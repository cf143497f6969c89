import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { useSyncedAt, useWhyBehind } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';
import { describeConnection, type ConnectionCause } from '@/lib/problems';
import { ageInSentence } from '@/lib/relativeTime';
import { Column } from './Column';

function Bar({ cause }: { cause: ConnectionCause }) {
  const { t } = useTranslation();
  const syncedAt = useSyncedAt();
  const now = useNow();
  // Until the first sync ends, skeletons say as much.
  if (cause === 'updating' && !syncedAt) return null;

  const { icon, title } = describeConnection(cause);
  const age = syncedAt && ageInSentence(syncedAt, now);
  return (
    <View role="status" className="border-b border-amber-line bg-amber-fill">
      <Column className="py-2">
        <IconLine
          icon={icon}
          color="amber-text"
          text={age ? t('failure.savedData', { cause: title, ...age }) : title}
        />
        {cause === 'unreachable' && (
          <Text variant="caption" color="amber-text" growth="slight" className="pl-[22px]">
            {t('failure.unreachable.text')}
          </Text>
        )}
      </Column>
    </View>
  );
}

/** Says that what is on screen is saved data, why, and how old it is. */
export function ConnectionBar() {
  const cause = useWhyBehind();
  return cause && <Bar cause={cause} />;
}
