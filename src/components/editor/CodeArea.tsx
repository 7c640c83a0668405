import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { selectActiveTab } from '../../lib/editor/editor-service';
import type { TabContent } from '../../lib/editor/tab-content';
import { describeError } from '../../lib/errors/describe-error';
import type { Workspace } from '../../lib/workspace/workspace';
import { PageHost } from '../app/PageHost';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/SkeletonRows';
import { createStylesHook } from '../ui/theme-context';
import { useEditorAppearance } from './use-editor-appearance';

interface CodeAreaProps {
  workspace: Workspace;
  /** Absent when the file tree is always visible. */
  onShowFiles?: () => void;
}

/** The editor's WebView. It stays mounted, and is covered while there is no text to show. */
export function CodeArea({ workspace: { editor }, onShowFiles }: CodeAreaProps): ReactElement {
  const styles = useStyles();
  useEditorAppearance(editor.page);

  const { isReady } = useStore(editor.page.store);
  const content = useStore(editor.store, (state) => selectActiveTab(state)?.content);
  const isCovered = !isReady || content?.status !== 'loaded';
  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={styles.fill}>
        <PageHost connection={editor.page.connection} accessibilityLabel="Code editor" />
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <CoverContent content={content} onShowFiles={onShowFiles} />
        </View>
      )}
    </View>
  );
}

function CoverContent({
  content,
  onShowFiles,
}: {
  content?: TabContent;
  onShowFiles?: () => void;
}): ReactElement {
  if (!content) {
    return (
      <EmptyState
        icon="file-text"
        title="No file open"
        message="Choose a file to start editing."
        action={onShowFiles && { label: 'Browse files', icon: 'sidebar', onPress: onShowFiles }}
      />
    );
  }
  if (content.status === 'unloaded' || content.status === 'loaded')
    return <SkeletonRows accessibilityLabel="Opening the file" />;
  return (
    <EmptyState
      icon="file"
      color="textSecondary"
      title="This file cannot be shown"
      message={content.status === 'failed' ? describeError(content.error) : 'It is not UTF-8 text.'}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  cover: { backgroundColor: colors.background },
}));
