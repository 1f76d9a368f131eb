import type { Page } from 'playwright-core';

const DRAG_DISTANCE = 120;

/** Drags a `SwipeableCard` with the mouse and leaves the button down. */
export async function dragCard(
  page: Page,
  testID: string,
  direction: 'left' | 'right',
  distance = DRAG_DISTANCE,
) {
  const card = page.getByTestId(testID).filter({ visible: true });
  await card.hover();
  const { x, y, width, height } = (await card.boundingBox())!;
  const offsetX = direction === 'right' ? distance : -distance;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 30 });
}

export async function swipeCard(
  page: Page,
  testID: string,
  direction: 'left' | 'right',
  distance = DRAG_DISTANCE,
) {
  await dragCard(page, testID, direction, distance);
  await page.mouse.up();
}
