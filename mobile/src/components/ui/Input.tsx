import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import '@/platform/inputMethod';
import type { IconName } from '@/theme/icons';
import { GROWTH } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import { useIsLocked } from './FormLock';
import { Icon } from './Icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  invalid?: boolean;
  trailing?: ReactNode;
}

export function Input({ icon, invalid, trailing, onFocus, onBlur, ...rest }: InputProps) {
  const palette = usePalette();
  const locked = useIsLocked();
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? 'border-brand' : 'border-outline';
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-control border pl-3.5 ${locked ? 'bg-well' : 'bg-card'} ${invalid ? 'border-rose-dot' : calmBorder}`}
    >
      {icon && <Icon name={icon} color={focused ? 'link' : 'muted'} />}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={GROWTH.full}
        placeholderTextColor={palette.muted}
        textAlignVertical={rest.multiline ? 'top' : 'center'}
        // 16 px, or Safari zooms in on focus; no line height, which sets iOS's text off centre.
        className={`min-w-0 flex-1 py-3 pr-3.5 font-regular text-[1rem] text-ink web:outline-none ${
          rest.multiline
            ? 'min-h-[6rem] web:max-h-[18rem] web:[field-sizing:content]'
            : 'min-h-[46px]'
        }`}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
        {...(locked && { readOnly: true, onSubmitEditing: undefined })}
      />
      {trailing}
    </View>
  );
}
