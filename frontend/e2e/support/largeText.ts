/** Imitates a phone's 200% text size, which react-native-web does not implement. */
import type { Page } from '@playwright/test';

/** Runs in the page. Returns the function that restores the sizes. */
function enlargeText(): () => void {
  const FONT_SCALE = 2;
  // These repeat the `maxFontSizeMultiplier` of components/Text and of the tab bar.
  const MAX_SCALED_FONT_SIZE = 48;
  const MIN_SCALE_LIMIT = 1.2;
  const UNSCALED_SELECTOR = '[aria-label^="Share card."], [data-testid="map"]';

  function getScale(element: Element, fontSize: number, fontFamily: string): number {
    const isIcon = /ionicons/i.test(fontFamily);
    if (isIcon || element.closest(UNSCALED_SELECTOR)) return 1;
    if (element.closest('[role="tab"]')) return MIN_SCALE_LIMIT;
    return Math.min(FONT_SCALE, Math.max(MIN_SCALE_LIMIT, MAX_SCALED_FONT_SIZE / fontSize));
  }

  // Every size is read before any is written, because nested text inherits its size.
  const texts = Array.from(
    document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea'),
  ).map((element) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    const scale = getScale(element, parseFloat(fontSize), fontFamily);
    const original = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    const enlarged = {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
    return { element, original, enlarged };
  });

  texts.forEach(({ element, enlarged }) => Object.assign(element.style, enlarged));
  window.hopmileFlowBridge.setFontScale(FONT_SCALE);
  return () => {
    texts.forEach(({ element, original }) => Object.assign(element.style, original));
    window.hopmileFlowBridge.setFontScale(1);
  };
}

export async function withLargeText(page: Page, task: () => Promise<void>): Promise<void> {
  const restoreHandle = await page.evaluateHandle(enlargeText);
  await task();
  await restoreHandle.evaluate((restoreSizes) => restoreSizes());
}
