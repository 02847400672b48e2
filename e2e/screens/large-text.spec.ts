import { createFamily } from '../support/server';
import { openChapter } from '../support/steps';
import { expect, test } from '../support/test';
import { emulateLargeText, scrollDown } from './capture';

const MIN_SEGMENT_PADDING = 5;

/** The width by which a search box's placeholder exceeds the box. */
function measurePlaceholderOverflow(page) {
  return page
    .getByRole('textbox')
    .last()
    .evaluate((input: HTMLInputElement) => {
      const context = document.createElement('canvas').getContext('2d');
      context.font = getComputedStyle(input).font;
      return context.measureText(input.placeholder).width - input.clientWidth;
    });
}

/** The smallest distance from a segment's side to its text. */
function measureSegmentPadding(page) {
  return page.getByRole('radio').evaluateAll(segments =>
    Math.min(
      ...segments.flatMap(segment =>
        [...segment.querySelectorAll('[dir="auto"]')].map(text => {
          const range = document.createRange();
          range.selectNodeContents(text);
          return (
            (segment.clientWidth - range.getBoundingClientRect().width) / 2
          );
        }),
      ),
    ),
  );
}

test("the Olympiad search's placeholder fits", async ({ phone, page }) => {
  await phone.launchApp(await createFamily());
  await phone.tapControl(/^Target Olympiad/);
  await emulateLargeText(phone);
  expect(await measurePlaceholderOverflow(page)).toBeLessThanOrEqual(0);
});

test("the chapter search's placeholder fits", async ({ phone, page }) => {
  await phone.launchApp(await createFamily({}));
  await phone.tapControl(/^Search$/);
  await emulateLargeText(phone);
  expect(await measurePlaceholderOverflow(page)).toBeLessThanOrEqual(0);
});

test("a scrolled chapter's bar shows the whole title", async ({
  phone,
  page,
}) => {
  const title = 'A Peek Beyond the Point';
  await phone.launchApp(await createFamily({}));
  await openChapter(phone, title);
  await scrollDown(phone, 600);
  await emulateLargeText(phone);
  const overflow = await page
    .locator('[aria-hidden="true"]')
    .getByText(title)
    .last()
    .evaluate(text => ({
      width: text.scrollWidth - text.clientWidth,
      height: text.scrollHeight - text.clientHeight,
    }));
  expect(overflow).toEqual({ width: 0, height: 0 });
});

test('the practice levels have padding around their text', async ({
  phone,
  page,
}) => {
  await phone.launchApp(await createFamily({}));
  await openChapter(phone);
  await emulateLargeText(phone);
  expect(await measureSegmentPadding(page)).toBeGreaterThanOrEqual(
    MIN_SEGMENT_PADDING,
  );
});
