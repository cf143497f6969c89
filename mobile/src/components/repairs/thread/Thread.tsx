import { isClosed, type Repair, type Role } from '@mendlane/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadState } from '@/components/layout/LoadState';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useThread } from '@/hooks/repairs/useThread';
import { useQueuedMessages } from '@/hooks/useOutbox';
import { SentMessages } from './SentMessages';
import { UnsentMessage } from './UnsentMessage';

const PAGE_LENGTH = 30;

interface Props {
  repair: Repair;
  side: Role;
  now: Date;
  /** Called when a message is written or arrives while the thread is open. */
  onNewMessage?: () => void;
}

export function Thread({ repair, side, now, onNewMessage }: Props) {
  const { t } = useTranslation();
  const thread = useThread(repair);
  const unsent = useQueuedMessages(repair.id);
  const [countAtOpening] = useState(repair.messageCount);
  const [hidden, setHidden] = useState(countAtOpening - PAGE_LENGTH);
  const messages = thread.data?.filter(({ position }) => position > hidden) ?? [];

  // A question is left out, since it is answered at the top of the screen.
  const newCount =
    unsent.length +
    messages.filter(({ kind, position }) => kind === 'text' && position > countAtOpening).length;
  const announced = useRef(newCount);
  useEffect(() => {
    if (newCount > announced.current) onNewMessage?.();
    announced.current = newCount;
  }, [newCount, onNewMessage]);

  const closed = isClosed(repair.status);
  if (closed && repair.messageCount + unsent.length === 0) return null;
  return (
    <Section title={t('thread.title')}>
      {!thread.data && <LoadState source={thread} cards={1} />}
      {thread.data && hidden > 0 && (
        <Button
          look="plain"
          leadingIcon="chevron-up"
          label={t('thread.earlier')}
          onPress={() => setHidden(hidden - PAGE_LENGTH)}
        />
      )}
      {thread.data?.length === 0 && unsent.length === 0 ? (
        <Notice tone="grey" icon="chatbubbles-outline" text={t(`thread.empty.${side}`)} />
      ) : (
        <View role="list" aria-label={t('thread.title')} className="gap-1">
          <SentMessages
            messages={messages}
            side={side}
            now={now}
            recordZone={closed ? repair.shop.timezone : undefined}
          />
          {unsent.map((queued) => (
            <UnsentMessage key={queued.id} repair={repair} queued={queued} />
          ))}
        </View>
      )}
    </Section>
  );
}
