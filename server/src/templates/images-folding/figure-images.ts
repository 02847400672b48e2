import { describeDirection } from '../../figures/compass.js';
import {
  describeGlyph,
  describeMotif,
  drawMotif,
  transformMotif,
} from '../../figures/motif.js';
import {
  drawPanel,
  drawSolutionPanel,
  PANEL_SIZE,
} from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import { chooseGrid } from '../choices.js';
import { pickMotif, renderMotif, setDirection } from '../motifs.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { MIRROR, WATER, type Reflector } from './reflectors.js';

const ELEMENT_COUNTS = { easy: 2, medium: 3, hard: 4 };

// An arrow and a dome stand in a square. Which figure is its mirror image?
function buildDraft(
  reflector: Reflector,
  context: TemplateContext,
): Draft | null {
  const { classLevel, difficulty } = context;
  const motif = pickMotif(
    context,
    3,
    ELEMENT_COUNTS[difficulty] + Number(classLevel === 8),
  );
  const image = transformMotif(motif, reflector.reflect);
  const [[original], [first, second]] = [motif, image];
  if (!original || !first || !second) {
    return null;
  }
  const secondAttribute =
    difficulty === 'easy'
      ? {
          wrong: transformMotif(
            motif,
            reflector.reflectWrongly,
            reflector.reflect,
          ),
          mistake: `The shapes have moved the wrong way. ${reflector.rule}`,
        }
      : {
          wrong: setDirection(image, 1, second.direction + 180),
          mistake: `The ${describeGlyph(second)} is turned the wrong way: it should point ${describeDirection(second.direction)}.`,
        };
  const panel = drawPanel(drawMotif(motif));
  const half = PANEL_SIZE / 2;

  return {
    stem: `Which is the **${reflector.name} image** of this figure?`,
    figure: renderFigure(
      [panel, reflector.drawSurface(half, half)],
      `A square with ${reflector.description}: ${describeMotif(motif)}.`,
    ),
    choices: chooseGrid(
      context,
      {
        right: first.direction,
        wrong: original.direction,
        mistake: `The ${describeGlyph(first)} has been copied without being flipped.`,
      },
      { right: image, ...secondAttribute },
      (direction, others) => renderMotif(setDirection(others, 0, direction)),
    ),
    steps: [
      reflector.rule,
      'Move each shape across, and flip it too.',
      `The image has: ${describeMotif(image)}.`,
    ],
    solutionFigure: renderFigure(
      [
        panel,
        reflector.drawSurface(half, half, drawSolutionPanel(drawMotif(image))),
      ],
      `The figure beside its ${reflector.name} image.`,
    ),
  };
}

export const figureImages: Template[] = [MIRROR, WATER].map(reflector => ({
  id: `${reflector.name}-image`,
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters(
    'images-folding',
    `${reflector.name}-images`,
  ),
  buildDraft: context => buildDraft(reflector, context),
}));
