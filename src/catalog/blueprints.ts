import blueprintList from '../../content/blueprints.json';
import type { ClassLevel, MockPaper, Section, Subject } from '../api';

type BlueprintSection = Section & {
  subject: Subject;
  /** Limits the section to these chapters of `subject`. */
  chapterIds?: string[];
  isOwnClassOnly: boolean;
};

export type Blueprint = MockPaper & {
  classes: ClassLevel[];
  durationMinutes: number;
  lowerClassPercent: number;
  sections: BlueprintSection[];
  /** How the mock differs from the real paper, for the listed classes. */
  differences: { text: string; classes: ClassLevel[] }[];
};

/** The server's `content:check` validates the file against this shape. */
const blueprints = blueprintList as Blueprint[];

/** One blueprint for each stage of the Olympiad that has a mock in `classLevel`. */
export function listBlueprints(
  olympiadId: string,
  classLevel: ClassLevel,
): Blueprint[] {
  return blueprints.filter(
    blueprint =>
      blueprint.olympiadId === olympiadId &&
      blueprint.classes.includes(classLevel),
  );
}

export function findBlueprint(
  { olympiadId, stage }: MockPaper,
  classLevel: ClassLevel,
): Blueprint | undefined {
  return listBlueprints(olympiadId, classLevel).find(
    blueprint => blueprint.stage === stage,
  );
}
