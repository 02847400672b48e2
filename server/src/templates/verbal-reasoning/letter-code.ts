import { getEntry } from '../../get-entry.js';
import { pickOne, pickSeveral, type Random } from '../../random.js';
import { chooseGrid, type GridAttribute } from '../choices.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { describeShift, getLetter, getPosition } from './alphabet.js';

interface Cipher {
  getShift: (letter: string, index: number) => number;
  isReversed: boolean;
  rule: string;
}

const WORDS =
  'TIGER MANGO RIVER PLANT CLOUD HOUSE LEMON CHAIR TRAIN STONE MEDAL LOTUS GLOBE FLUTE HORSE NIGHT MUSIC PILOT OCEAN SUGAR'.split(
    ' ',
  );

function pickShift(random: Random): number {
  return pickOne([-3, -2, -1, 1, 2, 3], random);
}

function buildFixedCipher(random: Random): Cipher {
  const shift = pickShift(random);
  return {
    getShift: () => shift,
    isReversed: false,
    rule: `Each letter moves ${describeShift(shift)} in the alphabet.`,
  };
}

function buildAlternatingCipher(random: Random): Cipher {
  const shift = pickShift(random);
  return {
    getShift: (_, index) => (index % 2 === 0 ? shift : -shift),
    isReversed: false,
    rule: `The letters move ${describeShift(shift)} and ${describeShift(-shift)} in turn.`,
  };
}

function buildReversedCipher(random: Random): Cipher {
  const { getShift, rule } = buildFixedCipher(random);
  return {
    getShift,
    isReversed: true,
    rule: `${rule} The result is then written backwards.`,
  };
}

function buildGrowingCipher(random: Random): Cipher {
  const sense = pickOne([-1, 1], random);
  return {
    getShift: (_, index) => sense * (index + 1),
    isReversed: false,
    rule: `The letters move ${sense > 0 ? 'forward' : 'back'} by 1, 2, 3, 4 and 5 places in turn.`,
  };
}

function buildVowelCipher(random: Random): Cipher {
  const shift = pickShift(random);
  return {
    getShift: letter => ('AEIOU'.includes(letter) ? shift : -shift),
    isReversed: false,
    rule: `Each vowel moves ${describeShift(shift)}, and each consonant ${describeShift(-shift)}.`,
  };
}

const CIPHER_BUILDERS = {
  easy: [buildFixedCipher, buildFixedCipher, buildAlternatingCipher],
  medium: [buildAlternatingCipher, buildGrowingCipher, buildReversedCipher],
  hard: [buildReversedCipher, buildReversedCipher, buildVowelCipher],
};

function encodeWord(word: string, { getShift, isReversed }: Cipher): string {
  const letters = Array.from(word, (letter, index) =>
    getLetter(getPosition(letter) + getShift(letter, index)),
  );
  return (isReversed ? letters.reverse() : letters).join('');
}

// TIGER is written UJHFS. How is MANGO written?
function buildDraft(context: TemplateContext): Draft {
  const { classLevel, difficulty, random } = context;
  const cipher = getEntry(CIPHER_BUILDERS[difficulty], classLevel - 6)(random);
  const words = pickSeveral(WORDS, difficulty === 'hard' ? 3 : 2, random);
  const [asked, examples] = [getEntry(words, 0), words.slice(1)];
  const key = encodeWord(asked, cipher);
  const variedIndexes = pickSeveral([0, 1, 2, 3, 4], 2, random);
  const buildOffset = (order: number): GridAttribute<number> => {
    const index = getEntry(variedIndexes, order);
    const source = asked.charAt(
      cipher.isReversed ? asked.length - 1 - index : index,
    );
    return {
      right: 0,
      wrong: pickOne([-1, 1], random),
      mistake: `The shift of ${source} is miscounted: it becomes ${key.charAt(index)}.`,
    };
  };

  return {
    stem: `In a code, ${examples.map(word => `${word} is written as ${encodeWord(word, cipher)}`).join(', and ')}. How is **${asked}** written in that code?`,
    choices: chooseGrid(context, buildOffset(0), buildOffset(1), (...offsets) =>
      Array.from(key, (letter, index) =>
        getLetter(
          getPosition(letter) + (offsets[variedIndexes.indexOf(index)] ?? 0),
        ),
      ).join(''),
    ),
    steps: [
      `${cipher.rule} After Z the alphabet starts again.`,
      `So ${asked} becomes **${key}**.`,
    ],
  };
}

export const letterCode: Template = {
  id: 'letter-code',
  format: 'direct',
  hasFigure: false,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-coding': 'fixed-letter',
    'reasoning-7-coding': 'growing-alternating',
    'reasoning-8-coding': 'two-stage',
  },
  buildDraft,
};
