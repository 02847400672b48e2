import { test } from 'vitest';
import { sumBy } from '../../../src/sum-by.js';
import { calendarBlock } from '../../../src/templates/number-puzzles/calendar-block.js';
import { cryptarithm } from '../../../src/templates/number-puzzles/cryptarithm.js';
import { magicSquare } from '../../../src/templates/number-puzzles/magic-square.js';
import { missingDigit } from '../../../src/templates/number-puzzles/missing-digit.js';
import { numberPyramid } from '../../../src/templates/number-puzzles/number-pyramid.js';
import { puzzleAchievers } from '../../../src/templates/number-puzzles/puzzle-achievers.js';
import { supercells } from '../../../src/templates/number-puzzles/supercells.js';
import { listIntegers, sumNumbers } from '../../../src/templates/numbers.js';
import { checkNumber, evaluateExpression } from '../../support/arithmetic.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { getCentroid, readPicture } from '../../support/picture.js';

/** Returns the text of each drawn cell, row by row, with '' for an empty one. */
function readCellRows(figure) {
  const { polygons, labels } = readPicture(figure);
  const cells = polygons
    .map(({ points }) => getCentroid(points))
    .map(([x, y]) => ({
      y,
      text:
        labels.find(
          ({ position }) => Math.hypot(position[0] - x, position[1] - y) < 2,
        )?.text ?? '',
    }));
  return [...new Set(cells.map(({ y }) => y))].map(rowY =>
    cells.filter(({ y }) => y === rowY).map(({ text }) => text),
  );
}

function sumDigits(number) {
  return sumBy([...String(number)], Number);
}

test('the key of magic-square lets every line be completed to one sum', () => {
  const lines = ['012', '345', '678', '036', '147', '258', '048', '246'].map(
    line => [...line],
  );
  expectOracleToFindKey(magicSquare, ({ figure }) => option => {
    const cells = readCellRows(figure)
      .flat()
      .map(text => text.replace('x', option));
    const sumLine = line => sumBy(line, index => Number(cells[index]));
    const listGaps = line => line.filter(index => cells[index] === '');
    const magicSum = sumLine(lines.find(line => listGaps(line).length === 0));
    for (const line of [...lines, ...lines, ...lines]) {
      if (listGaps(line).length === 1) {
        cells[listGaps(line)[0]] = magicSum - sumLine(line);
      }
    }
    return lines.every(line => sumLine(line) === magicSum);
  });
});

test('the key of number-pyramid adds up to the drawn top', () => {
  expectOracleToFindKey(numberPyramid, ({ figure }) => option => {
    const rows = readCellRows(figure);
    const getBrick = (row, index) =>
      row === rows.length - 1
        ? Number(rows[row][index].replace('x', option))
        : getBrick(row + 1, index) + getBrick(row + 1, index + 1);
    return getBrick(0, 0) === Number(rows[0][0]);
  });
});

test('the key of supercells agrees with comparing the labels that are drawn side by side', () => {
  expectOracleToFindKey(supercells, ({ figure }) => {
    const cells = readPicture(figure).labels.map(
      ({ text, position: [x, y] }) => ({ value: Number(text), x, y }),
    );
    const peaks = cells.filter(cell =>
      cells.every(
        other =>
          Math.hypot(other.x - cell.x, other.y - cell.y) > 45 ||
          other.value <= cell.value,
      ),
    );
    return matchNumber(sumBy(peaks, ({ value }) => value));
  });
});

test('the key of cryptarithm agrees with trying every digit for each letter', () => {
  expectOracleToFindKey(cryptarithm, ({ stem, figure }) => {
    const characters = readPicture(figure)
      .labels.map(({ text }) => text)
      .join('');
    const solutions = listIntegers(1000, 1999)
      .map(String)
      .map(([, P, Q, R]) => ({ P: Number(P), Q: Number(Q), R: Number(R) }))
      .filter(digits => {
        const [first, second, total] = characters
          .replace(/[PQR]/g, letter => digits[letter])
          .match(/\d{3}/g)
          .map(Number);
        return first + second === total;
      });
    return checkNumber(value =>
      solutions.some(
        digits =>
          evaluateExpression(/\*\*(.*)\*\*/.exec(stem)[1], digits) === value,
      ),
    );
  });
});

test('the key of calendar-block agrees with laying out a month', () => {
  expectOracleToFindKey(calendarBlock, ({ stem, figure }) => {
    const cells = readCellRows(figure).flatMap((row, week) =>
      row.map((text, weekday) => ({ text, day: 7 * week + weekday })),
    );
    const askedDay = cells.find(({ text }) => text === 'x').day;
    return checkNumber(
      x =>
        sumBy(cells, ({ day }) => x + day - askedDay) ===
        parseNumbers(stem).at(-1),
    );
  });
});

test('the key of missing-digit passes long division', () => {
  expectOracleToFindKey(missingDigit, ({ stem }) => {
    const [, number, divisor] = /number (\w+) is divisible by (\d+)/.exec(stem);
    return option => number.replace('K', option) % divisor === 0;
  });
});

test.each(puzzleAchievers)(
  'each value of the key of $id agrees with a search or a simulation',
  template => {
    const stepCollatz = term => (term % 2 === 0 ? term / 2 : 3 * term + 1);
    expectPartsToPass(template, {
      gap(value, ...digits) {
        const numbers = listIntegers(100, 999).filter(number =>
          digits.every(digit => String(number).includes(digit)),
        );
        return value === numbers.at(-1) - numbers[0];
      },
      reverse: (value, number) =>
        value - number === Number([...String(number)].reverse().join('')),
      Collatz: (value, start) => value === stepCollatz(stepCollatz(start)),
      'digit sum': (value, sum) =>
        value ===
        listIntegers(1, 999).find(number => sumDigits(number) === sum),
      'digital root': (value, number) =>
        value === sumDigits(sumDigits(sumDigits(number))),
      'to add': (value, number, divisor) =>
        value < divisor && (number + value) % divisor === 0,
      remainder: (value, divisor, first, second) =>
        value === (3 * divisor + first + 5 * divisor + second) % divisor,
      consecutive: (value, sum) =>
        sumNumbers(listIntegers(value, value + 4)) === sum,
      calendar: (value, rowCount, columnCount, sum) =>
        sumBy([0, 1, 7, 8], offset => value + offset) === sum,
    });
  },
);
