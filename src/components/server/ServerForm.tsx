import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { describeError } from '../../lib/errors/describe-error';
import { createServerFormSchema, type ServerFormValues } from '../../lib/server/server-form';
import type { Workspace } from '../../lib/workspace/workspace';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { CONTENT_COLUMN_STYLE } from '../ui/ScrollBody';
import { Text } from '../ui/Text';

/** Keeps the field's error and the Start button above the keyboard. */
const FIELD_CLEARANCE = 112;

interface ServerFormProps {
  workspace: Workspace;
  initialValues: ServerFormValues;
}

export function ServerForm({ workspace: { server, volume }, initialValues }: ServerFormProps): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: initialValues,
    resolver: yupResolver(createServerFormSchema(volume)),
  });
  const submitForm = handleSubmit((values) =>
    server.startServer(values).catch((error: unknown) => setError('root', { message: describeError(error) })),
  );
  const failureMessage = formState.errors.root?.message;

  return (
    <KeyboardAwareScrollView bottomOffset={FIELD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View style={CONTENT_COLUMN_STYLE}>
        <FormField control={control} name="port" label="Port" keyboardType="number-pad" isMonospaced />
        <FormField
          control={control}
          name="documentRoot"
          label="Document root"
          placeholder="The project’s root"
          isMonospaced
        />
        <FormField
          control={control}
          name="routerScript"
          label="Router script (optional)"
          placeholder="None"
          isMonospaced
        />
        <Button
          label="Start server"
          icon="play"
          variant="primary"
          isBusy={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
        {failureMessage !== undefined && (
          <Banner tone="error" title="The server did not start" message={failureMessage} />
        )}
        <Text variant="secondary" color="textSecondary">
          This is PHP’s built-in web server. It works offline, only this device can reach it, and it stops
          when you close Howdah.
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}
