import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { type EditorService, selectActiveTab } from '../../lib/editor/editor-service';
import { type EditorTab, getDocument } from '../../lib/editor/editor-tab';

type ActiveTab = Partial<Omit<EditorTab, 'cursor'>> & {
  /** Empty while no file is open. */
  path: string;
  hasText: boolean;
  isEditable: boolean;
};

/** The active tab without its caret, so that a keystroke does not render the caller again. */
export function useActiveTab(editor: EditorService): ActiveTab {
  return useStore(
    editor.store,
    useShallow((state) => {
      const tab = selectActiveTab(state);
      const document = getDocument(tab);
      const isEditable = document?.isReadOnly === false;
      return { path: '', ...tab, cursor: undefined, hasText: document !== undefined, isEditable };
    }),
  );
}
