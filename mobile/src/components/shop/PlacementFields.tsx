import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadState } from '@/components/layout/LoadState';
import { Choice } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { PlacementEditor } from '@/hooks/shop/usePlacement';
import { PinButtons } from './PinButtons';
import { PinPreview } from './PinPreview';
import { RegionFields } from './RegionFields';

/** What follows from the address, each part open to correction. */
export function PlacementFields({ placement }: { placement: PlacementEditor }) {
  const { t } = useTranslation();
  const { hasAddress, data, movePin } = placement;
  if (!hasAddress) return null;
  if (!data) return <LoadState hero cards={0} source={placement} />;

  const { pin, found, choices } = data;
  const spot = pin ?? found;
  return (
    <>
      {spot && <PinPreview placement={data} spot={spot} onReset={() => movePin(null)} />}
      {!spot && choices.length > 0 && (
        <FieldFrame label={t('shopForm.address.which')}>
          <View role="radiogroup" aria-label={t('shopForm.address.which')} className="gap-2">
            {choices.map(({ label, lat, lng }) => (
              <Choice
                key={label}
                selected={false}
                onPress={() => movePin({ lat, lng })}
                className="min-h-12 flex-row items-center gap-2.5 px-3.5 py-2"
              >
                <Icon name="location-outline" color="link" />
                <Text variant="label" className="flex-1">
                  {label}
                </Text>
              </Choice>
            ))}
          </View>
        </FieldFrame>
      )}
      {!spot && choices.length === 0 && (
        <Notice role="status" icon="map-outline" text={t('shopForm.address.notFound')} />
      )}
      <PinButtons onPin={movePin} />
      <RegionFields placement={placement} />
    </>
  );
}
