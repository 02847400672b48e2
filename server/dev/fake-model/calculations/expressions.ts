import { formatValue, type Template } from './calculation.js';

export const writeOperationOrder: Template = pickOperand => {
  const [a, b] = [pickOperand(12, 40), pickOperand(3, 9)];
  const [c, d] = [pickOperand(5, 9), pickOperand(2, 4)];
  return {
    stem: `What is the value of ${a} + ${b} × ${c} − ${d}?`,
    answer: a + b * c - d,
    steps: [
      `Multiply first: ${b} × ${c} = ${b * c}.`,
      `${a} + ${b * c} − ${d} = **${a + b * c - d}**.`,
    ],
    errors: [
      [(a + b) * c - d, 'Working from left to right'],
      [a + b * (c - d), 'Subtracting before multiplying'],
      [(a + b) * (c - d), 'Multiplying last'],
    ],
  };
};

export const writeBracketRemoval: Template = pickOperand => {
  const c = pickOperand(3, 15);
  const b = c + pickOperand(4, 20);
  const a = b + c + pickOperand(10, 60);
  return {
    stem: `What is the value of ${a} − (${b} − ${c})?`,
    answer: a - b + c,
    steps: [
      `Work out the brackets first: ${b} − ${c} = ${b - c}.`,
      `${a} − ${b - c} = **${a - b + c}**.`,
    ],
    errors: [
      [a - b - c, 'Dropping the brackets without changing a sign'],
      [a + b - c, 'Adding the brackets'],
      [a + b + c, 'Changing both signs to plus'],
    ],
  };
};

export const writeChange: Template = pickOperand => {
  const count = pickOperand(3, 7);
  const [bookPrice, penPrice] = [pickOperand(15, 40), pickOperand(5, 12)];
  const cost = count * (bookPrice + penPrice);
  const payment = 100 * (Math.floor(cost / 100) + 1);
  return {
    stem: `Arjun buys ${count} notebooks at ₹${bookPrice} each and ${count} pens at ₹${penPrice} each. How many rupees does he get back from ₹${payment}?`,
    answer: payment - cost,
    steps: [
      `The cost is ${count} × (${bookPrice} + ${penPrice}) = ${cost}.`,
      `${payment} − ${cost} = **${payment - cost}**.`,
    ],
    errors: [
      [payment - count * bookPrice - penPrice, 'Paying for only one pen'],
      [payment - bookPrice - penPrice, 'Paying for one of each'],
      [cost, 'Stopping at the cost'],
    ],
  };
};

export const writeIntegerDifference: Template = pickOperand => {
  const [high, depth] = [pickOperand(2, 14), pickOperand(2, 12)];
  return {
    stem: `A packet of peas warms from −${depth} °C to ${high} °C. What is its change in temperature, in °C?`,
    answer: high + depth,
    steps: [
      `The change is the final value minus the first: ${high} − (−${depth}).`,
      `Subtracting −${depth} means adding ${depth}: ${high} + ${depth} = **${high + depth}**.`,
    ],
    errors: [
      [high - depth, 'Ignoring the minus sign'],
      [-depth - high, 'Subtracting in the wrong order'],
      [high, 'Counting only from zero'],
    ],
  };
};

export const writeIntegerSum: Template = pickOperand => {
  const [a, b, c] = [
    pickOperand(5, 30),
    pickOperand(5, 30),
    pickOperand(2, 20),
  ];
  return {
    stem: `What is (−${a}) + ${b} − (−${c})?`,
    answer: b - a + c,
    steps: [
      `(−${a}) + ${b} = ${formatValue(b - a)}.`,
      `Subtracting −${c} means adding ${c}, which gives **${formatValue(b - a + c)}**.`,
    ],
    errors: [
      [b - a - c, `Subtracting ${c} instead of −${c}`],
      [a + b + c, 'Ignoring the first minus sign'],
      [c - a - b, `Moving left by ${b} instead of right`],
    ],
  };
};

export const writeIntegerProducts: Template = pickOperand => {
  const [a, b] = [pickOperand(2, 9), pickOperand(3, 9)];
  const [divisor, quotient] = [pickOperand(2, 8), pickOperand(2, 9)];
  const dividend = divisor * quotient;
  return {
    stem: `What is (−${a}) × (−${b}) + (−${dividend}) ÷ ${divisor}?`,
    answer: a * b - quotient,
    steps: [
      `Like signs give a positive product: (−${a}) × (−${b}) = ${a * b}.`,
      `Unlike signs give a negative quotient: (−${dividend}) ÷ ${divisor} = −${quotient}.`,
      `${a * b} + (−${quotient}) = **${formatValue(a * b - quotient)}**.`,
    ],
    errors: [
      [-a * b - quotient, 'Making the product negative'],
      [a * b + quotient, 'Making the quotient positive'],
      [quotient - a * b, 'Getting both signs wrong'],
    ],
  };
};

export const writeQuizScore: Template = pickOperand => {
  const [rightCount, wrongCount] = [pickOperand(3, 12), pickOperand(3, 12)];
  const [reward, penalty] = [pickOperand(3, 5), pickOperand(2, 3)];
  const [gain, loss] = [rightCount * reward, wrongCount * penalty];
  return {
    stem: `Kavya gets ${rightCount} quiz answers right and ${wrongCount} wrong. A right answer scores ${reward} and a wrong one −${penalty}. What is her score?`,
    answer: gain - loss,
    steps: [
      `Right answers: ${rightCount} × ${reward} = ${gain}.`,
      `Wrong answers: ${wrongCount} × (−${penalty}) = −${loss}.`,
      `${gain} + (−${loss}) = **${formatValue(gain - loss)}**.`,
    ],
    errors: [
      [gain + loss, 'Adding the lost marks'],
      [gain - wrongCount, 'Taking off one mark for each wrong answer'],
      [gain, 'Leaving out the wrong answers'],
    ],
  };
};
