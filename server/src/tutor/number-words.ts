const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = {
  hundred: 100,
  thousand: 1e3,
  lakh: 1e5,
  million: 1e6,
  crore: 1e7,
};

const VALUES_BY_WORD = new Map([
  ...UNITS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, 10 * (index + 2)] as const),
  ...Object.entries(SCALES),
]);

const BELOW_HUNDRED = `(?:(?:${TENS.join('|')})(?:[- ](?:${UNITS.slice(1, 10).join('|')}))?|${UNITS.join('|')})\\b`;
const NUMBER_PATTERN = new RegExp(
  `\\b${BELOW_HUNDRED}(?: (?:${Object.keys(SCALES).join('|')})\\b(?:(?: and)? ${BELOW_HUNDRED})?)*`,
  'gi',
);

function parseNumberWords(phrase: string): number {
  let total = 0;
  let group = 0;
  for (const word of phrase.toLowerCase().split(/[- ]/)) {
    const value = VALUES_BY_WORD.get(word) ?? 0;
    if (value < 100) {
      group += value;
    } else if (value === 100) {
      group *= value;
    } else {
      total += group * value;
      group = 0;
    }
  }
  return total + group;
}

/** Rewrites "thirty-six" and "३६" as "36", and "1¾" as "1 3/4". */
export function convertNumbersToDigits(text: string): string {
  return text
    .replace(NUMBER_PATTERN, phrase => String(parseNumberWords(phrase)))
    .replace(/[०-९]/g, digit => String('०१२३४५६७८९'.indexOf(digit)))
    .replace(/[¼-¾⅐-⅞]/g, fraction => ` ${fraction.normalize('NFKC')}`)
    .replaceAll('⁄', '/');
}
