import { test } from 'vitest';
import { sumBy } from '../../../src/sum-by.js';
import { listIntegers } from '../../../src/templates/numbers.js';
import { waterTanks } from '../../../src/templates/solids/water-tanks.js';
import {
  expectOracleToFindKey,
  findByPhrase,
  parseNumbers,
} from '../../support/oracle.js';

test('the key agrees with filling the tank in layers of litre cubes', () => {
  expectOracleToFindKey(waterTanks, ({ stem }) => option => {
    const [[value], [length, breadth, third, start, end]] = [option, stem].map(
      parseNumbers,
    );
    const countLitres = (from, to) =>
      sumBy(listIntegers(from + 1, to), () => (length / 10) * (breadth / 10)) /
      10;
    const checks = {
      hold: () => countLitres(0, third) === value,
      poured: () => countLitres(0, value) === third,
      pipe: () => countLitres(start, end) === value * third,
    };
    return findByPhrase(checks, stem)();
  });
});
