import { useTranslation } from 'react-i18next';
import { useSettledText } from '@/platform/inputMethod';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText, ...input }: Props) {
  const { t } = useTranslation();
  const text = useSettledText(value, onChangeText);
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            look="plain"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...text}
      {...input}
    />
  );
}
