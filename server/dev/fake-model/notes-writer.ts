import type { ChapterContent } from '../../src/content/content-files.js';
import type { Random } from '../../src/random.js';
import { ChapterWriter } from './chapter-writer.js';
import type { QuestionWriter } from './inputs.js';

/**
 * Writes questions from the bold terms and tables of a chapter's notes, and never
 * from its seeds. The difficulty decides the format, whatever the plan asks for.
 */
export function createNotesWriter(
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
  return ({ chapter, difficulty }, plan) => {
    const writer = writersBySummary.get(chapter.summary);
    if (!writer) {
      throw new Error(`No content matches the summary of "${chapter.title}"`);
    }
    return writer.writeQuestion(difficulty.level, plan);
  };
}
