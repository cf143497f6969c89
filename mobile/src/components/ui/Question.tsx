import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressSegments } from './ProgressSegments';
import { Text } from './Text';

interface Props {
  title: string;
  text?: string;
  progress?: { step: number; total: number };
}

/** The heading of a screen that asks one thing. */
export function Question({ title, text, progress }: Props) {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      {progress && (
        <View className="gap-3.5">
          <ProgressSegments filled={progress.step} total={progress.total} />
          <Text variant="overline" color="link">
            {t('common.step', progress)}
          </Text>
        </View>
      )}
      <Text variant="title" headingLevel={2}>
        {title}
      </Text>
      {text ? <Text color="muted">{text}</Text> : null}
    </View>
  );
}
