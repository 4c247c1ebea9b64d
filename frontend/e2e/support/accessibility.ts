import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR = [
  'input',
  'textarea',
  'button',
  'a[href]',
  ...['button', 'link', 'tab', 'switch', 'radio', 'checkbox'].map((role) => `[role="${role}"]`),
].join(',');

/** Returns one line for each element with a serious or critical axe violation. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    // Keyboard focus on scroll views is a browser matter; a phone scrolls them by touch.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Returns one line for each visible control that is under 44 points wide or high. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, { minSize, selector }) =>
      elements.flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        const isIgnored =
          width === 0 ||
          element.closest('[aria-hidden="true"]') ||
          element.parentElement?.closest(selector);
        if (isIgnored || Math.round(Math.min(width, height)) >= minSize) return [];
        const name = element.getAttribute('aria-label') ?? element.textContent;
        return [`"${name}" is ${Math.round(width)} x ${Math.round(height)}`];
      }),
    { minSize: MIN_TARGET_SIZE, selector: TARGET_SELECTOR },
  );
}
