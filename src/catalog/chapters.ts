import chapterList from '../../content/chapters.json';
import type { ClassLevel, Subject } from '../api';
import { matchesSearch } from '../utils/text';
import { CLASS_LEVELS } from './rules';
import { subjectDetails } from './subjects';

export type Chapter = {
  id: string;
  subject: Subject;
  classLevel: ClassLevel;
  bookTitle: string | null;
  partNumber: number | null;
  ncertNo: number | null;
  title: string;
  skillFocus: string | null;
  plainTopic: string | null;
  keywords: string[];
  isBeyondBook: boolean;
  isNonVerbal: boolean;
  topics: { id: string; name: string }[];
};

/** The server's `content:check` validates the file against this shape. */
const chapters = chapterList as Chapter[];

const chaptersById = new Map(chapters.map(chapter => [chapter.id, chapter]));

/** For an id from the server or from storage, which may be newer or older than the bundled catalogue. */
export function findChapter(chapterId: string): Chapter | undefined {
  return chaptersById.get(chapterId);
}

export function getChapter(chapterId: string): Chapter {
  const chapter = findChapter(chapterId);
  if (!chapter) {
    throw new Error(`Unknown chapterId ${chapterId}`);
  }
  return chapter;
}

export function listChapters(
  classLevel: ClassLevel,
  subject: Subject,
): Chapter[] {
  return chapters.filter(
    chapter => chapter.classLevel === classLevel && chapter.subject === subject,
  );
}

/** The child's class, then the class below, on which papers also draw. */
export function listOfferedClasses(classLevel: ClassLevel): ClassLevel[] {
  return CLASS_LEVELS.filter(
    level => level === classLevel || level === classLevel - 1,
  ).reverse();
}

/** For example "Part 1, Chapter 8", "Unit 2" or "Olympiad skill". */
export function formatChapterNumber({
  subject,
  partNumber,
  ncertNo,
  isBeyondBook,
}: Chapter): string {
  if (isBeyondBook) {
    return 'Beyond the new NCERT book';
  }
  if (ncertNo === null) {
    return 'Olympiad skill';
  }
  const number = `${subject === 'english' ? 'Unit' : 'Chapter'} ${ncertNo}`;
  return partNumber === null ? number : `Part ${partNumber}, ${number}`;
}

/** What the chapter's questions test: a language lesson's skills, otherwise its title. */
export function getChapterTopic(chapterId: string): string {
  const chapter = findChapter(chapterId);
  return chapter ? (chapter.skillFocus ?? chapter.title) : 'Another chapter';
}

export function findTopicName(
  chapterId: string,
  topicId: string | null,
): string | undefined {
  return findChapter(chapterId)?.topics.find(({ id }) => id === topicId)?.name;
}

/** The plain words under a title such as "Geometric Twins", if the title needs any. */
export function getChapterSubtitle({
  plainTopic,
  skillFocus,
}: Chapter): string | null {
  return plainTopic ?? skillFocus;
}

/** What a row says under the chapter's title. */
export function describeChapter(chapter: Chapter): string {
  const subtitle = getChapterSubtitle(chapter);
  const source = formatChapterNumber(chapter);
  if (subtitle === null) {
    return source;
  }
  return chapter.isBeyondBook ? `${subtitle} · ${source}` : subtitle;
}

export function matchesChapter(query: string, chapter: Chapter): boolean {
  return matchesSearch(query, [
    chapter.title,
    chapter.plainTopic,
    chapter.skillFocus,
    subjectDetails[chapter.subject].name,
    ...chapter.topics.map(({ name }) => name),
    ...chapter.keywords,
  ]);
}
