/** Sets the text size that the preview applies in place of a phone's setting. */
export async function setFontScale(page, fontScale) {
  await page.evaluate((percentage) => {
    document.documentElement.style.fontSize = `${percentage}%`;
    window.visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale * 100);
}

function locateExposed(page, selector) {
  return page.locator(selector).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

/** Finds text that reaches outside a view that contains it, along an axis on which it cannot be scrolled. */
function findOverflowingText(page) {
  return locateExposed(page, '[dir="auto"]').evaluateAll((elements) => {
    const tolerance = 2;
    const axes = [
      { start: 'left', end: 'right', overflow: 'overflowX' },
      { start: 'top', end: 'bottom', overflow: 'overflowY' },
    ];
    return elements.flatMap((element) => {
      const textBox = element.getBoundingClientRect();
      return axes.flatMap(({ start, end, overflow }) => {
        for (let view = element.parentElement; view; view = view.parentElement) {
          const style = getComputedStyle(view);
          if (['auto', 'scroll'].includes(style[overflow])) break;
          const box = view.getBoundingClientRect();
          const excess = Math.max(box[start] - textBox[start], textBox[end] - box[end]);
          if (style.display !== 'contents' && excess > tolerance) {
            return [`${overflow} of ${Math.round(excess)} pt: ${element.textContent || element.ariaLabel}`];
          }
          if (style.position === 'absolute') break;
        }
        return [];
      });
    });
  });
}

function findSmallTouchTargets(page) {
  const roles = ['button', 'tab', 'checkbox', 'radio', 'switch', 'menuitem'];
  const selector = ['input:not([type="checkbox"])', ...roles.map((role) => `[role="${role}"]`)].join(', ');
  return locateExposed(page, selector).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          (control) => `target of ${control.offsetWidth}×${control.offsetHeight} pt: ${control.ariaLabel}`,
        ),
    44,
  );
}

export async function findLayoutFaults(page) {
  return [...(await findOverflowingText(page)), ...(await findSmallTouchTargets(page))];
}
