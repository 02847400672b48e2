import { expect, test } from 'vitest';
import { listSvgProblems } from '../../src/figures/svg-rules.js';

function wrapInSvg(content) {
  return `<svg viewBox="0 0 100 100">${content}</svg>`;
}

test('shapes and labels in the palette are allowed', () => {
  const svg = wrapInSvg(
    '<g stroke="#1E1B4B"><path d="M0 0 L9 9"/></g><text font-size="14">A</text>',
  );
  expect(listSvgProblems(svg)).toEqual([]);
});

test.each([
  ['<script/>', '<script>'],
  ['<a/>', '<a>'],
  ['<image/>', '<image>'],
  ['<style/>', '<style>'],
  ['<filter/>', '<filter>'],
  ['<g onclick="x"/>', 'onclick'],
  ['<g fill="#123456"/>', '#123456'],
  ['<g fill="url(#a)"/>', 'url'],
  ['<text font-size="11">A</text>', 'font-size'],
  ['<text>a &lt; b</text>', 'entity'],
  ['<g>', 'malformed'],
])('%s is refused', (content, problem) => {
  expect(listSvgProblems(wrapInSvg(content))).toEqual([
    expect.stringContaining(problem),
  ]);
});

test('a viewBox too wide for a small phone is refused', () => {
  expect(listSvgProblems('<svg viewBox="0 0 301 100"/>')).toEqual([
    expect.stringContaining('300 wide'),
  ]);
});
