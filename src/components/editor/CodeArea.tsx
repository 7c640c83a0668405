import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PageHost } from '../app/PageHost';
import { EmptyState } from '../ui/EmptyState';
import { createStylesHook } from '../ui/theme-context';
import type { EditorPartProps } from './editor-part-props';
import { NonTextContent } from './NonTextContent';
import { useActiveTab } from './use-active-tab';
import { useEditorAppearance } from './use-editor-appearance';

/** The editor's WebView. It stays mounted, and is covered while there is no text to show. */
export function CodeArea({ workspace, filePanel }: EditorPartProps): ReactElement {
  const styles = useStyles();
  const { editor } = workspace;
  useEditorAppearance(editor.page);
  const { isReady } = useStore(editor.page.store);
  const { path, content, hasText } = useActiveTab(editor);
  const isCovered = !isReady || !hasText;
  const browseAction = {
    label: 'Browse files',
    icon: 'sidebar',
    onPress: () => filePanel.setVisible(true),
  } as const;

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={styles.fill}>
        <PageHost connection={editor.page.connection} accessibilityLabel="Code editor" />
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {content ? (
            <NonTextContent workspace={workspace} path={path} content={content} />
          ) : (
            <EmptyState
              icon="file-text"
              title="No file open"
              message="Choose a file to start editing."
              action={filePanel.isVisible ? undefined : browseAction}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  cover: { backgroundColor: colors.background },
}));
