import { isClosed, type Repair, type Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageBubble } from '@/components/thread/MessageBubble';
import { LoadState } from '@/components/ui/LoadState';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useThread } from '@/hooks/useThread';
import { formatInstant } from '@/lib/dates';
import { formatMoment } from '@/lib/relativeTime';

export function Thread({ repair, side, now }: { repair: Repair; side: Role; now: Date }) {
  const { t } = useTranslation();
  const thread = useThread(repair);
  const formatTime = (at: string) =>
    isClosed(repair.status)
      ? formatInstant(at, 'dateTime', repair.shop.timezone)
      : formatMoment(at, now);
  return (
    <Section title={t('thread.title')}>
      {!thread.data && <LoadState source={thread} cards={1} />}
      {thread.data?.length === 0 ? (
        <Notice tone="grey" icon="chatbubbles-outline" text={t(`thread.empty.${side}`)} />
      ) : (
        <View role="list" aria-label={t('thread.title')} className="gap-3">
          {thread.data?.map((message) => (
            <MessageBubble
              key={message.id}
              message={message}
              own={message.senderRole === side}
              when={formatTime(message.at)}
            />
          ))}
        </View>
      )}
    </Section>
  );
}
