import type { NewMessage, MessageKind } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photos } from '@/components/repairs/photos/Photos';
import { Text } from '@/components/ui/Text';
import { Readable } from '@/components/updates/Readable';
import { useIsInPane } from '@/hooks/usePane';

const PHOTO_SIZE = 176;

interface Props {
  message: Pick<NewMessage, 'body' | 'photoPath'> & { kind?: MessageKind; position?: number };
  own: boolean;
  /** Set for the first message of a day. */
  day?: string;
  /** Goes beneath the bubble. */
  children?: ReactNode;
}

export function MessageBubble({ message, own, day, children }: Props) {
  const { t } = useTranslation();
  const { body, photoPath, kind = 'text' } = message;
  // Beside the facts, the thread itself lies on a card.
  const fill = useIsInPane() ? 'bg-well' : 'bg-card';
  return (
    <Readable role="listitem" list="messages" position={message.position}>
      {day !== undefined && (
        <View className="flex-row items-center gap-3 pb-3 pt-1">
          <View className="h-px flex-1 bg-outline" />
          <Text variant="caption" weight="semibold">
            {day}
          </Text>
          <View className="h-px flex-1 bg-outline" />
        </View>
      )}
      <View className={`gap-1 ${own ? 'items-end pl-10' : 'items-start pr-10'}`}>
        {photoPath ? <Photos paths={[photoPath]} size={PHOTO_SIZE} /> : null}
        {body ? (
          <View
            className={`max-w-full gap-0.5 rounded-card border px-3.5 py-2.5 ${
              own ? 'rounded-br-md border-brand bg-brand' : `rounded-bl-md border-hairline ${fill}`
            }`}
          >
            {kind !== 'text' && (
              <Text variant="caption" weight="bold" color={own ? 'frost' : 'amber-text'}>
                {t(`messageKinds.${kind}`)}
              </Text>
            )}
            <Text selectable color={own ? 'white' : 'ink'}>
              {body}
            </Text>
          </View>
        ) : null}
        {children}
      </View>
    </Readable>
  );
}
