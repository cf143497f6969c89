import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { Question } from '@/components/ui/Question';

const STEPS = ['device', 'issue', 'review'] as const;

interface Props {
  name: (typeof STEPS)[number];
  /** The button at its foot, which says "Next" unless told otherwise. */
  action: Omit<ComponentProps<typeof Button>, 'label'> & { label?: string };
  /** Why the button is off, since the cause may be scrolled out of sight. */
  obstacle?: string;
  error?: Error | null;
  children: ReactNode;
}

export function BookingStep({ name, action, obstacle, error, children }: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      {obstacle ? <IconLine icon="pause-circle-outline" text={obstacle} /> : null}
      <Button
        label={t('common.next')}
        icon="arrow-forward"
        disabled={Boolean(obstacle)}
        {...action}
      />
    </>
  );
  return (
    <Screen title={t('booking.title')} error={error} footer={footer}>
      <Question
        title={t(`booking.${name}.question`)}
        progress={{ step: STEPS.indexOf(name) + 1, total: STEPS.length }}
      />
      {children}
    </Screen>
  );
}
