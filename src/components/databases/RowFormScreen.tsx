import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { collectChanges, createFieldValue } from '../../lib/databases/row-form';
import type { TableBrowser, TablePage } from '../../lib/databases/table-browser';
import { describeError } from '../../lib/errors/describe-error';
import type { Cell } from '../../protocol/databases';
import { useWorkspace } from '../app/app-context';
import { useFormExit } from '../app/use-form-exit';
import { Banner } from '../ui/Banner';
import { FormScreen } from '../ui/FormScreen';
import { CellField } from './CellField';

/** Edits the row at the `rowIndex` parameter of the open page. Without that parameter, it inserts a row. */
export function RowFormScreen(): ReactElement {
  const { rowIndex } = useLocalSearchParams<{ rowIndex?: string }>();
  const browser = useWorkspace()?.databases.store.getState().current?.browser;
  // Saving reloads the page, after which the index may name another row.
  const [page] = useState(browser?.store.getState().page);
  if (!browser || !page) return <Redirect href="/tools" />;
  return (
    <RowForm
      browser={browser}
      page={page}
      row={rowIndex === undefined ? undefined : page.rows[Number(rowIndex)]}
    />
  );
}

function RowForm({
  browser,
  page: { columns },
  row,
}: {
  browser: TableBrowser;
  page: TablePage;
  row?: Cell[];
}): ReactElement {
  const key = row && browser.findRowKey(row);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { fields: columns.map((_, index) => createFieldValue(row?.[index])) },
  });
  useFormExit(formState);
  const submitForm = handleSubmit(({ fields }) => {
    const changes = collectChanges(columns, fields, row);
    const saving = key ? browser.updateRow(key, changes) : browser.insertRow(changes);
    return saving.catch((error: unknown) => setError('root', { message: describeError(error) }));
  });
  const failureMessage = formState.errors.root?.message;

  return (
    <FormScreen
      title={`${key ? 'Edit row in' : 'New row in'} ${browser.table.label}`}
      onClose={() => router.back()}
      notice={
        failureMessage !== undefined && (
          <Banner tone="error" title="The row was not saved" message={failureMessage} />
        )
      }
      submitButton={{ label: 'Save row', isBusy: formState.isSubmitting, onPress: () => void submitForm() }}
    >
      {columns.map((column, index) => (
        <Controller
          key={column.name}
          control={control}
          name={`fields.${index}`}
          render={({ field }) => (
            <CellField
              column={column}
              storedCell={row?.[index]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </FormScreen>
  );
}
