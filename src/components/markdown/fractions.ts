import type { ColorName } from '../../theme';

export type Run = { text: string; isBold?: boolean; color?: ColorName };

/** A run that is plain text, or one fraction when it has a `denominator`. */
export type Piece = Run & { denominator?: string };

/** Two integers around a slash that are not part of a date, a decimal, a power, a root or a term such as 1/2x. */
const FRACTION_PATTERN =
  /(?<![\p{L}\p{N}/^√]|\d[.,:])(0|[1-9]\d*)\/(0|[1-9]\d*)(?![\p{L}\p{N}/^⁻]|[.,:]\d)/u;

/** Brackets around one fraction, which stacking makes redundant. They stay where they show a product, a power or a root. */
const BRACKETED_FRACTION_PATTERN =
  /(?<![\p{L}\p{N})/^√]|\d\u00A0)\(([1-9]\d*\/[1-9]\d*)\)(?![\p{L}\p{N}(/^⁻])/gu;

/** Keeps the brackets of an aside, as in "half (1/2) of it": only an operand's are removed. */
function removeOperandBrackets(run: Run): Run {
  const text = run.text.replace(
    BRACKETED_FRACTION_PATTERN,
    (bracketed: string, fraction: string, index: number) =>
      /[×÷+−=]\s$/.test(run.text.slice(0, index)) ||
      /^\s[×÷+−=]/.test(run.text.slice(index + bracketed.length))
        ? fraction
        : bracketed,
  );
  return { ...run, text };
}

export function containsFraction(runs: Run[]): boolean {
  return runs.some(({ text }) => FRACTION_PATTERN.test(text));
}

/** Groups `runs` into the parts between occurrences of `separator`. */
export function splitRuns<Part extends Run>(
  runs: Part[],
  separator: string,
): Part[][] {
  let group: Part[] = [];
  const groups = [group];
  for (const run of runs) {
    run.text.split(separator).forEach((text, index) => {
      if (index > 0) {
        group = [];
        groups.push(group);
      }
      group.push({ ...run, text });
    });
  }
  return groups;
}

function splitFractions(run: Run): Piece[] {
  const match = FRACTION_PATTERN.exec(run.text);
  if (!match?.[1]) {
    return [run];
  }
  // The whole part of a mixed number touches its fraction.
  const textBefore = run.text
    .slice(0, match.index)
    .replace(/(\d)\u00A0$/, '$1');
  return [
    { ...run, text: textBefore },
    { ...run, text: match[1], denominator: match[2] },
    ...splitFractions({
      ...run,
      text: run.text.slice(match.index + match[0].length),
    }),
  ];
}

/** The words of one line. A line may break only between two of them. */
export function splitWords(line: Run[]): Piece[][] {
  return splitRuns(line.map(removeOperandBrackets).flatMap(splitFractions), ' ')
    .map(word => word.filter(({ text }) => text !== ''))
    .filter(word => word.length > 0);
}
