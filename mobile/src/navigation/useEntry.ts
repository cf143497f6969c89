import { useSession } from '@context/SessionContext';
import { HOUR_MS } from '@mendlane/domain';
import { clearInitialURL, useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking } from 'react-native';
import * as z from 'zod';
import { useEndedSession } from '@/hooks/account/useAccount';
import { useSigningInToDelete } from '@/hooks/account/useDeletion';
import { useSignInAttempt } from '@/hooks/account/useSignInCode';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import type { Audience } from './audience';
import { navigationRef } from './frontScreen';
import { CODE_PATH, DELETION_PATH, firstScreenOf, pathOf, stateForPath } from './linking';

const waitingSchema = z
  .object({ path: z.string(), until: z.number(), onlyFor: z.string().optional() })
  .nullable();

/**
 * Where each audience's navigator opens. A link waits through sign-in, also if the app is closed
 * meanwhile, and is followed once.
 */
export function useEntry(audience: Audience) {
  const { user } = useSession();
  const [launchPath, setLaunchPath] = useState(pathOf(useLinkingURL()));
  const [waiting, setWaiting, loaded] = useStoredSetting('waiting-link', waitingSchema, null);
  const [signingInToDelete, setSigningInToDelete] = useSigningInToDelete();
  const { sent, hasGoodCode } = useSignInAttempt();
  const signingIn = audience === 'signedOut' || audience === 'newcomer';

  function keepForLater(path?: string, onlyFor?: string) {
    if (!path || !signingIn || stateForPath(path, audience)) return;
    if (stateForPath(path, 'customer') ?? stateForPath(path, 'staff')) {
      setWaiting({ path, until: Date.now() + HOUR_MS, onlyFor });
    }
  }

  const onLink = useEffectEvent(keepForLater);
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => onLink(pathOf(url)));
    return () => subscription.remove();
  }, []);

  // A link can open on a session that turns out to have ended. It then waits for that account alone.
  const linkedPath = useRef<string>(undefined);
  const endedFor = useEndedSession()?.email;
  const returning = endedFor === sent?.email ? endedFor : undefined;
  useEffect(() => {
    if (returning) onLink(linkedPath.current, returning);
  }, [returning]);

  function initialState() {
    const isDue =
      waiting &&
      Date.now() < waiting.until &&
      (!waiting.onlyFor || waiting.onlyFor === user?.email);
    const paths = [
      user && signingInToDelete ? DELETION_PATH : undefined,
      launchPath,
      isDue ? waiting.path : undefined,
      hasGoodCode() ? CODE_PATH : undefined,
    ];
    return (
      paths.map((path) => stateForPath(path, audience)).find(Boolean) ?? firstScreenOf(audience)
    );
  }

  /** For when the navigator has opened, or has crashed and must not open there again. */
  function spendLinks() {
    if (user && signingInToDelete) setSigningInToDelete(false);
    if (waiting && (!signingIn || stateForPath(waiting.path, audience))) setWaiting(null);
    keepForLater(launchPath);
    setLaunchPath(undefined);
    clearInitialURL();
  }

  function noteLinkedScreen() {
    if (user) linkedPath.current = navigationRef.getCurrentRoute()?.path;
  }

  return { loaded, initialState, spendLinks, noteLinkedScreen };
}
