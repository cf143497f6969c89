import { useState, type ComponentProps } from 'react';
import { Field } from './Field';

interface Props extends Omit<ComponentProps<typeof Field>, 'value' | 'onChange'> {
  /** NaN while what is typed cannot be read. */
  value: number;
  read: (text: string) => number;
  write: (value: number) => string;
  onChange: (value: number) => void;
}

/** Keeps the text as it was typed, unless the number is set from outside, as by a draft. */
export function NumberField({ value, read, write, onChange, ...field }: Props) {
  const [text, setText] = useState('');
  const shown = Number.isNaN(value) || read(text) === value ? text : write(value);
  const change = (typed: string) => {
    setText(typed);
    onChange(read(typed));
  };
  return <Field {...field} value={shown} onChangeText={change} />;
}
