const LONG_PRESS_MS = 400;
const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function createButton(accessibilityLabel: string, content: string | Node): HTMLButtonElement {
  const button = Object.assign(document.createElement('button'), { className: 'key', tabIndex: -1 });
  button.setAttribute('aria-label', accessibilityLabel);
  button.append(content);
  return button;
}

/** `pathData` is drawn on a grid of 24 by 24. */
export function createIcon(pathData: string): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.appendChild(document.createElementNS(SVG_NAMESPACE, 'path')).setAttribute('d', pathData);
  return icon;
}

/** Scrolling the row cancels the pointer, and so is neither kind of press. */
export function listenToPresses(button: HTMLElement, onPress: () => void, onLongPress?: () => void): void {
  let longPressTimer: number | undefined;
  let isLongPress = false;
  button.addEventListener('pointerdown', () => {
    isLongPress = false;
    if (!onLongPress) return;
    longPressTimer = window.setTimeout(() => {
      isLongPress = true;
      onLongPress();
    }, LONG_PRESS_MS);
  });
  for (const type of ['pointerup', 'pointercancel', 'pointerleave'])
    button.addEventListener(type, () => clearTimeout(longPressTimer));
  button.addEventListener('click', () => {
    if (!isLongPress) onPress();
    isLongPress = false;
  });
}
