import { useImperativeHandle, useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { FieldFrame, type FrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

type FieldProps = FrameProps & InputProps;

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

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field whose value and problem belong to a form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={typeof value === 'string' ? value : ''}
      onChangeText={onChange}
      onBlur={onBlur}
      problem={fieldState.error?.message}
      {...rest}
    />
  );
}
