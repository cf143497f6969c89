import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@context/SessionContext';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useChangeUser } from '@/hooks/account/useAccount';
import { useNotificationPermission } from '@/hooks/updates/useNotificationPermission';
import { useSide } from '@/hooks/updates/useUpdates';
import { NotifyLevelChoice } from './NotifyLevelChoice';

export function NotificationSettings() {
  const { t } = useTranslation();
  const user = useUser();
  const side = useSide();
  const change = useChangeUser();
  const { permission, ask, asking, openSettings } = useNotificationPermission();
  const chosen = change.isPending ? change.variables : {};
  const { notifyEnabled, notifyLevel = 'all' } = { ...user, ...chosen };

  return (
    <Section title={t('notifications.title')}>
      <Menu>
        <ToggleRow
          icon="mail-outline"
          title={t('notifications.email')}
          subtitle={t(`notifications.emailHelp.${side}`)}
          value={notifyEnabled}
          onChange={(enabled) => change.mutate({ notifyEnabled: enabled })}
        />
        {notifyEnabled && (
          <NotifyLevelChoice
            value={notifyLevel}
            onChange={(level) => change.mutate({ notifyLevel: level })}
          />
        )}
        {permission && permission !== 'unsupported' && (
          <View>
            <MenuRow
              icon="notifications-outline"
              tone="amber"
              title={t('notifications.badge')}
              subtitle={t(`notifications.permission.${permission}`)}
            />
            {permission === 'undecided' && (
              <Button
                look="secondary"
                className="mx-3.5 mb-3.5"
                label={t('notifications.allowAll')}
                busy={asking}
                onPress={ask}
              />
            )}
            {permission === 'denied' &&
              (openSettings ? (
                <Button
                  look="secondary"
                  className="mx-3.5 mb-3.5"
                  icon="open-outline"
                  label={t('notifications.openSettings')}
                  onPress={openSettings}
                />
              ) : (
                <Text variant="meta" className="px-3.5 pb-3.5">
                  {t('notifications.blockedInBrowser')}
                </Text>
              ))}
          </View>
        )}
      </Menu>
      <FailureNotice error={change.error} />
    </Section>
  );
}
