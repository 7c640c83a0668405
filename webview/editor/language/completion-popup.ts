import { autocompletion } from '@codemirror/autocomplete';
import type { Extension } from '@codemirror/state';
import { EditorView, tooltips } from '@codemirror/view';

const EDGE_MARGIN_PIXELS = 8;

/** The letter and the colour token for each `type` of a completion. */
const BADGES = {
  class: ['C', 'type'],
  interface: ['I', 'type'],
  type: ['T', 'type'],
  enum: ['E', 'type'],
  function: ['F', 'function'],
  method: ['M', 'function'],
  property: ['P', 'variable'],
  variable: ['V', 'variable'],
  constant: ['#', 'number'],
  keyword: ['K', 'keyword'],
  snippet: ['S', 'string'],
};

const badgeStyles = Object.entries(BADGES).flatMap(
  ([type, [letter, token]]): [string, Record<string, string>][] => [
    [`.cm-completionIcon-${type}`, { color: `var(--${token})` }],
    [`.cm-completionIcon-${type}::after`, { content: `'${letter}'` }],
  ],
);

const popupTheme = EditorView.theme({
  '.cm-tooltip': {
    boxSizing: 'border-box',
    maxWidth: `min(480px, 100vw - ${2 * EDGE_MARGIN_PIXELS}px)`,
    overflow: 'hidden',
    border: '1px solid var(--border)',
    borderRadius: '6px',
    backgroundColor: 'var(--surface)',
    color: 'var(--textPrimary)',
    boxShadow: '0 6px 20px rgb(0 0 0 / 25%)',
  },
  '.cm-tooltip-autocomplete': { display: 'flex', flexDirection: 'column', width: '340px' },
  '.cm-tooltip.cm-tooltip-autocomplete > ul': {
    minWidth: 0,
    minHeight: 0,
    maxHeight: '198px',
    font: "13px 'JetBrains Mono', monospace",
    fontVariantLigatures: 'none',
  },
  '.cm-tooltip.cm-tooltip-autocomplete > ul > li': {
    display: 'flex',
    alignItems: 'center',
    gap: '10px',
    height: '44px',
    padding: '0 10px',
  },
  '.cm-tooltip.cm-tooltip-autocomplete > ul > li[aria-selected]': {
    background: 'var(--surfaceRaised)',
    boxShadow: 'inset 2px 0 var(--accentFill)',
    color: 'inherit',
  },
  '.cm-completionIcon': {
    position: 'relative',
    flex: 'none',
    width: '20px',
    padding: 0,
    fontSize: '11px',
    lineHeight: '20px',
    opacity: 1,
  },
  '.cm-completionIcon::before': {
    content: "''",
    position: 'absolute',
    inset: 0,
    borderRadius: '4px',
    background: 'currentColor',
    opacity: 0.14,
  },
  ...Object.fromEntries(badgeStyles),
  '.cm-completionIcon-deprecated + .cm-completionLabel': { textDecoration: 'line-through' },
  '.cm-completionLabel': { overflow: 'hidden', textOverflow: 'ellipsis' },
  '.cm-completionMatchedText': { color: 'var(--accentText)', textDecoration: 'none' },
  '.cm-completionDetail': {
    flex: 1,
    margin: 0,
    overflow: 'hidden',
    color: 'var(--textSecondary)',
    fontSize: '12px',
    fontStyle: 'normal',
    textAlign: 'right',
    textOverflow: 'ellipsis',
  },
  // The summary is the popup's last row, since a phone has no room beside the popup.
  '.cm-tooltip.cm-completionInfo': {
    position: 'static',
    flex: 'none',
    width: 'auto',
    maxHeight: '54px',
    padding: '0 12px',
    border: 'solid transparent',
    borderWidth: '9px 0',
    borderRadius: 0,
    boxShadow: '0 -1px var(--border)',
    color: 'var(--textSecondary)',
    font: '13px/18px system-ui, sans-serif',
  },
});

/** The popup of every completion source, with rows that a thumb can hit. */
export const completionPopup: Extension = [
  autocompletion({ activateOnTypingDelay: 30, positionInfo: () => ({}) }),
  tooltips({
    // Keeps every tooltip clear of the key row and of the screen's edges.
    tooltipSpace: ({ scrollDOM }) => {
      const { top, bottom, left, right } = scrollDOM.getBoundingClientRect();
      return { top, bottom, left: left + EDGE_MARGIN_PIXELS, right: right - EDGE_MARGIN_PIXELS };
    },
  }),
  popupTheme,
];
