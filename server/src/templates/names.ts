import { pickOne, type Random } from '../random.js';

export const FEMALE_NAMES = [
  'Asha',
  'Divya',
  'Farah',
  'Gita',
  'Isha',
  'Kavya',
  'Meera',
  'Neha',
  'Pooja',
  'Zoya',
];
export const MALE_NAMES = [
  'Arjun',
  'Bala',
  'Dev',
  'Harsh',
  'Imran',
  'Joseph',
  'Kabir',
  'Manoj',
  'Rohan',
  'Tarun',
];
export const NAMES = [...FEMALE_NAMES, ...MALE_NAMES];

export function pickName(random: Random): string {
  return pickOne(NAMES, random);
}

export function pickTwoNames(random: Random): [string, string] {
  const first = pickName(random);
  return [
    first,
    pickOne(
      NAMES.filter(name => name !== first),
      random,
    ),
  ];
}
