import { SIGN_IN, tidyNumber } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface Props {
  value: string;
  onChange: (digits: string) => void;
  invalid: boolean;
}

/** One real field lies over the cells, so pasting and autofill deliver every digit. */
export function CodeCells({ value, onChange, invalid }: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(value.length, SIGN_IN.codeDigits - 1);
  const restingBorder = invalid ? 'border-rose-dot' : 'border-outline';

  return (
    <View>
      <View aria-hidden className="flex-row gap-[8px]">
        {Array.from({ length: SIGN_IN.codeDigits }, (_, index) => (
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
        aria-label={t('signIn.code')}
        value={value}
        onChangeText={(text) =>
          onChange(tidyNumber(text).replace(/\D/g, '').slice(-SIGN_IN.codeDigits))
        }
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        // iOS gives no touches to a view that is fully transparent.
        style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent', fontSize: 16 }]}
      />
    </View>
  );
}
