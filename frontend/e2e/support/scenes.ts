/** The flows' `test`, with a fixture that writes screenshots and checks what they show. */
import type { Page } from '@playwright/test';
import path from 'node:path';

import { findAccessibilityFaults, findSmallTargets } from './accessibility';
import { withLargeText } from './largeText';
import { SCREENS } from './phone';
import { expect, test as flowTest } from './test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
/** Lets React re-render and layouts settle after a change of theme or size. */
const SETTLE_DELAY_MS = 350;

/** `includeSmall` adds the two tight layouts: a 320 x 568 screen, and 200% text. */
type CaptureScene = (name: string, options?: { includeSmall?: boolean }) => Promise<void>;

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

export const test = flowTest.extend<{ captureScene: CaptureScene }>({
  captureScene: ({ page, phone }, use) =>
    use(async (name, { includeSmall = false } = {}) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(page, `${name}.${colorScheme}`);
        expect.soft(await findAccessibilityFaults(page), `axe, ${name}.${colorScheme}`).toEqual([]);
      }
      expect.soft(await findSmallTargets(page), `targets, ${name}`).toEqual([]);
      if (!includeSmall) return;

      await phone.setScreen(SCREENS.small);
      await saveScreenshot(page, `${name}.small`);
      expect.soft(await findSmallTargets(page), `targets, ${name}.small`).toEqual([]);
      await phone.setScreen(SCREENS.regular);

      await withLargeText(page, () => saveScreenshot(page, `${name}.large`));
    }),
});

export { expect };
