import { z } from '@hono/zod-openapi';
import { difficultySchema, questionFormatSchema } from '../catalog/schemas.js';
import { contentIdSchema, uuidSchema } from '../http/schemas.js';

const figureSchema = z
  .object({ svg: z.string(), description: z.string() })
  .openapi('Figure');

const nullableFigureSchema = z.union([figureSchema, z.null()]);

export const questionSchema = z
  .object({
    id: uuidSchema,
    chapterId: contentIdSchema,
    source: z.enum(['seed', 'model', 'template']).openapi('QuestionSource'),
    topicId: z.string().nullable(),
    templateId: z.string().nullable(),
    difficulty: difficultySchema,
    format: questionFormatSchema,
    passage: z.string().nullable().describe('Shared by the questions of a set'),
    stem: z.string(),
    figure: nullableFigureSchema,
    options: z
      .array(z.string())
      .describe('With optionFigures, their descriptions'),
    optionFigures: z.array(figureSchema).nullable(),
    correctIndex: z.int(),
    solution: z.string(),
    solutionFigure: nullableFigureSchema,
    commonMistakes: z.array(z.string()),
    mistakeOptionIndexes: z
      .array(z.int().nullable())
      .describe('For each common mistake, the option that it leads to'),
  })
  .openapi('Question');

export type Question = z.infer<typeof questionSchema>;
