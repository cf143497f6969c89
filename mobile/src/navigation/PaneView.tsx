import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Landmark } from '@/components/ui/Landmark';
import { PaneContext, type PanePlace } from '@/hooks/usePane';
import { BackSwipe } from '@/platform/BackSwipe';
import { canShowMap } from '@/platform/canShowMap';
import { usePaneWidths } from '@/theme/useWideScreen';
import { LISTS_OF } from './panes';

interface Props {
  /** Of its first screen. */
  name: string;
  place: PanePlace | null;
  shown: boolean;
  besideMap: boolean;
  onSwipeBack?: () => void;
  children: ReactNode;
}

// `display: none` would drop a tablet's native views, and with them how far a list was scrolled.
const HIDDEN = Platform.select<ViewStyle>({
  web: { display: 'none' },
  // It is covered, until a swipe draws the pane in front aside.
  ios: { pointerEvents: 'none' },
  default: { opacity: 0, pointerEvents: 'none' },
});

/** Every pane fills the window, but for an item, which leaves the list under it in view. */
export function PaneView({ name, place, shown, besideMap, onSwipeBack, children }: Props) {
  const { list, fitsThree } = usePaneWidths();
  const isItem = place?.kind === 'item';
  const width = besideMap && canShowMap && fitsThree ? list : undefined;

  const findList = useEffectEvent(() => isItem && place.lieBeside(LISTS_OF[name] ?? []));
  useEffect(() => {
    if (isItem && shown) findList();
  }, [isItem, shown]);

  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[styles.pane, isItem && { start: list, width }, !shown && HIDDEN]}
    >
      <BackSwipe onBack={onSwipeBack}>
        <Landmark role={isItem && shown ? 'main' : undefined}>
          <PaneContext value={place}>{children}</PaneContext>
        </Landmark>
      </BackSwipe>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0 },
});
