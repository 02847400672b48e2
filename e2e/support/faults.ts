import rules from '../../content/rules.json';
import { API_URL } from './addresses';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function matchPath(path) {
  return url => url.origin === API_URL && url.pathname === path;
}

/** Answers requests for `path` with a Padak error. */
export function failRequests(page, path, status, code) {
  return page.route(matchPath(path), route =>
    route.fulfill({
      status,
      headers: CORS_HEADERS,
      json: { error: { code, message: `Injected ${code}` } },
    }),
  );
}

/** Leaves requests for `path` unanswered. */
export function stallRequests(page, path) {
  return page.route(matchPath(path), () => {});
}

export function dropAllRequests(page) {
  return page.route(`${API_URL}/**`, route => route.abort());
}

export function restoreRequests(page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** The session with slots and a status that agree with its questions. */
function describeQuestions(session) {
  const { questions } = session;
  const slots = session.slots.map((slot, index) => ({
    ...slot,
    questionId: questions[index]?.id ?? null,
  }));
  const status =
    questions.length < rules.session.batchSize ? 'generating' : 'active';
  return { ...session, slots, status };
}

/** Passes each created session through `edit` before the app receives it, and hides the server's unedited copy. */
export async function editSession(page, edit) {
  await page.route(`${API_URL}/children/*/open-sessions`, route =>
    route.fulfill({ headers: CORS_HEADERS, json: [] }),
  );
  await page.route(matchPath('/sessions'), async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: describeQuestions(edit(await response.json())),
    });
  });
}
