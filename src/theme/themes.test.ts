import { activityTones, darkTheme, lightTheme, subjectTones, tones } from '.';

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function getLuminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map(hex => getLuminance(hex) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function pairColors(texts, tints) {
  return texts.flatMap(text => tints.map(tint => ({ text, tint })));
}

const PAIRS = [
  ...Object.values(tones),
  ...Object.values(subjectTones),
  ...activityTones,
  ...pairColors(
    ['text', 'textSecondary', ...Object.values(tones).map(({ text }) => text)],
    ['background', 'surface', 'surfaceMuted', 'primarySurface'],
  ),
  ...pairColors(
    ['textInverse'],
    ['header', 'primary', 'surfaceInverse', 'successSolid', 'dangerSolid'],
  ),
  ...pairColors(['ink'], ['accent', 'paper']),
];

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text has a contrast of 4.5:1 in the %s theme', (_name, { colors }) => {
  expect(
    PAIRS.filter(
      ({ text, tint }) => getContrast(colors[text], colors[tint]) < 4.5,
    ),
  ).toEqual([]);
});
