import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateProblem } from '@/lib/problems';
import { Text } from './Text';

export interface FrameProps {
  label: string;
  optional?: boolean;
  /** Opposite the label, such as a counter. */
  aside?: string;
  hint?: string;
  problem?: string;
}

export function FieldProblem({ problem }: { problem?: string }) {
  if (!problem) return null;
  return (
    <Text role="alert" variant="meta" weight="semibold" color="rose-text">
      {translateProblem(problem)}
    </Text>
  );
}

export function FieldFrame(props: FrameProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const { label, hint, problem, children } = props;
  const aside = props.optional ? t('common.optional') : props.aside;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="meta" weight="bold" color="ink" className="shrink">
          {label}
        </Text>
        {aside ? (
          <Text variant="meta" className="shrink text-right">
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldProblem problem={problem} />
      {hint && !problem ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}
