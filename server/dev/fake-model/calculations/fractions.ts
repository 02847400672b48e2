import { computeHcf, type PickOperand, type Template } from './calculation.js';

/** Returns the fraction in lowest terms. */
function formatFraction(numerator: number, denominator: number): string {
  const hcf = computeHcf(numerator, denominator);
  return denominator === hcf
    ? String(numerator / hcf)
    : `${numerator / hcf}/${denominator / hcf}`;
}

/** Returns a proper fraction in lowest terms. */
function pickFraction(pickOperand: PickOperand): [number, number] {
  const numerator = pickOperand(2, 7);
  const denominator = pickOperand(3, 9);
  return numerator < denominator && computeHcf(numerator, denominator) === 1
    ? [numerator, denominator]
    : pickFraction(pickOperand);
}

function formatReduction(numerator: number, denominator: number): string {
  return computeHcf(numerator, denominator) === 1
    ? `**${numerator}/${denominator}**`
    : `${numerator}/${denominator} = **${formatFraction(numerator, denominator)}**`;
}

export const writeFractionSum: Template = pickOperand => {
  const [a, b] = pickFraction(pickOperand);
  const [c, d] = pickFraction(pickOperand);
  const lcm = (b * d) / computeHcf(b, d);
  const [first, second] = [(a * lcm) / b, (c * lcm) / d];
  return {
    stem: `What is ${a}/${b} + ${c}/${d} in lowest terms?`,
    answer: formatFraction(first + second, lcm),
    steps: [
      `The lowest common denominator is ${lcm}.`,
      `${first}/${lcm} + ${second}/${lcm} = ${formatReduction(first + second, lcm)}.`,
    ],
    errors: [
      [formatFraction(a + c, b + d), 'Adding the denominators as well'],
      [formatFraction(a + c, lcm), 'Changing only the denominators'],
      [formatFraction(a * c, b * d), 'Multiplying the fractions'],
    ],
  };
};

export const writeFractionProduct: Template = pickOperand => {
  const [a, b] = pickFraction(pickOperand);
  const [c, d] = pickFraction(pickOperand);
  return {
    stem: `Vegetables grow on ${a}/${b} of a field, and ${c}/${d} of that part has onions. What fraction of the whole field has onions?`,
    answer: formatFraction(a * c, b * d),
    steps: [
      `‘Of’ means multiply, so find (${c}/${d}) × (${a}/${b}).`,
      `(${c} × ${a})/(${d} × ${b}) = ${formatReduction(a * c, b * d)}.`,
    ],
    errors: [
      [formatFraction(a + c, b + d), 'Adding the tops and the bottoms'],
      [formatFraction(a * d, b * c), `Dividing by ${c}/${d}`],
      [formatFraction(a * (d - c), b * d), 'Finding the other vegetables'],
    ],
  };
};

export const writeFractionQuotient: Template = pickOperand => {
  const [a, b] = pickFraction(pickOperand);
  const [c, d] = pickFraction(pickOperand);
  return {
    stem: `What is (${a}/${b}) ÷ (${c}/${d}) in lowest terms?`,
    answer: formatFraction(a * d, b * c),
    steps: [
      `To divide by ${c}/${d}, multiply by its reciprocal, ${d}/${c}.`,
      `(${a}/${b}) × (${d}/${c}) = ${formatReduction(a * d, b * c)}.`,
    ],
    errors: [
      [formatFraction(a * c, b * d), 'Multiplying without the reciprocal'],
      [formatFraction(b * c, a * d), 'Turning over the first fraction instead'],
      [formatFraction(b * d, a * c), 'Turning over both fractions'],
    ],
  };
};

export const writeFractionRemainder: Template = pickOperand => {
  const [a, b] = pickFraction(pickOperand);
  const partSize = pickOperand(8, 25);
  const total = b * partSize;
  return {
    stem: `Zoya has read ${a}/${b} of a book of ${total} pages. How many pages are left?`,
    answer: (b - a) * partSize,
    steps: [
      `1/${b} of the book is ${total} ÷ ${b} = ${partSize} pages.`,
      `She has read ${a} × ${partSize} = ${a * partSize} pages.`,
      `${total} − ${a * partSize} = **${(b - a) * partSize}** pages are left.`,
    ],
    errors: [
      [a * partSize, 'Stopping at the pages that she has read'],
      [total - partSize, `Taking away only 1/${b} of the book`],
      [total - a, `Taking away ${a} pages`],
    ],
  };
};

export const writeFractionWhole: Template = pickOperand => {
  const [a, b] = pickFraction(pickOperand);
  const partSize = b * pickOperand(1, 6);
  const volume = a * partSize;
  return {
    stem: `A tank has ${volume} litres in it when it is ${a}/${b} full. How many litres does the full tank hold?`,
    answer: b * partSize,
    steps: [
      `1/${b} of the tank is ${volume} ÷ ${a} = ${partSize} litres.`,
      `The full tank holds ${b} × ${partSize} = **${b * partSize}** litres.`,
    ],
    errors: [
      [(volume * a) / b, `Finding ${a}/${b} of ${volume}`],
      [volume * b, `Forgetting to divide by ${a}`],
      [(b - a) * partSize, 'Finding only the empty part'],
    ],
  };
};

export const writeFractionPieces: Template = pickOperand => {
  const [a, b] = pickFraction(pickOperand);
  const multiple = pickOperand(2, 8);
  const length = a * multiple;
  return {
    stem: `A ribbon ${length} m long is cut into pieces of ${a}/${b} m. How many pieces are there?`,
    answer: b * multiple,
    steps: [
      `The number of pieces is ${length} ÷ (${a}/${b}).`,
      `Multiply by the reciprocal: ${length} × (${b}/${a}) = **${b * multiple}**.`,
    ],
    errors: [
      [formatFraction(length * a, b), `Multiplying by ${a}/${b}`],
      [length * b, `Counting pieces of 1/${b} m`],
      [multiple, `Dividing by ${a} alone`],
    ],
  };
};
