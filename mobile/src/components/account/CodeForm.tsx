import { SIGN_IN } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CodeCells } from '@/components/ui/CodeCells';
import { Notice } from '@/components/ui/Notice';
import type { CodeEntry } from '@/hooks/account/useCodeEntry';
import { toastSuccess } from '@/lib/toast';
import { SignInFailure } from './SignInFailure';

function ResendButton({ entry }: { entry: CodeEntry }) {
  const { t } = useTranslation();
  const { timeLeft, busy } = entry.resending;
  return (
    <Button
      look={entry.needsNewCode ? 'primary' : 'plain'}
      label={timeLeft ? t('signIn.resendIn', { time: timeLeft }) : t('signIn.resend')}
      disabled={timeLeft !== null}
      busy={busy}
      onPress={() => entry.sendAgain(() => toastSuccess(t('signIn.resent')))}
    />
  );
}

/** Checks the code, or gets a new one once its tries are used up. */
export function CodeAction({ entry, label }: { entry: CodeEntry; label: string }) {
  const { t } = useTranslation();
  const { timeLeft, busy } = entry.verifying;
  if (entry.needsNewCode) return <ResendButton entry={entry} />;
  return (
    <Button
      label={timeLeft ? t('signIn.retryIn', { time: timeLeft }) : label}
      icon="arrow-forward"
      busy={busy}
      disabled={entry.digits.length < SIGN_IN.codeDigits || timeLeft !== null}
      onPress={entry.check}
    />
  );
}

export function CodeForm({
  entry,
  onOtherAddress,
}: {
  entry: CodeEntry;
  onOtherAddress: () => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <CodeCells
        autoFocus
        aria-label={t('signIn.code')}
        autoComplete="one-time-code"
        digits={SIGN_IN.codeDigits}
        value={entry.digits}
        onChange={entry.type}
        invalid={entry.invalid}
      />
      {entry.needsNewCode && (
        <Notice
          role="alert"
          tone="rose"
          icon="alert-circle-outline"
          title={t('signIn.usedUp.title')}
          text={t('signIn.usedUp.text', { tries: SIGN_IN.codeTries })}
        />
      )}
      <SignInFailure error={entry.verifying.error} step="verify" />
      <SignInFailure error={entry.resending.error} step="send" />
      <View>
        {!entry.needsNewCode && <ResendButton entry={entry} />}
        <Button look="plain" label={t('signIn.otherAddress')} onPress={onOtherAddress} />
      </View>
    </>
  );
}
