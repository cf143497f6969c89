import { useSession } from '@context/SessionContext';
import { HOUR_MS } from '@mendlane/domain';
import { clearInitialURL, useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking } from 'react-native';
import * as z from 'zod';
import { useEndedSession } from '@/hooks/account/useAccount';
import { useSignInAttempt } from '@/hooks/account/useSignInCode';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';
import { useSubmittedDraft } from '@/hooks/booking/useSubmittedDraft';
import { usePhotoTrip } from '@/hooks/repairs/usePhotoTrip';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import type { Audience } from './audience';
import { navigationRef } from './frontScreen';
import { DELETION_PATH, firstScreenOf, pathOf, screenForPath, stateForPath } from './linking';
import { isSignInStep, routesBeneath, signInStack } from './signInStack';

const waitingSchema = z
  .object({ path: z.string(), until: z.number(), onlyFor: z.string().optional() })
  .nullable();

const SIGNING_IN: Audience[] = ['signedOut', 'newcomer', 'cannotBook'];

const opensForAnAccount = (path?: string): path is string =>
  Boolean(stateForPath(path, 'customer') ?? stateForPath(path, 'staff'));

const isSignInOpen = () =>
  navigationRef.getRootState()?.routes.some(({ name }) => isSignInStep(name));

/**
 * Where each audience's navigator opens. A link or a booking waits through sign-in, also if the app
 * is closed meanwhile, and is followed once.
 */
export function useEntry(audience: Audience) {
  const { user } = useSession();
  const [launchPath, setLaunchPath] = useState(pathOf(useLinkingURL()));
  const [waiting, setWaiting, loaded] = useStoredSetting('waiting-link', waitingSchema, null);
  const [purpose, setPurpose] = useSignInPurpose();
  const [, setSubmittedDraft] = useSubmittedDraft();
  const { sent, hasGoodCode } = useSignInAttempt();
  const photoTrip = usePhotoTrip();
  const signingIn = SIGNING_IN.includes(audience);

  const mustWait = (path?: string): path is string =>
    signingIn && !stateForPath(path, audience) && opensForAnAccount(path);

  function keepForLater(path: string, onlyFor?: string) {
    setWaiting({ path, until: Date.now() + HOUR_MS, onlyFor });
    const toClaim = screenForPath(path, 'customer') === 'Claim';
    if (!onlyFor && !purpose) setPurpose({ kind: 'link', toClaim });
  }

  const onLink = useEffectEvent((path?: string) => {
    if (!mustWait(path)) return;
    keepForLater(path);
    if (!user && navigationRef.isReady() && !isSignInOpen()) navigationRef.navigate('Email');
  });
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => onLink(pathOf(url)));
    return () => subscription.remove();
  }, []);

  // A link can open on a session that turns out to have ended. It then waits for that account alone.
  const linkedPath = useRef<string>(undefined);
  const endedFor = useEndedSession()?.email;
  const returning = endedFor === sent?.email ? endedFor : undefined;
  const onReturn = useEffectEvent((email: string) => {
    if (opensForAnAccount(linkedPath.current)) keepForLater(linkedPath.current, email);
  });
  useEffect(() => {
    if (returning) onReturn(returning);
  }, [returning]);

  function visitorsState() {
    const linked = screenForPath(launchPath, audience);
    if (isSignInStep(linked)) return signInStack(linked, purpose);
    if (linked) return stateForPath(launchPath, audience);
    if (hasGoodCode()) return signInStack('Code', purpose);
    if (purpose?.kind === 'booking' || mustWait(launchPath)) return signInStack('Email', purpose);
    // A shop's link never needed the session.
    const atShop = endedFor && screenForPath(linkedPath.current, audience) === 'ShopDetail';
    return atShop ? stateForPath(linkedPath.current, audience) : undefined;
  }

  function accountsState() {
    if (audience === 'customer' && purpose?.kind === 'booking') {
      return { routes: routesBeneath(purpose) };
    }
    const isDue =
      waiting &&
      Date.now() < waiting.until &&
      (!waiting.onlyFor || waiting.onlyFor === user?.email);
    const paths = [
      purpose?.kind === 'deletion' ? DELETION_PATH : undefined,
      launchPath,
      isDue ? waiting.path : undefined,
    ];
    return paths.map((path) => stateForPath(path, audience)).find(Boolean);
  }

  // The camera comes first, since Android starts an app that it ended with its first link again.
  const initialState = () =>
    photoTrip.read()?.screens ??
    (audience === 'signedOut' ? visitorsState() : accountsState()) ??
    firstScreenOf(audience);

  /** For when the navigator has opened, or has crashed and must not open there again. */
  function spendLinks() {
    if (user && purpose && (!signingIn || purpose.kind === 'deletion')) {
      if (purpose.kind === 'booking') setSubmittedDraft(purpose.draft.id ?? null);
      setPurpose(null);
    }
    if (user && waiting && (!signingIn || stateForPath(waiting.path, audience))) setWaiting(null);
    if (mustWait(launchPath)) keepForLater(launchPath);
    photoTrip.spendScreens();
    setLaunchPath(undefined);
    clearInitialURL();
  }

  function noteScreen() {
    if (user) linkedPath.current = navigationRef.getCurrentRoute()?.path;
    else if (purpose && !isSignInOpen()) setPurpose(null);
  }

  return { loaded, initialState, spendLinks, noteScreen };
}
