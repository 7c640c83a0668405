import { type ReactElement, useState } from 'react';
import type { Column } from '../../lib/databases/schema';
import { FILTER_OPERATORS, type RowFilter, takesOperand } from '../../lib/databases/sql/table-queries';
import type { ButtonProps } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { PickerField } from '../ui/PickerField';

export function describeFilter({ columnName, operator, text }: RowFilter): string {
  return takesOperand(operator) ? `${columnName} ${operator} ${text}` : `${columnName} ${operator}`;
}

interface FilterDialogProps {
  columns: Column[];
  filter: RowFilter | undefined;
  onApply: (filter: RowFilter | undefined) => void;
  onCancel: () => void;
}

export function FilterDialog({ columns, filter, onApply, onCancel }: FilterDialogProps): ReactElement {
  const [draft, setDraft] = useState<RowFilter>(
    filter ?? { columnName: columns[0]?.name ?? '', operator: 'contains', text: '' },
  );
  const applyButton: ButtonProps = { label: 'Apply', variant: 'primary', onPress: () => onApply(draft) };
  const removeButton: ButtonProps = { label: 'Remove filter', onPress: () => onApply(undefined) };
  return (
    <Dialog
      title="Filter rows"
      buttons={filter ? [applyButton, removeButton] : [applyButton]}
      onCancel={onCancel}
    >
      <PickerField
        label="Column"
        options={columns.map(({ name }) => ({ value: name, label: name }))}
        value={draft.columnName}
        onChange={(columnName) => setDraft({ ...draft, columnName })}
      />
      <PickerField
        label="Condition"
        options={FILTER_OPERATORS.map((operator) => ({ value: operator, label: operator }))}
        value={draft.operator}
        onChange={(operator) => setDraft({ ...draft, operator: operator as RowFilter['operator'] })}
      />
      {takesOperand(draft.operator) && (
        <Field
          label="Value"
          isMonospaced
          value={draft.text}
          onChangeText={(text) => setDraft({ ...draft, text })}
          enterKeyHint="search"
          onSubmitEditing={applyButton.onPress}
        />
      )}
    </Dialog>
  );
}
