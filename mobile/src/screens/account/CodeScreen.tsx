import { SIGN_IN } from '@mendlane/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeCells } from '@/components/account/CodeCells';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { IconTile } from '@/components/ui/IconTile';
import { Question } from '@/components/ui/Question';
import { useVerifyCode } from '@/hooks/useAccount';
import { useCountdown } from '@/hooks/useCountdown';
import { useSignInCode } from '@/hooks/useSignInCode';
import { refusalOf } from '@/lib/problems';
import { toastSuccess } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/routes';
import { haptics } from '@/platform/haptics';

export function CodeScreen({ navigation }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { sent, loaded, ...resend } = useSignInCode();
  const verify = useVerifyCode();
  const timeToResend = useCountdown(sent?.resendAt ?? 0);
  const [digits, setDigits] = useState('');

  useEffect(() => {
    if (loaded && !sent) navigation.replace('Email');
  }, [loaded, sent, navigation]);
  if (!sent) return null;

  const { email } = sent;
  const onError = (error: Error) => {
    haptics.failure();
    if (refusalOf(error)?.code === 'wrong_code') setDigits('');
  };
  const check = (code: string) => verify.mutate({ email, code }, { onError });
  const type = (typed: string) => {
    setDigits(typed);
    if (typed.length === SIGN_IN.codeDigits && !verify.isPending) check(typed);
  };
  const sendAgain = () => {
    verify.reset();
    resend.send(email, () => toastSuccess(t('signIn.resent')));
  };

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <Button
          label={t('signIn.verify')}
          icon="arrow-forward"
          busy={verify.isPending}
          disabled={digits.length < SIGN_IN.codeDigits}
          onPress={() => check(digits)}
        />
      }
    >
      <IconTile icon="mail-unread-outline" />
      <Question
        title={t('signIn.codeQuestion')}
        text={t('signIn.codeHelp', { email, minutes: SIGN_IN.codeMinutes })}
      />
      <CodeCells value={digits} onChange={type} invalid={verify.isError && digits === ''} />
      <FailureNotice error={verify.error ?? resend.error} />
      <Button
        look="plain"
        label={timeToResend ? t('signIn.resendIn', { time: timeToResend }) : t('signIn.resend')}
        disabled={timeToResend !== null}
        busy={resend.sending}
        onPress={sendAgain}
      />
    </Screen>
  );
}
