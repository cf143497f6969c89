import { typicalTurnaroundDays, type Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

export function Turnaround({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const count = typicalTurnaroundDays(shop);
  const completed = shop.collectedCount;
  if (count === null && shop.turnaroundNote === null && completed === 0) return null;

  const measured = shop.measuredTurnaroundHours !== null;
  return (
    <Section title={t('shop.turnaroundTitle')}>
      {count !== null && (
        <Menu>
          <MenuRow
            icon={measured ? 'checkmark-done' : 'hourglass-outline'}
            tone={measured ? 'emerald' : 'blue'}
            title={t('shop.usually', { count })}
            subtitle={t(measured ? 'shop.measuredHelp' : 'shop.statedHelp')}
          />
        </Menu>
      )}
      {shop.turnaroundNote !== null && <Notice icon="time-outline" text={shop.turnaroundNote} />}
      {completed > 0 && (
        <IconLine icon="construct-outline" text={t('shop.completed', { count: completed })} />
      )}
    </Section>
  );
}
