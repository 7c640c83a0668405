import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger on each of `points`, for the gestures that Playwright lacks. */
export async function startTouch(page: Page, ...points: Point[]) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: touchPoints.map((point, id) => ({ ...point, id })),
    });
  await dispatchTouch('touchStart', points);
  return {
    moveTo: (...newPoints: Point[]) => dispatchTouch('touchMove', newPoints),
    release: () => dispatchTouch('touchEnd', []),
  };
}
