import { formatEmail } from '@mendlane/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { SignOutButton } from '@/components/account/SignOutButton';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { DeviceHero } from '@/components/repairs/DeviceHero';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';
import { useClaim, useClaimPreview } from '@/hooks/repairs/useClaims';
import { isRefusal } from '@/lib/problems';
import { STATUS_LOOKS } from '@/lib/repairs/repairStages';
import { toastSuccess } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/routes';
import { haptics } from '@/platform/haptics';

/** Signing in from the tracking page claims at once. Whoever was signed in already is asked first. */
export function ClaimScreen({ navigation, route }: ScreenProps<'Claim'>) {
  const { t } = useTranslation();
  const { token } = route.params;
  const user = useUser();
  const isCustomer = user.role === 'customer';
  const [purpose] = useSignInPurpose();
  const [signedInForIt] = useState(isCustomer && purpose?.kind === 'link');
  const claim = useClaim(token);
  const preview = useClaimPreview(token, !signedInForIt || claim.isError);
  const title = t('claim.title');

  const add = () =>
    claim.mutateAsync().then(({ id }) => {
      toastSuccess(t('claim.done'));
      navigation.replace('Repair', { repairId: id });
    }, haptics.failure);
  const addUnasked = useEffectEvent(add);
  useEffect(() => {
    if (signedInForIt) void addUnasked();
  }, [signedInForIt]);

  if ([preview.error, claim.error].some((error) => isRefusal(error, 'not_found'))) {
    return (
      <Screen title={title}>
        <EmptyState
          tone="amber"
          icon="unlink-outline"
          title={t('claim.ended')}
          text={t('claim.endedHelp')}
        >
          {isCustomer && (
            <Button
              label={t('claim.toRepairs')}
              onPress={() => navigation.popTo('CustomerHome', { screen: 'Repairs' })}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }
  if (!preview.data) return <LoadingScreen title={title} source={preview} />;

  const { device, shopName, reference, status } = preview.data;
  return (
    <Screen
      title={title}
      error={claim.error}
      footer={
        isCustomer && (
          <Button label={t('claim.add')} icon="checkmark" busy={claim.isPending} onPress={add} />
        )
      }
    >
      <DeviceHero
        device={device}
        subtitle={`${shopName} · ${reference}`}
        status={t(`status.${status}`)}
        stage={STATUS_LOOKS[status].stage}
      />
      <Question title={t('claim.question')} text={t('claim.help')} />
      {isCustomer ? (
        <Notice
          icon="person-outline"
          text={t('claim.account', { email: formatEmail(user.email) })}
        />
      ) : (
        <Notice tone="amber" icon="storefront-outline" text={t('problems.only_customers_claim')} />
      )}
      <SignOutButton quiet />
    </Screen>
  );
}
