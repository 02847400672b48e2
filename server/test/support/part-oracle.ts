import { matchExpression } from './arithmetic.js';
import { expectOracleToFindKey, parseNumbers } from './oracle.js';

const COMPOSED_SOLVERS = {
  statements(stem, solvePart) {
    const truths = [...stem.matchAll(/:\*\* (.*) is (.*)\.$/gm)].map(
      ([, subject, value]) => (solvePart(subject)(value) ? 'T' : 'F'),
    );
    return option => option === truths.join(', ');
  },
  fill_in_blank(stem, solvePart) {
    const subjects = [...stem.matchAll(/^\(i+\) (.*) is _____/gm)].map(
      match => match[1],
    );
    return option =>
      option
        .split(/[,;] /)
        .every((value, index) => solvePart(subjects[index])(value));
  },
  matching(stem, solvePart) {
    const rows = [...stem.matchAll(/^\| [P-S]\. (.*) \| \d\. (.*) \|$/gm)];
    return option =>
      option
        .match(/\d/g)
        .every((number, index) =>
          solvePart(rows[index][1])(rows[number - 1][2]),
        );
  },
};

/** @param solvePart Receives a part's subject, and returns a predicate over its value. */
export function expectPartOracleToFindKey(template, solvePart) {
  expectOracleToFindKey(template, ({ stem }) =>
    COMPOSED_SOLVERS[template.format](stem, solvePart),
  );
}

/**
 * Returns an oracle that gives a part to the first check whose phrase its subject contains.
 * Any other subject must be "The value of <expression>", and is evaluated.
 * @param checksByPhrase Each receives the claimed value, and then the numbers of the subject.
 */
export function createPartOracle(checksByPhrase) {
  return subject => text => {
    const [, check] =
      Object.entries(checksByPhrase).find(([phrase]) =>
        subject.includes(phrase),
      ) ?? [];
    return check
      ? check(parseNumbers(text)[0], ...parseNumbers(subject))
      : matchExpression(subject.replace('The value of ', ''))(text);
  };
}

export function expectPartsToPass(template, checksByPhrase = {}) {
  expectPartOracleToFindKey(template, createPartOracle(checksByPhrase));
}
