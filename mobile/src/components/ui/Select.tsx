import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/theme/icons';
import { Icon } from './Icon';
import { OptionSheet, type OptionProps } from './OptionSheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Looks like a field, and opens its options in a sheet. */
export function Select<Value>({ icon, ...choice }: OptionProps<Value> & { icon?: IconName }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const text = chosen?.label ?? t('common.choose');
  return (
    <>
      <Tappable
        aria-label={`${choice.title}: ${text}`}
        onPress={() => setOpen(true)}
        className="min-h-12 flex-row items-center gap-2 rounded-control border border-outline bg-card py-1.5 pl-3.5 pr-2.5"
      >
        {icon && <Icon name={icon} color="muted" />}
        <Text color={chosen ? 'ink' : 'muted'} className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-down" size={14} color="muted" />
      </Tappable>
      {open && <OptionSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
