import type { Section } from '../api';
import { formatCount } from '../utils/text';

/** A section with its slots: from `startIndex` up to, but not including, `endIndex`. */
type SectionRange = Section & { startIndex: number; endIndex: number };

export function listSectionRanges(sections: Section[]): SectionRange[] {
  return sections.map((section, index) => {
    const startIndex = countQuestions(sections.slice(0, index));
    return {
      ...section,
      startIndex,
      endIndex: startIndex + section.questionCount,
    };
  });
}

/** Undefined in a session without sections. */
export function findSection(
  sections: Section[],
  slotIndex: number,
): SectionRange | undefined {
  return listSectionRanges(sections).find(
    ({ endIndex }) => slotIndex < endIndex,
  );
}

export function countQuestions(sections: Section[]): number {
  return sections.reduce(
    (total, { questionCount }) => total + questionCount,
    0,
  );
}

export function getTotalMarks(sections: Section[]): number {
  return sections.reduce(
    (total, { questionCount, marksPerQuestion }) =>
      total + questionCount * marksPerQuestion,
    0,
  );
}

/** For example "3 marks each". */
export function formatMarksEach({ marksPerQuestion }: Section): string {
  return `${formatCount(marksPerQuestion, 'mark')} each`;
}
