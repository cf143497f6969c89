import type { Deletion } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { AffectedRepairs } from '@/components/account/AffectedRepairs';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Explanation } from '@/components/ui/Explanation';
import { Menu } from '@/components/ui/Menu';
import { useFarewell } from '@/hooks/account/useDeletion';
import { formatInstant } from '@/lib/dates';

function Deleted({ deletion }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const waits = deletion.atShop.length + (deletion.shop?.devices ?? 0) > 0;
  const date = formatInstant(waits ? deletion.eraseBy : deletion.eraseFrom, 'longDate');
  return (
    <>
      <EmptyState
        tone="emerald"
        icon="checkmark-done-outline"
        title={t('farewell.title')}
        text={t('farewell.text')}
      />
      <AffectedRepairs deletion={deletion} which="atShop" />
      <Menu title={t('farewell.next')}>
        <Explanation icon="mail-outline" title={t('farewell.mail')} text={t('farewell.mailHelp')} />
        <Explanation
          icon="calendar-outline"
          title={t(`farewell.${waits ? 'erasedBy' : 'erasedOn'}`, { date })}
          text={t('farewell.erasedHelp')}
        />
      </Menu>
    </>
  );
}

export function FarewellScreen() {
  const { t } = useTranslation();
  const { farewell, dismiss } = useFarewell();
  if (!farewell) return null;
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button label={t('farewell.done')} icon="checkmark" onPress={dismiss} />}
    >
      {farewell === 'unconfirmed' ? (
        <EmptyState
          tone="amber"
          icon="help-circle-outline"
          title={t('farewell.unconfirmed')}
          text={t('farewell.unconfirmedHelp')}
        />
      ) : (
        <Deleted deletion={farewell} />
      )}
    </Screen>
  );
}
