import { bookingSchema, countCharacters, LIMITS, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookingGate } from '@/components/booking/BookingGate';
import { BookingStep } from '@/components/booking/BookingStep';
import { FaultChips } from '@/components/booking/FaultChips';
import { LinkNotice } from '@/components/booking/LinkNotice';
import { SlotPicker } from '@/components/booking/SlotPicker';
import { PhotoTray } from '@/components/repairs/photos/PhotoTray';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { usePreparingPhotos } from '@/hooks/repairs/usePhotoPicker';
import { useNow } from '@/hooks/useNow';
import { formatSlot, stillOffered } from '@/lib/shopTime';

function IssueStep({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { draft, update, params } = useBookingDraft();
  const preparingPhotos = usePreparingPhotos();
  const issue = draft.issue ?? '';
  const problem = bookingSchema.shape.issue.safeParse(issue).error?.issues[0]?.message;
  const preferredSlot = stillOffered(draft.preferredSlot, shop, now);

  const next = () => {
    update({ preferredSlot });
    navigation.navigate('BookReview', params);
  };

  return (
    <BookingStep
      name="issue"
      action={{ busy: preparingPhotos, onPress: next }}
      obstacle={problem && t('booking.issue.needed')}
    >
      <LinkNotice />
      <View className="gap-1">
        <Field
          multiline
          label={t('booking.issue.label')}
          aside={t('common.counter', { used: countCharacters(issue), limit: LIMITS.issueChars })}
          placeholder={t('booking.issue.example')}
          problem={issue === '' ? undefined : problem}
          value={issue}
          onChangeText={(text) => update({ issue: text })}
        />
        <FaultChips shop={shop} />
      </View>
      <PhotoTray
        place={{ form: 'booking' }}
        paths={draft.photoPaths ?? []}
        onChange={(photoPaths) => update({ photoPaths })}
      />
      {draft.preferredSlot && !preferredSlot ? (
        <Notice
          role="status"
          tone="amber"
          icon="time-outline"
          text={t('booking.issue.slotGone', {
            slot: formatSlot(draft.preferredSlot, shop.timezone),
          })}
        />
      ) : null}
      <SlotPicker
        allowsAnyTime
        label={t('booking.issue.slot')}
        schedule={shop}
        now={now}
        value={preferredSlot}
        onChange={(slot) => update({ preferredSlot: slot })}
      />
    </BookingStep>
  );
}

export function BookIssueScreen() {
  return <BookingGate step={IssueStep} />;
}
