import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ComposerPackage } from '../../lib/composer/composer-project';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { CardSegment } from '../ui/CardSegment';
import { useIsLargeText } from '../ui/font-scale';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface PackageRowProps {
  composerPackage: ComposerPackage;
  isFirst: boolean;
  isLast: boolean;
  isDisabled: boolean;
}

/** The rows join into one card. A package that only other packages require is dimmed, and cannot be removed. */
export function PackageRow({ composerPackage, isFirst, isLast, isDisabled }: PackageRowProps): ReactElement {
  const { toasts } = useServices();
  const { composer } = useToolWorkspace();
  const { name, version, constraint, isDev } = composerPackage;
  const isLargeText = useIsLargeText();
  const isDirect = constraint !== undefined;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.row}>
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
          style={isLargeText ? styles.nameOnOwnLine : styles.name}
        >
          {name}
        </Text>
        {isDev && <Tag label="Dev" />}
        <Text
          variant="detail"
          color={version ? 'textSecondary' : 'warning'}
          numberOfLines={1}
          style={!isLargeText && styles.version}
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
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    padding: 12,
  },
  textsBesideButton: { paddingRight: 0 },
  name: { flex: 1 },
  nameOnOwnLine: { width: '100%' },
  version: { maxWidth: '35%' },
});
