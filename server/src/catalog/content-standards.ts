import { findDuplicates } from '../find-duplicates.js';
import { computeHashes } from '../questions/hashing.js';
import {
  getCorrectOption,
  getLanguage,
  itemSchema,
  type Item,
} from '../questions/item.js';
import { findMarkupProblem } from '../questions/validation/markup.js';
import { validateItem } from '../questions/validation/validate-item.js';
import type { Content } from './content-files.js';
import { difficultySchema, type Chapter, type Notes } from './schemas.js';

const NOTES_WORD_COUNT = { min: 400, max: 800 };
const MIN_CALLOUT_COUNTS = { EXAMPLE: 2, WARNING: 1, TIP: 1 };
const RECAP_HEADINGS = { English: '## Recap', Hindi: '## दोहराएँ' };
const SEED_COUNTS = { easy: 6, medium: 6, hard: 3 };
const MIN_FORMAT_COUNT = 4;
const MAX_LONGEST_KEY_PERCENT = 35;

/** Returns the problem of each check whose condition is false. */
function listFailures(checks: [isMet: boolean, problem: string][]): string[] {
  return checks.filter(([isMet]) => !isMet).map(([, problem]) => problem);
}

/** Validates every seed question as the generation pipeline would. */
export function checkSeedItems({
  chapters,
  seedsByChapterId,
}: Pick<Content, 'chapters' | 'seedsByChapterId'>): string[] {
  const locationsByStemHash = new Map<string, string>();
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
      const { stemHash } = computeHashes(result.item);
      const firstLocation = locationsByStemHash.get(stemHash);
      locationsByStemHash.set(stemHash, firstLocation ?? location);
      return firstLocation
        ? [`${location}: repeats the stem of ${firstLocation}`]
        : [];
    });
  });
}

function checkNotes(chapter: Chapter, notes: Notes | undefined): string[] {
  if (!notes) {
    return ['has no notes'];
  }
  const blocks = notes.markdownBlocks;
  const words = blocks.join(' ').split(/\s+/);
  const wordCount = words.filter(word => /[\p{L}\p{N}]/u.test(word)).length;
  const { min, max } = NOTES_WORD_COUNT;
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

function checkSeedMix(seeds: Item[]): string[] {
  const formatCount = new Set(seeds.map(seed => seed.format)).size;
  return listFailures([
    ...difficultySchema.options.map((difficulty): [boolean, string] => {
      const count = seeds.filter(seed => seed.difficulty === difficulty).length;
      return [
        count === SEED_COUNTS[difficulty],
        `has ${count} ${difficulty} seed questions, expected ${SEED_COUNTS[difficulty]}`,
      ];
    }),
    [
      formatCount >= MIN_FORMAT_COUNT,
      `seed questions use ${formatCount} formats, expected at least ${MIN_FORMAT_COUNT}`,
    ],
  ]);
}

function getWellFormedSeeds(content: Content, chapter: Chapter): Item[] {
  return (content.seedsByChapterId.get(chapter.id) ?? []).flatMap(
    seed => itemSchema.safeParse(seed).data ?? [],
  );
}

function checkChapter(content: Content, chapter: Chapter): string[] {
  const isLanguageLesson =
    ['english', 'hindi'].includes(chapter.subject) && chapter.ncertNo !== null;
  return [
    ...listFailures([
      [chapter.topics.length > 0, 'has no topics'],
      [!isLanguageLesson || chapter.skillFocus !== null, 'has no skillFocus'],
    ]),
    ...checkNotes(chapter, content.notesByChapterId.get(chapter.id)),
    ...checkSeedMix(getWellFormedSeeds(content, chapter)),
  ].map(problem => `${chapter.id}: ${problem}`);
}

function isKeyLongest(item: Item): boolean {
  const keyLength = getCorrectOption(item).length;
  return item.options.filter(({ length }) => length >= keyLength).length === 1;
}

/** A child must not be able to score by always choosing the longest option. */
function checkKeyLengths(content: Content): string[] {
  const getBookName = (chapter: Chapter) =>
    `${chapter.subject}-${chapter.classLevel}`;
  const bookNames = new Set(content.chapters.map(getBookName));
  return [...bookNames].flatMap(bookName => {
    const seeds = content.chapters
      .filter(chapter => getBookName(chapter) === bookName)
      .flatMap(chapter => getWellFormedSeeds(content, chapter));
    const percent = (100 * seeds.filter(isKeyLongest).length) / seeds.length;
    return percent > MAX_LONGEST_KEY_PERCENT
      ? [
          `${bookName}: the key is the longest option in ${percent.toFixed(1)}% of questions, expected at most ${MAX_LONGEST_KEY_PERCENT}%`,
        ]
      : [];
  });
}

function checkCoverage({ olympiads, chapters }: Content): string[] {
  return olympiads.flatMap(({ id, classes, coveredSubjects }) =>
    classes.flatMap(classLevel =>
      listFailures(
        coveredSubjects.map(subject => [
          chapters.some(
            chapter =>
              chapter.classLevel === classLevel && chapter.subject === subject,
          ),
          `${id}: has no ${subject} chapter for class ${classLevel}`,
        ]),
      ),
    ),
  );
}

function checkIdentifiers(content: Content): string[] {
  const chapterIds = content.chapters.map(chapter => chapter.id);
  return [
    ...[
      ...findDuplicates(chapterIds),
      ...findDuplicates(content.olympiads.map(olympiad => olympiad.id)),
      ...findDuplicates(content.olympiads.map(olympiad => olympiad.shortName)),
    ].map(value => `${value}: is listed twice`),
    ...[...content.notesByChapterId.keys()]
      .filter(id => !chapterIds.includes(id))
      .map(id => `${id}: has notes but is not in chapters.json`),
  ];
}

/** Returns one line for each violation of the standards in `content`. */
export function checkContent(content: Content): string[] {
  return [
    ...checkIdentifiers(content),
    ...checkCoverage(content),
    ...content.chapters.flatMap(chapter => checkChapter(content, chapter)),
    ...checkSeedItems(content),
    ...checkKeyLengths(content),
  ];
}
