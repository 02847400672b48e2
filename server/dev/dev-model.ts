import {
  listChapterContents,
  readContent,
} from '../src/content/content-files.js';
import { readConfig } from '../src/config.js';
import { modelConfigSchema } from '../src/llm/config.js';
import { createHttpModel } from '../src/llm/http-model.js';
import type { LanguageModel } from '../src/llm/language-model.js';
import type { Logger } from '../src/logger.js';
import { FakeModel } from './fake-model/fake-model.js';
import { createNotesWriter } from './fake-model/notes-writer.js';

/** Long enough to see the app's loading states. */
const FAKE_LATENCY_MS = 400;

interface DevModel {
  languageModel: LanguageModel;
  /** Holds the fault switch. It is idle when a real model is configured. */
  fakeModel: FakeModel;
}

/** Uses the model that `environment` configures, and otherwise the fake. */
export async function createDevModel(
  environment: NodeJS.ProcessEnv,
  logger: Logger,
): Promise<DevModel> {
  const chapters = listChapterContents(await readContent());
  const fakeModel = new FakeModel({
    writeQuestion: createNotesWriter(chapters),
    chapters,
    latencyMs: FAKE_LATENCY_MS,
  });
  if (!environment.LLM_BASE_URL) {
    logger.info(
      'using the fake model; set LLM_BASE_URL, LLM_MODEL and LLM_API_KEY for a real one',
    );
    return { languageModel: fakeModel, fakeModel };
  }
  const config = readConfig(modelConfigSchema, environment);
  logger.info({ model: config.LLM_MODEL }, 'using the configured model');
  return { languageModel: createHttpModel(config), fakeModel };
}
