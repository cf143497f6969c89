import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import type { ClaimObstacle } from '@/hooks/records/useClaimObstacle';
import { useShopContact } from '@/hooks/records/useShopContact';
import { useAbout } from '@/hooks/useAbout';
import { useNoteForm } from '@/hooks/useNoteForm';
import { call, writeTo } from '@/lib/contact';
import { toastThen } from '@/lib/toast';

interface Props {
  record: Repair;
  obstacle: ClaimObstacle;
  /** What was typed for a booking that could not be made. */
  text?: string;
  onClose: () => void;
}

/** A claim that cannot be booked is made as an addendum, which is dated and reaches the shop. */
export function WrittenClaimSheet({ record, obstacle, text, onClose }: Props) {
  const { t } = useTranslation();
  const { phone } = useShopContact(record.id) ?? record.shop;
  const support = useAbout()?.supportEmail;
  const onAdded = toastThen(t('writtenClaim.added'), onClose);
  const { field, sheet } = useNoteForm('addendum', record.id, { text, onAdded, onClose });
  const subject = t('writtenClaim.subject', { reference: record.reference });
  return (
    <ConfirmSheet
      title={t('writtenClaim.title')}
      confirmLabel={t('writtenClaim.confirm')}
      {...sheet}
    >
      <Notice
        tone="amber"
        icon="shield-checkmark-outline"
        title={t(`writtenClaim.because.${obstacle}`)}
        text={t(obstacle === 'closed' ? 'writtenClaim.keptOnly' : 'writtenClaim.sent')}
      />
      <FormField label={t('writtenClaim.field')} hint={t('writtenClaim.hint')} {...field} />
      <View className="-my-2 flex-row flex-wrap gap-x-5">
        {phone ? (
          <TextLink
            icon="call-outline"
            label={t('record.call.customer')}
            onPress={() => call(phone)}
          />
        ) : null}
        {support ? (
          <TextLink
            icon="mail-outline"
            label={t('writtenClaim.support')}
            onPress={() => writeTo(support, subject)}
          />
        ) : null}
      </View>
    </ConfirmSheet>
  );
}
