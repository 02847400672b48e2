import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { Notes } from '../catalog/schemas.js';

export const FIGURES_DIRECTORY = fileURLToPath(
  new URL('../../../content/figures', import.meta.url),
);

const textSchema = z.string().min(1);

/** The app bundles `notes/`, and receives `seeds/` with the questions. */
function createFigureFileSchema(directory: 'notes' | 'seeds') {
  return z.strictObject({
    file: z.string().regex(new RegExp(`^${directory}/[\\w-]+/[\\w-]+\\.svg$`)),
    description: textSchema,
  });
}

function readSvg(file: string): string {
  return readFileSync(join(FIGURES_DIRECTORY, file), 'utf8')
    .replace(/>\s+</g, '><')
    .trim();
}

const notesBlockSchema = z.union([
  textSchema,
  createFigureFileSchema('notes').extend({ caption: textSchema }),
]);

function separateFigures(blocks: z.infer<typeof notesBlockSchema>[]) {
  const notes: Omit<Notes, 'summary'> = { markdownBlocks: [], figures: [] };
  for (const block of blocks) {
    if (typeof block === 'string') {
      notes.markdownBlocks.push(block);
    } else {
      notes.figures.push({
        blockIndex: notes.markdownBlocks.length,
        svg: readSvg(block.file),
        description: block.description,
        caption: block.caption,
      });
    }
  }
  return notes;
}

/** Parses a book's notes, by chapter id, and reads the SVG files that they name. */
export const notesFileSchema = z.record(
  z.string(),
  z
    .strictObject({
      summary: textSchema,
      markdownBlocks: z.array(notesBlockSchema).min(1),
    })
    .transform(({ summary, markdownBlocks }): Notes => ({
      summary,
      ...separateFigures(markdownBlocks),
    })),
);

const seedFigureSchema = createFigureFileSchema('seeds').transform(
  ({ file, description }) => ({ svg: readSvg(file), description }),
);

const seedSchema = z.looseObject({
  figure: seedFigureSchema.optional(),
  optionFigures: z.array(seedFigureSchema).optional(),
  solutionFigure: seedFigureSchema.optional(),
});

const passageSetSchema = z
  .strictObject({ passage: textSchema, questions: z.array(seedSchema) })
  .transform(({ passage, questions }) =>
    questions.map(question => ({ ...question, passage })),
  );

/** Parses a chapter's seeds into one flat list, and reads the SVG files that they name. */
export const seedFileSchema = z
  .array(z.union([passageSetSchema, seedSchema]))
  .transform((entries): unknown[] => entries.flat());
