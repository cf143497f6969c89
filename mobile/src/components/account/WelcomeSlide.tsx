import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, LinearGradient as SvgGradient, Stop } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';
import { SHADOWS, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { KeptRecord, LaptopInProgress, MendedPhone } from './WelcomeDrawings';

export const SLIDES = [
  { name: 'find', Drawing: MendedPhone, icons: ['location', 'time-outline'] },
  { name: 'follow', Drawing: LaptopInProgress, icons: ['build', 'checkmark'] },
  { name: 'keep', Drawing: KeptRecord, icons: ['lock-closed', 'shield-checkmark-outline'] },
] as const;

const REST_OF_SCREEN = 460;

interface CalloutProps {
  icon: IconName;
  tone: Tone;
  label: string;
  className: string;
}

function Callout({ icon, tone, label, className }: CalloutProps) {
  return (
    <View
      className={`absolute flex-row items-center gap-2 rounded-control bg-card p-2 pr-3 ${className}`}
      style={SHADOWS.raised}
    >
      <View
        className={`h-[28px] w-[28px] items-center justify-center rounded-full bg-${tone}-fill`}
      >
        <Icon name={icon} size={15} color={`${tone}-text`} />
      </View>
      <Text variant="meta" weight="bold" color="ink">
        {label}
      </Text>
    </View>
  );
}

export function WelcomeSlide({ slide, width }: { slide: (typeof SLIDES)[number]; width: number }) {
  const { name, Drawing, icons } = slide;
  const { t } = useTranslation();
  const palette = usePalette();
  const height = Math.min(330, Math.max(180, useWindowDimensions().height - REST_OF_SCREEN));
  return (
    <View className="gap-3 px-1" style={{ width }}>
      <View aria-hidden className="mb-2 overflow-hidden rounded-sheet" style={{ height }}>
        <LinearGradient
          colors={[palette['blue-line'], palette['violet-line']]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View className="flex-1">
          <Svg width="100%" height="100%" viewBox="0 0 340 330">
            <Defs>
              <SvgGradient id={name} x1="0" y1="0" x2="1" y2="1">
                <Stop offset="0" stopColor="#60a5fa" />
                <Stop offset="1" stopColor="#4f46e5" />
              </SvgGradient>
            </Defs>
            <Circle cx={170} cy={168} r={124} fill={palette.card} fillOpacity={0.4} />
            <Circle cx={170} cy={168} r={86} fill={palette.card} fillOpacity={0.5} />
            <Ellipse
              cx={170}
              cy={288}
              rx={72}
              ry={8}
              fill={palette['violet-dot']}
              fillOpacity={0.16}
            />
            <Drawing glass={`url(#${name})`} />
          </Svg>
        </View>
        <Callout
          icon={icons[0]}
          tone="blue"
          label={t(`welcome.${name}.first`)}
          className="left-3.5 top-[9%]"
        />
        <Callout
          icon={icons[1]}
          tone="emerald"
          label={t(`welcome.${name}.second`)}
          className="bottom-[8%] right-3"
        />
      </View>
      <Text variant={width < 348 ? 'title' : 'display'} headingLevel={2} className="text-center">
        {t(`welcome.${name}.title`)}
      </Text>
      <Text variant="lead" color="muted" className="text-center">
        {t(`welcome.${name}.text`)}
      </Text>
    </View>
  );
}
