import AxeBuilder from '@axe-core/playwright';

import { expect } from '../support/test';

const ANIMATION_MS = 900;

/** Saves screenshots/<width>/<name>.png, and fails on a serious accessibility finding. */
export async function captureScreen({ page }, name) {
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({
    path: `screenshots/${page.viewportSize().width}/${name}.png`,
  });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`,
    );
  expect.soft(findings, name).toEqual([]);
}

export async function scrollDown({ page }, distance = 5000) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

/** Closes the open sheet, as Android's Back button does. */
export async function closeSheet({ page }) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
