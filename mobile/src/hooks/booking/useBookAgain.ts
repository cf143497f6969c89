import type { RecordLink, Repair } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { draftFromRecord } from '@/lib/booking/bookingDraft';
import { useStoredBookingDraft } from './useBookingDraft';

/** Opens a booking that is prefilled from a record and linked to it. */
export function useBookAgain(): (record: Repair, reason: RecordLink['reason']) => void {
  const navigation = useNavigation();
  const { draft, replace } = useStoredBookingDraft('record');
  return (record, reason) => {
    replace(draftFromRecord(record, reason, draft));
    navigation.navigate('BookDevice', { shopId: record.shopId, from: 'record' });
  };
}
