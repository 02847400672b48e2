import type { Figure } from '../figures/figure.js';
import type { RenderedFigure } from '../figures/render.js';
import { OPTION_LETTERS, type Item } from '../questions/item.js';
import { pickInteger, shuffleArray, type Random } from '../random.js';
import { listOptions, shouldRejectClosestPairKey } from './choices.js';
import type {
  Choices,
  Draft,
  Option,
  Template,
  TemplateContext,
} from './template.js';

const MAX_SAMPLE_COUNT = 1000;

interface ItemRequest extends Pick<
  TemplateContext,
  'classLevel' | 'difficulty'
> {
  chapterId: string;
}

function isFigure(option: Option | undefined): option is RenderedFigure {
  return typeof option === 'object';
}

function toFigure({ svg, description }: RenderedFigure): Figure {
  return { svg, description };
}

function findLayoutProblem(draft: Draft, choices: Choices): string | null {
  const figures = [
    draft.figure,
    draft.solutionFigure,
    ...listOptions(choices),
  ].filter(isFigure);
  return figures.find(figure => figure.layoutProblem)?.layoutProblem ?? null;
}

function assembleQuestion(
  { stem, steps, figure, solutionFigure }: Draft,
  choices: Choices,
  random: Random,
) {
  const options =
    choices.orderedOptions ?? shuffleArray(listOptions(choices), random);
  return {
    stem,
    options: options.map(option =>
      isFigure(option) ? option.description : option,
    ),
    correctIndex: options.indexOf(choices.key),
    solution: steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    commonMistakes: choices.distractors.map(([, mistake]) => mistake),
    mistakeOptionIndexes: choices.distractors.map(([option]) =>
      options.indexOf(option),
    ),
    figure: figure && toFigure(figure),
    optionFigures: options.every(isFigure) ? options.map(toFigure) : undefined,
    solutionFigure: solutionFigure && toFigure(solutionFigure),
  };
}

/**
 * Samples `template` until a draft has four distinct options and legible figures.
 * @throws Error if `MAX_SAMPLE_COUNT` samples are all rejected, which is a fault of the template.
 */
export function buildTemplateItem(
  template: Template,
  { chapterId, classLevel, difficulty }: ItemRequest,
  random: Random,
): Item {
  const keyRank = pickInteger(0, OPTION_LETTERS.length - 1, random);
  let lastProblem = 'no draft or too few distractors';
  for (let sample = 0; sample < MAX_SAMPLE_COUNT; sample++) {
    const draft = template.buildDraft({
      classLevel,
      difficulty,
      random,
      keyRank,
    });
    if (!draft?.choices) {
      continue;
    }
    if (
      template.limitsClosestPairKeys &&
      shouldRejectClosestPairKey(draft.choices, random)
    ) {
      continue;
    }
    const layoutProblem = findLayoutProblem(draft, draft.choices);
    if (layoutProblem === null) {
      return {
        difficulty,
        format: template.format,
        topicId: template.topicIdsByChapterId[chapterId],
        ...assembleQuestion(draft, draft.choices, random),
      };
    }
    lastProblem = layoutProblem;
  }
  throw new Error(
    `Template ${template.id} has no ${difficulty} question for classLevel ${classLevel} with keyRank ${keyRank}: ${lastProblem}`,
  );
}
