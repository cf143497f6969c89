import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Wordmark } from '@/components/ui/Wordmark';

interface Props {
  onRestart: () => unknown;
  /** Another way out. */
  children?: ReactNode;
}

/** Needs none of the app's providers, since one of them may be what failed. */
export function CrashScreen({ onRestart, children }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView
      role="main"
      className="flex-1 bg-page"
      contentContainerClassName="grow items-center justify-center pt-16"
    >
      <Wordmark />
      <View role="alert" className="w-full">
        <EmptyState
          icon="construct-outline"
          tone="amber"
          title={t('crash.title')}
          text={t('crash.text')}
        >
          <Button label={t('crash.restart')} icon="arrow-forward" onPress={onRestart} />
          {children}
        </EmptyState>
      </View>
    </ScrollView>
  );
}
