import { test } from 'vitest';
import { figureGroups } from '../../../src/templates/figure-patterns/figure-groups.js';
import { expectOracleToFindKey, parseNumbers } from '../../support/oracle.js';
import { readPanels } from '../../support/panels.js';

test('only the key has groups that agree in their drawn sides, dots or the difference', () => {
  expectOracleToFindKey(figureGroups, ({ figure }) => {
    const counts = readPanels(figure).map(([{ points }, ...dots]) => [
      points.length,
      dots.length,
      points.length - dots.length,
    ]);
    return option =>
      [0, 1, 2].some(criterion =>
        option
          .split(', ')
          .every(
            group =>
              new Set(
                parseNumbers(group).map(
                  number => counts[number - 1][criterion],
                ),
              ).size === 1,
          ),
      );
  });
});
