import type { ChapterContent } from '../content/content-files.js';
import { difficultySchema, type Olympiad } from '../catalog/schemas.js';
import {
  ModelError,
  type LanguageModel,
  type ModelErrorKind,
  type ModelPurpose,
  type ModelReply,
} from '../llm/language-model.js';
import { rules } from '../rules.js';
import {
  generateItems,
  type DropReason,
} from '../questions/generation/pipeline.js';
import {
  verifyItems,
  type Verdict,
} from '../questions/generation/verification.js';
import { shuffleArray, type Random } from '../random.js';
import { planTutorTrials, type TutorResult } from './evaluate-tutor.js';

export interface CallRecord {
  purpose: ModelPurpose;
  durationMs: number;
  usage: ModelReply['usage'];
}

export interface Evaluation {
  seedVerdicts: { chapterId: string; stem: string; verdict: Verdict }[];
  itemOutcomes: ('kept' | DropReason)[];
  tutorResults: TutorResult[];
  calls: CallRecord[];
  failures: ModelErrorKind[];
}

function recordCalls(model: LanguageModel, calls: CallRecord[]): LanguageModel {
  return {
    async complete(request) {
      const startTime = performance.now();
      const reply = await model.complete(request);
      calls.push({
        purpose: request.purpose,
        durationMs: performance.now() - startTime,
        usage: reply.usage,
      });
      return reply;
    },
  };
}

async function solveSeeds(
  model: LanguageModel,
  chapter: ChapterContent,
  random: Random,
): Promise<Evaluation['seedVerdicts']> {
  const seeds = shuffleArray(chapter.seeds, random).slice(
    0,
    rules.session.batchSize,
  );
  const verdicts = await verifyItems(model, chapter, seeds);
  return verdicts.map(({ item, verdict }) => ({
    chapterId: chapter.id,
    stem: item.stem,
    verdict,
  }));
}

async function generateBatch(
  model: LanguageModel,
  chapter: ChapterContent,
  olympiads: Olympiad[],
  random: Random,
): Promise<Evaluation['itemOutcomes']> {
  const styles = olympiads.filter(({ coveredSubjects }) =>
    coveredSubjects.includes(chapter.subject),
  );
  const [style] = shuffleArray(styles, random);
  const [difficulty] = shuffleArray(difficultySchema.options, random);
  if (!style || !difficulty) {
    throw new Error(`No Olympiad covers the subject of ${chapter.id}`);
  }
  const { items, dropReasons } = await generateItems(
    model,
    { chapter, style, difficulty },
    {
      count: rules.session.batchSize,
      topicOffset: 0,
      recentStems: chapter.seeds.map(seed => seed.stem),
      pooledItems: chapter.seeds,
      random,
    },
  );
  return [...items.map(() => 'kept' as const), ...dropReasons];
}

/**
 * For each chapter, has the model solve a batch of seed questions, and runs one
 * batch of its own through the pipeline. Then it tries the tutor. Nothing is stored.
 */
export async function evaluateModel(
  languageModel: LanguageModel,
  {
    chapters,
    olympiads,
  }: { chapters: ChapterContent[]; olympiads: Olympiad[] },
  random: Random,
): Promise<Evaluation> {
  const evaluation: Evaluation = {
    seedVerdicts: [],
    itemOutcomes: [],
    tutorResults: [],
    calls: [],
    failures: [],
  };
  const model = recordCalls(languageModel, evaluation.calls);
  const recordFailure = (error: unknown) => {
    if (!(error instanceof ModelError) || error.needsOperator) {
      throw error;
    }
    evaluation.failures.push(error.kind);
    return [];
  };
  for (const chapter of chapters) {
    const [verdicts, outcomes] = await Promise.all([
      solveSeeds(model, chapter, random).catch(recordFailure),
      generateBatch(model, chapter, olympiads, random).catch(recordFailure),
    ]);
    evaluation.seedVerdicts.push(...verdicts);
    evaluation.itemOutcomes.push(...outcomes);
  }
  for (const runTrial of planTutorTrials(chapters, random)) {
    evaluation.tutorResults.push(
      ...(await runTrial(model).then(result => [result], recordFailure)),
    );
  }
  return evaluation;
}
