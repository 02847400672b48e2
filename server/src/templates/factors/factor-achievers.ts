import { pickInteger, pickOne, type Random } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatList, formatNumber, listIntegers } from '../numbers.js';
import { formatFactorisation, listPrimeFactors } from './primes.js';

const COMPOSITES = [12, 18, 20, 24, 28, 30, 36, 40, 42, 45, 48, 50, 54, 56, 60];

function pickPair(random: Random) {
  const hcf = pickOne([8, 10, 12, 14, 15], random);
  const [low, high] = pickOne(
    [
      [2, 3],
      [2, 5],
      [3, 4],
      [3, 5],
      [4, 5],
    ] as const,
    random,
  );
  return { first: low * hcf, second: high * hcf, hcf, lcm: low * high * hcf };
}

const buildFactorCount: PartBuilder = ({ random }) => {
  const value = pickOne(COMPOSITES, random);
  const factors = listIntegers(1, value).filter(
    divisor => value % divisor === 0,
  );
  const right = formatNumber(factors.length);
  return {
    subject: `The number of factors of ${value}`,
    right,
    wrong: formatNumber(factors.length - 2),
    working: `The factors are ${formatList(factors)}: ${right} in all.`,
    mistake: `1 and ${value} are factors of ${value} too.`,
  };
};

const buildLargestPrime: PartBuilder = ({ random }) => {
  const [prime, cofactor] = [
    pickOne([7, 11, 13, 17, 19], random),
    pickOne([6, 12, 15], random),
  ];
  return {
    subject: `The largest prime factor of ${prime * cofactor}`,
    right: formatNumber(prime),
    wrong: formatNumber(3 * prime),
    working: `${formatFactorisation(prime * cofactor)}, so it is ${prime}.`,
    mistake: `${3 * prime} is 3 × ${prime}, so it is not prime.`,
  };
};

const buildHcf: PartBuilder = ({ random }) => {
  const { first, second, hcf } = pickPair(random);
  const wrong = Math.min(...listPrimeFactors(hcf));
  return {
    subject: `The highest common factor of ${first} and ${second}`,
    right: formatNumber(hcf),
    wrong: formatNumber(wrong),
    working: `${first} = ${hcf} × ${first / hcf} and ${second} = ${hcf} × ${second / hcf}, so it is ${hcf}.`,
    mistake: `${wrong} is a common factor, but not the highest.`,
  };
};

const buildLcm: PartBuilder = ({ random }) => {
  const { first, second, lcm } = pickPair(random);
  return {
    subject: `The lowest common multiple of ${first} and ${second}`,
    right: formatNumber(lcm),
    wrong: formatNumber(2 * lcm),
    working: `The first multiple of ${second} that ${first} divides is ${lcm}.`,
    mistake: `${2 * lcm} is a common multiple, but not the lowest.`,
  };
};

const buildPartner: PartBuilder = ({ random }) => {
  const { first, second, hcf, lcm } = pickPair(random);
  return {
    subject: `The number that has HCF ${hcf} and LCM ${lcm} with ${first}`,
    right: formatNumber(second),
    wrong: formatNumber(lcm),
    working: `${hcf} × ${lcm} ÷ ${first} = ${second}.`,
    mistake: `The HCF of ${lcm} and ${first} is ${first}, not ${hcf}.`,
  };
};

const buildRemainder: PartBuilder = ({ random }) => {
  const { first, second, lcm } = pickPair(random);
  const remainder = pickInteger(2, 7, random);
  const right = formatNumber(lcm + remainder);
  return {
    subject: `The least number above ${second} that leaves remainder ${remainder} on division by ${first} and by ${second}`,
    right,
    wrong: formatNumber(lcm - remainder),
    working: `The LCM is ${lcm}, and ${lcm} + ${remainder} = ${right}.`,
    mistake: 'The remainder is added to the LCM, not subtracted.',
  };
};

export const factorAchievers = [
  ...composeAchievers(
    {
      id: 'prime-factors',
      topicIdsByChapterId: { 'math-6-1-5': 'common-factors' },
    },
    [buildFactorCount, buildLargestPrime, buildHcf, buildLcm],
  ),
  ...composeAchievers(
    {
      id: 'hcf-and-lcm',
      topicIdsByChapterId: {
        'math-6-hcf-lcm': 'product-rule',
        'math-7-2-3': 'link-hcf',
      },
    },
    [buildHcf, buildLcm, buildPartner, buildRemainder],
  ),
];
