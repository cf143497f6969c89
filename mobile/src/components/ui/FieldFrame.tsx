import type { ReactNode } from 'react';
import { View } from 'react-native';
import { translateProblem } from '@/lib/problems';
import { Text } from './Text';

export interface FrameProps {
  label: string;
  /** Opposite the label: a counter, or "Optional". */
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

export function FieldFrame({
  label,
  aside,
  hint,
  problem,
  children,
}: FrameProps & { children: ReactNode }) {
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
