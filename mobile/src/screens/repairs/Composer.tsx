import { newMessageSchema, type Role } from '@mendlane/domain';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import * as z from 'zod';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { useSendMessage } from '@/hooks/useThread';
import { newId } from '@/platform/ids';
import { usePalette } from '@/theme/usePalette';

const draftSchema = z.object({ id: z.string(), body: z.string() }).optional();

interface Props {
  repairId: string;
  side: Role;
  onSent: () => void;
  ref?: Ref<TextInput>;
}

export function Composer({ repairId, side, onSent, ref }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const send = useSendMessage(repairId);
  const [draft, setDraft] = useStoredSetting(`message-draft.${repairId}`, draftSchema, undefined);
  const { data: message, error } = newMessageSchema.safeParse(draft);

  const onSuccess = () => {
    setDraft(undefined);
    onSent();
  };

  return (
    <>
      <FailureNotice error={send.error} />
      {draft?.body.trim() ? <FieldProblem problem={error?.issues[0]?.message} /> : null}
      <View className="flex-row items-end gap-2.5">
        <TextInput
          ref={ref}
          multiline
          aria-label={t(`thread.compose.${side}`)}
          placeholder={t(`thread.compose.${side}`)}
          placeholderTextColor={palette.muted}
          readOnly={send.isPending}
          value={draft?.body ?? ''}
          onChangeText={(body) => setDraft({ id: newId(), body })}
          className="max-h-32 min-h-[44px] flex-1 rounded-[22px] border border-outline bg-page px-4 py-[11px] font-regular text-[1rem] text-ink web:[field-sizing:content]"
          {...(Platform.OS === 'web' && { rows: 1 })}
        />
        <IconButton
          look="primary"
          icon="arrow-up"
          label={t('thread.send')}
          disabled={!message || send.isPending}
          onPress={() => message && send.mutate(message, { onSuccess })}
        />
      </View>
    </>
  );
}
