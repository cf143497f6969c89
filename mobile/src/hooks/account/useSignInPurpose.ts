import { useStoredSetting } from '@/hooks/useStoredSetting';
import { purposeSchema, SIGN_IN_PURPOSE } from '@/offline/signInPurpose';

/** What the sign-in under way is for. It is dropped when the visitor goes back to browsing. */
export const useSignInPurpose = () => useStoredSetting(SIGN_IN_PURPOSE, purposeSchema, null);
