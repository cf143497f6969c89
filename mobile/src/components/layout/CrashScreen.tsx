import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { BlockingScreen } from './BlockingScreen';

interface Props {
  onRestart: () => unknown;
  /** Another way out. */
  children?: ReactNode;
}

export function CrashScreen({ onRestart, children }: Props) {
  const { t } = useTranslation();
  return (
    <BlockingScreen
      icon="construct-outline"
      tone="amber"
      title={t('crash.title')}
      text={t('crash.text')}
    >
      <Button label={t('crash.restart')} icon="arrow-forward" onPress={onRestart} />
      {children}
    </BlockingScreen>
  );
}
