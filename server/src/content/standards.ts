import type { Chapter } from '../catalog/schemas.js';
import { findDuplicates } from '../find-duplicates.js';
import { itemSchema, type Item } from '../questions/item.js';
import { checkBlueprints } from './blueprint-standards.js';
import { listFailures } from './checks.js';
import type { Content } from './content-files.js';
import { checkNotes } from './notes-standards.js';
import {
  checkChapterSeeds,
  checkGuessing,
  checkSeedItems,
  groupByShape,
} from './seed-standards.js';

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
    ...findDuplicates(chapter.topics.map(topic => topic.id)).map(
      id => `topic ${id} is listed twice`,
    ),
    ...checkNotes(chapter, content.notesByChapterId.get(chapter.id)),
    ...checkChapterSeeds(chapter, getWellFormedSeeds(content, chapter)),
  ].map(problem => `${chapter.id}: ${problem}`);
}

function groupByBook(content: Content): [name: string, seeds: Item[]][] {
  const getBookName = (chapter: Chapter) =>
    `${chapter.subject}-${chapter.classLevel}`;
  return [...new Set(content.chapters.map(getBookName))].map(bookName => [
    bookName,
    content.chapters
      .filter(chapter => getBookName(chapter) === bookName)
      .flatMap(chapter => getWellFormedSeeds(content, chapter)),
  ]);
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
  const books = groupByBook(content);
  const shapes = groupByShape(books.flatMap(([, seeds]) => seeds));
  return [
    ...checkIdentifiers(content),
    ...checkCoverage(content),
    ...checkBlueprints(content),
    ...content.chapters.flatMap(chapter => checkChapter(content, chapter)),
    ...checkSeedItems(content),
    ...checkGuessing([...books, ...shapes]),
  ];
}
