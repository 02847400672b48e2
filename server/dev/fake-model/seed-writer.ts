import type { ChapterContent } from '../../src/content/content-files.js';
import type { Random } from '../../src/random.js';
import { ChapterWriter } from './chapter-writer.js';
import type { QuestionWriter } from './inputs.js';

/**
 * Writes new questions that are true to a chapter, from its seeds, its notes and
 * calculation templates. The source decides the format of each question.
 */
export function createSeedWriter(
  chapters: ChapterContent[],
  random: Random = Math.random,
): QuestionWriter {
  // A prompt has no chapter id, and titles repeat across classes.
  const writersBySummary = new Map(
    chapters.map(chapter => [
      chapter.summary,
      new ChapterWriter(chapter, random),
    ]),
  );
  return ({ chapter, difficulty }) => {
    const writer = writersBySummary.get(chapter.summary);
    if (!writer) {
      throw new Error(`No content matches the summary of "${chapter.title}"`);
    }
    return writer.writeQuestion(difficulty.level);
  };
}
