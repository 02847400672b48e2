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
import { rejectGuessableChoices } from './choices.js';
import { computeModulo, formatList } from './numbers.js';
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

/** @param explainMistake Receives the indexes of the parts in which a distractor differs from the key. */
function attachMistakes(
  { options, correctIndex }: BalancedOptions,
  explainMistake: (partIndexes: number[]) => string,
): Choices {
  const key = getEntry(options, correctIndex);
  const keyParts = listParts(key);
  const listWrongIndexes = (option: string) =>
    listParts(option).flatMap((part, index) =>
      keyParts.includes(part) ? [] : [index],
    );
  return {
    key,
    distractors: options
      .filter(option => option !== key)
      .map(option => [option, explainMistake(listWrongIndexes(option))]),
  };
}

/**
 * A distractor's mistake is that of a wrong part that follows a right one, cyclically,
 * so the three distractors of a three-part question get different mistakes.
 */
function attachPartMistakes(options: BalancedOptions, parts: Part[]): Choices {
  return attachMistakes(options, partIndexes => {
    const firstIndexes = partIndexes.filter(
      index => !partIndexes.includes(computeModulo(index - 1, parts.length)),
    );
    return getEntry(parts, getEntry(firstIndexes, 0)).mistake;
  });
}

/** A matching distractor exchanges right values between rows, so no part's own mistake applies. */
function explainSwap(rowIndexes: number[]): string {
  const labels = rowIndexes.map(index => getEntry(MATCHING_ROW_LABELS, index));
  return `The values of ${formatList(labels)} are mixed up. Work out each item before you match it.`;
}

const composeClaims: Composer = (parts, { random }) => {
  const claims = parts.map((part, index) => ({
    ...part,
    label: getEntry(CLAIM_LABELS, index),
    isTrue: pickBoolean(random),
  }));
  const choices = attachPartMistakes(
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

const composeBlanks: Composer = (parts, context) => {
  const options = buildListOptions(parts, context.random);
  const blanks = parts.map((part, index) => ({
    ...part,
    label: getEntry(BLANK_LABELS, index),
  }));
  return {
    stem: [
      'Fill in the blanks, in order.',
      ...blanks.map(({ label, subject }) => `${label} ${subject} is _____.`),
    ].join('\n\n'),
    choices: rejectGuessableChoices(
      context,
      attachPartMistakes(options, parts),
    ),
    steps: blanks.map(({ label, working }) => `${label} ${working}`),
  };
};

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
    label: getEntry(MATCHING_ROW_LABELS, index),
  }));
  return {
    stem: [
      'Match each item with its value.\n',
      '| Item | Value |',
      '| --- | --- |',
      ...rows.map(
        ({ label, subject }, index) =>
          `| ${label}. ${subject} | ${index + 1}. ${getEntry(values, index)} |`,
      ),
    ].join('\n'),
    choices: attachMistakes(
      buildMatchingOptions(matchedNumbers, random),
      explainSwap,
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
