import type { Place, Point } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface Props {
  places: Place[];
  onChoose: (point: Point) => void;
}

/** The places that an ambiguous address could mean. */
export function PlaceChoices({ places, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('shopForm.address.which')}>
      <View role="radiogroup" aria-label={t('shopForm.address.which')} className="gap-2">
        {places.map(({ label, lat, lng }) => (
          <Choice
            key={label}
            selected={false}
            onPress={() => onChoose({ lat, lng })}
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
  );
}
