import {
  ASHA,
  buildChild,
  buildProgress,
  buildRevision,
  buildSession,
  buildTutorThread,
  buildWeeklyReport,
  KABIR,
  PARENT,
} from './builders';

export const ATTEMPTS_ROUTE = 'POST /sessions/:id/attempts';
export const SUBMIT_ROUTE = 'POST /sessions/:id/submit';

export const SAVE_EXAM_ROUTE = 'PUT /children/:id/exams/:olympiadId';
export const DELETE_EXAM_ROUTE = 'DELETE /children/:id/exams/:olympiadId';
export const OPEN_SESSIONS_ROUTE = 'GET /children/:id/open-sessions';

export function createErrorResponse(
  status: number,
  code: string,
  field?: string,
) {
  return Response.json({ error: { code, message: code, field } }, { status });
}

export function failConnection(): never {
  throw new TypeError('Network request failed');
}

export function withholdResponse() {
  return new Promise(() => {});
}

function sendNoContent() {
  return new Response(null, { status: 204 });
}

function createDefaultHandlers(children) {
  function changeOtherExams(childId, olympiadId, replacements) {
    const index = children.findIndex(({ id }) => id === childId);
    const otherExams = children[index].otherExams
      .filter(exam => exam.olympiadId !== olympiadId)
      .concat(replacements);
    children[index] = { ...children[index], otherExams };
    return children[index];
  }

  return {
    'POST /auth/code': () => ({ resendAfterSec: 30 }),
    'POST /auth/verify': () => ({ token: 'token-parent', account: PARENT }),
    'POST /auth/sign-out': sendNoContent,
    'DELETE /account/data': sendNoContent,
    'GET /children': () => children,
    'POST /children': ({ body }) => {
      children.push(buildChild(body));
      return children.at(-1);
    },
    'PATCH /children/:id': ({ id, body }) => {
      const index = children.findIndex(child => child.id === id);
      children[index] = { ...children[index], ...body };
      return children[index];
    },
    [SAVE_EXAM_ROUTE]: ({ id, olympiadId, body: { examDate } }) =>
      changeOtherExams(id, olympiadId, [{ olympiadId, examDate }]),
    [DELETE_EXAM_ROUTE]: ({ id, olympiadId }) =>
      changeOtherExams(id, olympiadId, []),
    'DELETE /children/:id': ({ id }) => {
      children.splice(
        children.findIndex(child => child.id === id),
        1,
      );
      return sendNoContent();
    },
    'GET /chapters/:id': () => createErrorResponse(404, 'not_found'),
    'POST /chapters/:id/read': sendNoContent,
    'GET /sessions': () => [],
    'GET /sessions/:id': () => createErrorResponse(404, 'not_found'),
    [OPEN_SESSIONS_ROUTE]: () => [],
    'POST /sessions': ({ body }) => buildSession(body),
    [ATTEMPTS_ROUTE]: sendNoContent,
    [SUBMIT_ROUTE]: sendNoContent,
    'POST /tutor/threads': () => buildTutorThread(),
    'POST /content-reports': sendNoContent,
    'GET /progress': () => buildProgress(),
    'GET /activity': () => [],
    'POST /activity': sendNoContent,
    'GET /revision': () => buildRevision(),
    'GET /reports': ({ query }) => buildWeeklyReport(query.week),
    'GET /notifications': () => [],
  };
}

/**
 * Canned replies keyed by route, which a test replaces through `handlers`.
 * A handler returns a Response, or a value to send as JSON.
 */
export function createFakeServer(children = [ASHA, KABIR]) {
  const handlers = createDefaultHandlers([...children]);
  const requests = [];

  async function handleRequest(request: Request) {
    const url = new URL(request.url);
    const [, resource, id, , olympiadId] = url.pathname.split('/');
    const hasId = id && ['children', 'chapters', 'sessions'].includes(resource);
    const path = hasId
      ? url.pathname
          .replace(id, ':id')
          .replace(/exams\/.+/, 'exams/:olympiadId')
      : url.pathname;
    const bodyText = await request.text();
    const received = {
      route: `${request.method} ${path}`,
      id,
      olympiadId,
      query: Object.fromEntries(url.searchParams),
      body: bodyText === '' ? undefined : JSON.parse(bodyText),
      authorization: request.headers.get('Authorization'),
    };
    requests.push(received);
    const reply = await handlers[received.route](received);
    return reply instanceof Response ? reply : Response.json(reply);
  }

  return {
    handlers,
    requests,
    handleRequest,
    listRequests: (route: string) =>
      requests.filter(request => request.route === route),
  };
}
