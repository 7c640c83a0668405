import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type FieldValue, isEditable } from '../../lib/databases/row-form';
import type { Column } from '../../lib/databases/schema';
import { formatPreview } from '../../lib/databases/value-format';
import type { Cell } from '../../protocol/databases';
import { getTint, RADIUS } from '../../theme';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

const MAX_SINGLE_LINE_LENGTH = 60;

interface CellFieldProps {
  column: Column;
  /** Undefined in a new row. */
  storedCell: Cell | undefined;
  value: FieldValue;
  onChange: (value: FieldValue) => void;
}

function getPlaceholder({ column, storedCell, value }: CellFieldProps): string {
  if (value.source === 'null') return 'NULL';
  if (value.source === 'default') return column.defaultValue || 'Default';
  return storedCell && !isEditable(storedCell) ? `Read-only: ${formatPreview(storedCell)}` : 'Empty text';
}

export function CellField(props: CellFieldProps): ReactElement {
  const { column, storedCell, value, onChange } = props;
  const styles = useStyles();
  const storedText = isEditable(storedCell) ? (storedCell?.text ?? '') : '';
  const hasDefault = storedCell === undefined && (column.isPrimaryKey || column.defaultValue !== '');
  const isNull = value.source === 'null';
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Field
          label={column.name}
          isMonospaced
          editable={isEditable(storedCell)}
          multiline={storedText.includes('\n') || storedText.length > MAX_SINGLE_LINE_LENGTH}
          placeholder={getPlaceholder(props)}
          value={isNull ? '' : value.text}
          onChangeText={(text) => onChange({ source: text === '' && hasDefault ? 'default' : 'text', text })}
        />
      </View>
      {column.isNullable && (
        <Touchable
          role="checkbox"
          aria-checked={isNull}
          aria-label={`${column.name} is NULL`}
          onPress={() => onChange({ ...value, source: isNull ? 'text' : 'null' })}
          style={[styles.nullToggle, isNull && styles.checked]}
        >
          <Text variant="detail" color={isNull ? 'accentText' : 'textTertiary'}>
            NULL
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
  nullToggle: {
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: RADIUS,
  },
  checked: { borderColor: theme.colors.accentFill, backgroundColor: getTint(theme, 'accentFill') },
}));
