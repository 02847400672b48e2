import { formatNumber } from './numbers.js';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Brackets a negative value, as it is written after an operator: "(−3)". */
export function formatOperand(value: number, format = formatNumber): string {
  return value < 0 ? `(${format(value)})` : format(value);
}

/** "2⁻³" */
export function formatPower(base: number | string, exponent: number): string {
  const superscript = String(exponent)
    .replace('-', '⁻')
    .replace(/\d/g, digit => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return `${base}${superscript}`;
}

/** Takes the coefficients from the highest power down: [1, −5, 6] gives "x² − 5x + 6". */
export function formatPolynomial(
  coefficients: readonly number[],
  letter = 'x',
): string {
  const terms = coefficients.map((coefficient, index) => {
    const degree = coefficients.length - 1 - index;
    const power = ['', letter][degree] ?? formatPower(letter, degree);
    const magnitude =
      Math.abs(coefficient) === 1 && degree > 0 ? '' : Math.abs(coefficient);
    return coefficient === 0
      ? ''
      : ` ${coefficient < 0 ? '−' : '+'} ${magnitude}${power}`;
  });
  return terms.join('').replace(/^ \+ /, '').replace(/^ − /, '−') || '0';
}
