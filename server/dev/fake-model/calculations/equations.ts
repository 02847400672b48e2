import type { Template } from './calculation.js';

export const writeLinearEquation: Template = pickOperand => {
  const [a, x] = [pickOperand(2, 7), pickOperand(3, 12)];
  const b = a * pickOperand(1, 6);
  const c = a * x + b;
  return {
    stem: `If ${a}x + ${b} = ${c}, what is x?`,
    answer: x,
    steps: [
      `Subtract ${b} from both sides: ${a}x = ${c - b}.`,
      `Divide both sides by ${a}: x = **${x}**.`,
    ],
    errors: [
      [(c + b) / a, `Adding ${b} instead of subtracting it`],
      [c - b, `Forgetting to divide by ${a}`],
      [c / a - b, `Dividing ${c} by ${a}, but not ${b},`],
    ],
  };
};

export const writeTwoSidedEquation: Template = pickOperand => {
  const [c, difference] = [pickOperand(2, 5), pickOperand(2, 4)];
  const [a, b] = [c + difference, difference * pickOperand(1, 5)];
  const d = difference * pickOperand(2, 9);
  const x = (b + d) / difference;
  return {
    stem: `What value of y makes ${a}y − ${b} equal to ${c}y + ${d}?`,
    answer: x,
    steps: [
      `Subtract ${c}y from both sides: ${difference}y − ${b} = ${d}.`,
      `Add ${b} to both sides: ${difference}y = ${b + d}.`,
      `Divide by ${difference}: y = **${x}**.`,
    ],
    errors: [
      [(d - b) / difference, `Subtracting ${b} instead of adding it`],
      [b + d, `Forgetting to divide by ${difference}`],
      [-x, 'Changing the signs on only one side'],
    ],
  };
};

export const writeNumberRiddle: Template = pickOperand => {
  const [factor, addend] = [pickOperand(2, 6), pickOperand(2, 9)];
  const x = pickOperand(4, 15);
  const result = factor * (x + addend);
  return {
    stem: `Tenzin adds ${addend} to a number and multiplies the sum by ${factor}. He gets ${result}. What is the number?`,
    answer: x,
    steps: [
      `Call the number n. Then ${factor}(n + ${addend}) = ${result}.`,
      `Divide both sides by ${factor}: n + ${addend} = ${x + addend}.`,
      `Subtract ${addend}: n = **${x}**.`,
    ],
    errors: [
      [x + addend, 'Stopping after the division'],
      [x + 2 * addend, `Adding ${addend} instead of subtracting it`],
      [result - addend, 'Undoing only the addition'],
    ],
  };
};
