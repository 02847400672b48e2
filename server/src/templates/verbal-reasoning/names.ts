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
