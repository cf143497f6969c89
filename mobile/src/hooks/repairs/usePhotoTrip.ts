import { useServices } from '@context/ServicesContext';
import { HOUR_MS } from '@mendlane/domain';
import type { InitialState } from '@react-navigation/native';
import { useState } from 'react';
import * as z from 'zod';
import { navigationRef } from '@/navigation/frontScreen';
import { pickerMayEndApp } from '@/platform/pickerMayEndApp';

const KEY = 'photo-trip';

const placeSchema = z.object({
  form: z.enum([
    'booking',
    'message',
    'checkIn',
    'intake',
    'walkIn',
    'addedRepair',
    'logo',
    'shop',
  ]),
  /** Of the repair or device, where there is such a form for each. */
  id: z.string().optional(),
});
export type PhotoPlace = z.infer<typeof placeSchema>;

const tripSchema = z.object({
  place: placeSchema,
  screens: z.custom<InitialState>().optional(),
  until: z.number(),
});
type Trip = z.infer<typeof tripSchema>;

/**
 * Where someone was when they left for the camera or the picker. It is stored only while they are
 * away, so finding it at a start means that the app was ended meanwhile.
 */
export function usePhotoTrip() {
  const { settings } = useServices();
  // A full disk must not keep the camera shut.
  const store = (trip?: Trip) => settings.set(KEY, trip).catch(() => undefined);

  function read(): Trip | undefined {
    const trip = tripSchema.safeParse(settings.store.getState().values[KEY]).data;
    return trip && Date.now() < trip.until ? trip : undefined;
  }

  async function during<Picked>(place: PhotoPlace, pick: () => Promise<Picked>): Promise<Picked> {
    if (!pickerMayEndApp) return pick();
    await store({ place, screens: navigationRef.getRootState(), until: Date.now() + HOUR_MS });
    return pick().finally(() => void store());
  }

  /** The screens reopen once, even if their form turns out to have gone. */
  function spendScreens() {
    const trip = read();
    if (trip?.screens) void store({ ...trip, screens: undefined });
  }

  return { read, during, spendScreens, end: () => void store() };
}

/** The form that a photo is waiting for, as it stood when this component was mounted. */
export function useInterruptedPlace(): PhotoPlace | undefined {
  const [trip] = useState(usePhotoTrip().read);
  return trip?.place;
}

export function useWasInterrupted({ form, id }: PhotoPlace): boolean {
  const place = useInterruptedPlace();
  return place?.form === form && place.id === id;
}
