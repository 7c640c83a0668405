import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { ComposerPackage } from '../../lib/composer/composer-project';
import { PACKAGE_SCHEMA, type PackageValues } from '../../lib/composer/package-form';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FormField } from '../ui/FormField';
import { DevCheckbox } from './DevCheckbox';

interface PackageFormProps {
  packages: ComposerPackage[];
  isDisabled: boolean;
}

export function PackageForm({ packages, isDisabled }: PackageFormProps): ReactElement {
  const { toasts } = useServices();
  const { composer } = useToolWorkspace();
  const { control, getValues, handleSubmit, reset, setError } = useForm({
    defaultValues: { name: '', constraint: '', isDev: false },
    resolver: yupResolver(PACKAGE_SCHEMA),
  });

  /** The input stays after a failure, and when the user has typed another name meanwhile. */
  const runAction = async (startAction: () => Promise<boolean>): Promise<void> => {
    const submittedName = getValues('name');
    void KeyboardController.dismiss();
    if ((await startAction()) && getValues('name') === submittedName) reset();
  };
  const requirePackage = (values: PackageValues): Promise<void> =>
    runAction(() => composer.requirePackage(values));
  const removePackage = async ({ name }: PackageValues): Promise<void> => {
    const requirement = packages.find(
      (candidate) => candidate.name === name && candidate.constraint !== undefined,
    );
    if (requirement) await runAction(() => composer.removePackage(requirement));
    else setError('name', { message: 'composer.json does not require a package of this name.' });
  };
  const submitForm = (onValid: (values: PackageValues) => Promise<void>): void =>
    void handleSubmit(onValid)().catch(toasts.showError);

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="name"
        label="Package"
        placeholder="vendor/package"
        inputMode="url"
        isMonospaced
      />
      <View style={styles.row}>
        <View style={styles.fill}>
          <FormField control={control} name="constraint" label="Version" placeholder="newest" isMonospaced />
        </View>
        <Controller
          control={control}
          name="isDev"
          render={({ field }) => <DevCheckbox isChecked={field.value} onChange={field.onChange} />}
        />
      </View>
      <ButtonRow>
        <Button
          label="Require"
          icon="plus"
          variant="primary"
          isDisabled={isDisabled}
          onPress={() => submitForm(requirePackage)}
        />
        <Button
          label="Remove"
          icon="minus"
          isDisabled={isDisabled}
          onPress={() => submitForm(removePackage)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
  row: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
});
