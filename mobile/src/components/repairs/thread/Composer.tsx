import { LIMITS, type Role } from '@mendlane/domain';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { AttachButton } from '@/components/repairs/photos/AttachButton';
import { Photos } from '@/components/repairs/photos/Photos';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { useMessageDraft } from '@/hooks/repairs/useMessageDraft';
import { draftPhotos, withPhotos } from '@/lib/repairs/messageDraft';
import { isSendKey } from '@/platform/sendKey';
import { GROWTH } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import { useWideScreen } from '@/theme/useWideScreen';

interface Props {
  repairId: string;
  side: Role;
  ref?: Ref<TextInput>;
  onOpenReplies?: () => void;
}

export function Composer({ repairId, side, ref, onOpenReplies }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const wide = useWideScreen();
  const { draft, change, addPhoto, problem, failure, canSend, send } = useMessageDraft(repairId);
  const photos = draftPhotos(draft);

  return (
    <>
      <FailureNotice error={failure} />
      {problem ? <FieldProblem problem={problem} /> : null}
      <Photos
        paths={photos}
        onRemove={(removed) => change(withPhotos(photos.filter((path) => path !== removed)))}
      />
      <View className="flex-row items-end gap-2">
        <AttachButton
          repairId={repairId}
          full={photos.length >= LIMITS.photos}
          onPicked={addPhoto}
        />
        {onOpenReplies && (wide || draft.body === '') && (
          <IconButton
            icon="flash-outline"
            label={t('savedReplies.title')}
            onPress={onOpenReplies}
          />
        )}
        <TextInput
          ref={ref}
          multiline
          aria-label={t(`thread.compose.${side}`)}
          placeholder={t(
            side === 'staff' && !wide ? 'savedReplies.besideButton' : `thread.compose.${side}`,
          )}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={GROWTH.full}
          value={draft.body}
          onChangeText={(body) => change({ body })}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            send();
          }}
          className="max-h-32 min-h-[44px] min-w-0 flex-1 rounded-[22px] border border-outline bg-page px-[14px] py-[11px] font-regular text-[1rem] text-ink web:outline-none web:focus:border-brand web:[field-sizing:content]"
          {...(Platform.OS === 'web' && { rows: 1 })}
        />
        <IconButton
          look="primary"
          icon="arrow-up"
          label={t('thread.send')}
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </>
  );
}
