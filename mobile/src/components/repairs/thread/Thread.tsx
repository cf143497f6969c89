import { isClosed, type Repair, type Role } from '@mendlane/domain';
import { use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadState } from '@/components/layout/LoadState';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ViewportContext } from '@/components/ui/viewport';
import { useThread } from '@/hooks/repairs/useThread';
import { useIsCurrent } from '@/hooks/useConnection';
import { useQueuedMessages } from '@/hooks/useOutbox';
import { SentMessages } from './SentMessages';
import { UnsentMessage } from './UnsentMessage';

const PAGE_LENGTH = 30;

interface Props {
  repair: Repair;
  side: Role;
  now: Date;
}

export function ThreadMessages({ repair, side, now }: Props) {
  const { t } = useTranslation();
  const thread = useThread(repair);
  const unsent = useQueuedMessages(repair.id);
  const isCurrent = useIsCurrent(thread);
  const [hidden, setHidden] = useState(repair.messageCount - PAGE_LENGTH);
  const messages = thread.data?.filter(({ position }) => position > hidden) ?? [];

  // Whoever writes a message is shown it.
  const viewport = use(ViewportContext);
  const unsentBefore = useRef(unsent.length);
  useEffect(() => {
    if (unsent.length > unsentBefore.current) viewport?.scrollToEnd();
    unsentBefore.current = unsent.length;
  }, [unsent.length, viewport]);

  const closed = isClosed(repair.status);
  const unattended = Boolean(repair.awaitingClaim) && !closed && !repair.otherSideGone;
  return (
    <>
      {!thread.data && <LoadState source={thread} cards={1} />}
      {thread.data && hidden > 0 && (
        <Button
          look="plain"
          leadingIcon="chevron-up"
          label={t('thread.earlier')}
          onPress={() => setHidden(hidden - PAGE_LENGTH)}
        />
      )}
      {unattended && <Notice tone="grey" icon="eye-off-outline" text={t('walkIn.thread')} />}
      {!unattended && thread.data?.length === 0 && unsent.length === 0 ? (
        <Notice
          tone="grey"
          icon="chatbubbles-outline"
          text={t(`thread.empty.${isCurrent ? side : 'unconfirmed'}`)}
        />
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
    </>
  );
}

export function Thread(props: Props) {
  const { t } = useTranslation();
  const { id, status, messageCount } = props.repair;
  const unsent = useQueuedMessages(id);
  if (isClosed(status) && messageCount + unsent.length === 0) return null;
  return (
    <Section title={t('thread.title')}>
      <ThreadMessages {...props} />
    </Section>
  );
}
