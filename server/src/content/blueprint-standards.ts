import {
  coversChapter,
  sumMarks,
  type Blueprint,
  type BlueprintSection,
} from '../catalog/blueprints.js';
import type { Chapter, Olympiad } from '../catalog/schemas.js';
import { findDuplicates } from '../find-duplicates.js';
import { PASSAGE_SET } from '../questions/item.js';
import { sumBy } from '../sum-by.js';
import { listFailures } from './checks.js';
import type { Content } from './content-files.js';

type ClassLevel = Chapter['classLevel'];

function checkSection(
  section: BlueprintSection,
  olympiad: Olympiad,
  classLevel: ClassLevel,
  chapters: Chapter[],
): string[] {
  const { subject, chapterIds = [], passageSetCount = 0 } = section;
  const covered = chapters.filter(chapter => coversChapter(section, chapter));
  return [
    ...listFailures([
      [
        olympiad.coveredSubjects.includes(subject),
        `the Olympiad does not cover ${subject}`,
      ],
      [
        chapterIds.length === 0 ||
          covered.some(chapter => chapter.classLevel === classLevel),
        'chapterIds has no chapter of the class',
      ],
      [
        passageSetCount * PASSAGE_SET.questionCount <= section.questionCount,
        `has no room for ${passageSetCount} passage sets`,
      ],
    ]),
    ...chapterIds
      .filter(id => !covered.some(chapter => chapter.id === id))
      .map(id => `${id} is not a ${subject} chapter`),
  ].map(problem => `section ${section.name}: ${problem}`);
}

/** A first-stage mock keeps the known totals, and says so where it departs from the known sections. */
function checkPattern(
  blueprint: Blueprint,
  olympiad: Olympiad,
  classLevel: ClassLevel,
): string[] {
  const pattern = olympiad.paperPattern?.find(({ classes }) =>
    classes.includes(classLevel),
  );
  const totals = {
    questionCount: sumBy(blueprint.sections, section => section.questionCount),
    totalMarks: sumMarks(blueprint.sections),
    durationMinutes: blueprint.durationMinutes,
  };
  const describeSections = (
    sections: NonNullable<typeof pattern>['sections'],
  ) =>
    sections
      .map(({ name, questionCount, marksPerQuestion }) => [
        name,
        questionCount,
        marksPerQuestion,
      ])
      .join();
  const followsPattern =
    pattern !== undefined &&
    pattern.durationMinutes !== null &&
    describeSections(pattern.sections) === describeSections(blueprint.sections);
  return [
    ...(['questionCount', 'totalMarks', 'durationMinutes'] as const).flatMap(
      field => {
        const expected = pattern?.[field] ?? totals[field];
        return totals[field] === expected
          ? []
          : `${field} is ${totals[field]}, expected ${expected}`;
      },
    ),
    ...listFailures([
      [
        followsPattern ||
          blueprint.differences.some(({ classes }) =>
            classes.includes(classLevel),
          ),
        'departs from the paper pattern, but lists no difference',
      ],
    ]),
  ];
}

function checkClass(
  { blueprints, chapters }: Content,
  olympiad: Olympiad,
  classLevel: ClassLevel,
): string[] {
  const papers = blueprints.filter(
    ({ olympiadId, classes }) =>
      olympiadId === olympiad.id && classes.includes(classLevel),
  );
  const firstStage = papers.find(({ stage }) => stage === 1);
  return [
    ...(firstStage
      ? checkPattern(firstStage, olympiad, classLevel)
      : ['has no stage 1 blueprint']),
    ...findDuplicates(papers.map(({ stage }) => `stage ${stage}`)).map(
      stage => `${stage} has two blueprints`,
    ),
    ...papers
      .flatMap(({ sections }) => sections)
      .flatMap(section =>
        checkSection(section, olympiad, classLevel, chapters),
      ),
  ].map(problem => `${olympiad.id}, class ${classLevel}: ${problem}`);
}

export function checkBlueprints(content: Content): string[] {
  const { olympiads, blueprints } = content;
  return [
    ...blueprints
      .filter(
        ({ olympiadId }) => !olympiads.some(({ id }) => id === olympiadId),
      )
      .map(
        ({ olympiadId }) =>
          `${olympiadId}: has a blueprint but is not in olympiads.json`,
      ),
    ...olympiads.flatMap(olympiad =>
      olympiad.classes.flatMap(classLevel =>
        checkClass(content, olympiad, classLevel),
      ),
    ),
  ];
}
