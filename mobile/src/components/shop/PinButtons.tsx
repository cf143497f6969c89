import type { Point } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useExactPosition } from '@/hooks/shop/useExactPosition';
import { CoordinatesSheet } from './CoordinatesSheet';

export function PinButtons({ onPin }: { onPin: (point: Point) => void }) {
  const { t } = useTranslation();
  const { locate, locating, obstacle, dismiss } = useExactPosition(onPin);
  const [pasting, setPasting] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          look="secondary"
          label={t('shopForm.pin.locate')}
          busy={locating}
          onPress={locate}
        />
        <Button
          look="secondary"
          label={t('shopForm.pin.paste')}
          onPress={() => {
            dismiss();
            setPasting(true);
          }}
        />
      </ButtonRow>
      {obstacle && (
        <Notice
          role="alert"
          tone="amber"
          icon="navigate-outline"
          text={t(`shopForm.pin.obstacle.${obstacle}`)}
        />
      )}
      {pasting && <CoordinatesSheet onPin={onPin} onClose={() => setPasting(false)} />}
    </>
  );
}
