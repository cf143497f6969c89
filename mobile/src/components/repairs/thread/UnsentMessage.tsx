import { isClosed, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { useMessageDraft } from '@/hooks/repairs/useMessageDraft';
import { useOutboxActions, type QueuedMessage } from '@/hooks/useOutbox';
import { describeFailure } from '@/lib/problems';
import { MessageBubble } from './MessageBubble';
import { MessageCaption } from './MessageCaption';

export function UnsentMessage({ repair, queued }: { repair: Repair; queued: QueuedMessage }) {
  const { t } = useTranslation();
  const { takeBack } = useMessageDraft(repair.id);
  const { discard } = useOutboxActions();
  const { id, message, reason } = queued;
  return (
    <MessageBubble own message={message}>
      {reason ? (
        <View className="w-full max-w-sm pb-2">
          <Notice
            role="alert"
            tone="rose"
            {...describeFailure(reason)}
            title={t('thread.marks.refused')}
          >
            <ButtonRow>
              <ConfirmButton
                button={{ label: t('thread.discard') }}
                destructive
                title={t('thread.discardQuestion')}
                subtitle={t('thread.discardHelp')}
                keepLabel={t('thread.keep')}
                confirmLabel={t('thread.discard')}
                onConfirm={() => discard(id)}
              />
              {!isClosed(repair.status) && (
                <Button look="secondary" label={t('common.edit')} onPress={() => takeBack(id)} />
              )}
            </ButtonRow>
          </Notice>
        </View>
      ) : (
        <MessageCaption mark="pending" />
      )}
    </MessageBubble>
  );
}
