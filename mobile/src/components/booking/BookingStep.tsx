import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Question } from '@/components/ui/Question';

const STEPS = ['device', 'issue', 'review'] as const;

interface Props {
  name: (typeof STEPS)[number];
  footer: ReactNode;
  children: ReactNode;
}

export function BookingStep({ name, footer, children }: Props) {
  const { t } = useTranslation();
  return (
    <Screen title={t('booking.title')} footer={footer}>
      <Question
        title={t(`booking.${name}.question`)}
        progress={{ step: STEPS.indexOf(name) + 1, total: STEPS.length }}
      />
      {children}
    </Screen>
  );
}
