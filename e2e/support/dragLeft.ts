/** Presses near the right edge of `locator` and moves left by `distancePx`. The caller releases the mouse button. */
export async function dragLeft(locator, distancePx) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const startX = x + width - 10;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(startX - distancePx, y + height / 2, { steps: 20 });
}
