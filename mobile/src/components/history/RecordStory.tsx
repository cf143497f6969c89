import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeIntake } from '@/lib/recordFacts';

function Passage({ title, text }: { title: string; text: string | null }) {
  if (!text) return null;
  return (
    <View className="gap-1">
      <Text variant="overline" headingLevel={2}>
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

export function RecordStory({ record }: { record: Repair }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3.5">
      <Passage title={t('record.reported')} text={record.issue} />
      <Passage title={t('record.received')} text={describeIntake(record)} />
      <Passage title={t('record.done')} text={record.workDone} />
    </Card>
  );
}
