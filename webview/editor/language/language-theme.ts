import { EditorView } from '@codemirror/view';

const CODE_FONT = { font: "13px/20px 'JetBrains Mono', monospace", fontVariantLigatures: 'none' };

export const languageTheme = EditorView.theme({
  '.cm-symbolCard': {
    display: 'grid',
    gap: '6px',
    maxHeight: '40vh',
    padding: '8px 12px',
    overflowY: 'auto',
    overflowWrap: 'anywhere',
    whiteSpace: 'pre-wrap',
  },
  '.cm-symbolSignature': CODE_FONT,
  '.cm-symbolText': { color: 'var(--textSecondary)', font: '13px/18px system-ui, sans-serif' },
  '.cm-symbolTag': { ...CODE_FONT, color: 'var(--keyword)' },
  '.cm-signatureHelp .cm-symbolText': { maxHeight: '36px', overflow: 'hidden' },
  '.cm-activeParameter': {
    color: 'var(--accentText)',
    textDecoration: 'underline',
    textUnderlineOffset: '4px',
  },
  '.cm-symbolAnchor': { position: 'relative' },
  '.cm-symbolButton': {
    ...CODE_FONT,
    position: 'absolute',
    right: '8px',
    bottom: '8px',
    maxWidth: '60%',
    height: '44px',
    padding: '0 14px 0 12px',
    overflow: 'hidden',
    border: '1px solid var(--border)',
    borderRadius: '6px',
    backgroundColor: 'var(--surfaceRaised)',
    color: 'var(--textPrimary)',
    boxShadow: '0 2px 10px rgb(0 0 0 / 20%)',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
  },
  '.cm-symbolButton:active': { opacity: 0.6 },
  '.cm-symbolButton::before': {
    content: "'i'",
    display: 'inline-block',
    width: '15px',
    marginRight: '8px',
    border: '1.5px solid',
    borderRadius: '50%',
    color: 'var(--accentText)',
    font: '600 11px/15px system-ui, sans-serif',
    verticalAlign: '1px',
  },
});
