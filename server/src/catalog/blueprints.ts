import { z } from '@hono/zod-openapi';
import { contentIdSchema } from '../http/schemas.js';
import { sumBy } from '../sum-by.js';
import {
  classLevelSchema,
  mixSchema,
  percentageSchema,
  questionFormatSchema,
  subjectSchema,
} from './schemas.js';

export const stageSchema = z
  .union([z.literal(1), z.literal(2)])
  .openapi('Stage', {
    description: "The exam's Level 1 or Level 2; 1 by default",
  });

export const mockPaperSchema = z.object({
  olympiadId: contentIdSchema,
  stage: stageSchema,
});

const classesSchema = z.array(classLevelSchema).min(1);

const blueprintSectionSchema = z.strictObject({
  name: z.string().min(1),
  questionCount: z.int().positive(),
  marksPerQuestion: z.number().positive().multipleOf(0.5),
  subject: subjectSchema,
  /** Limits the section to a part of `subject`, such as History. It spans the classes. */
  chapterIds: z.array(contentIdSchema).min(1).optional(),
  mix: mixSchema,
  figurePercent: percentageSchema,
  /** Exempts the section from `lowerClassPercent`. */
  isOwnClassOnly: z.boolean(),
  /** By default, the formats follow the weights of the Olympiad's style. */
  formats: z.array(questionFormatSchema).min(1).optional(),
  passageSetCount: z.int().positive().optional(),
});

/** How a mock of one paper is put together. */
export const blueprintSchema = z.strictObject({
  ...mockPaperSchema.shape,
  classes: classesSchema,
  durationMinutes: z.int().positive(),
  /** The share of questions from the class below, where Padak has that class. */
  lowerClassPercent: percentageSchema,
  sections: z.array(blueprintSectionSchema).min(1),
  /** What the start screen says that Padak does differently from the real paper. */
  differences: z.array(
    z.strictObject({ text: z.string().min(1), classes: classesSchema }),
  ),
});

export type MockPaper = z.infer<typeof mockPaperSchema>;
export type Blueprint = z.infer<typeof blueprintSchema>;
export type BlueprintSection = z.infer<typeof blueprintSectionSchema>;

export function sumMarks(
  sections: Pick<BlueprintSection, 'questionCount' | 'marksPerQuestion'>[],
): number {
  return sumBy(
    sections,
    section => section.questionCount * section.marksPerQuestion,
  );
}

export function coversChapter(
  section: BlueprintSection,
  chapter: { id: string; subject: string },
): boolean {
  return (
    chapter.subject === section.subject &&
    (section.chapterIds?.includes(chapter.id) ?? true)
  );
}
