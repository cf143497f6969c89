import { formatEmail, SIGN_IN } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAddressForm } from '@/hooks/account/useAddressForm';
import { useCodeEntry } from '@/hooks/account/useCodeEntry';
import { useEmailChange } from '@/hooks/account/useEmailChange';
import { useClaimOffers } from '@/hooks/repairs/useClaims';
import { useReceivedInvites } from '@/hooks/team/useInvites';
import { toastThen } from '@/lib/toast';
import { CodeAction, CodeForm } from './CodeForm';
import { EmailField } from './EmailField';
import { SignInFailure } from './SignInFailure';

export function EmailChangeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const { code, hasGoodCode, change } = useEmailChange(toastThen(t('emailChange.done'), onClose));
  // The app may have been ended while its user read their mail.
  const [awaitsCode, setAwaitsCode] = useState(
    () => hasGoodCode() && code.sent?.email !== user.email,
  );
  const address = useAddressForm(code, () => setAwaitsCode(true));
  const entry = useCodeEntry(code, change);
  const somethingWaits = [useReceivedInvites().data, useClaimOffers()].some((list) => list?.length);

  if (awaitsCode && code.sent) {
    const email = formatEmail(code.sent.email);
    return (
      <Sheet
        title={t('signIn.codeQuestion')}
        subtitle={t('signIn.codeHelp', { email, minutes: SIGN_IN.codeMinutes })}
        actions={<CodeAction entry={entry} label={t('emailChange.confirm')} />}
        onClose={onClose}
      >
        <CodeForm
          entry={entry}
          onOtherAddress={() => {
            entry.clear();
            setAwaitsCode(false);
          }}
        />
        <Text variant="meta" className="text-center">
          {t('emailChange.noCode')}
        </Text>
      </Sheet>
    );
  }

  const { field, timeLeft, submit } = address;
  return (
    <Sheet
      title={t('emailChange.title')}
      subtitle={t('emailChange.help', { email: formatEmail(user.email) })}
      holdsInput={address.typed !== undefined}
      actions={
        <Button
          label={timeLeft ? t('signIn.retryIn', { time: timeLeft }) : t('signIn.sendCode')}
          disabled={timeLeft !== null}
          icon="arrow-forward"
          busy={code.sending}
          onPress={submit}
        />
      }
      onClose={onClose}
    >
      <EmailField
        {...field}
        label={t('emailChange.field')}
        autoComplete="email"
        onSubmit={submit}
      />
      <SignInFailure error={address.error} step="send" />
      {somethingWaits && (
        <Notice
          tone="amber"
          icon="mail-unread-outline"
          {...t('emailChange.waiting', { returnObjects: true })}
        />
      )}
    </Sheet>
  );
}
