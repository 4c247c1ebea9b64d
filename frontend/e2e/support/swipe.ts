import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE = 140;

export async function swipeLeft(target: Locator): Promise<void> {
  // Hovering waits until the target has stopped moving.
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('the swipe target has no bounding box');
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y + box.height / 2, { steps: 10 });
  await mouse.up();
}
