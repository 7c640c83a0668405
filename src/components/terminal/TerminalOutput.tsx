import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { RunSession } from '../../lib/sessions/run-session';
import { type FileLink, locateLinkedFile } from '../../lib/terminal/file-links';
import type { TerminalBuffer } from '../../lib/terminal/terminal-buffer';
import type { TerminalSize } from '../../protocol/engine';
import { PROJECT_DIRECTORY } from '../../protocol/paths';
import { CODE_LINE_HEIGHT, MONO_CHARACTER_WIDTH, SCREEN_PADDING } from '../../theme';
import { useServices, useWorkspace } from '../app/app-context';
import { SessionOutcome } from './SessionOutcome';
import { TerminalRow } from './TerminalRow';
import { useFollowEnd } from './use-follow-end';

interface TerminalOutputProps {
  buffer: TerminalBuffer;
  /** Its state is shown under the last row. */
  session?: RunSession;
  /** The directory in which a link with a relative path is looked up first. */
  cwd?: string;
  /** Takes the place of the rows. The view is measured all the same, so that the first run knows its width. */
  placeholder?: ReactElement;
  onResize?: (size: TerminalSize) => void;
}

/** Programs redraw their prompts and progress bars within the screen, so it must not shrink to a few rows. */
const MIN_ROW_COUNT = 16;

const subscribeToNothing = () => (): void => undefined;

/** Fills its parent with the rows of `buffer`, which it reflows to its own width. */
export function TerminalOutput(props: TerminalOutputProps): ReactElement {
  const { buffer, session, cwd = PROJECT_DIRECTORY, placeholder, onResize } = props;
  const { settings, toasts } = useServices();
  const workspace = useWorkspace();
  const fontSize = useStore(settings.store, (state) => state.fontSize);
  const lineHeight = Math.round(fontSize * CODE_LINE_HEIGHT);

  // A view on a hidden screen neither renders new rows nor competes with the visible one for the buffer's size.
  const isVisible = useIsFocused();
  const { subscribe, getState } = buffer.store;
  const { revision, rowCount } = useSyncExternalStore(isVisible ? subscribe : subscribeToNothing, getState);
  const rowIndexes = useMemo(() => Array.from({ length: rowCount }, (_, index) => index), [rowCount]);
  const followProps = useFollowEnd(lineHeight, session?.id);

  const [layout, setLayout] = useState<LayoutRectangle>();
  useEffect(() => {
    if (!isVisible || !layout?.width) return;
    const size = {
      columnCount: Math.floor((layout.width - 2 * SCREEN_PADDING) / (fontSize * MONO_CHARACTER_WIDTH)),
      rowCount: Math.max(MIN_ROW_COUNT, Math.floor(layout.height / lineHeight)),
    };
    buffer.resize(size);
    onResize?.(size);
  }, [buffer, isVisible, layout, fontSize, lineHeight, onResize]);

  const openLink = async (link: FileLink): Promise<void> => {
    if (!workspace) return;
    const path = await locateLinkedFile(workspace.volume, link, cwd);
    router.navigate('/editor');
    await workspace.editor.openFile(path, { line: link.line, column: 1 });
  };
  const renderRow = (rowIndex: number): ReactElement => {
    const spans = buffer.getRow(rowIndex);
    const outcome = spans.length === 0 ? buffer.getOutcome(rowIndex) : undefined;
    if (outcome) return <SessionOutcome session={outcome} />;
    return (
      <TerminalRow
        spans={spans}
        fontSize={fontSize}
        lineHeight={lineHeight}
        onOpenLink={(link) => void openLink(link).catch(toasts.showError)}
      />
    );
  };

  return (
    <View
      role="log"
      aria-label="Output"
      style={styles.output}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {placeholder ?? (
        <FlashList
          {...followProps}
          data={rowIndexes}
          extraData={revision}
          renderItem={({ item }) => renderRow(item)}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={session && <SessionOutcome session={session} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  output: { flex: 1 },
  content: { paddingLeft: SCREEN_PADDING, paddingTop: 12 },
});
