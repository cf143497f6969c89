import type { WordedEntry } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';

/** One repair as a buyer sees it. Its owner's controls follow. */
export function HistoryEntryCard({
  entry,
  children,
}: {
  entry: WordedEntry;
  children?: ReactNode;
}) {
  const { title, byShop, source, facts, summary, notes, tags, marks } = entry;
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="rowTitle" className="shrink">
          {title}
        </Text>
        <Pill
          label={source}
          tone={byShop ? 'emerald' : 'amber'}
          icon={byShop ? 'shield-checkmark-outline' : 'person-outline'}
        />
      </View>
      <Text variant="meta">{facts.join(' · ')}</Text>
      {summary ? <Text selectable>{summary}</Text> : null}
      {notes.map(({ label, text }) => (
        <View key={label}>
          <Text variant="meta">{label}</Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {tags.map((tag) => (
            <Pill key={tag.label} {...tag} />
          ))}
        </View>
      )}
      {marks.map((mark) => (
        <IconLine key={mark} icon="alert-circle-outline" color="amber-text" text={mark} />
      ))}
      {children ? (
        <View className="mt-1 gap-3 border-t border-hairline pt-3">{children}</View>
      ) : null}
    </Card>
  );
}
