import {expect, type Locator} from '@playwright/test';

/** Drags the row of a DragHandle by `distance` points. */
export async function dragVertically(handle: Locator, distance: number) {
  const {mouse} = handle.page();
  await handle.hover();
  const {x, y, width, height} = (await handle.boundingBox())!;
  await mouse.down();
  // The row grows once it is picked up.
  await expect
    .poll(async () => (await handle.boundingBox())!.width)
    .toBeGreaterThan(width);
  await mouse.move(x + width / 2, y + height / 2 + distance, {steps: 12});
  await mouse.up();
}
