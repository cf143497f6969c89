import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useClearAndSignOut } from '@/hooks/account/useAccount';

/** The way out when the first screen fails too, as it would over damaged saved data. */
export function ClearAndSignOut() {
  const { t } = useTranslation();
  const clearAndSignOut = useClearAndSignOut();
  return (
    <>
      <Text variant="meta" className="mt-5 text-center">
        {t('crash.again')}
      </Text>
      <Button look="secondary" label={t('crash.reset')} onPress={clearAndSignOut} />
    </>
  );
}
