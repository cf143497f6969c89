import { wordHistory, type DeviceHistory } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { historyReader } from '@/lib/records/historyReader';
import { HistoryEntryCard } from './HistoryEntryCard';

interface Props {
  history: DeviceHistory;
  /** The repairs whose notes are switched on. */
  notesOf: string[];
  onChange: (notesOf: string[]) => void;
}

export function HistoryPreview({ history, notesOf, onChange }: Props) {
  const { t } = useTranslation();
  const words = wordHistory(history, historyReader(t));
  const { eyebrow, heading, subheading, figures, entries, smallPrint } = words;
  return (
    <>
      <Hero figures={figures}>
        <View className="gap-0.5">
          <Text variant="meta" color="frost">
            {eyebrow}
          </Text>
          <Text variant="title" color="white">
            {heading}
          </Text>
          <Text variant="meta" color="frost">
            {subheading}
          </Text>
        </View>
      </Hero>
      <Section title={t('deviceHistory.repairs')}>
        {entries.map((entry, index) => {
          const { id, notes } = entry;
          const shown = notesOf.includes(id);
          const reference = history.entries[index]?.record?.reference;
          return (
            <HistoryEntryCard key={id} entry={shown ? entry : { ...entry, notes: [] }}>
              {notes.length > 0 && (
                <View className="flex-row items-center gap-3">
                  <Text variant="label" className="flex-1">
                    {t('sharing.showNotes')}
                  </Text>
                  <Toggle
                    label={t('sharing.showNotesOf', { reference })}
                    value={shown}
                    onChange={(on) =>
                      onChange(on ? [...notesOf, id] : notesOf.filter((other) => other !== id))
                    }
                  />
                </View>
              )}
            </HistoryEntryCard>
          );
        })}
        {entries.length === 0 && (
          <Card>
            <Text>{t('deviceHistory.empty')}</Text>
          </Card>
        )}
        <Text variant="meta">{smallPrint}</Text>
      </Section>
    </>
  );
}
