import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import type { QueuedMessage } from '@/hooks/useOutbox';
import { describeFailure } from '@/lib/problems';
import { MessageBubble } from './MessageBubble';
import { MessageCaption } from './MessageCaption';

interface Props {
  queued: QueuedMessage;
  /** Left out where nothing more can be written. */
  onEdit?: () => unknown;
  onDiscard: () => unknown;
}

export function UnsentMessage({ queued: { message, reason }, onEdit, onDiscard }: Props) {
  const { t } = useTranslation();
  const [discarding, setDiscarding] = useState(false);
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
              <Button
                look="caution"
                label={t('thread.discard')}
                onPress={() => setDiscarding(true)}
              />
              {onEdit && <Button look="secondary" label={t('thread.edit')} onPress={onEdit} />}
            </ButtonRow>
          </Notice>
        </View>
      ) : (
        <MessageCaption mark="pending" />
      )}
      {discarding && (
        <ConfirmSheet
          destructive
          title={t('thread.discardQuestion')}
          subtitle={t('thread.discardHelp')}
          keepLabel={t('thread.keep')}
          confirmLabel={t('thread.discard')}
          onConfirm={onDiscard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </MessageBubble>
  );
}
