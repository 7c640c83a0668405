import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Field } from './Field';

interface FormFieldProps<Values extends FieldValues> extends ComponentProps<typeof Field> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `Field` that shows one value of a form, and its error. The first invalid one gets the focus. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
