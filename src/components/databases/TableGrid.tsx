import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { NamedCells } from '../../lib/databases/sql/table-queries';
import type { TableBrowser, TablePage } from '../../lib/databases/table-browser';
import { formatPreview } from '../../lib/databases/value-format';
import { useServices } from '../app/app-context';
import type { ButtonProps } from '../ui/Button';
import { CellSheet } from './CellSheet';
import { type CellSelection, DataGrid } from './DataGrid';

export function TableGrid({ browser, page }: { browser: TableBrowser; page: TablePage }): ReactElement {
  const { prompts, toasts } = useServices();
  const { order, filter } = useStore(browser.store);
  const [selection, setSelection] = useState<CellSelection>();
  const columnNames = useMemo(() => page.columns.map(({ name }) => name), [page.columns]);

  const editRow = (rowIndex: number): void => {
    setSelection(undefined);
    router.push({ pathname: '/database-row', params: { rowIndex } });
  };
  const confirmDeletion = async (key: NamedCells): Promise<void> => {
    setSelection(undefined);
    const answer = await prompts.askUser({
      title: 'Delete this row?',
      message: `It will be removed from “${browser.table.label}” for good.`,
      details: key.map(([columnName, cell]) => ({ label: columnName, text: formatPreview(cell) })),
      choices: [{ answer: 'delete', label: 'Delete', variant: 'destructive' }],
    });
    if (answer) await browser.deleteRow(key);
  };
  const getRowActions = (rowIndex: number): ButtonProps[] => {
    const key = browser.findRowKey(page.rows[rowIndex] ?? []);
    if (!key) return [];
    return [
      { label: 'Edit row', icon: 'edit-2', onPress: () => editRow(rowIndex) },
      {
        label: 'Delete row',
        icon: 'trash-2',
        variant: 'destructive',
        onPress: () => void confirmDeletion(key).catch(toasts.showError),
      },
    ];
  };

  return (
    <>
      <DataGrid
        columnNames={columnNames}
        rows={page.rows}
        emptyMessage={filter ? 'No rows match this filter.' : 'There are no rows here.'}
        sorting={{ order, onToggle: (columnName) => void browser.toggleOrder(columnName) }}
        pageKey={JSON.stringify([page.offset, order, filter])}
        onSelectCell={setSelection}
      />
      {selection && (
        <CellSheet
          selection={selection}
          rowActions={getRowActions(selection.rowIndex)}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}
