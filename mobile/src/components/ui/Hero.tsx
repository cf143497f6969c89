import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HERO_GRADIENT, SHADOWS } from '@/theme/palette';
import { Text } from './Text';

export interface Figure {
  value: string;
  label: string;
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
          <View className="flex-row flex-wrap gap-x-4 gap-y-2">
            {figures.map(({ value, label }) => (
              <View key={label} accessible className="max-w-full grow">
                <Text variant="heading" color="white">
                  {value}
                </Text>
                <Text variant="meta" color="frost">
                  {label}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

export function HeroPill({ label }: { label: string }) {
  return (
    <View className="max-w-full self-start rounded-full bg-hero-shade px-2.5 py-1">
      <Text variant="caption" weight="bold" color="white">
        {label}
      </Text>
    </View>
  );
}
