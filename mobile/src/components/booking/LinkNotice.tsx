import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FollowsLine } from '@/components/repairs/FollowsLine';
import { IconButton } from '@/components/ui/IconButton';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { linkOf } from '@/lib/booking/bookingDraft';

/** The record that this booking follows from, with a way to drop the link. */
export function LinkNotice() {
  const { t } = useTranslation();
  const { draft, update } = useBookingDraft();
  const link = linkOf(draft);
  if (!link) return null;
  return (
    <View className="flex-row items-center justify-between rounded-card border border-blue-line bg-blue-fill py-0.5 pl-3.5">
      <FollowsLine link={link} />
      <IconButton
        look="plain"
        icon="close"
        label={t('follows.drop')}
        onPress={() => update({ link: undefined })}
      />
    </View>
  );
}
