import { useImperativeHandle, useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { translateFieldError } from '@/services/api/errors';

import { TextField, type TextFieldProps } from './text-field';

export interface FormFieldProps<Values extends FieldValues, Output = Values> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Makes the return key a Next key that keeps the keyboard open. */
  onNext?: () => void;
}

/** A TextField bound to react-hook-form. An error's message is a sentence or an error code. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  onNext,
  ...fieldProps
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(registerInput, () => ({ focus: () => inputRef.current?.focus() }), []);
  const message = fieldState.error?.message;
  return (
    <TextField
      error={message && translateFieldError({ code: message, message })}
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...fieldProps}
      ref={inputRef}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
