import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Notice } from './Notice';

/** Takes the place of a sheet's actions, so that what would be lost stays in view. */
export function DiscardQuestion({
  onKeep,
  onDiscard,
}: {
  onKeep: () => void;
  onDiscard: () => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        role="alert"
        tone="amber"
        icon="alert-circle"
        title={t('common.unsaved.title')}
        text={t('common.unsaved.text')}
      />
      <ButtonRow>
        <Button look="secondary" label={t('common.unsaved.stay')} onPress={onKeep} />
        <Button look="danger" label={t('common.unsaved.leave')} onPress={onDiscard} />
      </ButtonRow>
    </>
  );
}
