import type { Chapter, Notes } from '../catalog/schemas.js';
import { listSvgProblems } from '../figures/svg-rules.js';
import { getLanguage } from '../questions/item.js';
import { findMarkupProblem } from '../questions/validation/markup.js';
import { countWords } from '../questions/normalize.js';
import { listFailures } from './checks.js';

const WORD_COUNT = { min: 400, max: 800 };
const MIN_CALLOUT_COUNTS = { EXAMPLE: 2, WARNING: 1, TIP: 1 };
const RECAP_HEADINGS = { English: '## Recap', Hindi: '## दोहराएँ' };
const MIN_FIGURE_COUNT = 2;
const ILLUSTRATED_SUBJECTS = ['science', 'reasoning'];

function checkText(chapter: Chapter, blocks: string[]): string[] {
  const wordCount = countWords(blocks.join(' '));
  const { min, max } = WORD_COUNT;
  const recapHeading = RECAP_HEADINGS[getLanguage(chapter.subject)];
  return [
    ...listFailures([
      [
        wordCount >= min && wordCount <= max,
        `notes have ${wordCount} words, expected ${min} to ${max}`,
      ],
      [
        blocks.some(block => block.startsWith(recapHeading)),
        `notes have no "${recapHeading}" heading`,
      ],
    ]),
    ...listFailures(
      Object.entries(MIN_CALLOUT_COUNTS).map(([name, minCount]) => [
        blocks.filter(block => block.startsWith(`> [!${name}]\n`)).length >=
          minCount,
        `notes need at least ${minCount} [!${name}] callout(s)`,
      ]),
    ),
    ...blocks.flatMap((block, index) => {
      const problem = findMarkupProblem(block, 'notes');
      return problem ? [`notes block ${index + 1} has ${problem}`] : [];
    }),
  ];
}

function checkFigures(chapter: Chapter, { figures }: Notes): string[] {
  return [
    ...listFailures([
      [
        !ILLUSTRATED_SUBJECTS.includes(chapter.subject) ||
          figures.length >= MIN_FIGURE_COUNT,
        `notes have ${figures.length} figures, expected at least ${MIN_FIGURE_COUNT}`,
      ],
    ]),
    ...figures.flatMap(({ svg }, index) =>
      listSvgProblems(svg).map(
        problem => `notes figure ${index + 1} has ${problem}`,
      ),
    ),
  ];
}

export function checkNotes(
  chapter: Chapter,
  notes: Notes | undefined,
): string[] {
  return notes
    ? [
        ...checkText(chapter, notes.markdownBlocks),
        ...checkFigures(chapter, notes),
      ]
    : ['has no notes'];
}
