import { computeHcf, type PickOperand, type Template } from './calculation.js';

function factorize(number: number, divisor = 2): number[] {
  if (number === 1) {
    return [];
  }
  return number % divisor === 0
    ? [divisor, ...factorize(number / divisor, divisor)]
    : factorize(number, divisor + 1);
}

function pickNumberPair(pickOperand: PickOperand) {
  const commonFactor = pickOperand(2, 9);
  const first = commonFactor * pickOperand(2, 6);
  const second = commonFactor * pickOperand(3, 9);
  const hcf = computeHcf(first, second);
  return {
    first,
    second,
    hcf,
    lcm: (first * second) / hcf,
    factorStep: `${first} = ${factorize(first).join(' × ')} and ${second} = ${factorize(second).join(' × ')}.`,
  };
}

export const writeHcfProblem: Template = pickOperand => {
  const { first, second, hcf, lcm, factorStep } = pickNumberPair(pickOperand);
  return {
    stem: `Ropes of ${first} m and ${second} m are cut into equal pieces, with nothing left over. What is the greatest length of a piece, in metres?`,
    answer: hcf,
    steps: [
      'The length must divide both numbers, so find their HCF.',
      factorStep,
      `The prime factors that they share give **${hcf}**.`,
    ],
    errors: [
      [lcm, 'Finding the LCM'],
      [Math.min(...factorize(hcf)), 'Stopping at the first common prime'],
      [(first + second) / hcf, 'Counting the pieces'],
    ],
  };
};

export const writeLcmProblem: Template = pickOperand => {
  const { first, second, hcf, lcm, factorStep } = pickNumberPair(pickOperand);
  return {
    stem: `One bell rings every ${first} minutes and another every ${second} minutes. They have just rung together. After how many minutes will they next ring together?`,
    answer: lcm,
    steps: [
      'The time must be a multiple of both numbers, so find their LCM.',
      factorStep,
      `Take each prime the greatest number of times: ${factorize(lcm).join(' × ')} = **${lcm}**.`,
    ],
    errors: [
      [hcf, 'Finding the HCF'],
      [first * second, 'Multiplying the two times'],
      [first + second, 'Adding the two times'],
    ],
  };
};

export const writeMissingNumber: Template = pickOperand => {
  const { first, second, hcf, lcm } = pickNumberPair(pickOperand);
  return {
    stem: `Two numbers have an HCF of ${hcf} and an LCM of ${lcm}. One of them is ${first}. What is the other?`,
    answer: second,
    steps: [
      `The product of the numbers is HCF × LCM = ${hcf} × ${lcm} = ${hcf * lcm}.`,
      `${hcf * lcm} ÷ ${first} = **${second}**.`,
    ],
    errors: [
      [lcm / first, `Dividing only the LCM by ${first}`],
      [hcf * lcm, 'Stopping at the product'],
      [lcm - first, `Subtracting ${first} from the LCM`],
    ],
  };
};
