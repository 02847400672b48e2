import { parseNumbers } from './oracle.js';

export function isClose(first, second) {
  return (
    Math.abs(first - second) <=
    1e-9 * Math.max(Math.abs(first), Math.abs(second), 1e-3)
  );
}

/** Evaluates an expression as a child reads it, such as "3(x − 2)² ÷ 1/2". */
export function evaluateExpression(text, variables = {}) {
  const source = text
    .replace(/(\d),(?=\d)/g, '$1')
    .replace(/\d+\/\d+/g, '($&)')
    .replace(/[⁻⁰¹²³⁴⁵⁶⁷⁸⁹]+/g, exponent => `**(${exponent.normalize('NFKC')})`)
    .replace(/(?<=[\da-z)])(?=[a-z(])/g, '*')
    .replaceAll('−', '-')
    .replaceAll('×', '*')
    .replaceAll('÷', '/');
  return new Function(...Object.keys(variables), `return ${source}`)(
    ...Object.values(variables),
  );
}

/** Returns a predicate for an option whose first number passes `check`. */
export function checkNumber(check) {
  return option => check(parseNumbers(option)[0]);
}

/** Returns a predicate for an option that equals `expression` at several values of x. */
export function matchExpression(expression) {
  return option =>
    [1.5, 7.25, 23].every(x =>
      isClose(
        evaluateExpression(option, { x }),
        evaluateExpression(expression, { x }),
      ),
    );
}
