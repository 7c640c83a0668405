// The controls that other features add to the Editor.
import type { ComponentType } from 'react';
import type { Workspace } from '../../../lib/workspace/workspace';
import { BREAKPOINT_MENU_ACTION } from '../../debug/breakpoint-menu-action';
import { DebugFileButton } from '../../debug/DebugFileButton';
import { HistoryButtons } from '../../language/HistoryButtons';
import { LANGUAGE_MENU_ACTIONS } from '../../language/language-actions';
import type { IconName } from '../../ui/Icon';
import type { SlotProps } from './slot-props';

/** `path` is that of the active tab. */
export interface EditorMenuAction {
  label: string;
  icon: IconName;
  /** Asked when the menu opens. Without it, the action is always listed. */
  isAvailable?: (workspace: Workspace, path: string) => boolean;
  run: (workspace: Workspace, path: string) => void | Promise<void>;
}

/** The "Code" section of the overflow menu. */
export const MENU_ACTIONS: EditorMenuAction[] = [...LANGUAGE_MENU_ACTIONS, BREAKPOINT_MENU_ACTION];

/** Icon buttons beside the overflow menu's. They take width from the tabs, so each renders null unless it applies. */
export const TAB_BAR_BUTTONS: ComponentType<SlotProps>[] = [HistoryButtons, DebugFileButton];
