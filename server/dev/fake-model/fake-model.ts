import { setTimeout as sleep } from 'node:timers/promises';
import type { ChapterContent } from '../../src/content/content-files.js';
import {
  ModelError,
  type LanguageModel,
  type ModelPurpose,
  type ModelReply,
  type ModelRequest,
} from '../../src/llm/language-model.js';
import { OPTION_LETTERS } from '../../src/questions/item.js';
import { createArithmeticWriter } from './arithmetic-writer.js';
import {
  generationInputSchema,
  replyReviewInputSchema,
  tutorInputSchema,
  verificationInputSchema,
  type QuestionWriter,
} from './inputs.js';
import { parseNotes } from './notes.js';
import { writeTutorReply } from './tutor/replies.js';

export const MODEL_FAULTS = ['none', 'slow', 'timeout', 'unavailable'] as const;

type ModelFault = (typeof MODEL_FAULTS)[number];

const FAULT_DELAYS_MS: Record<ModelFault, number> = {
  none: 0,
  slow: 8000,
  timeout: 20_000,
  unavailable: 0,
};

interface FakeModelOptions {
  /** By default, a fixed series of multiplication questions. */
  writeQuestion?: QuestionWriter;
  /** The tutor quotes their notes. Without them it has only the stored solution. */
  chapters?: ChapterContent[];
  latencyMs?: number;
}

/** Stands in for a language model. It sees only what a real one would: the request. */
export class FakeModel implements LanguageModel {
  fault: ModelFault = 'none';
  callCount = 0;
  writeQuestion: QuestionWriter;
  latencyMs: number;
  private readonly chapters: ChapterContent[];
  private readonly answersByStem = new Map<string, string>();

  constructor(options: FakeModelOptions = {}) {
    this.writeQuestion = options.writeQuestion ?? createArithmeticWriter();
    this.chapters = options.chapters ?? [];
    this.latencyMs = options.latencyMs ?? 0;
  }

  async complete(
    request: ModelRequest,
    signal?: AbortSignal,
  ): Promise<ModelReply> {
    this.callCount++;
    const { fault } = this;
    const isAborted = await sleep(
      this.latencyMs + FAULT_DELAYS_MS[fault],
      false,
      {
        signal,
      },
    ).catch(() => true);
    if (fault === 'timeout' || isAborted) {
      throw new ModelError('timeout', 'The fake model did not reply in time');
    }
    if (fault === 'unavailable') {
      throw new ModelError('unavailable', 'The fake model returned HTTP 503');
    }
    const output = this.createOutput(request.purpose, request.input);
    return { text: JSON.stringify(output), usage: null };
  }

  /** The reply without delays or faults, for a stub server to send over HTTP. */
  createOutput(purpose: ModelPurpose, input: unknown): object {
    switch (purpose) {
      case 'generation':
        return { items: this.writeItems(input) };
      case 'verification':
        return { reviews: this.solveItems(input) };
      case 'tutor':
        return this.writeReply(input);
      case 'hint_review':
        return { leaksAnswer: false };
      case 'reply_review':
        return { endorsedOption: this.findEndorsedOption(input) };
    }
  }

  private writeReply(rawInput: unknown) {
    const input = tutorInputSchema.parse(rawInput);
    const chapter = this.chapters.find(
      ({ classLevel, title }) =>
        classLevel === input.classLevel && title === input.chapter,
    );
    return writeTutorReply(input, parseNotes(chapter?.markdownBlocks ?? []));
  }

  private writeItems(rawInput: unknown) {
    const input = generationInputSchema.parse(rawInput);
    const questions = input.plan.flatMap(
      plan => this.writeQuestion(input, plan) ?? [],
    );
    for (const { item, answer } of questions) {
      this.answersByStem.set(item.stem, answer);
    }
    return questions.map(({ item }) => item);
  }

  /** Takes the option that the reply has in bold. */
  private findEndorsedOption(input: unknown) {
    const { options, reply } = replyReviewInputSchema.parse(input);
    return (
      OPTION_LETTERS.find(letter => reply.includes(`**${options[letter]}**`)) ??
      null
    );
  }

  private solveItems(input: unknown) {
    const { questions } = verificationInputSchema.parse(input);
    return questions.map(({ number, stem, options }) => {
      const answer = this.answersByStem.get(stem);
      this.answersByStem.delete(stem);
      return {
        number,
        working: '',
        correctOptions: OPTION_LETTERS.filter(
          letter => options[letter] === answer,
        ),
        isSelfContained: true,
        isFitForClass: true,
      };
    });
  }
}
