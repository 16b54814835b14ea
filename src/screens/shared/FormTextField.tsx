import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from '../../components/forms/TextField';
import {fieldErrorText} from '../../utils/problemText';

export interface FormTextFieldProps<
  Values extends FieldValues,
  Parsed,
> extends Omit<TextFieldProps, 'value'> {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Parsed>): ReactElement {
  const {field, fieldState} = useController({control, name});

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldErrorText(fieldState.error?.message)}
      {...props}
    />
  );
}
