import { DEVICE_KINDS, SERVICES } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { refusalOf, translateProblem } from '@/lib/problems';

function Names({ label, names }: { label: string; names: string[] }) {
  return (
    <FieldFrame label={label}>
      <View className="flex-row flex-wrap gap-1.5">
        {names.map((name) => (
          <View key={name} className="max-w-full rounded-full bg-well px-2.5 py-1">
            <Text variant="caption" color="ink">
              {name}
            </Text>
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

function FileFaults({ error }: { error: Error }) {
  const { t } = useTranslation();
  const lines = Object.entries(refusalOf(error)?.fields ?? {});
  if (lines.length === 0) return <FailureNotice error={error} />;
  return (
    <Notice
      role="status"
      tone="rose"
      icon="alert-circle-outline"
      title={t('priceEditor.file.refused')}
    >
      {lines.map(([field, cause]) => (
        <View accessible key={field}>
          <Text variant="strong" color="rose-text">
            {t('priceEditor.file.line', { line: field.replace('line.', '') })}
          </Text>
          <Text variant="note" color="rose-text">
            {translateProblem(cause)}
          </Text>
        </View>
      ))}
    </Notice>
  );
}

/** What a file should hold, under what was wrong with the last one. */
export function FileGuide({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  return (
    <View tabIndex={0} className="gap-4">
      {error && <FileFaults error={error} />}
      <FieldFrame label={t('priceEditor.file.headings')}>
        <Text variant="note">{t('priceEditor.file.headingsHelp')}</Text>
      </FieldFrame>
      <Names
        label={t('priceEditor.file.kinds')}
        names={DEVICE_KINDS.map((kind) => t(`deviceKinds.${kind}`))}
      />
      <Names
        label={t('priceEditor.file.services')}
        names={SERVICES.map((service) => t(`services.${service}`))}
      />
    </View>
  );
}
