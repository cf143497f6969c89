import type { Repair, Role, Update } from '@mendlane/domain';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useIsCovered } from '@/components/ui/Overlay';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { ViewportContext } from '@/components/ui/viewport';
import { useReadMark } from '@/hooks/updates/useReadMark';
import { isInForeground, watchForeground } from '@/platform/foreground';
import { useIsKeyboardShown } from '@/platform/keyboard';
import { useReducedMotion } from '@/platform/motion';
import { SHADOWS } from '@/theme/palette';
import { placeOf, ReadableViews } from './Readable';

const NEAR_END = 80;

/** Most of it shows or, if it is long, it fills half of the room. */
const isInView = ({ top, bottom, room }: Record<'top' | 'bottom' | 'room', number>) =>
  Math.min(bottom, room) - Math.max(top, 0) >= Math.min((bottom - top) * 0.75, room / 2);

function useIsLookedAt(): boolean {
  const inForeground = useSyncExternalStore(watchForeground, isInForeground);
  const covered = useIsCovered();
  return useIsFocused() && inForeground && !covered;
}

interface Props {
  repair: Repair;
  side: Role;
  /** The head, which stands for the events, is always in view. */
  headPinned?: boolean;
}

/** Marks a repair's updates read as they come into view, and points to the first that has not. */
export function UnseenSign({ repair, side, headPinned }: Props) {
  const { t } = useTranslation();
  const viewport = use(ViewportContext);
  const views = use(ReadableViews);
  const animated = !useReducedMotion();
  const lookedAt = useIsLookedAt();
  // A keyboard that goes uncovers content with no scroll or layout.
  const typing = useIsKeyboardShown();
  const { unseen, see } = useReadMark(repair, side);
  const [missed, setMissed] = useState<Update>();
  const [liesAbove, setLiesAbove] = useState(false);
  const knownMessages = useRef(repair.messageCount);

  const show = (update: Update) => void viewport?.reveal(views?.get(placeOf(update)), { animated });

  const look = useEffectEvent(async () => {
    const located = await Promise.all(
      unseen.map(async (update) => {
        const place = await viewport?.locate(views?.get(placeOf(update)));
        return place ? [{ update, ...place }] : [];
      }),
    );
    const places = located.flat();
    if (headPinned) unseen.filter(({ list }) => list === 'events').forEach(see);
    for (const { update } of places.filter(isInView)) see(update);
    const first = places.find((place) => !isInView(place));
    setMissed(first?.update);
    setLiesAbove(first !== undefined && first.top < 0);

    // Someone who is at the thread's end is kept there.
    const arrived = places.filter(
      ({ update }) => update.list === 'messages' && update.position > knownMessages.current,
    );
    const [earliest] = arrived;
    knownMessages.current = arrived.at(-1)?.update.position ?? knownMessages.current;
    if (earliest && earliest.top < earliest.room + NEAR_END) show(earliest.update);
  });
  useEffect(() => {
    if (!lookedAt || unseen.length === 0) return undefined;
    return viewport?.watch(() => void look());
  }, [lookedAt, typing, unseen, viewport]);

  const alike = unseen.filter(({ list }) => list === missed?.list);
  return (
    <View aria-live="polite">
      {missed && alike.some(({ id }) => id === missed.id) && (
        <Tappable
          haptic="select"
          onPress={() => show(missed)}
          className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-ink px-4"
          style={SHADOWS.raised}
        >
          <Icon name={liesAbove ? 'arrow-up' : 'arrow-down'} size={16} color="card" />
          <Text variant="label" color="card" growth="slight">
            {t(`updates.unseen.${missed.list}`, { count: alike.length })}
          </Text>
        </Tappable>
      )}
    </View>
  );
}
