import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HERO_GRADIENT, SHADOWS } from '@/theme/palette';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Figure {
  value: string;
  label: string;
  starred?: boolean;
  /** Leads to what the figure counts. */
  onPress?: () => void;
}

function HeroFigure({ value, label, starred, onPress }: Figure) {
  const content = (
    <>
      <View className="flex-row items-center gap-1">
        {starred && <Icon name="star" size={18} color="amber-dot" growth="full" />}
        <Text variant="heading" color="white" className="shrink">
          {value}
        </Text>
        {onPress && <Icon name="chevron-forward" size={14} color="frost" />}
      </View>
      <Text variant="meta" color="frost">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable
      aria-label={`${value} ${label}`}
      onPress={onPress}
      className="min-h-[44px] max-w-full grow"
    >
      {content}
    </Tappable>
  ) : (
    <View accessible className="max-w-full grow">
      {content}
    </View>
  );
}

export function Hero({ children, figures = [] }: { children?: ReactNode; figures?: Figure[] }) {
  return (
    <View className="rounded-hero" style={SHADOWS.glow}>
      <View className="gap-3.5 overflow-hidden rounded-hero bg-brand p-[18px]">
        <LinearGradient
          colors={HERO_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View className="absolute -right-[75px] -top-[90px] h-[180px] w-[180px] rounded-full bg-hero-sheen" />
        {children}
        {children !== undefined && figures.length > 0 && <View className="h-px bg-hero-light" />}
        {figures.length > 0 && (
          <View className="flex-row flex-wrap gap-x-3 gap-y-2">
            {figures.map((figure) => (
              <HeroFigure key={figure.label} {...figure} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

export function HeroPill({ label }: { label: string }) {
  return (
    <View className="max-w-full self-start rounded-card bg-hero-shade px-2.5 py-1">
      <Text variant="caption" weight="bold" color="white">
        {label}
      </Text>
    </View>
  );
}
