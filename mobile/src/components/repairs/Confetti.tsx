import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from '@/platform/motion';
import { usePalette } from '@/theme/usePalette';

const PIECES = 70;
const COLORS = ['brand', 'emerald-dot', 'amber-dot', 'violet-dot', 'rose-dot'] as const;

/** One burst over the whole screen, which takes no touches. */
export function Confetti() {
  const { width } = useWindowDimensions();
  const palette = usePalette();
  const colors = useMemo(() => COLORS.map((name) => palette[name]), [palette]);
  const [over, setOver] = useState(useReducedMotion());
  if (over) return null;
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.sky]}>
      <ConfettiCannon
        fadeOut
        count={PIECES}
        colors={colors}
        origin={{ x: width / 2, y: -20 }}
        fallSpeed={2200}
        onAnimationEnd={() => setOver(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ sky: { overflow: 'hidden', pointerEvents: 'none' } });
