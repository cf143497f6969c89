import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Question } from '@/components/ui/Question';

const STEPS = ['device', 'issue', 'review'] as const;

interface Props {
  name: (typeof STEPS)[number];
  /** The button at its foot, which says "Next" unless told otherwise. */
  action: Omit<ComponentProps<typeof Button>, 'label'> & { label?: string };
  error?: Error | null;
  children: ReactNode;
}

export function BookingStep({ name, action, error, children }: Props) {
  const { t } = useTranslation();
  const button = <Button label={t('common.next')} icon="arrow-forward" {...action} />;
  return (
    <Screen title={t('booking.title')} error={error} footer={button}>
      <Question
        title={t(`booking.${name}.question`)}
        progress={{ step: STEPS.indexOf(name) + 1, total: STEPS.length }}
      />
      {children}
    </Screen>
  );
}
