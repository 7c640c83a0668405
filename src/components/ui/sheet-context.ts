import { createContext } from 'react';

/** Whether a view is inside a `Sheet`, whose content is as tall as the expanded sheet even while it is half open. */
export const IsInSheetContext = createContext(false);
