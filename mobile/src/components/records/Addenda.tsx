import type { Repair, Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SheetButton } from '@/components/ui/SheetButton';
import { Text } from '@/components/ui/Text';
import { Readable } from '@/components/updates/Readable';
import { formatInstant } from '@/lib/dates';
import { AddendumSheet } from './AddendumSheet';

export function Addenda({ record, side }: { record: Repair; side: Role }) {
  const { t } = useTranslation();
  return (
    <Section title={t('record.addenda.title')}>
      <Text variant="meta">{t('record.addenda.help')}</Text>
      {record.addenda.length > 0 && (
        <View role="list" aria-label={t('record.addenda.title')} className="gap-2.5">
          {record.addenda.map(({ id, body, byName, byRole, at }, index) => (
            <Readable key={id} role="listitem" list="addenda" position={index + 1}>
              <Card className="gap-1">
                <Text variant="strong">{t(`record.addenda.by.${byRole}`, { name: byName })}</Text>
                <Text selectable>{body}</Text>
                <Text variant="caption">{formatInstant(at, 'dateTime', record.shop.timezone)}</Text>
              </Card>
            </Readable>
          ))}
        </View>
      )}
      <SheetButton
        look="secondary"
        leadingIcon="add"
        label={t('record.addenda.add')}
        renderSheet={(close) => <AddendumSheet repairId={record.id} side={side} onClose={close} />}
      />
    </Section>
  );
}
