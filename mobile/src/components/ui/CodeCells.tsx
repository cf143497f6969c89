import { tidyNumber } from '@mendlane/domain';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useIsLocked } from './FormLock';
import { Text } from './Text';

interface Props extends Pick<TextInputProps, 'aria-label' | 'autoComplete' | 'autoFocus'> {
  ref?: Ref<TextInput>;
  digits: number;
  value: string;
  onChange: (digits: string) => void;
  invalid: boolean;
}

/** One real field lies over the cells, so pasting and autofill deliver every digit. */
export function CodeCells({ digits, value, onChange, invalid, ...input }: Props) {
  const locked = useIsLocked();
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(value.length, digits - 1);
  const restingBorder = invalid ? 'border-rose-dot' : 'border-outline';

  return (
    <View>
      <View aria-hidden className="flex-row gap-[8px]">
        {Array.from({ length: digits }, (_, index) => (
          <View
            key={index}
            className={`min-h-[60px] flex-1 items-center justify-center rounded-control bg-card ${
              focused && index === cursor ? 'border-2 border-brand' : `border ${restingBorder}`
            }`}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        {...input}
        readOnly={locked}
        value={value}
        onChangeText={(text) => onChange(tidyNumber(text).replace(/\D/g, '').slice(-digits))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        caretHidden
        // iOS gives no touches to a view that is fully transparent.
        style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent', fontSize: 16 }]}
      />
    </View>
  );
}
