import { createHash, randomUUID } from 'node:crypto';
import type { Attempt } from '../../src/attempts/schemas.js';
import { getIndiaDate } from '../../src/dates.js';
import type { AppDependencies } from '../../src/dependencies.js';
import { getEntry } from '../../src/get-entry.js';
import { markNotesRead, recordVisit } from '../../src/progress/service.js';
import { getRevision } from '../../src/revision/service.js';
import { rules } from '../../src/rules.js';
import type { Question } from '../../src/questions/schemas.js';
import type { PracticeLevel, Session } from '../../src/sessions/schemas.js';
import { createSession, submitSession } from '../../src/sessions/service.js';
import { sumBy } from '../../src/sum-by.js';
import type { FakeClock } from '../fake-clock.js';
import { runDueJobs } from '../run-due-jobs.js';
import type { DemoMock, DemoProfile } from './profiles.js';

const REVISION_ACCURACY = 0.85;
/** A third practice of a chapter with this accuracy is at the Achievers level. */
const MIN_ACHIEVERS_ACCURACY = 0.85;
/** A first practice of a chapter below this accuracy is a warm-up. */
const MIN_EXAM_ACCURACY = 0.65;
/** A mock's missed questions take these outcomes in rotation. */
const MOCK_MISSES = ['wrong', 'hurried', 'wrong', 'blank', 'wrong'] as const;
const HURRIED_TIME_SEC = 6;
const TEST_QUESTION_COUNT = Math.min(...rules.session.testQuestionCounts);

type Outcome = 'correct' | (typeof MOCK_MISSES)[number];

export type DemoDependencies = AppDependencies & { clock: FakeClock };

/** Acts as one child's device, through the real services, and advances the clock as it goes. */
export class SimulatedStudent {
  private drawCount = 0;
  private readonly practisedChapterIds: string[] = [];

  constructor(
    private readonly dependencies: DemoDependencies,
    private readonly accountId: string,
    private readonly childId: string,
    private readonly profile: DemoProfile,
  ) {}

  async readNotes(chapterId: string): Promise<void> {
    const { dependencies, accountId, childId } = this;
    const seconds = this.drawInteger(120, 280);
    const localDate = getIndiaDate(dependencies.clock.now());
    await markNotesRead(dependencies, accountId, childId, chapterId);
    await recordVisit(dependencies, accountId, {
      id: randomUUID(),
      childId,
      kind: 'notes',
      seconds,
      localDate,
    });
    dependencies.clock.advance(seconds, 'second');
  }

  async takePractice(chapterId: string): Promise<void> {
    await runDueJobs(this.dependencies);
    await this.completeSession(
      await createSession(this.dependencies, this.accountId, {
        ...this.getSessionFields(),
        kind: 'practice',
        chapterId,
        level: this.chooseLevel(chapterId),
      }),
    );
    this.practisedChapterIds.push(chapterId);
  }

  /** The misses are evenly spaced, so that the marks follow `accuracy`. Their mistakes are then fixed. */
  async takeMock({ olympiadId, accuracy }: DemoMock): Promise<void> {
    const { dependencies, accountId } = this;
    const mock = await createSession(dependencies, accountId, {
      ...this.getSessionFields(),
      kind: 'mock',
      olympiadId,
    });
    const countMisses = (questionCount: number) =>
      Math.round(questionCount * (1 - accuracy));
    await this.completeSession(mock, (_, index) => {
      const missCount = countMisses(index);
      return countMisses(index + 1) === missCount
        ? 'correct'
        : getEntry(MOCK_MISSES, missCount % MOCK_MISSES.length);
    });
    await this.completeSession(
      await createSession(dependencies, accountId, {
        ...this.getSessionFields(),
        kind: 'mistakes',
        sourceSessionIds: [mock.id],
      }),
    );
  }

  async takeTest(chapterIds: string[]): Promise<void> {
    await runDueJobs(this.dependencies);
    await this.completeSession(
      await createSession(this.dependencies, this.accountId, {
        ...this.getSessionFields(),
        kind: 'test',
        chapterIds,
        count: TEST_QUESTION_COUNT,
        mix: rules.session.defaultMix,
        timed: true,
      }),
    );
  }

  async reviseDueItems(): Promise<void> {
    const { pool, clock } = this.dependencies;
    const { items } = await getRevision(pool, this.childId);
    const questionIds = items
      .filter(item => item.dueDate <= getIndiaDate(clock.now()))
      .slice(0, rules.session.maxRevisionQuestionCount)
      .map(item => item.question.id);
    if (questionIds.length > 0) {
      await this.completeSession(
        await createSession(this.dependencies, this.accountId, {
          ...this.getSessionFields(),
          kind: 'revision',
          questionIds,
        }),
      );
    }
  }

  private getSessionFields() {
    return {
      id: randomUUID(),
      childId: this.childId,
      startedAt: this.dependencies.clock.now().toISOString(),
    };
  }

  private findAccuracy(chapterId: string): number | undefined {
    return this.profile.chapters.find(({ id }) => id === chapterId)?.accuracy;
  }

  private chooseLevel(chapterId: string): PracticeLevel {
    const accuracy = this.findAccuracy(chapterId) ?? REVISION_ACCURACY;
    const practiceCount = this.practisedChapterIds.filter(
      id => id === chapterId,
    ).length;
    if (practiceCount === 0 && accuracy < MIN_EXAM_ACCURACY) {
      return 'warm_up';
    }
    return practiceCount === 2 && accuracy >= MIN_ACHIEVERS_ACCURACY
      ? 'achievers'
      : 'exam';
  }

  private drawOutcome({ kind }: Session, { chapterId }: Question): Outcome {
    const accuracy =
      kind === 'revision' ? undefined : this.findAccuracy(chapterId);
    return this.drawInteger(0, 99) < (accuracy ?? REVISION_ACCURACY) * 100
      ? 'correct'
      : 'wrong';
  }

  private async completeSession(
    session: Session,
    getOutcome: (question: Question, index: number) => Outcome = question =>
      this.drawOutcome(session, question),
  ): Promise<void> {
    const attempts = session.questions.map((question, index) =>
      this.answerQuestion(question, getOutcome(question, index)),
    );
    await submitSession(this.dependencies, this.accountId, session.id, {
      attempts,
      submittedAt: this.dependencies.clock.now().toISOString(),
      durationSec: sumBy(attempts, attempt => attempt.timeSec),
    });
  }

  private answerQuestion(
    { id, options, correctIndex }: Question,
    outcome: Outcome,
  ): Attempt {
    const { clock } = this.dependencies;
    const timeSec =
      outcome === 'hurried' ? HURRIED_TIME_SEC : this.drawInteger(14, 62);
    const offset =
      outcome === 'correct' ? 0 : this.drawInteger(1, options.length - 1);
    clock.advance(timeSec, 'second');
    return {
      id: randomUUID(),
      questionId: id,
      chosenIndex:
        outcome === 'blank' ? null : (correctIndex + offset) % options.length,
      timeSec,
      answeredAt: clock.now().toISOString(),
      localDate: getIndiaDate(clock.now()),
    };
  }

  /** Draws from a fixed sequence, so that every run gives a similar history. Both bounds are inclusive. */
  private drawInteger(min: number, max: number): number {
    const digest = createHash('sha256')
      .update(`${this.profile.name}:${this.drawCount++}`)
      .digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }
}
