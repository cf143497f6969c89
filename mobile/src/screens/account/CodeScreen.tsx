import { formatEmail, readProblem, SIGN_IN } from '@mendlane/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInFailure } from '@/components/account/SignInFailure';
import { WaitingBookingNotice } from '@/components/account/WaitingBookingNotice';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { CodeCells } from '@/components/ui/CodeCells';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { useVerifyCode } from '@/hooks/account/useAccount';
import { useCountdown } from '@/hooks/account/useCountdown';
import { useRetryWait } from '@/hooks/account/useRetryWait';
import { useSignInCode } from '@/hooks/account/useSignInCode';
import { isRefusal } from '@/lib/problems';
import { toastSuccess } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/routes';
import { haptics } from '@/platform/haptics';

export function CodeScreen({ navigation }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { sent, loaded, ...resend } = useSignInCode();
  const verify = useVerifyCode();
  const verifying = useRetryWait(verify.error);
  const resending = useRetryWait(resend.error);
  const usualPause = useCountdown(sent?.resendAt ?? 0);
  const timeToResend = resending.timeLeft ?? usualPause;
  const [digits, setDigits] = useState('');

  useEffect(() => {
    if (loaded && !sent) navigation.popTo('Email');
  }, [loaded, sent, navigation]);
  if (!sent) return null;

  const { email, attemptId } = sent;
  const onError = (error: Error) => {
    haptics.failure();
    if (isRefusal(error, 'wrong_code')) setDigits('');
    if (readProblem(error.message)?.code !== 'code_used_up') return;
    resend.noteUsedUp();
    verify.reset();
  };
  const check = (code: string) => verify.mutate({ email, attemptId, code }, { onError });
  const type = (typed: string) => {
    setDigits(typed);
    if (typed.length === SIGN_IN.codeDigits && !verify.isPending && !verifying.timeLeft)
      check(typed);
  };
  const sendAgain = () => {
    if (!verifying.timeLeft) verify.reset();
    setDigits('');
    resend.sendNew(email, () => toastSuccess(t('signIn.resent')));
  };
  const needsNewCode = sent.usedUp && digits === '';
  const resendButton = (
    <Button
      look={needsNewCode ? 'primary' : 'plain'}
      label={timeToResend ? t('signIn.resendIn', { time: timeToResend }) : t('signIn.resend')}
      disabled={timeToResend !== null}
      busy={resend.sending}
      onPress={sendAgain}
    />
  );

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        needsNewCode ? (
          resendButton
        ) : (
          <Button
            label={
              verifying.timeLeft
                ? t('signIn.retryIn', { time: verifying.timeLeft })
                : t('signIn.verify')
            }
            icon="arrow-forward"
            busy={verify.isPending}
            disabled={digits.length < SIGN_IN.codeDigits || verifying.timeLeft !== null}
            onPress={() => check(digits)}
          />
        )
      }
    >
      <IconTile icon="mail-unread-outline" />
      <Question
        title={t('signIn.codeQuestion')}
        text={t('signIn.codeHelp', { email: formatEmail(email), minutes: SIGN_IN.codeMinutes })}
      />
      <CodeCells
        autoFocus
        aria-label={t('signIn.code')}
        autoComplete="one-time-code"
        digits={SIGN_IN.codeDigits}
        value={digits}
        onChange={type}
        invalid={verify.isError && digits === ''}
      />
      {needsNewCode && (
        <Notice
          role="alert"
          tone="rose"
          icon="alert-circle-outline"
          title={t('signIn.usedUp.title')}
          text={t('signIn.usedUp.text', { tries: SIGN_IN.codeTries })}
        />
      )}
      <SignInFailure error={verifying.error} step="verify" />
      <SignInFailure error={resending.error} step="send" />
      <View>
        {!needsNewCode && resendButton}
        <Button
          look="plain"
          label={t('signIn.otherAddress')}
          onPress={() => navigation.popTo('Email')}
        />
      </View>
      <WaitingBookingNotice />
    </Screen>
  );
}
