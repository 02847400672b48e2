import { olympiads } from '../catalog/olympiads';
import { CLASS_LEVELS } from '../catalog/rules';
import { listExamChapters } from './exams';

test.each(CLASS_LEVELS)(
  'every Olympiad covers chapters of Class %i, and of no other',
  classLevel => {
    for (const { id } of olympiads) {
      const chapters = listExamChapters(id, classLevel);
      expect(new Set(chapters.map(chapter => chapter.classLevel))).toEqual(
        new Set([classLevel]),
      );
    }
  },
);
