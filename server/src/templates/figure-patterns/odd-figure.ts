import {
  createReflection,
  createRotation,
  getDirection,
  ORIGIN,
} from '../../figures/geometry.js';
import {
  describeGlyph,
  drawMotif,
  transformMotif,
  type Motif,
} from '../../figures/motif.js';
import {
  arrangePanels,
  drawPanel,
  drawSolutionPanel,
} from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import { getEntry } from '../../get-entry.js';
import { pickOne, shuffleArray } from '../../random.js';
import { chooseOptions } from '../choices.js';
import { pickMotif, renderMotif, setDirection } from '../motifs.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

interface Oddity {
  motif: Motif;
  explanation: string;
}

const ELEMENT_COUNTS = { easy: 2, medium: 3, hard: 4 };

function turnOneShape(motif: Motif, { random }: TemplateContext): Oddity {
  const element = pickOne(motif, random);
  return {
    motif: setDirection(motif, motif.indexOf(element), element.direction + 180),
    explanation: `its ${describeGlyph(element)} points the opposite way`,
  };
}

/** Reflects in the diagonal through the first shape, which therefore keeps its corner. */
function reflectMotif(motif: Motif): Oddity {
  const axis = getDirection(ORIGIN, getEntry(motif, 0).position);
  return {
    motif: transformMotif(motif, createReflection(axis)),
    explanation: 'it is their mirror image',
  };
}

// Three figures are one figure turned. The fourth is its mirror image.
function buildDraft(context: TemplateContext): Draft {
  const { classLevel, difficulty, random } = context;
  const isReflected =
    difficulty === 'medium' || (difficulty === 'hard' && classLevel === 6);
  const motif = pickMotif(context, 2, ELEMENT_COUNTS[difficulty]);
  const oddity = isReflected
    ? reflectMotif(motif)
    : turnOneShape(motif, context);
  const allTurns = shuffleArray([0, 90, 180, 270], random);
  const [oddTurn, turns] = [getEntry(allTurns, 0), allTurns.slice(1)];
  const renderTurned = (source: Motif, degrees: number) =>
    renderMotif(transformMotif(source, createRotation(degrees)));

  return {
    stem: 'Three of these are the same figure, turned. Which is the **odd one out**?',
    choices: chooseOptions(
      context,
      renderTurned(oddity.motif, oddTurn),
      turns.map(degrees => [
        renderTurned(motif, degrees),
        'This figure looks different only because it is turned. Turn it in your mind, and it matches two others.',
      ]),
    ),
    steps: [
      'Turn each figure until the same shape is in the same corner.',
      `Three of them then match the figure on the left. The other does not, because ${oddity.explanation}.`,
    ],
    solutionFigure: renderFigure(
      arrangePanels([
        drawPanel(drawMotif(motif)),
        drawSolutionPanel(drawMotif(oddity.motif)),
      ]),
      'The common figure and the odd one, turned the same way up.',
    ),
  };
}

export const oddFigure: Template = {
  id: 'odd-figure',
  format: 'odd_one_out',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('figure-patterns', 'odd-figure'),
  buildDraft,
};
