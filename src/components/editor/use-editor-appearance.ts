import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { EditorPage } from '../../lib/editor/editor-page';
import { useServices } from '../app/app-context';
import { useTheme } from '../ui/theme-context';

/** Keeps `page` in step with the theme and the editor's settings. */
export function useEditorAppearance(page: EditorPage): void {
  const theme = useTheme();
  const { fontSize, tabWidth, wrapsLines } = useStore(useServices().settings.store);
  useEffect(
    () => page.setAppearance({ ...theme, fontSize, tabWidth, wrapsLines }),
    [page, theme, fontSize, tabWidth, wrapsLines],
  );
}
