import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photos } from '@/components/repairs/photos/Photos';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeShownPrice } from '@/lib/discovery/need';
import { describeIntake } from '@/lib/records/recordFacts';
import { describeServices } from '@/lib/repairs/services';

interface PassageProps {
  title: string;
  text: string | null;
  photoPaths?: string[];
}

function Passage({ title, text, photoPaths = [] }: PassageProps) {
  if (!text && photoPaths.length === 0) return null;
  return (
    <View className="gap-1">
      <Text variant="overline" headingLevel={2}>
        {title}
      </Text>
      {text ? <Text selectable>{text}</Text> : null}
      {photoPaths.length > 0 && (
        <View className="pt-1.5">
          <Photos paths={photoPaths} />
        </View>
      )}
    </View>
  );
}

export function RecordNotes({ record }: { record: Repair }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3.5">
      <Passage title={t('record.reported')} text={record.issue} photoPaths={record.photoPaths} />
      {record.shownPrice && (
        <Passage
          title={t('need.shownPrice')}
          text={describeShownPrice(record.shownPrice, record.currency)}
        />
      )}
      <Passage
        title={t('record.received')}
        text={describeIntake(record)}
        photoPaths={record.intake?.photoPaths}
      />
      <Passage title={t('bill.services')} text={describeServices(record)} />
      <Passage title={t('record.done')} text={record.workDone} />
      <Passage title={t('bill.summary')} text={record.summary} />
    </Card>
  );
}
