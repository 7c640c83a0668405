import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ComposerService } from '../../lib/composer/composer-service';
import { MAX_FONT_SCALES, RADIUS } from '../../theme';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

interface Action {
  label: string;
  icon: IconName;
  runAction: (composer: ComposerService) => Promise<boolean>;
}

const ACTIONS: Action[] = [
  { label: 'Install', icon: 'download', runAction: (composer) => composer.installPackages() },
  { label: 'Update', icon: 'refresh-cw', runAction: (composer) => composer.updatePackages() },
  { label: 'Validate', icon: 'check-circle', runAction: (composer) => composer.validateManifest() },
];

export function ActionTiles({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const styles = useStyles();
  const { toasts } = useServices();
  const { composer } = useToolWorkspace();
  return (
    <View style={styles.tiles}>
      {ACTIONS.map(({ label, icon, runAction }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => void runAction(composer).catch(toasts.showError)}
          style={styles.tile}
        >
          <Icon name={icon} color="textPrimary" />
          <Text variant="rowTitle" maxFontSizeMultiplier={MAX_FONT_SCALES.header}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    flexDirection: 'column',
    gap: 4,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
