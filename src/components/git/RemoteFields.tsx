import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { CredentialChooser } from '../credentials/CredentialChooser';

export const URL_FIELD_PROPS = {
  label: 'Repository URL',
  placeholder: 'https://example.com/acme/shop.git',
  inputMode: 'url',
  isMonospaced: true,
} as const;

interface CredentialFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** Its value is '' for "None". */
  name: FieldPathByValue<Values, string>;
}

export function CredentialField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { field, fieldState } = useController(props);
  return (
    <CredentialChooser
      credentialId={field.value}
      onChange={(credentialId) => field.onChange(credentialId ?? '')}
      errorMessage={fieldState.error?.message}
    />
  );
}
