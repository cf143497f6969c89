import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Menu } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { useDeletionPreview, useDeletionStep } from '@/hooks/account/useDeletion';
import { DownloadRow } from './AccountRows';
import { DeletionConsequences } from './DeletionConsequences';
import { DeletionSheet } from './DeletionSheet';
import { DeletionTerms } from './DeletionTerms';

export function ConfirmDeletion({ email, onKeep }: { email: string; onKeep: () => void }) {
  const { t } = useTranslation();
  const preview = useDeletionPreview();
  const [step, setStep] = useDeletionStep(preview.data?.version);
  if (!preview.data) return <LoadingScreen title={t('deletion.title')} source={preview} />;

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          {step === 'changed' && (
            <Notice
              role="alert"
              tone="amber"
              icon="refresh-outline"
              title={t('deletion.changed')}
              text={t('deletion.changedHelp')}
            />
          )}
          <ButtonRow>
            <Button look="secondary" label={t('deletion.keep')} onPress={onKeep} />
            <Button
              look="danger"
              label={t('common.continue')}
              icon="arrow-forward"
              onPress={() => setStep('confirming')}
            />
          </ButtonRow>
        </>
      }
    >
      <Notice
        tone="rose"
        icon="warning-outline"
        title={t('deletion.final')}
        text={t('deletion.finalHelp', { email })}
      />
      <DeletionConsequences deletion={preview.data} />
      <DeletionTerms title={t('deletion.whatHappens')} />
      <Menu>
        <DownloadRow subtitle={t('deletion.downloadFirst')} />
      </Menu>
      {step === 'confirming' && (
        <DeletionSheet
          email={email}
          version={preview.data.version}
          onClose={() => setStep('reading')}
        />
      )}
    </Screen>
  );
}
