import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';

interface Props {
  icon: IconName;
  label: string;
  value: string;
  detail?: string | null;
  onEdit?: () => void;
  children?: ReactNode;
}

export function ReviewRow({ icon, label, value, detail, onEdit, children }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-start gap-3 p-3.5">
      <IconTile icon={icon} />
      <View className="flex-1 pt-0.5">
        <Text variant="meta">{label}</Text>
        <Text weight="semibold">{value}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
        {children ? <View className="pt-2">{children}</View> : null}
      </View>
      {onEdit && (
        <Tappable
          aria-label={t('common.editNamed', { name: label })}
          onPress={onEdit}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <Text variant="strong" color="link">
            {t('common.edit')}
          </Text>
        </Tappable>
      )}
    </View>
  );
}
