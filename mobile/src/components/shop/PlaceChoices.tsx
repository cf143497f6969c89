import type { Place } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

interface Props {
  choices: Place[];
  onChoose: (place: Place) => void;
}

/** For an address that could not be placed: what it may mean, if anything. */
export function PlaceChoices({ choices, onChoose }: Props) {
  const { t } = useTranslation();
  if (choices.length === 0) {
    return <Notice role="status" icon="map-outline" text={t('shopForm.address.notFound')} />;
  }
  return (
    <FieldFrame label={t('shopForm.address.which')}>
      <View role="radiogroup" aria-label={t('shopForm.address.which')} className="gap-2">
        {choices.map((place) => (
          <Choice
            key={place.label}
            selected={false}
            onPress={() => onChoose(place)}
            className="min-h-12 flex-row items-center gap-2.5 px-3.5 py-2"
          >
            <Icon name="location-outline" color="link" />
            <Text variant="label" className="flex-1">
              {place.label}
            </Text>
          </Choice>
        ))}
      </View>
    </FieldFrame>
  );
}
