import type { Repair } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactButtons } from '@/components/discovery/ContactButtons';
import { CallButton } from '@/components/repairs/CallButton';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShopContact } from '@/hooks/records/useShopContact';

const DETAILS = ['name', 'addressText', 'phone'] as const;

/** How to reach a record's shop now. The record itself keeps the details of its day. */
export function ShopToday({ record }: { record: Repair }) {
  const { t } = useTranslation();
  const contact = useShopContact(record.id);
  if (!contact) return null;
  const { name, addressText, phone, standing } = contact;
  const changed = DETAILS.some((detail) => contact[detail] !== record.shop[detail]);
  return (
    <Section title={t('shopToday.title')}>
      <Card className="gap-2.5">
        <View>
          <Text variant="rowTitle">{name}</Text>
          <Text selectable variant="meta">
            {[addressText, phone && formatPhone(phone)].filter(Boolean).join('\n')}
          </Text>
        </View>
        {changed && <IconLine icon="swap-horizontal" color="ink" text={t('shopToday.changed')} />}
        {standing !== 'listed' && (
          <IconLine
            icon="alert-circle-outline"
            color="amber-text"
            text={t(`shopToday.standing.${standing}`)}
          />
        )}
        <ContactButtons shop={contact} />
      </Card>
    </Section>
  );
}

export function CallShopButton({ record }: { record: Repair }) {
  const { t } = useTranslation();
  const { phone } = useShopContact(record.id) ?? record.shop;
  return <CallButton phone={phone} label={t('record.call.customer')} />;
}
