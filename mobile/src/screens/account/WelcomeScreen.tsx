import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PrivacyLink } from '@/components/account/PrivacyLink';
import { SLIDES, WelcomeSlide } from '@/components/account/WelcomeSlide';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Tappable } from '@/components/ui/Tappable';
import type { ScreenProps } from '@/navigation/routes';

const WIDEST = 440;
const GUTTERS = 32;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(WIDEST, window.width - GUTTERS));
  const pager = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);

  return (
    <Screen
      title={t('visitor.tour')}
      footer={
        <Button
          label={t('welcome.start')}
          icon="arrow-forward"
          onPress={() => navigation.popToTop()}
        />
      }
    >
      <View
        className="w-full self-center"
        style={{ maxWidth: WIDEST }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setCurrent(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {SLIDES.map((slide) => (
            <WelcomeSlide key={slide.name} slide={slide} width={width} />
          ))}
        </ScrollView>
        <Tappable
          aria-label={t('welcome.slide', { step: current + 1, total: SLIDES.length })}
          onPress={() => pager.current?.scrollTo({ x: ((current + 1) % SLIDES.length) * width })}
          className="h-11 flex-row items-center gap-1.5 self-center px-4"
        >
          {SLIDES.map(({ name }, index) => (
            <View
              key={name}
              className={`h-2 rounded-full ${index === current ? 'w-6 bg-brand' : 'w-2 bg-outline'}`}
            />
          ))}
        </Tappable>
        <PrivacyLink />
      </View>
    </Screen>
  );
}
