import { test as baseTest, expect } from '@playwright/test';
import { startExportedPreview } from '../../dev/host/exported-preview';
import { AppDriver } from './app-driver';

export { expect };

/** `app` is a fresh install on the real engine. An uncaught error in any of its pages fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const preview = await startExportedPreview();
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    const app = new AppDriver(page, preview);
    await app.launch();

    await runTest(app);

    const errorsBeforeClose = [...pageErrors];
    await page.context().close();
    preview.close();
    expect(errorsBeforeClose).toEqual([]);
  },
});
