/** The hardware keys that the app acts on, in CodeMirror's notation. "Mod" is Command on Apple devices, else Ctrl. */
export const SHORTCUT_KEYS = {
  save: 'Mod-s',
  find: 'Mod-f',
  searchProject: 'Shift-Mod-f',
  goToFile: 'Mod-p',
  goToLine: 'Mod-g',
  run: 'Mod-r',
} as const;

export type Shortcut = keyof typeof SHORTCUT_KEYS;

export type ControlMessage =
  | { type: 'shortcut'; shortcut: Shortcut }
  | { type: 'pinch'; fontSize: number }
  | { type: 'focus'; hasFocus: boolean };
