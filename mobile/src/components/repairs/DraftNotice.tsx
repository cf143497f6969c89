import { useTranslation } from 'react-i18next';
import { Photos } from '@/components/repairs/photos/Photos';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  help?: string;
  text: string;
  photos?: string[];
  action?: { label: string; onPress: () => void };
  onDiscard: () => void;
}

export function DraftNotice({ title, help, text, photos = [], action, onDiscard }: Props) {
  const { t } = useTranslation();
  return (
    <Notice role="status" tone="amber" icon="create-outline" title={title} text={help}>
      <Card className="gap-2.5">
        {text !== '' && <Text selectable>{text}</Text>}
        <Photos paths={photos} />
      </Card>
      <ButtonRow>
        <ConfirmButton
          button={{ label: t('drafts.discard') }}
          destructive
          title={t('drafts.discardQuestion')}
          subtitle={t('drafts.discardHelp')}
          keepLabel={t('drafts.keep')}
          confirmLabel={t('drafts.discard')}
          onConfirm={onDiscard}
        />
        {action && <Button look="secondary" {...action} />}
      </ButtonRow>
    </Notice>
  );
}
