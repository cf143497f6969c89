import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { call, showDirections } from '@/lib/contact';

export function ContactButtons({ shop }: { shop: Repair['shop'] }) {
  const { t } = useTranslation();
  const { phone } = shop;
  return (
    <ButtonRow>
      <Button
        look="secondary"
        leadingIcon="navigate-outline"
        label={t('shop.directions')}
        onPress={() => showDirections(shop)}
      />
      {phone !== null && (
        <Button
          look="secondary"
          leadingIcon="call-outline"
          label={t('shop.call')}
          onPress={() => call(phone)}
        />
      )}
    </ButtonRow>
  );
}
