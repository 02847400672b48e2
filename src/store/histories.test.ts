import fc from 'fast-check';
import { ASHA, FRACTIONS, PARENT } from '../../test/builders';
import { failConnection } from '../../test/fakeServer';
import { createFakeServices } from '../../test/fakeServices';
import { recordHistory } from '../../test/recordingServer';
import {
  advanceTime,
  launchSignedInStore,
  listUnsyncedEntries,
  openPractice,
  openTest,
  relaunchStore,
  signIn,
  watchSnapshot,
} from '../../test/storeDriver';
import { findAttempt } from '../domain/results';
import { buildRevisionSchedule } from '../domain/revision';
import { addDays, toLocalDate } from '../utils/dates';
import { signOut } from './account/authThunks';
import { selectProgress, selectRevision } from './progress/progressSelectors';
import { checkAnswer, finishSession } from './sessions/answerThunks';
import { selectOpenSessions } from './sessions/sessionSelectors';
import { choiceChanged } from './sessions/sessionsSlice';
import { startRevision } from './sessions/startThunks';
import { recordVisit } from './sync/syncThunks';

/** One phone, its server, and every answer that the child has given on it. */
class History {
  services = createFakeServices({ children: [ASHA] });
  server = recordHistory(this.services.server);
  givenAnswers: string[] = [];
  areResponsesLost = false;
  store;

  async start() {
    const { server } = this.services;
    const { handleRequest } = server;
    server.handleRequest = async request => {
      const response = await handleRequest(request);
      return this.areResponsesLost && request.method === 'POST'
        ? failConnection()
        : response;
    };
    this.store = await launchSignedInStore(this.services);
    await watchSnapshot(this.store);
    await this.practise();
  }

  getToday() {
    return toLocalDate(this.services.clock.now());
  }

  findOpenSession() {
    return selectOpenSessions(this.store.getState(), ASHA.id)[0];
  }

  async practise() {
    await openPractice(this.store, { chapterId: FRACTIONS });
  }

  async startTest() {
    await openTest(this.store, { timed: false });
  }

  revise() {
    const { dueItems } = buildRevisionSchedule(
      selectRevision(this.store.getState(), ASHA.id),
      this.getToday(),
    );
    if (dueItems.length > 0) {
      this.store.dispatch(
        startRevision(
          ASHA.id,
          dueItems.map(({ question }) => question),
        ),
      );
    }
  }

  async answer(chosenIndexes) {
    for (const chosenIndex of chosenIndexes) {
      const session = this.findOpenSession();
      const question = session?.questions.find(
        ({ id }) => !findAttempt(session, id),
      );
      if (question) {
        const now = this.services.clock.now();
        this.store.dispatch(
          choiceChanged({
            sessionId: session.id,
            questionId: question.id,
            chosenIndex,
            now,
          }),
        );
        this.store.dispatch(checkAnswer(session.id, question.id));
        this.givenAnswers.push(
          `${session.id} ${question.id} ${chosenIndex} ${this.getToday()}`,
        );
        await advanceTime(1);
      }
    }
  }

  finish() {
    this.store.dispatch(finishSession(this.findOpenSession()?.id));
  }

  readNotes() {
    const startedAt = this.services.clock.now();
    this.store.dispatch(
      recordVisit({ childId: ASHA.id, kind: 'notes', seconds: 200, startedAt }),
    );
  }

  goOffline() {
    this.services.network.setOnline(false);
  }

  /** The server applies each write, and the phone never learns that it did. */
  loseResponses() {
    this.services.network.setOnline(true);
    this.areResponsesLost = true;
  }

  async kill() {
    this.store = await relaunchStore(this.store);
    await watchSnapshot(this.store);
  }

  async changeDay() {
    this.services.clock.setTime(`${addDays(this.getToday(), 1)} 16:00`);
    await advanceTime(1000);
  }

  async signOutAndIn() {
    await this.store.dispatch(signOut());
    this.areResponsesLost = false;
    this.services.network.setOnline(true);
    await signIn(this.store, PARENT, `token-${this.services.clock.now()}`);
    await watchSnapshot(this.store);
  }

  async sync() {
    this.goOffline();
    this.areResponsesLost = false;
    this.services.network.setOnline(true);
    await advanceTime();
  }

  readShownNumbers() {
    const state = this.store.getState();
    return this.summarise(
      selectProgress(state, ASHA.id),
      selectRevision(state, ASHA.id),
    );
  }

  readServerNumbers() {
    const { handlers } = this.services.server;
    return this.summarise(
      handlers['GET /progress'](),
      handlers['GET /revision'](),
    );
  }

  summarise({ xp, level, streak, recentDays }, revision) {
    const { dueItems, dueCount } = buildRevisionSchedule(
      revision,
      this.getToday(),
    );
    const dueIds = dueItems.map(({ question }) => question.id).sort();
    return { xp, level, streak, recentDays, dueIds, dueCount };
  }
}

const stepArbitrary = fc.oneof(
  {
    weight: 1,
    arbitrary: fc.tuple(
      fc.constant('answer'),
      fc.array(fc.constantFrom(0, 1), { minLength: 1, maxLength: 12 }),
    ),
  },
  {
    weight: 3,
    arbitrary: fc.tuple(
      fc.constantFrom(
        'practise',
        'startTest',
        'revise',
        'finish',
        'readNotes',
        'goOffline',
        'loseResponses',
        'kill',
        'changeDay',
        'signOutAndIn',
        'sync',
      ),
    ),
  },
);

test('in any history no answer is lost or doubled, and the phone shows offline what the server says after the sync', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' }),
      async steps => {
        const history = new History();
        await history.start();
        try {
          for (const [step, argument] of steps) {
            await history[step](argument);
            await advanceTime(250);
          }
          history.goOffline();
          await history.kill();
          const offlineNumbers = history.readShownNumbers();
          await history.sync();

          const storedAnswers = history.server
            .listAttempts()
            .filter(({ chosenIndex }) => chosenIndex !== null)
            .map(
              ({ sessionId, questionId, chosenIndex, localDate }) =>
                `${sessionId} ${questionId} ${chosenIndex} ${localDate}`,
            );
          expect(listUnsyncedEntries(history.store)).toEqual([]);
          expect(storedAnswers.sort()).toEqual(history.givenAnswers.sort());
          expect(offlineNumbers).toEqual(history.readServerNumbers());
          expect(history.readShownNumbers()).toEqual(offlineNumbers);
        } finally {
          history.store.terminate();
        }
      },
    ),
    { numRuns: 60 },
  );
});
