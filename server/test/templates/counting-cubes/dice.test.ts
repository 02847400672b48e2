import { test } from 'vitest';
import { diceViews } from '../../../src/templates/counting-cubes/dice-views.js';
import { netFolding } from '../../../src/templates/counting-cubes/net-folding.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import { readPicture } from '../../support/picture.js';

const negate = vector => vector.map(value => -value);
const AXES = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

function listPermutations(values) {
  return values.length === 0
    ? [[]]
    : values.flatMap((value, index) =>
        listPermutations(values.toSpliced(index, 1)).map(rest => [
          value,
          ...rest,
        ]),
      );
}

/** A die maps each number to the outward normal of its face. */
const DICE = listPermutations([...AXES, ...AXES.map(negate)]).map(normals => [
  null,
  ...normals,
]);

/** Reads each cube's top, left and right numbers, which run anticlockwise. */
function readViews(figure) {
  const labels = readPicture(figure).labels.toSorted(
    (first, second) => first.position[0] - second.position[0],
  );
  const numbers = labels.map(label => Number(label.text));
  return [0, 3]
    .filter(start => start < numbers.length)
    .map(start => [numbers[start + 1], numbers[start], numbers[start + 2]]);
}

/** Three faces run anticlockwise round a corner if their normals are a right-handed triple. */
function canShowView(die, view) {
  const [[a, b, c], [d, e, f], [g, h, i]] = view.map(number => die[number]);
  return a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g) === 1;
}

function isOppositeAsked(die, stem, option) {
  return (
    die[/opposite (\d)/.exec(stem)[1]].join() === negate(die[option]).join()
  );
}

/** Bends the paper by 90° at each shared edge, carrying each square's right, up and outward axes. */
function foldNet(figure) {
  const { labels } = readPicture(figure);
  const squares = [{ label: labels[0], axes: AXES }];
  for (const {
    label,
    axes: [right, up, out],
  } of squares) {
    const axesByStep = {
      '1,0': [negate(out), up, right],
      '-1,0': [out, up, negate(right)],
      '0,-1': [right, negate(out), up],
      '0,1': [right, out, negate(up)],
    };
    for (const other of labels.filter(
      entry => !squares.some(square => square.label === entry),
    )) {
      const axes =
        axesByStep[
          other.position
            .map((value, axis) =>
              Math.round((value - label.position[axis]) / 38),
            )
            .join()
        ];
      squares.push(...(axes ? [{ label: other, axes }] : []));
    }
  }
  return Object.fromEntries(
    squares.map(({ label, axes }) => [label.text, axes[2]]),
  );
}

test('every die that fits both views has the key opposite the asked number', () => {
  expectOracleToFindKey(diceViews, ({ stem, figure }) => {
    const views = readViews(figure);
    const dice = DICE.filter(die =>
      views.every(view => canShowView(die, view)),
    );
    return option => dice.some(die => isOppositeAsked(die, stem, option));
  });
});

test('the key agrees with folding the drawn net', () => {
  expectOracleToFindKey(netFolding, ({ stem, figure, optionFigures }) => {
    const die = foldNet(figure);
    return option =>
      optionFigures
        ? canShowView(die, readViews(option)[0])
        : isOppositeAsked(die, stem, option);
  });
});
