import { createTranslation, type Transform } from '../../figures/geometry.js';
import { drawLetter, LETTER_PITCH } from '../../figures/letters.js';
import { renderFigure } from '../../figures/render.js';
import { transformDrawing, type Drawing } from '../../figures/shapes.js';
import { pickOne, pickSeveral } from '../../random.js';
import { chooseGrid, type GridAttribute } from '../choices.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { MIRROR, WATER, type Reflector } from './reflectors.js';

const WORDS = {
  easy: 'LAMP PARK KITE LEAF RAIN DRUM FILM PEAK FLAT MAZE TRIP HELP PLAN FERN DARK LAKE PINK RULE'.split(
    ' ',
  ),
  medium:
    'PLANT FRAME TULIP DELHI PRIZE FRUIT MEDAL TRAIN FIELD PEARL DREAM FLUTE PLANK DRIVE PRINT'.split(
      ' ',
    ),
};
const CODE_LETTERS = Array.from('ADEFKLMNPRTUVYZ');
const SYMMETRIC_LETTERS = { mirror: 'AHIMTUVY', water: 'DEHIK' };
const LOOKALIKES: Record<string, string> = {
  A: 'V',
  E: 'F',
  F: 'E',
  K: 'R',
  M: 'N',
  N: 'Z',
  P: 'R',
  R: 'P',
  U: 'V',
  V: 'Y',
  Y: 'V',
  Z: 'N',
};
const HALF_HEIGHT = 13;

interface Glyph {
  letter: string;
  /** Null for a letter that looks as it is written. */
  flip: Transform | null;
}

function flipLetter(letter: string, { name, reflect }: Reflector): Glyph {
  return {
    letter,
    flip: SYMMETRIC_LETTERS[name].includes(letter) ? null : reflect,
  };
}

function drawGlyph({ letter, flip }: Glyph): Drawing {
  return flip ? transformDrawing(drawLetter(letter), flip) : drawLetter(letter);
}

function drawWord(glyphs: Glyph[]): Drawing {
  return glyphs.map((glyph, index) =>
    transformDrawing(
      drawGlyph(glyph),
      createTranslation((index - (glyphs.length - 1) / 2) * LETTER_PITCH, 0),
    ),
  );
}

function describeWord(glyphs: Glyph[]): string {
  const describeFlip = ({ flip }: Glyph) =>
    flip === MIRROR.reflect ? 'backwards' : 'upside down';
  return glyphs
    .map(glyph =>
      glyph.flip ? `${glyph.letter} ${describeFlip(glyph)}` : glyph.letter,
    )
    .join(', ');
}

/** A hard question hides the mistake in two neighbouring letters. */
function buildOrderAttribute(
  reflector: Reflector,
  order: number[],
  { difficulty }: TemplateContext,
): GridAttribute<number[]> {
  return difficulty === 'hard'
    ? {
        right: order,
        wrong: [
          ...order.slice(0, 2),
          ...order.slice(2, 4).reverse(),
          ...order.slice(4),
        ],
        mistake:
          'Two letters in the middle have changed places. Check the order letter by letter.',
      }
    : {
        right: order,
        wrong: order.toReversed(),
        mistake:
          reflector === MIRROR
            ? 'The letter nearest the mirror comes first in the image, so the order is reversed.'
            : 'Water does not change the order of the letters.',
      };
}

// Which is the mirror image of LAMP?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const reflector = pickOne([MIRROR, WATER], random);
  const letters =
    difficulty === 'hard'
      ? pickSeveral(CODE_LETTERS, 5, random)
      : Array.from(pickOne(WORDS[difficulty], random));
  const written = letters.map(letter => ({ letter, flip: null }));
  const flipped = letters.map(letter => flipLetter(letter, reflector));
  const misread = pickOne(letters, random);
  const lookalike = LOOKALIKES[misread] ?? misread;
  const indexes = [...letters.keys()];
  const order = reflector === MIRROR ? indexes.toReversed() : indexes;
  const arrange = (sequence: number[], glyphs: Glyph[]) =>
    sequence.flatMap(index => glyphs[index] ?? []);
  const image = arrange(order, flipped);
  const halfWidth = (letters.length * LETTER_PITCH) / 2;

  return {
    stem: `Which is the **${reflector.name} image** of these letters?`,
    figure: renderFigure(
      [drawWord(written), reflector.drawSurface(halfWidth, HALF_HEIGHT)],
      `${letters.join('')}, with ${reflector.description}.`,
    ),
    choices: chooseGrid<number[], Glyph[]>(
      context,
      buildOrderAttribute(reflector, order, context),
      {
        right: flipped,
        wrong: letters.map(letter =>
          flipLetter(letter === misread ? lookalike : letter, reflector),
        ),
        mistake: `That has a flipped ${lookalike} where the flipped ${misread} should be.`,
      },
      (sequence, glyphs) =>
        renderFigure(
          drawWord(arrange(sequence, glyphs)),
          describeWord(arrange(sequence, glyphs)),
        ),
    ),
    steps: [
      reflector.rule,
      `So from the left, the image has ${image.map(glyph => glyph.letter).join(', ')}, and each letter is flipped.`,
    ],
    solutionFigure: renderFigure(
      [
        drawWord(written),
        reflector.drawSurface(halfWidth, HALF_HEIGHT, drawWord(image)),
      ],
      `The letters beside their ${reflector.name} image.`,
    ),
  };
}

export const wordImage: Template = {
  id: 'word-image',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('images-folding', 'letter-images'),
  buildDraft,
};
