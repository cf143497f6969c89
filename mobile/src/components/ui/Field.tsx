import { useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';
import { FieldFrame, type FrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

export type FieldProps = FrameProps & InputProps;

export function Field({ label, optional, aside, hint, problem, ref, ...input }: FieldProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  return (
    <FieldFrame
      label={label}
      optional={optional}
      aside={aside}
      hint={hint}
      problem={problem}
      inputRef={inputRef}
    >
      <Input ref={inputRef} aria-label={label} invalid={Boolean(problem)} {...input} />
    </FieldFrame>
  );
}
