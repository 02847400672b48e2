import { z } from 'zod';
import { listChapterContents, readContent } from '../content/content-files.js';
import { readConfig, StartupError } from '../config.js';
import { runEntry } from '../lifecycle.js';
import { modelConfigSchema } from '../llm/config.js';
import { createHttpModel } from '../llm/http-model.js';
import { ModelError } from '../llm/language-model.js';
import { shuffleArray } from '../random.js';
import { evaluateModel } from './evaluate-model.js';
import { formatEvaluation } from './format-evaluation.js';

const chapterCountSchema = z.coerce.number().int().positive().default(10);

await runEntry(async () => {
  const chapterCount = chapterCountSchema.safeParse(process.argv[2]).data;
  if (chapterCount === undefined) {
    throw new StartupError(
      'Usage: llm:evaluate [CHAPTER_COUNT], a positive integer',
    );
  }
  const config = readConfig(modelConfigSchema, process.env);
  const content = await readContent();
  const chapters = shuffleArray(
    listChapterContents(content),
    Math.random,
  ).slice(0, chapterCount);

  console.log(
    `Evaluating ${config.LLM_MODEL} on ${chapters.length} random chapters`,
  );
  const evaluation = await evaluateModel(
    createHttpModel(config),
    { chapters, olympiads: content.olympiads },
    Math.random,
  ).catch((error: unknown) => {
    throw error instanceof ModelError ? new StartupError(error.message) : error;
  });
  console.log(formatEvaluation(evaluation));
  process.exitCode = evaluation.itemOutcomes.includes('kept') ? 0 : 1;
});
