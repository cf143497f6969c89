import { formatEmail, SIGN_IN } from '@mendlane/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeAction, CodeForm } from '@/components/account/CodeForm';
import { WaitingBookingNotice } from '@/components/account/WaitingBookingNotice';
import { Screen } from '@/components/layout/Screen';
import { IconTile } from '@/components/ui/IconTile';
import { Question } from '@/components/ui/Question';
import { useVerifyCode } from '@/hooks/account/useAccount';
import { useCodeEntry } from '@/hooks/account/useCodeEntry';
import { useSignInCode } from '@/hooks/account/useSignInCode';
import type { ScreenProps } from '@/navigation/routes';

export function CodeScreen({ navigation }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const code = useSignInCode();
  const entry = useCodeEntry(code, useVerifyCode());
  const { sent, loaded } = code;

  useEffect(() => {
    if (loaded && !sent) navigation.popTo('Email');
  }, [loaded, sent, navigation]);
  if (!sent) return null;

  return (
    <Screen
      title={t('signIn.title')}
      footer={<CodeAction entry={entry} label={t('signIn.verify')} />}
    >
      <IconTile icon="mail-unread-outline" />
      <Question
        title={t('signIn.codeQuestion')}
        text={t('signIn.codeHelp', {
          email: formatEmail(sent.email),
          minutes: SIGN_IN.codeMinutes,
        })}
      />
      <CodeForm entry={entry} onOtherAddress={() => navigation.popTo('Email')} />
      <WaitingBookingNotice />
    </Screen>
  );
}
