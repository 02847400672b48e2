import { html } from 'hono/html';
import { chromium, type Page } from 'playwright-core';
import which from 'which';
import type { Card } from './cards.js';

const SHEET_URL = new URL('sheet.html', import.meta.url).href;

export async function withSheetPage<Result>(
  callback: (page: Page) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  try {
    const page = await browser.newPage();
    await page.goto(SHEET_URL);
    await page.evaluate(
      'Promise.all([...document.fonts].map(font => font.load()))',
    );
    return await callback(page);
  } finally {
    await browser.close();
  }
}

async function showCards(page: Page, cards: Card[]): Promise<void> {
  const markup = String(await html`${cards}`);
  await page.evaluate(`document.body.innerHTML = ${JSON.stringify(markup)}`);
}

export async function drawSheet(
  page: Page,
  cards: Card[],
  path: string,
): Promise<void> {
  await showCards(page, cards);
  await page.locator('body').screenshot({ path });
}

/** Names each label that touches a line or a label, and whatever leaves its viewBox. */
export async function listLayoutProblems(
  page: Page,
  cards: Card[],
): Promise<string[]> {
  await showCards(page, cards);
  return page.evaluate('listPageProblems()');
}
