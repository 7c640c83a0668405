import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { IconButton } from '../ui/IconButton';
import { useBreakpoint } from '../ui/use-breakpoint';
import { PreviewPanel } from './PreviewPanel';

export function PreviewScreen(): ReactElement {
  const workspace = useToolWorkspace();
  const reloadsOnSave = useStore(workspace.server.store, (state) => state.reloadsOnSave);
  const isTablet = useBreakpoint('tablet');

  const moveBesideEditor = (): void => {
    workspace.editor.panels.showSidePanel('preview');
    router.back();
    router.navigate('/editor');
  };
  const actions = (
    <>
      {isTablet && (
        <IconButton icon="columns" accessibilityLabel="Show beside the editor" onPress={moveBesideEditor} />
      )}
      <IconButton
        icon={reloadsOnSave ? 'zap' : 'zap-off'}
        color={reloadsOnSave ? 'accentText' : 'textSecondary'}
        accessibilityLabel={reloadsOnSave ? 'Stop reloading on save' : 'Reload on save'}
        onPress={() => workspace.server.setReloadsOnSave(!reloadsOnSave)}
      />
    </>
  );
  return (
    <>
      <DetailHeader
        isNested
        title="Preview"
        subtitle={reloadsOnSave ? 'Reloads when you save' : 'Reload on save is off'}
        actions={actions}
      />
      <PreviewPanel workspace={workspace} />
    </>
  );
}
