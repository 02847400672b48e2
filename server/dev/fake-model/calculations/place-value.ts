import { formatValue, type PickOperand, type Template } from './calculation.js';

/** Returns an integer whose last digit is not 0. */
function pickDigits(
  pickOperand: PickOperand,
  min: number,
  max: number,
): number {
  const digits = pickOperand(min, max);
  return digits % 10 === 0 ? digits + 1 : digits;
}

export const writeDecimalSum: Template = pickOperand => {
  const tenths = pickDigits(pickOperand, 12, 90);
  const hundredths = pickDigits(pickOperand, 105, 600);
  const sum = (10 * tenths + hundredths) / 100;
  return {
    stem: `A bag has ${tenths / 10} kg of rice and ${hundredths / 100} kg of dal. How many kilograms is that in all?`,
    answer: sum,
    steps: [
      `Line up the decimal points: write ${tenths / 10} as ${(tenths / 10).toFixed(2)}.`,
      `${(tenths / 10).toFixed(2)} + ${hundredths / 100} = **${sum}**.`,
    ],
    errors: [
      [(tenths + hundredths) / 100, 'Lining up the last digits'],
      [sum - ((tenths % 10) * 9) / 100, 'Adding the tenths as hundredths'],
      [Math.abs(10 * tenths - hundredths) / 100, 'Subtracting'],
    ],
  };
};

export const writeDecimalConversion: Template = pickOperand => {
  const kilograms = pickOperand(2, 12);
  const grams = pickDigits(pickOperand, 11, 38);
  return {
    stem: `A parcel weighs ${kilograms} kg ${grams} g. What is its weight in kilograms?`,
    answer: kilograms + grams / 1000,
    steps: [
      `1 kg is 1,000 g, so ${grams} g is ${grams / 1000} kg.`,
      `${kilograms} + ${grams / 1000} = **${formatValue(kilograms + grams / 1000)}**.`,
    ],
    errors: [
      [kilograms + grams / 100, 'Taking 100 g as 1 kg'],
      [kilograms + grams / 10_000, 'Writing one zero too many'],
      [kilograms * 1000 + grams, 'Converting to grams'],
    ],
  };
};

export const writeDecimalProduct: Template = pickOperand => {
  const first = pickDigits(pickOperand, 11, 40);
  const second = pickDigits(pickOperand, 2, 12);
  const product = first * second;
  return {
    stem: `What is ${first / 10} × ${second / 100}?`,
    answer: product / 1000,
    steps: [
      `Leave out the points: ${first} × ${second} = ${product}.`,
      `The factors have 1 + 2 = 3 decimal places, so the product is **${product / 1000}**.`,
    ],
    errors: [
      [product / 100, 'Counting only two decimal places'],
      [product / 10, 'Counting only one decimal place'],
      [product / 10_000, 'Counting four decimal places'],
    ],
  };
};

export const writeDecimalQuotient: Template = pickOperand => {
  const divisor = pickDigits(pickOperand, 2, 9);
  const quotient = pickOperand(6, 30);
  const dividend = divisor * quotient;
  return {
    stem: `A rope ${dividend / 10} m long is cut into pieces of ${divisor / 10} m. How many pieces are there?`,
    answer: quotient,
    steps: [
      `Multiply both lengths by 10 to get whole numbers: ${dividend} and ${divisor}.`,
      `${dividend} ÷ ${divisor} = **${quotient}**.`,
    ],
    errors: [
      [quotient / 10, 'Moving the point only in the divisor'],
      [quotient * 10, 'Moving the point only in the dividend'],
      [(dividend * divisor) / 100, 'Multiplying the lengths'],
    ],
  };
};

export const writeRounding: Template = pickOperand => {
  const thousands = pickOperand(120, 3900);
  const remainder = pickOperand(0, 199) + 500;
  const number = thousands * 1000 + remainder;
  const rounded = (thousands + 1) * 1000;
  return {
    stem: `A district has ${formatValue(number)} people. What is this to the nearest thousand?`,
    answer: rounded,
    steps: [
      `Look at the last three digits: ${remainder}.`,
      `That is at least 500, so round up to **${formatValue(rounded)}**.`,
    ],
    errors: [
      [thousands * 1000, 'Rounding down'],
      [Math.round(number / 100) * 100, 'Rounding to the nearest hundred'],
      [Math.round(number / 10_000) * 10_000, 'Rounding to ten thousands'],
    ],
  };
};

export const writeLakhConversion: Template = pickOperand => {
  const millions = pickOperand(3, 90);
  return {
    stem: `A video has ${millions} million views. How many lakh views is that?`,
    answer: millions * 10,
    steps: [
      'One million is 10,00,000, which is ten lakh.',
      `${millions} × 10 = **${formatValue(millions * 10)}** lakh.`,
    ],
    errors: [
      [millions, 'Treating a million as one lakh'],
      [millions * 100, 'Treating a million as one crore'],
      [millions / 10, 'Converting to crores'],
    ],
  };
};

export const writeNumeral: Template = pickOperand => {
  const crores = pickOperand(2, 9);
  const lakhs = pickOperand(2, 30);
  const ones = pickOperand(11, 39);
  const number = crores * 1e7 + lakhs * 1e5 + ones;
  return {
    stem: `How is ${crores} crore ${lakhs} lakh and ${ones} written in figures?`,
    answer: number,
    steps: [
      `${crores} crore is ${formatValue(crores * 1e7)}, and ${lakhs} lakh is ${formatValue(lakhs * 1e5)}.`,
      `Add these and ${ones} to get **${formatValue(number)}**.`,
    ],
    errors: [
      [crores * 1e7 + lakhs * 1e3 + ones, 'Writing the lakhs as thousands'],
      [crores * 1e6 + lakhs * 1e5 + ones, 'Taking a crore as ten lakh'],
      [number + 999 * ones, `Writing ${ones} in the thousands places`],
    ],
  };
};
