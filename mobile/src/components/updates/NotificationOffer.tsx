import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useNotificationPermission } from '@/hooks/updates/useNotificationPermission';
import { useSide } from '@/hooks/updates/useUpdates';
import { useStoredFlag } from '@/hooks/useStoredSetting';

/** Says what the permission is for before the system asks. Either answer ends the offer. */
export function NotificationOffer() {
  const { t } = useTranslation();
  const side = useSide();
  const { permission, ask } = useNotificationPermission();
  const [offered, setOffered, loaded] = useStoredFlag('notificationsOffered');
  if (!loaded || offered || permission !== 'undecided') return null;

  const accept = () => {
    ask();
    setOffered(true);
  };

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon="notifications-outline" tone="amber" />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{t('notifications.offerTitle')}</Text>
          <Text variant="meta">{t(`notifications.offer.${side}`)}</Text>
        </View>
      </View>
      <ButtonRow>
        <Button look="plain" label={t('common.notNow')} onPress={() => setOffered(true)} />
        <Button look="secondary" label={t('notifications.allow')} onPress={accept} />
      </ButtonRow>
    </Card>
  );
}
