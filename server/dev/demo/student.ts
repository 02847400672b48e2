import { createHash, randomUUID } from 'node:crypto';
import type { Attempt } from '../../src/attempts/schemas.js';
import { getIndiaDate } from '../../src/dates.js';
import type { AppDependencies } from '../../src/dependencies.js';
import { markNotesRead, recordVisit } from '../../src/progress/service.js';
import { getRevision } from '../../src/revision/service.js';
import { rules } from '../../src/rules.js';
import type { Question } from '../../src/questions/schemas.js';
import type { Session } from '../../src/sessions/schemas.js';
import { createSession, submitSession } from '../../src/sessions/service.js';
import { sumBy } from '../../src/sum-by.js';
import type { FakeClock } from '../fake-clock.js';
import { runDueJobs } from '../run-due-jobs.js';
import type { DemoProfile } from './profiles.js';

const REVISION_ACCURACY = 0.85;
const TEST_QUESTION_COUNT = Math.min(...rules.session.testQuestionCounts);

export type DemoDependencies = AppDependencies & { clock: FakeClock };

/** Acts as one child's device, through the real services, and advances the clock as it goes. */
export class SimulatedStudent {
  private drawCount = 0;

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

  private async completeSession(session: Session): Promise<void> {
    const attempts = session.questions.map(question => {
      const chapter = this.profile.chapters.find(
        ({ id }) => id === question.chapterId,
      );
      return this.answerQuestion(
        question,
        session.kind !== 'revision' && chapter
          ? chapter.accuracy
          : REVISION_ACCURACY,
      );
    });
    await submitSession(this.dependencies, this.accountId, session.id, {
      attempts,
      submittedAt: this.dependencies.clock.now().toISOString(),
      durationSec: sumBy(attempts, attempt => attempt.timeSec),
    });
  }

  private answerQuestion(
    { id, options, correctIndex }: Question,
    accuracy: number,
  ): Attempt {
    const { clock } = this.dependencies;
    const timeSec = this.drawInteger(14, 62);
    const isCorrect = this.drawInteger(0, 99) < accuracy * 100;
    const offset = isCorrect ? 0 : this.drawInteger(1, options.length - 1);
    clock.advance(timeSec, 'second');
    return {
      id: randomUUID(),
      questionId: id,
      chosenIndex: (correctIndex + offset) % options.length,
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
