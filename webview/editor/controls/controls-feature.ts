import { Prec } from '@codemirror/state';
import { type EditorView, keymap } from '@codemirror/view';
import { type ControlMessage, type Shortcut, SHORTCUT_KEYS } from '../../../src/protocol/editor-controls';
import type { FeatureContext, PageFeature } from '../page-feature';

/** Reports the input that only the page can see, and on which the app acts: hardware keys, pinches and focus. */
export function createControlsFeature({
  documents: { view },
  sendMessage,
}: FeatureContext<ControlMessage>): PageFeature<never> {
  view.contentDOM.addEventListener('focus', () => sendMessage({ type: 'focus', hasFocus: true }));
  view.contentDOM.addEventListener('blur', () => sendMessage({ type: 'focus', hasFocus: false }));
  watchPinches(view, (fontSize) => sendMessage({ type: 'pinch', fontSize }));

  const bindings = (Object.keys(SHORTCUT_KEYS) as Shortcut[]).map((shortcut) => ({
    key: SHORTCUT_KEYS[shortcut],
    run: (): boolean => {
      sendMessage({ type: 'shortcut', shortcut });
      return true;
    },
  }));
  return { createExtension: () => Prec.high(keymap.of(bindings)) };
}

function watchPinches({ scrollDOM }: EditorView, onResize: (fontSize: number) => void): void {
  let fontSize = 0;
  let fontSizePerPixel = 0;

  const resizeFont = (event: TouchEvent): void => {
    const distance = measurePinch(event);
    if (distance === undefined) return;
    if (event.cancelable) event.preventDefault();
    const newFontSize = Math.round(distance * fontSizePerPixel);
    if (newFontSize !== fontSize) onResize(newFontSize);
    fontSize = newFontSize;
  };
  const startPinch = (event: TouchEvent): void => {
    const distance = measurePinch(event);
    if (!distance) return;
    fontSize = parseFloat(getComputedStyle(scrollDOM).fontSize);
    fontSizePerPixel = fontSize / distance;
    // A listener that can cancel a move delays scrolling, so it exists only during a pinch.
    scrollDOM.addEventListener('touchmove', resizeFont, { passive: false });
  };
  scrollDOM.addEventListener('touchstart', startPinch, { passive: true });
  scrollDOM.addEventListener('touchend', () => scrollDOM.removeEventListener('touchmove', resizeFont));
}

function measurePinch({ touches: [first, second] }: TouchEvent): number | undefined {
  return first && second && Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}
