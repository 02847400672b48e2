import { readCode } from './readCode';

test.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123456', '12345', '12345'],
  ['a code pasted with a space', '', '123 456', '123456'],
  ['a code pasted after two typed digits', '98', '98123456', '123456'],
  ['a code pasted in a sentence', '', 'Use 123456 within 10 minutes', '123456'],
  ['Devanagari digits', '', '१२३४५६', '123456'],
  ['a digit typed after a complete code', '123456', '1234567', '7'],
])('%s', (_description, previousCode, text, expectedCode) => {
  expect(readCode(previousCode, text)).toBe(expectedCode);
});
