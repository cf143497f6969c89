import { useEffect, useState } from 'react';
import * as z from 'zod';
import { useStoredSetting } from '@/hooks/useStoredSetting';

const bookingIdSchema = z.string().optional();

/** The booking last submitted here, until its repair has been opened. */
export const useFreshBooking = () => useStoredSetting('fresh-booking', bookingIdSchema, undefined);

/** True for as long as a repair stays on screen the first time after it was booked. */
export function useCelebration(repairId: string): boolean {
  const [freshId, setFreshId] = useFreshBooking();
  const [celebrating] = useState(freshId === repairId);
  useEffect(() => {
    if (freshId === repairId) setFreshId(undefined);
  }, [freshId, repairId, setFreshId]);
  return celebrating;
}
