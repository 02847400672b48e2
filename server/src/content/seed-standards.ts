import {
  difficultySchema,
  questionFormatSchema,
  type Chapter,
} from '../catalog/schemas.js';
import { listSvgProblems } from '../figures/svg-rules.js';
import {
  hasListOptions,
  MAX_GUESSING_PERCENT,
  scoreGuessingStrategies,
} from '../questions/guessing.js';
import { computeIdentityHash } from '../questions/identity.js';
import {
  getLanguage,
  hasPassageLength,
  isSeveralPart,
  listFigures,
  PASSAGE_SET,
  type Item,
} from '../questions/item.js';
import { validateItem } from '../questions/validation/validate-item.js';
import { countWords } from '../questions/normalize.js';
import { listFailures, type Check } from './checks.js';
import type { Content } from './content-files.js';

const MIN_SEED_COUNTS = {
  withTemplates: { easy: 6, medium: 6, hard: 8 },
  withoutTemplates: { easy: 12, medium: 12, hard: 8 },
};
const TEMPLATE_SUBJECTS = ['math', 'reasoning'];
const MIN_FORMAT_COUNT = 4;
const MIN_SCIENCE_FIGURE_COUNT = 4;
/** In a smaller sample, chance alone takes some strategy over the limit. */
const MIN_GUESSING_SAMPLE_SIZE = 100;

/** Validates every seed question as the generation pipeline would. */
export function checkSeedItems({
  chapters,
  seedsByChapterId,
}: Pick<Content, 'chapters' | 'seedsByChapterId'>): string[] {
  const locationsByIdentityHash = new Map<string, string>();
  return [...seedsByChapterId].flatMap(([chapterId, seeds]) => {
    const chapter = chapters.find(({ id }) => id === chapterId);
    if (!chapter) {
      return [`${chapterId}: has seed questions but is not in chapters.json`];
    }
    return seeds.flatMap((seed, index) => {
      const location = `${chapterId} question ${index + 1}`;
      const result = validateItem(seed, getLanguage(chapter.subject));
      if (!result.isValid) {
        return [`${location}: ${result.reason}: ${result.detail}`];
      }
      const identityHash = computeIdentityHash(result.item);
      const firstLocation = locationsByIdentityHash.get(identityHash);
      locationsByIdentityHash.set(identityHash, firstLocation ?? location);
      return [
        ...(firstLocation ? [`repeats the stem of ${firstLocation}`] : []),
        ...listFigures(result.item)
          .flatMap(({ svg }) => listSvgProblems(svg))
          .map(problem => `a figure has ${problem}`),
      ].map(problem => `${location}: ${problem}`);
    });
  });
}

function listCountChecks({ subject }: Chapter, seeds: Item[]): Check[] {
  const minCounts = TEMPLATE_SUBJECTS.includes(subject)
    ? MIN_SEED_COUNTS.withTemplates
    : MIN_SEED_COUNTS.withoutTemplates;
  return difficultySchema.options.map(difficulty => {
    const count = seeds.filter(seed => seed.difficulty === difficulty).length;
    return [
      count >= minCounts[difficulty],
      `has ${count} ${difficulty} seed questions, expected at least ${minCounts[difficulty]}`,
    ];
  });
}

function listVarietyChecks({ subject }: Chapter, seeds: Item[]): Check[] {
  const formatCount = new Set(seeds.map(seed => seed.format)).size;
  const hardSeeds = seeds.filter(seed => seed.difficulty === 'hard');
  const severalPartCount = hardSeeds.filter(isSeveralPart).length;
  const figureCount = seeds.filter(seed => seed.figure).length;
  return [
    [
      formatCount >= MIN_FORMAT_COUNT,
      `seed questions use ${formatCount} formats, expected at least ${MIN_FORMAT_COUNT}`,
    ],
    [
      severalPartCount >= hardSeeds.length / 2,
      `${severalPartCount} of ${hardSeeds.length} hard seed questions have several parts, expected at least half`,
    ],
    [
      subject !== 'science' || figureCount >= MIN_SCIENCE_FIGURE_COUNT,
      `${figureCount} seed questions have a figure, expected at least ${MIN_SCIENCE_FIGURE_COUNT}`,
    ],
  ];
}

function listTopicChecks({ topics }: Chapter, seeds: Item[]): Check[] {
  const strayCount = seeds.filter(
    seed => !topics.some(topic => topic.id === seed.topicId),
  ).length;
  return [
    [strayCount === 0, `${strayCount} seed questions have no known topicId`],
    ...topics.map(({ id }): Check => [
      seeds.some(seed => seed.topicId === id),
      `topic ${id} has no seed question`,
    ]),
  ];
}

function listPassageChecks(seeds: Item[]): Check[] {
  const { questionCount, minWordCount, maxWordCount } = PASSAGE_SET;
  const passages = new Set(seeds.flatMap(seed => seed.passage ?? []));
  return [...passages].flatMap((passage, index): Check[] => {
    const wordCount = countWords(passage);
    const setSize = seeds.filter(seed => seed.passage === passage).length;
    return [
      [
        hasPassageLength(passage),
        `passage ${index + 1} has ${wordCount} words, expected ${minWordCount} to ${maxWordCount}`,
      ],
      [
        setSize === questionCount,
        `passage ${index + 1} has ${setSize} questions, expected ${questionCount}`,
      ],
    ];
  });
}

export function checkChapterSeeds(chapter: Chapter, seeds: Item[]): string[] {
  return chapter.isNonVerbal
    ? []
    : listFailures([
        ...listCountChecks(chapter, seeds),
        ...listVarietyChecks(chapter, seeds),
        ...listTopicChecks(chapter, seeds),
        ...listPassageChecks(seeds),
      ]);
}

/** Groups `seeds` as a child could without reading them: by format, and by list options. */
export function groupByShape(seeds: Item[]): [name: string, seeds: Item[]][] {
  return [
    ...questionFormatSchema.options.map((format): [string, Item[]] => [
      format,
      seeds.filter(seed => seed.format === format),
    ]),
    [
      'other list options',
      seeds.filter(seed => seed.format !== 'matching' && hasListOptions(seed)),
    ],
  ];
}

/** A child must not be able to score without reading the questions of any group. */
export function checkGuessing(
  groups: [name: string, seeds: Item[]][],
): string[] {
  return groups
    .filter(([, seeds]) => seeds.length >= MIN_GUESSING_SAMPLE_SIZE)
    .flatMap(([name, seeds]) =>
      scoreGuessingStrategies(seeds)
        .filter(({ percent }) => percent > MAX_GUESSING_PERCENT)
        .map(
          ({ strategy, percent }) =>
            `${name}: choosing ${strategy} scores ${percent.toFixed(1)}%, expected at most ${MAX_GUESSING_PERCENT}%`,
        ),
    );
}
