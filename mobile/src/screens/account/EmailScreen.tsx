import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BorrowedChoice } from '@/components/account/BorrowedChoice';
import { EmailField } from '@/components/account/EmailField';
import { LanguageChoice } from '@/components/account/LanguageChoice';
import { PrivacyLink } from '@/components/account/PrivacyLink';
import { SignInFailure } from '@/components/account/SignInFailure';
import { WaitingBookingNotice } from '@/components/account/WaitingBookingNotice';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Explanation } from '@/components/ui/Explanation';
import { IconLine } from '@/components/ui/IconLine';
import { IconTile } from '@/components/ui/IconTile';
import { Menu } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { useAddressForm } from '@/hooks/account/useAddressForm';
import { useBorrowing } from '@/hooks/account/useBorrowing';
import { useSignInCode } from '@/hooks/account/useSignInCode';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';
import type { ScreenProps } from '@/navigation/routes';
import { CAN_BORROW } from '@/platform/borrowedTab';

export function EmailScreen({ navigation }: ScreenProps<'Email'>) {
  const { t } = useTranslation();
  const code = useSignInCode();
  const borrowing = useBorrowing();
  const [purpose] = useSignInPurpose();
  const forBusiness = purpose?.kind === 'business';
  const { field, timeLeft, error, submit } = useAddressForm(code, () =>
    navigation.navigate('Code'),
  );

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <>
          <SignInFailure error={error} step="send" />
          <Button
            label={timeLeft ? t('signIn.retryIn', { time: timeLeft }) : t('signIn.sendCode')}
            disabled={timeLeft !== null}
            icon="arrow-forward"
            busy={code.sending || borrowing.moving}
            onPress={submit}
          />
        </>
      }
    >
      <IconTile icon={forBusiness ? 'storefront-outline' : 'mail-outline'} />
      <Question
        title={t(forBusiness ? 'signInFor.business.question' : 'signIn.emailQuestion')}
        text={t(forBusiness ? 'signInFor.business.help' : 'signIn.emailHelp')}
      />
      <EmailField
        {...field}
        autoComplete={borrowing.borrowed ? 'off' : 'email'}
        onSubmit={submit}
      />
      <WaitingBookingNotice />
      {purpose?.kind === 'link' && (
        <Notice
          tone="emerald"
          icon="link-outline"
          text={t(purpose.toClaim ? 'signInFor.claim' : 'signInFor.link')}
        />
      )}
      {CAN_BORROW && <BorrowedChoice {...borrowing} />}
      {forBusiness ? (
        <Menu>
          <Explanation
            icon="location-outline"
            {...t('signInFor.business.found', { returnObjects: true })}
          />
          <Explanation
            icon="build-outline"
            tone="violet"
            {...t('signInFor.business.queue', { returnObjects: true })}
          />
        </Menu>
      ) : (
        <IconLine icon="lock-closed-outline" text={t('signIn.noPassword')} />
      )}
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <LanguageChoice look="link" />
        <PrivacyLink />
      </View>
    </Screen>
  );
}
