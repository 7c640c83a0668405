import { useState } from 'react';
import type { EditorService } from '../../lib/editor/editor-service';
import { useBreakpoint } from '../ui/use-breakpoint';

export interface FilePanelController {
  /** On a wide window the panel is a column beside the code, and otherwise a drawer over it. */
  isDrawer: boolean;
  isVisible: boolean;
  setVisible: (isVisible: boolean) => void;
  /** The text of "Go to file". Undefined while the panel shows the tree. */
  fileQuery: string | undefined;
  setFileQuery: (fileQuery: string | undefined) => void;
  goToFile: () => void;
  /** Gives the screen back to the code, after the user has chosen a file. */
  finishChoice: () => void;
}

export function useFilePanel(editor: EditorService): FilePanelController {
  const isDrawer = !useBreakpoint('permanentFileTree');
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const [isColumnOpen, setIsColumnOpen] = useState(true);
  const [fileQuery, setFileQuery] = useState<string>();

  const setVisible = (isVisible: boolean): void => {
    if (!isVisible) setFileQuery(undefined);
    if (!isDrawer) return setIsColumnOpen(isVisible);
    if (isVisible) editor.page.runAction('blur');
    setIsDrawerOpen(isVisible);
  };

  return {
    isDrawer,
    isVisible: isDrawer ? isDrawerOpen : isColumnOpen,
    setVisible,
    fileQuery,
    setFileQuery,
    goToFile: () => {
      setVisible(true);
      setFileQuery('');
    },
    finishChoice: () => {
      setFileQuery(undefined);
      setIsDrawerOpen(false);
    },
  };
}
