import { fetchSessionQuestions } from '../src/store/sessions/deliveryThunks';
import { startMock } from '../src/store/sessions/startThunks';
import { ASHA, buildSession } from './builders';

export const IMO_PAPER = { olympiadId: 'sof-imo', stage: 1 };

/** 6 questions for 10 marks. */
const SHORT_SECTIONS = [
  { name: 'Reasoning', questionCount: 4, marksPerQuestion: 1 },
  { name: 'Achievers Section', questionCount: 2, marksPerQuestion: 3 },
];

/** The server's reply to a request for a mock. */
export function buildMock(request = {}, fields = {}) {
  const { sections = SHORT_SECTIONS } = fields;
  const count = sections.reduce(
    (total, { questionCount }) => total + questionCount,
    0,
  );
  return buildSession(
    { ...request, kind: 'mock', count, timed: true },
    { mock: IMO_PAPER, sections, status: 'active', ...fields },
  );
}

export function buildMockResult(day: number, marks: number, fields = {}) {
  return {
    ...IMO_PAPER,
    sessionId: `mock-${day}`,
    submittedAt: `2027-01-0${day}T10:30:00.000Z`,
    marks,
    totalMarks: 10,
    ...fields,
  };
}

export async function openMock(store, fields = {}) {
  const { handlers } = store.services.server;
  handlers['POST /sessions'] = ({ body }) =>
    body.kind === 'mock' ? buildMock(body, fields) : buildSession(body);
  const sessionId = store.dispatch(startMock(ASHA.id, IMO_PAPER));
  await store.dispatch(fetchSessionQuestions(sessionId));
  return sessionId;
}
