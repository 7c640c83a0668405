import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ComposerPackage } from '../../lib/composer/composer-project';
import { RADIUS } from '../../theme';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';

interface PackageRowProps {
  composerPackage: ComposerPackage;
  isFirst: boolean;
  isLast: boolean;
  isDisabled: boolean;
}

/** The rows join into one card. A package that only other packages require is dimmed, and cannot be removed. */
export function PackageRow({ composerPackage, isFirst, isLast, isDisabled }: PackageRowProps): ReactElement {
  const styles = useStyles();
  const { toasts } = useServices();
  const { composer } = useToolWorkspace();
  const { name, version, constraint, isDev } = composerPackage;
  const isDirect = constraint !== undefined;
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <View
        accessible
        role="group"
        aria-label={`${name}, ${version ?? 'not installed'}${isDev ? ', for development' : ''}`}
        style={[styles.texts, isDirect && styles.textsBesideButton]}
      >
        <Text
          variant="code"
          color={isDirect ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </Text>
        {isDev && <Tag label="Dev" />}
        <Text
          variant="detail"
          color={version ? 'textSecondary' : 'warning'}
          numberOfLines={1}
          style={styles.version}
        >
          {version ?? 'missing'}
        </Text>
      </View>
      {isDirect && (
        <IconButton
          icon="minus-circle"
          color="textTertiary"
          accessibilityLabel={`Remove ${name}`}
          isDisabled={isDisabled}
          onPress={() => void composer.removePackage(composerPackage).catch(toasts.showError)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  lastRow: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 48, padding: 12 },
  textsBesideButton: { paddingRight: 0 },
  name: { flex: 1 },
  version: { maxWidth: '35%' },
}));
