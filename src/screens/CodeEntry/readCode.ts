import { rules } from '../../catalog/rules';
import { extractDigits, toAsciiDigits } from '../../utils/text';

const { codeLength } = rules.signIn;

/**
 * The code after an edit turns `previousCode` into `text`. A pasted code, alone or in a sentence,
 * replaces what was typed, and a digit typed after a complete code starts a new one.
 */
export function readCode(previousCode: string, text: string): string {
  const insertedText = toAsciiDigits(
    text.startsWith(previousCode) ? text.slice(previousCode.length) : text,
  );
  const digitGroups =
    insertedText.match(/\d+(?:[ -]\d+)*/g)?.map(extractDigits) ?? [];
  const pastedCode = digitGroups.find(digits => digits.length === codeLength);
  if (pastedCode) {
    return pastedCode;
  }
  const digits = extractDigits(text);
  return (
    digits.length > codeLength ? extractDigits(insertedText) : digits
  ).slice(0, codeLength);
}
