import { API_URL } from './addresses';

function matchPath(path) {
  return url => url.origin === API_URL && url.pathname === path;
}

/** Answers requests for `path` with a Padak error. */
export function failRequests(page, path, status, code) {
  return page.route(matchPath(path), route =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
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

/** Passes each created session through `edit` before the app receives it. */
export function editSession(page, edit) {
  return page.route(matchPath('/sessions'), async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: edit(await response.json()) });
  });
}
