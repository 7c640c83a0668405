// Stands in for a phone's text size setting, which react-native-web ignores. The scale is the browser's root font size
// over its default. As on a phone, it multiplies the font size and line height of each Text and TextInput, and no other
// length, and `useWindowDimensions` reports it.
import { Dimensions, type ScaledSize, type TextProps } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;
/** react-native-web 0.21 gives `dir="auto"` to each TextInput and outermost Text, and renders nested Text as a span. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the props that limit scaling, so they are read from React's tree. Nested Text inherits them. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(styleSheet: CSSStyleSheet, fontScale: number): void {
  styleSheet.disabled = true;
  const unscaledTexts = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR), (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of unscaledTexts) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--scaled-line-height', scaledLineHeight);
  }
  styleSheet.disabled = false;
}

/** Reads the scale now and after each resize. Call it before the app subscribes to `Dimensions`. */
export function emulateSystemFontScale(): void {
  const styleSheet = new CSSStyleSheet({ disabled: true });
  styleSheet.replaceSync(`${TEXT_SELECTOR} {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }`);
  document.adoptedStyleSheets.push(styleSheet);
  const observer = new MutationObserver(() => scaleText(styleSheet, Dimensions.get('window').fontScale));

  function updateFontScale(windowSize: ScaledSize): void {
    windowSize.fontScale =
      parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
    if (windowSize.fontScale === 1) {
      observer.disconnect();
      styleSheet.disabled = true;
    } else {
      observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
      scaleText(styleSheet, windowSize.fontScale);
    }
  }

  updateFontScale(Dimensions.get('window'));
  Dimensions.addEventListener('change', ({ window: windowSize }) => updateFontScale(windowSize));
}
