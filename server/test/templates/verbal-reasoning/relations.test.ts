import { expect, test } from 'vitest';
import { sampleTemplate } from '../../../dev/sample-template.js';
import { compassTurns } from '../../../src/templates/verbal-reasoning/compass-turns.js';
import { familyChain } from '../../../src/templates/verbal-reasoning/family-chain.js';
import { walkDistance } from '../../../src/templates/verbal-reasoning/walk-distance.js';
import { expectOracleToFindKey, matchNumber } from '../../support/oracle.js';

const CLOCKWISE = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** A person is born into one household and heads another. Each is made when it is first needed. */
function addRelative(person, word) {
  const relative = { birthHousehold: {}, ownHousehold: {} };
  const setParent = (household, parent) =>
    Object.assign(household, { heads: [...(household.heads ?? []), parent] });
  const [field, household] = [
    [/mother|father/, 'ownHousehold', person.birthHousehold],
    [/daughter|son/, 'birthHousehold', person.ownHousehold],
    [/sister|brother/, 'birthHousehold', person.birthHousehold],
    [/wife|husband/, 'ownHousehold', person.ownHousehold],
  ]
    .find(([pattern]) => pattern.test(word))
    .slice(1);
  relative[field] = household;
  setParent(relative.ownHousehold, relative);
  return relative;
}

const listParents = person => person.birthHousehold.heads ?? [];
const listSpouses = person =>
  person.ownHousehold.heads.filter(head => head !== person);
const isParent = (x, y) => x.ownHousehold === y.birthHousehold;
const isSibling = (x, y) => x.birthHousehold === y.birthHousehold;
const isGrandparent = (x, y) =>
  listParents(y).some(parent => isParent(x, parent));
const isParentSibling = (x, y) =>
  listParents(y).some(parent => parent !== x && isSibling(x, parent));
const isParentInLaw = (x, y) =>
  listSpouses(y).some(spouse => isParent(x, spouse));
const isSpouseSibling = (x, y) =>
  listSpouses(y).some(spouse => isSibling(x, spouse));

const DEFINITIONS = [
  [/^(mother|father)$/, isParent],
  [/^(daughter|son)$/, (x, y) => isParent(y, x)],
  [/^grand(mother|father)/, isGrandparent],
  [/^grand/, (x, y) => isGrandparent(y, x)],
  [/aunt|uncle/, isParentSibling],
  [/niece|nephew/, (x, y) => isParentSibling(y, x)],
  [
    /cousin/,
    (x, y) =>
      !isSibling(x, y) &&
      listParents(x).some(parent => isParentSibling(parent, y)),
  ],
  [/^(mother|father)-/, isParentInLaw],
  [/^(daughter|son)-/, (x, y) => isParentInLaw(y, x)],
  [
    /^(sister|brother)-/,
    (x, y) => isSpouseSibling(x, y) || isSpouseSibling(y, x),
  ],
];

test('only the key holds in a family built from the clues', () => {
  expectOracleToFindKey(familyChain, ({ stem }) => {
    const clues = [...stem.matchAll(/(\w+) is (\w+)’s (\w+)/g)];
    const first = { birthHousehold: {}, ownHousehold: {} };
    first.ownHousehold.heads = [first];
    let [name, last] = [stem.split('**')[3], first];
    for (let count = 0; count < clues.length; count++) {
      const clue = clues.find(match => match[2] === name);
      [name, last] = [clue[1], addRelative(last, clue[3])];
    }
    return option =>
      DEFINITIONS.find(([pattern]) => pattern.test(option.toLowerCase()))[1](
        last,
        first,
      );
  });
});

test('nobody in a family chain has two spouses', () => {
  for (const { stem } of sampleTemplate(familyChain, 300)) {
    const marriedNames = [
      ...stem.matchAll(/(\w+) is (\w+)’s (?:wife|husband)/g),
    ].flatMap(match => match.slice(1));
    expect(marriedNames, stem).toEqual([...new Set(marriedNames)]);
  }
});

test('only the key agrees with making the turns one by one', () => {
  expectOracleToFindKey(compassTurns, ({ stem }) => option => {
    const bearings = [
      /(?:faces|up facing) ([\w-]+)/.exec(stem)[1],
      option.toLowerCase(),
    ];
    const [start, end] = stem.includes('at first')
      ? bearings.reverse()
      : bearings;
    const finalIndex = [...stem.matchAll(/(\d+)° (anti)?/g)].reduce(
      (index, [, degrees, isAnticlockwise]) =>
        (index + 8 + (isAnticlockwise ? -degrees : Number(degrees)) / 45) % 8,
      CLOCKWISE.indexOf(start),
    );
    return CLOCKWISE[finalIndex] === end;
  });
});

test('the key is the distance after walking each leg', () => {
  expectOracleToFindKey(walkDistance, ({ stem }) => {
    let [x, y, index] = [0, 0, 0];
    for (const [, side, metres, bearing] of stem.matchAll(
      /(?:turns (\w+) and )?walks (\d+) m ?(\w+)?/g,
    )) {
      index = bearing
        ? CLOCKWISE.indexOf(bearing)
        : index + (side === 'right' ? 2 : -2);
      x += metres * Math.sin((index * Math.PI) / 4);
      y += metres * Math.cos((index * Math.PI) / 4);
    }
    return matchNumber(Math.hypot(x, y));
  });
});
