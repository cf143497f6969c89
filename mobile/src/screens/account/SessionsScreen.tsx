import { SIGN_IN, type Session } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EndSessionsSheet } from '@/components/account/EndSessionsSheet';
import { SessionCard } from '@/components/account/SessionCard';
import { LoadState } from '@/components/layout/LoadState';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useSessions } from '@/hooks/account/useSessions';
import { useIsCurrent } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';

export function SessionsScreen() {
  const { t } = useTranslation();
  const sessions = useSessions();
  const isCurrent = useIsCurrent(sessions);
  const now = useNow();
  const [ending, setEnding] = useState<Session | 'others' | null>(null);
  const others = sessions.data?.filter(({ current }) => !current) ?? [];

  const renderSession = (session: Session) => (
    <SessionCard
      key={session.id}
      session={session}
      now={now}
      onSignOut={() => setEnding(session)}
    />
  );

  return (
    <Screen
      title={t('sessions.title')}
      footer={
        others.length > 0 && (
          <Button
            look="caution"
            leadingIcon="log-out-outline"
            label={t('sessions.others.action')}
            onPress={() => setEnding('others')}
          />
        )
      }
    >
      {sessions.data ? (
        <>
          <FailureNotice error={sessions.error} />
          <Section title={t('sessions.thisDevice')}>
            {sessions.data.filter(({ current }) => current).map(renderSession)}
          </Section>
          <Section title={t('sessions.otherDevices')}>
            {others.map(renderSession)}
            {others.length === 0 && (
              <Menu>
                <MenuRow
                  icon={isCurrent ? 'shield-checkmark-outline' : 'time-outline'}
                  tone={isCurrent ? 'emerald' : 'grey'}
                  title={t(isCurrent ? 'sessions.none' : 'failure.unconfirmed.title')}
                  subtitle={t(isCurrent ? 'sessions.noneHelp' : 'failure.unconfirmed.text')}
                />
              </Menu>
            )}
          </Section>
          <Notice
            icon="lock-closed-outline"
            text={t('sessions.advice', { days: SIGN_IN.idleSessionDays })}
          />
        </>
      ) : (
        <LoadState source={sessions} />
      )}
      {ending && <EndSessionsSheet target={ending} onClose={() => setEnding(null)} />}
    </Screen>
  );
}
