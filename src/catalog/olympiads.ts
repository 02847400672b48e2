import olympiadList from '../../content/olympiads.json';
import type { ClassLevel, Subject } from '../api';
import { matchesSearch } from '../utils/text';
import { CLASS_LEVELS } from './rules';
import { subjectDetails } from './subjects';

export type PaperPattern = {
  classes: ClassLevel[];
  questionCount: number | null;
  durationMinutes: number | null;
  totalMarks: number | null;
  negativeMarking: boolean | null;
  sections: {
    name: string;
    questionCount: number | null;
    marksPerQuestion: number | null;
  }[];
};

export type Olympiad = {
  id: string;
  body: { id: string; name: string; shortName: string };
  code: string | null;
  name: string;
  shortName: string;
  formerCode: string | null;
  formerName: string | null;
  subject: Subject;
  coveredSubjects: Subject[];
  classes: ClassLevel[];
  paperPattern: PaperPattern[] | null;
  styleProfile: { description: string };
};

/** The server's `content:check` validates the file against this shape. */
export const olympiads = olympiadList as Olympiad[];

const UNKNOWN_OLYMPIAD: Omit<Olympiad, 'id'> = {
  body: {
    id: 'unknown',
    name: 'Update Padak to see its details',
    shortName: 'Olympiad',
  },
  code: null,
  name: 'A newer Olympiad',
  shortName: 'Your Olympiad',
  formerCode: null,
  formerName: null,
  subject: 'gk',
  coveredSubjects: Object.keys(subjectDetails) as Subject[],
  classes: [...CLASS_LEVELS],
  paperPattern: null,
  styleProfile: { description: 'Update Padak to see its details.' },
};

export const AFFILIATION_NOTICE =
  'Padak is not affiliated with any Olympiad organiser or with NCERT.';

export function findOlympiad(olympiadId: string | null): Olympiad | undefined {
  return olympiads.find(({ id }) => id === olympiadId);
}

/** An Olympiad that this version's catalogue lacks gets a stand-in that covers every subject. */
export function getOlympiad(olympiadId: string): Olympiad {
  return findOlympiad(olympiadId) ?? { ...UNKNOWN_OLYMPIAD, id: olympiadId };
}

export function findPaperPattern(olympiad: Olympiad, classLevel: ClassLevel) {
  return olympiad.paperPattern?.find(({ classes }) =>
    classes.includes(classLevel),
  );
}

export function searchOlympiads(query: string): Olympiad[] {
  return olympiads.filter(olympiad =>
    matchesSearch(query, [
      olympiad.body.name,
      olympiad.body.shortName,
      olympiad.shortName,
      olympiad.code,
      olympiad.name,
      olympiad.formerCode,
      olympiad.formerName,
      subjectDetails[olympiad.subject].name,
      subjectDetails[olympiad.subject].shortName,
    ]),
  );
}
