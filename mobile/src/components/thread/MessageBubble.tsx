import type { Message } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function MessageBubble({
  message,
  own,
  when,
}: {
  message: Message;
  own: boolean;
  when: string;
}) {
  const { t } = useTranslation();
  return (
    <View role="listitem" className={`gap-1 ${own ? 'items-end pl-10' : 'items-start pr-10'}`}>
      <View
        className={`max-w-full gap-0.5 rounded-card border px-3.5 py-2.5 ${
          own ? 'rounded-br-md border-brand bg-brand' : 'rounded-bl-md border-hairline bg-card'
        }`}
      >
        {message.kind !== 'text' && (
          <Text variant="caption" weight="bold" color={own ? 'frost' : 'amber-text'}>
            {t(`thread.kinds.${message.kind}`)}
          </Text>
        )}
        <Text selectable color={own ? 'white' : 'ink'}>
          {message.body}
        </Text>
      </View>
      <Text variant="caption" className="px-1">
        {message.senderName} · {when}
      </Text>
    </View>
  );
}
