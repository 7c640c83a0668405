import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DebugSession } from '../../lib/debug/debug-session';
import { formatValue } from '../../lib/debug/format-value';
import type { VariableRow } from '../../lib/debug/variable-tree';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const INDENT_WIDTH = 16;
const MAX_INDENTED_DEPTH = 6;

interface VariableRowViewProps {
  row: VariableRow;
  session: DebugSession;
  action?: ReactNode;
}

/** A tap expands an array or an object, and opens a string. */
export function VariableRowView({ row, session, action }: VariableRowViewProps): ReactElement {
  const { name, value, errorMessage, depth, isExpanded } = row;
  const formattedValue = value && formatValue(value.property);
  const isExpandable = row.loadChildren !== undefined;
  const label = [name, formattedValue?.text ?? errorMessage].filter(Boolean).join(', ');
  const style = [
    styles.content,
    { paddingLeft: 8 + Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH },
    !action && styles.last,
  ];
  const content = (
    <>
      <View style={styles.chevron}>
        {isExpandable && (
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={16} color="textTertiary" />
        )}
      </View>
      <View style={formattedValue ? styles.name : styles.nameAlone}>
        <Text variant="code" color={value || errorMessage ? 'variable' : 'textSecondary'} numberOfLines={1}>
          {name}
        </Text>
        {errorMessage ? (
          <Text variant="detail" color="error">
            {errorMessage}
          </Text>
        ) : null}
      </View>
      {formattedValue && (
        <Text variant="code" color={formattedValue.token} numberOfLines={1} style={styles.value}>
          {formattedValue.text}
        </Text>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {isExpandable || value?.property.type === 'string' ? (
        <Touchable
          aria-label={label}
          aria-expanded={isExpandable ? isExpanded : undefined}
          onPress={() => void (isExpandable ? session.toggleRow(row) : session.openString(row))}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={style}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 4,
  },
  last: { paddingRight: 16 },
  chevron: { width: 22 },
  name: { maxWidth: '55%' },
  nameAlone: { flex: 1 },
  value: { flex: 1, paddingLeft: 12, textAlign: 'right' },
});
