import { getEntry } from '../get-entry.js';
import {
  buildListOptions,
  buildMatchingOptions,
  buildTruthOptions,
  MATCHING_ROW_LABELS,
  type BalancedOptions,
} from '../questions/balanced-options.js';
import { listParts } from '../questions/guessing.js';
import { pickBoolean, shuffleArray } from '../random.js';
import type { Choices, Draft, Template, TemplateContext } from './template.js';

/** One small computed fact. It reads as the sentence "<subject> is <right>." */
export interface Part {
  /** Starts a sentence: "The LCM of 4 and 6". */
  subject: string;
  right: string;
  /** What `mistake` gives instead. */
  wrong: string;
  /** One sentence that arrives at `right`. */
  working: string;
  mistake: string;
}

export type PartBuilder = (context: TemplateContext) => Part;

type Composer = (parts: Part[], context: TemplateContext) => Draft | null;

const CLAIM_LABELS = ['I', 'II', 'III'];
const BLANK_LABELS = ['(i)', '(ii)', '(iii)'];

/**
 * A distractor's mistake is that of a wrong part that follows a right one, cyclically,
 * so the three distractors of a three-part question get different mistakes.
 */
function attachMistakes(
  { options, correctIndex }: BalancedOptions,
  parts: Part[],
): Choices {
  const key = options[correctIndex] ?? '';
  const keyParts = listParts(key);
  const findMistake = (option: string) => {
    const wrongFlags = listParts(option).map(part => !keyParts.includes(part));
    const firstWrongPart = parts.find(
      (_, index) => wrongFlags[index] && !wrongFlags.at(index - 1),
    );
    return (firstWrongPart ?? getEntry(parts, 0)).mistake;
  };
  return {
    key,
    distractors: options
      .filter(option => option !== key)
      .map(option => [option, findMistake(option)]),
  };
}

const composeClaims: Composer = (parts, { random }) => {
  const claims = parts.map((part, index) => ({
    ...part,
    label: CLAIM_LABELS[index] ?? '',
    isTrue: pickBoolean(random),
  }));
  const choices = attachMistakes(
    buildTruthOptions(
      claims.map(claim => claim.isTrue),
      random,
    ),
    parts,
  );
  return {
    stem: [
      'Mark each statement true (T) or false (F), in order.',
      ...claims.map(
        ({ label, subject, right, wrong, isTrue }) =>
          `**Statement ${label}:** ${subject} is ${isTrue ? right : wrong}.`,
      ),
    ].join('\n\n'),
    choices,
    steps: claims.map(
      ({ label, working, isTrue }) =>
        `${working} So Statement ${label} is **${String(isTrue)}**.`,
    ),
  };
};

const composeBlanks: Composer = (parts, { random }) => ({
  stem: [
    'Fill in the blanks, in order.',
    ...parts.map(
      ({ subject }, index) =>
        `${BLANK_LABELS[index] ?? ''} ${subject} is _____.`,
    ),
  ].join('\n\n'),
  choices: attachMistakes(buildListOptions(parts, random), parts),
  steps: parts.map(
    ({ working }, index) => `${BLANK_LABELS[index] ?? ''} ${working}`,
  ),
});

const composeMatching: Composer = (parts, { random }) => {
  const values = shuffleArray(
    parts.map(part => part.right),
    random,
  );
  if (new Set(values).size < parts.length) {
    return null;
  }
  const matchedNumbers = parts.map(part => values.indexOf(part.right) + 1);
  const rows = parts.map((part, index) => ({
    ...part,
    label: MATCHING_ROW_LABELS[index] ?? '',
  }));
  return {
    stem: [
      'Match each item with its value.\n',
      '| Item | Value |',
      '| --- | --- |',
      ...rows.map(
        ({ label, subject }, index) =>
          `| ${label}. ${subject} | ${index + 1}. ${values[index] ?? ''} |`,
      ),
    ].join('\n'),
    choices: attachMistakes(
      buildMatchingOptions(matchedNumbers, random),
      parts,
    ),
    steps: rows.map(({ label, working }) => `${label}: ${working}`),
  };
};

const COMPOSERS = [
  {
    name: 'claims',
    format: 'statements',
    partCount: 3,
    compose: composeClaims,
  },
  {
    name: 'blanks',
    format: 'fill_in_blank',
    partCount: 3,
    compose: composeBlanks,
  },
  {
    name: 'matching',
    format: 'matching',
    partCount: 4,
    compose: composeMatching,
  },
] as const;

/**
 * Returns three hard templates in the papers' several-part shapes, with the ids
 * `<id>-claims`, `<id>-blanks` and `<id>-matching`.
 * @param partBuilders At least four, of which a question uses each at most once.
 */
export function composeAchievers(
  { id, topicIdsByChapterId }: Pick<Template, 'id' | 'topicIdsByChapterId'>,
  partBuilders: PartBuilder[],
): Template[] {
  return COMPOSERS.map(({ name, format, partCount, compose }) => ({
    id: `${id}-${name}`,
    format,
    hasFigure: false,
    difficulties: ['hard'],
    topicIdsByChapterId,
    buildDraft(context) {
      const parts = shuffleArray(partBuilders, context.random)
        .slice(0, partCount)
        .map(buildPart => buildPart(context));
      return parts.some(part => part.right === part.wrong)
        ? null
        : compose(parts, context);
    },
  }));
}
