import { useSession } from '@context/SessionContext';
import { chooseLanguage } from '@mendlane/domain';
import { useEffect, useEffectEvent } from 'react';
import * as z from 'zod';
import { useStore } from 'zustand';
import { useIsOffline } from '@/hooks/useConnection';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { languageStore } from '@/lib/language';
import { useChangeUser } from './useAccount';

const toldSchema = z.string().nullable();

/**
 * Tells the account each change of language once, so that two devices never take turns at it.
 * Merely signing in on a device in another language leaves the account's as it is.
 */
export function useAccountLanguage(): void {
  const { user } = useSession();
  const { wanted, choice, ready } = useStore(languageStore);
  const [told, setTold, loaded] = useStoredSetting('toldLanguage', toldSchema, null);
  const change = useChangeUser();
  const isOffline = useIsOffline();

  const tell = useEffectEvent(() => {
    if (!user || told === wanted) return;
    const decides = told !== null || choice !== null || !user.locale;
    if (decides && chooseLanguage([user.locale]) !== wanted) {
      change.mutate({ locale: wanted }, { onSuccess: () => setTold(wanted) });
    } else {
      setTold(wanted);
    }
  });
  const account = ready && loaded && !isOffline && user?.id;
  useEffect(() => {
    if (account) tell();
  }, [account, wanted, told]);
}
