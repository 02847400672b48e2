import { addDays } from '../src/utils/dates';
import { buildProgress, buildQuestion, buildSession } from './builders';
import {
  ATTEMPTS_ROUTE,
  OPEN_SESSIONS_ROUTE,
  SUBMIT_ROUTE,
} from './fakeServer';

const sumValues = values => values.reduce((total, value) => total + value, 0);

function computeDays(attempts, visits) {
  const dates = [
    ...new Set([...attempts, ...visits].map(({ localDate }) => localDate)),
  ].sort();
  return dates
    .map(date => {
      const isOnDate = ({ localDate }) => localDate === date;
      const dayAttempts = attempts.filter(isOnDate);
      const seconds = sumValues([
        ...dayAttempts.map(({ timeSec }) => timeSec),
        ...visits.filter(isOnDate).map(visit => visit.seconds),
      ]);
      const questionCount = dayAttempts.filter(
        ({ chosenIndex }) => chosenIndex !== null,
      ).length;
      return {
        date,
        seconds,
        questionCount,
        countsForStreak: seconds >= 300 || questionCount >= 10,
      };
    })
    .filter(({ seconds, questionCount }) => seconds + questionCount > 0);
}

function computeStreak(days) {
  const dates = days.filter(day => day.countsForStreak).map(({ date }) => date);
  const getRunLength = date =>
    dates.includes(date) ? 1 + getRunLength(addDays(date, -1)) : 0;
  const lastDate = dates.at(-1);
  return {
    length: lastDate ? getRunLength(lastDate) : 0,
    best: Math.max(0, ...dates.map(getRunLength)),
    expiresOn: lastDate ? addDays(lastDate, 2) : null,
  };
}

/** SM-2 as docs/rules.md states it, for answers given within 30 seconds. */
function computeRevisionItems(attempts, questionById) {
  const itemByQuestionId = new Map();
  for (const { questionId, chosenIndex, localDate } of attempts) {
    const { ease = 2.5, ...item } = itemByQuestionId.get(questionId) ?? {};
    const setItem = (intervalDays, nextEase) =>
      itemByQuestionId.set(questionId, {
        question: questionById.get(questionId),
        intervalDays,
        dueDate: addDays(localDate, intervalDays),
        ease: Math.max(1.3, nextEase),
      });
    if (chosenIndex !== 0) {
      setItem(1, ease - 0.54);
    } else if (item.dueDate <= localDate) {
      setItem(
        item.intervalDays === 1 ? 6 : Math.round(item.intervalDays * ease),
        ease + 0.1,
      );
    }
  }
  return [...itemByQuestionId.values()];
}

/**
 * Makes a fake server keep one child's sessions and answers, and compute every response from the whole history.
 * It stores each attempt id once, and does not merge two attempts at one question, so that a doubled answer shows.
 */
export function recordHistory({ handlers }) {
  const sessionById = new Map();
  const questionById = new Map();
  const attemptById = new Map();
  const visitById = new Map();
  const sendNoContent = handlers[ATTEMPTS_ROUTE];

  const listAttempts = () =>
    [...attemptById.values()].sort((a, b) =>
      a.answeredAt.localeCompare(b.answeredAt),
    );
  const describeSession = session => ({
    ...session,
    attempts: listAttempts().filter(
      ({ sessionId }) => sessionId === session.id,
    ),
  });

  function createQuestion() {
    const question = buildQuestion(questionById.size + 1);
    questionById.set(question.id, question);
    return question;
  }

  function storeAttempts({ id, body }) {
    body.attempts.forEach(attempt =>
      attemptById.set(attempt.id, { ...attempt, sessionId: id }),
    );
    return sendNoContent();
  }

  Object.assign(handlers, {
    'POST /sessions': ({ body }) => {
      if (!sessionById.has(body.id)) {
        const questions =
          body.questionIds?.map(id => questionById.get(id)) ??
          Array.from({ length: body.count ?? 10 }, createQuestion);
        sessionById.set(
          body.id,
          buildSession(
            { ...body, count: questions.length },
            { questions, status: 'active' },
          ),
        );
      }
      return describeSession(sessionById.get(body.id));
    },
    'GET /sessions/:id': ({ id }) => describeSession(sessionById.get(id)),
    [OPEN_SESSIONS_ROUTE]: () =>
      [...sessionById.values()]
        .filter(({ status }) => status === 'active')
        .map(describeSession),
    [ATTEMPTS_ROUTE]: storeAttempts,
    [SUBMIT_ROUTE]: request => {
      sessionById.get(request.id).status = 'submitted';
      return storeAttempts(request);
    },
    'POST /activity': ({ body }) => {
      visitById.set(body.id, body);
      return sendNoContent();
    },
    'GET /progress': () => {
      const days = computeDays(listAttempts(), [...visitById.values()]);
      const answers = listAttempts().filter(
        ({ chosenIndex }) => chosenIndex !== null,
      );
      const xp = sumValues(
        answers.map(({ chosenIndex }) => (chosenIndex === 0 ? 10 : 2)),
      );
      return buildProgress({
        xp,
        level: Math.floor(xp / 500) + 1,
        streak: computeStreak(days),
        recentDays: days.slice(-7),
      });
    },
    'GET /revision': () => {
      const items = computeRevisionItems(listAttempts(), questionById);
      const dueCounts = [...new Set(items.map(({ dueDate }) => dueDate))].map(
        dueDate => ({
          dueDate,
          subject: 'math',
          count: items.filter(item => item.dueDate === dueDate).length,
        }),
      );
      return { items, dueCounts };
    },
  });

  return { listAttempts };
}
