import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EndedSessionNotice } from '@/components/account/EndedSessionNotice';
import { PrivacyLink } from '@/components/account/PrivacyLink';
import { SLIDES, WelcomeSlide } from '@/components/account/WelcomeSlide';
import { Button } from '@/components/ui/Button';
import { Tappable } from '@/components/ui/Tappable';
import { Wordmark } from '@/components/ui/Wordmark';
import { useSigningInToDelete } from '@/hooks/account/useDeletion';
import type { ScreenProps } from '@/navigation/routes';

const WIDEST = 440;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const width = Math.min(WIDEST, useWindowDimensions().width);
  const pager = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);
  const [, setSigningInToDelete] = useSigningInToDelete();
  const signIn = () => {
    setSigningInToDelete(false);
    navigation.navigate('Email');
  };

  return (
    <SafeAreaView role="main" className="flex-1 items-center justify-center bg-card">
      <View className="max-h-[860px] flex-1" style={{ width }}>
        <ScrollView showsVerticalScrollIndicator={false}>
          <View className="items-center py-7">
            <Wordmark />
          </View>
          <EndedSessionNotice />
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
        </ScrollView>
        <View className="px-6 pb-1 pt-2">
          <Button label={t('welcome.start')} icon="arrow-forward" onPress={signIn} />
          <Button look="plain" className="mt-1.5" label={t('welcome.returning')} onPress={signIn} />
          <PrivacyLink />
        </View>
      </View>
    </SafeAreaView>
  );
}
