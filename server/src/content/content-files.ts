import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { StartupError } from '../config.js';
import { itemSchema, type Item } from '../questions/item.js';
import { blueprintSchema, type Blueprint } from '../catalog/blueprints.js';
import {
  chapterSchema,
  olympiadSchema,
  type Chapter,
  type Notes,
  type Olympiad,
} from '../catalog/schemas.js';
import { notesFileSchema, seedFileSchema } from './file-schemas.js';

const CONTENT_DIRECTORY = fileURLToPath(
  new URL('../../../content', import.meta.url),
);
const SEEDS_DIRECTORY = fileURLToPath(
  new URL('../../seeds/questions', import.meta.url),
);

export interface Content {
  olympiads: Olympiad[];
  blueprints: Blueprint[];
  chapters: Chapter[];
  notesByChapterId: Map<string, Notes>;
  /** Not yet validated, so that `content:check` can report on each item. */
  seedsByChapterId: Map<string, unknown[]>;
}

/** @throws StartupError that names `path` if the file is missing or does not match `schema`. */
async function readJsonFile<T>(path: string, schema: z.ZodType<T>): Promise<T> {
  try {
    return schema.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new StartupError(`Cannot read ${path}:\n${reason}`);
  }
}

async function listJsonFiles(directory: string): Promise<string[]> {
  const names = await readdir(directory);
  return names
    .filter(name => name.endsWith('.json'))
    .map(name => join(directory, name));
}

export function readChapters(): Promise<Chapter[]> {
  return readJsonFile(
    join(CONTENT_DIRECTORY, 'chapters.json'),
    z.array(chapterSchema),
  );
}

/** A seed file is named for its chapter. */
export async function readSeedFiles(
  paths: string[],
): Promise<Content['seedsByChapterId']> {
  const seedsByChapterId = new Map<string, unknown[]>();
  for (const path of paths) {
    seedsByChapterId.set(
      basename(path, '.json'),
      await readJsonFile(path, seedFileSchema),
    );
  }
  return seedsByChapterId;
}

async function readNotes(): Promise<Content['notesByChapterId']> {
  const paths = await listJsonFiles(join(CONTENT_DIRECTORY, 'notes'));
  const books = await Promise.all(
    paths.map(path => readJsonFile(path, notesFileSchema)),
  );
  return new Map(books.flatMap(book => Object.entries(book)));
}

export async function readContent(): Promise<Content> {
  return {
    olympiads: await readJsonFile(
      join(CONTENT_DIRECTORY, 'olympiads.json'),
      z.array(olympiadSchema),
    ),
    blueprints: await readJsonFile(
      join(CONTENT_DIRECTORY, 'blueprints.json'),
      z.array(blueprintSchema),
    ),
    chapters: await readChapters(),
    notesByChapterId: await readNotes(),
    seedsByChapterId: await readSeedFiles(await listJsonFiles(SEEDS_DIRECTORY)),
  };
}

export interface ChapterContent extends Chapter, Notes {
  seeds: Item[];
}

/**
 * Joins each chapter to its notes and its seed questions.
 * @throws StartupError that names a chapter without notes or with a malformed seed.
 */
export function listChapterContents(content: Content): ChapterContent[] {
  return content.chapters.map(chapter => {
    const notes = content.notesByChapterId.get(chapter.id);
    if (!notes) {
      throw new StartupError(`Chapter ${chapter.id} has no notes`);
    }
    const seeds = z
      .array(itemSchema)
      .safeParse(content.seedsByChapterId.get(chapter.id) ?? []);
    if (!seeds.success) {
      throw new StartupError(
        `Invalid seed questions of ${chapter.id}:\n${z.prettifyError(seeds.error)}`,
      );
    }
    return { ...chapter, ...notes, seeds: seeds.data };
  });
}
