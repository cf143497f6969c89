import { parseCoordinates, type Point } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';

interface Props {
  onPin: (point: Point) => void;
  onClose: () => void;
}

export function CoordinatesSheet({ onPin, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();

  const submit = () => {
    const point = parseCoordinates(text);
    if (!point.ok) {
      setProblem(point.problem);
      return;
    }
    onPin(point.value);
    onClose();
  };

  return (
    <Sheet
      holdsInput={text !== ''}
      title={t('shopForm.pin.paste')}
      subtitle={t('shopForm.pin.pasteHelp')}
      onClose={onClose}
      actions={<Button label={t('shopForm.pin.move')} icon="location" onPress={submit} />}
    >
      <Field
        label={t('shopForm.pin.coordinates')}
        placeholder={t('shopForm.pin.coordinatesExample')}
        icon="map-outline"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        value={text}
        problem={problem}
        onChangeText={(typed) => {
          setText(typed);
          setProblem(undefined);
        }}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
