import { pickOne, type Random } from '../random.js';

const CHILD_NAMES = [
  'Aarav',
  'Ananya',
  'Deepak',
  'Farida',
  'Gurpreet',
  'Imran',
  'Joseph',
  'Kavya',
  'Lakshmi',
  'Meera',
  'Nikhil',
  'Rohan',
  'Sana',
  'Tenzin',
];

export function pickChildName(random: Random): string {
  return pickOne(CHILD_NAMES, random);
}

/** Returns two different names. */
export function pickChildNames(random: Random): [string, string] {
  const first = pickChildName(random);
  return [
    first,
    pickOne(
      CHILD_NAMES.filter(name => name !== first),
      random,
    ),
  ];
}
