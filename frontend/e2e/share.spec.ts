import type { Page } from '@playwright/test';
import type { PNG } from 'pngjs';

import { darkColors } from '../theme/colors';
import { openShareScreen, shareCard } from './support/share';
import { expect, test } from './support/test';

const PIXEL_RATIO = 3;
const MAP_AREA = { x: 0, y: 0, width: 358, height: 298 };
/** The colour of parks in the map stand-in's imagery. */
const PARK_COLOR = '#1F2B1D';

type Area = typeof MAP_AREA;

test.use({ deviceScaleFactor: PIXEL_RATIO });

/** The fraction of `area`, which is in points, that has exactly `color`. */
function measureCoverage(card: PNG, area: Area, color: string): number {
  const expectedRgb = Number.parseInt(color.slice(1), 16);
  const [left, top] = [Math.round(area.x * PIXEL_RATIO), Math.round(area.y * PIXEL_RATIO)];
  const [width, height] = [area.width * PIXEL_RATIO, area.height * PIXEL_RATIO];
  let pixelCount = 0;
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      if (card.data.readUIntBE((y * card.width + x) * 4, 3) === expectedRgb) pixelCount++;
    }
  }
  return pixelCount / (width * height);
}

/** Checks that the PNG has glyphs wherever the preview shows one of the run's figures. */
async function expectRunFigures(page: Page, card: PNG): Promise<void> {
  const preview = page.getByRole('img', { name: /^Share card/ });
  const colorsByText = {
    '3.0 beers': darkColors.accentText,
    '5.25': darkColors.text,
    '30:00': darkColors.text,
    Hopmile: darkColors.text,
  };
  for (const [text, color] of Object.entries(colorsByText)) {
    const cardBox = await preview.boundingBox();
    const textBox = await preview.getByText(text).boundingBox();
    if (!cardBox || !textBox) throw new Error(`the preview does not show ${text}`);
    const area = { ...textBox, x: textBox.x - cardBox.x, y: textBox.y - cardBox.y };
    expect(measureCoverage(card, area, color), text).toBeGreaterThan(0.15);
  }
}

test('acceptance check 10: share builds a card', async ({ page, phone, account }) => {
  await account.createRun();
  await phone.signIn(account);
  await openShareScreen(page, 'Afternoon run');

  const card = await shareCard(phone);

  expect(card.width).toBe(1074);
  expect(card.width / card.height).toBeCloseTo(4 / 5, 2);
  expect(measureCoverage(card, MAP_AREA, PARK_COLOR)).toBeGreaterThan(0.02);
  expect(measureCoverage(card, MAP_AREA, darkColors.path)).toBeGreaterThan(0.02);
  await expectRunFigures(page, card);
  await phone.expectAccessible();
});

test('S7: the card keeps its path and figures when the snapshot times out', async ({
  page,
  phone,
  account,
}) => {
  await account.createRun();
  await phone.signIn(account);
  await phone.controls.map.setSnapshotOutcome('timeout');
  await openShareScreen(page, 'Afternoon run');

  const card = await shareCard(phone);

  expect(measureCoverage(card, MAP_AREA, PARK_COLOR)).toBe(0);
  expect(measureCoverage(card, MAP_AREA, darkColors.path)).toBeGreaterThan(0.02);
  await expectRunFigures(page, card);
});
