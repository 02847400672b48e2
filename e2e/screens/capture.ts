import AxeBuilder from '@axe-core/playwright';

import { applySafeArea, expect } from '../support/test';

const ANIMATION_MS = 600;
const RELAYOUT_MS = 150;
const LARGE_TEXT_SCALE = 1.3;
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

async function expectAccessible(axe, name) {
  const { violations } = await axe.analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`,
    );
  expect.soft(findings, name).toEqual([]);
}

async function emulatePhone({ page, devTools }, viewport, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await applySafeArea(devTools, viewport);
  await page.waitForTimeout(RELAYOUT_MS);
}

/** A browser has no font scale, so each text is scaled in place. Text that a phone keeps fixed grows too. */
function enlargeText(page) {
  return page.evaluateHandle(scale => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir="auto"], [dir="auto"] span',
      ),
    ]
      .map(element => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          fontFamily,
          fontSize,
          lineHeight,
          cssText: element.style.cssText,
        };
      })
      .filter(({ fontFamily }) => /Nunito|Noto/.test(fontFamily));
    for (const { element, fontSize, lineHeight } of texts) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    return function restoreText() {
      texts.forEach(
        ({ element, cssText }) => (element.style.cssText = cssText),
      );
    };
  }, LARGE_TEXT_SCALE);
}

/** Shows the small phone with large text. Resolves to the handle of a function that restores the text. */
export async function emulateLargeText(phone) {
  await emulatePhone(phone, SMALL_PHONE, 'light');
  return enlargeText(phone.page);
}

/**
 * Saves the current state as screenshots/<variant>/<name>.png for both themes and sizes, and fails on a
 * serious accessibility finding in either theme.
 */
export async function captureScreen(phone, name) {
  const { page } = phone;
  // The legacy mode runs in the page itself, which is quicker and enough for an app without frames.
  const createAxe = () => new AxeBuilder({ page }).setLegacyMode();
  const saveScreenshot = variant =>
    page.screenshot({ path: `screenshots/${variant}/${name}.png` });

  await page.waitForTimeout(ANIMATION_MS);
  await saveScreenshot('390-light');
  await expectAccessible(createAxe(), name);

  await emulatePhone(phone, REGULAR_PHONE, 'dark');
  await saveScreenshot('390-dark');
  await expectAccessible(
    createAxe().withRules('color-contrast'),
    `${name} (dark)`,
  );

  await emulatePhone(phone, SMALL_PHONE, 'dark');
  await saveScreenshot('320-dark');

  const restoreHandle = await emulateLargeText(phone);
  await saveScreenshot('320-light-large-text');
  await restoreHandle.evaluate(restoreText => restoreText());

  await emulatePhone(phone, REGULAR_PHONE, 'light');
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
