import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import type { ComposerProject } from '../../lib/composer/composer-project';
import { SCREEN_PADDING } from '../../theme';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { CONTENT_COLUMN_STYLE, LIST_COLUMN_STYLE } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ActionTiles } from './ActionTiles';
import { ManifestBanner } from './ManifestBanner';
import { PackageForm } from './PackageForm';
import { PackageRow } from './PackageRow';
import { ScriptList } from './ScriptList';

/** Room between the focused field and the keyboard, for Require and Remove. */
const FIELD_CLEARANCE = 150;

interface ComposerOverviewProps {
  project: ComposerProject;
  version: string;
}

/** The actions and the scripts scroll with the packages, of which a project can have hundreds. */
export function ComposerOverview({ project, version }: ComposerOverviewProps): ReactElement {
  const workspace = useToolWorkspace();
  const isBusy = useStore(workspace.composer.store, (state) => state.isBusy);
  const { manifestStatus, packages, scripts } = project;
  return (
    <FlashList
      data={packages}
      extraData={isBusy}
      keyExtractor={({ name }) => name}
      renderScrollComponent={FormScrollView}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={[CONTENT_COLUMN_STYLE, styles.header]}>
          <ManifestBanner project={project} />
          <ActionTiles isDisabled={isBusy || manifestStatus === 'missing'} />
          <PackageForm packages={packages} isDisabled={isBusy} />
          {scripts.length > 0 && <ScriptList scripts={scripts} isDisabled={isBusy} />}
          {manifestStatus === 'parsed' && (
            <Section title={`Packages · ${packages.length}`}>
              {packages.length === 0 && (
                <Text color="textSecondary">None yet. Enter a name above and tap Require.</Text>
              )}
            </Section>
          )}
        </View>
      }
      renderItem={({ item, index }) => (
        <View style={LIST_COLUMN_STYLE}>
          <PackageRow
            composerPackage={item}
            isFirst={index === 0}
            isLast={index === packages.length - 1}
            isDisabled={isBusy}
          />
        </View>
      )}
      ListFooterComponent={
        <Text variant="detail" color="textTertiary" style={styles.footer}>
          Composer {version} · PHP {workspace.project.runtimeVersion}
        </Text>
      }
    />
  );
}

function FormScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={FIELD_CLEARANCE} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  footer: { padding: SCREEN_PADDING, textAlign: 'center' },
});
