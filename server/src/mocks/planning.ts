import {
  coversChapter,
  type Blueprint,
  type BlueprintSection,
} from '../catalog/blueprints.js';
import type { QuestionFormat, StyleProfile } from '../catalog/schemas.js';
import { getEntry } from '../get-entry.js';
import { drawFormats } from '../questions/generation/batch-plan.js';
import { shuffleArray, type Random } from '../random.js';
import type { FlexibleSlot, Source, Usage } from '../serving/best-fit.js';
import {
  allocateDifficulties,
  getDifficultyDistance,
} from '../serving/difficulties.js';
import type { SlotGroup } from '../serving/slots.js';
import type { MockChapter } from './queries.js';

/** A third question of one template is worse than a question of the wrong format or class. */
const MAX_TEMPLATE_COUNT = 2;

/** The question that a slot would ideally take. `chapterId` is where a model would write it. */
interface SlotTarget extends SlotGroup {
  classLevel: number;
  hasFigure: boolean;
  /** Undefined where the section's formats or the need for a figure decide. */
  drawnFormat: QuestionFormat | undefined;
}

export interface MockSlot extends FlexibleSlot {
  target: SlotTarget;
}

export interface SectionPlan {
  section: BlueprintSection;
  slots: MockSlot[];
}

interface PaperRequest {
  blueprint: Blueprint;
  formatWeights: StyleProfile['formatWeights'];
  classLevel: number;
  /** Those of `classLevel` and of the class below. */
  chapters: MockChapter[];
}

/** Returns `count` flags in random order, of which `percent` are true. */
function drawFlags(count: number, percent: number, random: Random): boolean[] {
  const trueCount = Math.round((count * percent) / 100);
  return shuffleArray(
    Array.from({ length: count }, (_, index) => index < trueCount),
    random,
  );
}

function listPenalties(
  section: BlueprintSection,
  target: SlotTarget,
  source: Source,
  usage: Usage,
): number[] {
  return [
    Number(section.mix[source.difficulty] === 0),
    // Taking one question of a set breaks the set up.
    Number(source.passageHash !== null),
    Math.max(0, usage.templateCount + 1 - MAX_TEMPLATE_COUNT),
    Number(section.formats?.includes(source.format) === false),
    Number(source.hasFigure !== target.hasFigure),
    Number(source.style.classLevel !== target.classLevel),
    usage.templateCount,
    getDifficultyDistance(source.difficulty, target.difficulty),
    usage.chapterCount,
    Number(source.isOtherStyle),
    Number(source.format !== (target.drawnFormat ?? source.format)),
  ];
}

function planSection(
  section: BlueprintSection,
  request: PaperRequest,
  random: Random,
): MockSlot[] {
  const { questionCount } = section;
  const covered = shuffleArray(
    request.chapters.filter(chapter => coversChapter(section, chapter)),
    random,
  );
  const own = covered.filter(
    chapter => chapter.classLevel === request.classLevel,
  );
  const lowerPercent = section.isOwnClassOnly
    ? 0
    : request.blueprint.lowerClassPercent;
  const lower =
    lowerPercent === 0 ? [] : covered.filter(chapter => !own.includes(chapter));
  const chapterIds = new Set([...own, ...lower].map(chapter => chapter.id));

  const lowerClassFlags = drawFlags(
    questionCount,
    lower.length === 0 ? 0 : lowerPercent,
    random,
  );
  const figureFlags = drawFlags(questionCount, section.figurePercent, random);
  const formats = shuffleArray(
    drawFormats(request.formatWeights, questionCount, random),
    random,
  );
  const difficulties = shuffleArray(
    allocateDifficulties(questionCount, section.mix),
    random,
  );
  return difficulties.map((difficulty, index) => {
    const chapters = lowerClassFlags[index] ? lower : own;
    const { id: chapterId, classLevel } = getEntry(
      chapters,
      index % chapters.length,
    );
    const hasFigure = getEntry(figureFlags, index);
    const target = {
      chapterId,
      classLevel,
      difficulty,
      hasFigure,
      drawnFormat: hasFigure || section.formats ? undefined : formats[index],
    };
    return {
      target,
      chapterIds,
      listPenalties: (source, usage) =>
        listPenalties(section, target, source, usage),
    };
  });
}

/** Turns a blueprint into slots, in the order of the paper. */
export function planPaper(
  request: PaperRequest,
  random: Random,
): SectionPlan[] {
  return request.blueprint.sections.map(section => ({
    section,
    slots: planSection(section, request, random),
  }));
}
