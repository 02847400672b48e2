/**
 * Wraps a fetch-like `send(path, init)`. Each call resolves to
 * `{ status, headers, body }`, with `body` parsed from JSON.
 */
export function createClient(send, token?) {
  async function request(method, path, body?, headers?) {
    const response = await send(path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      // A string is sent as it is, so that tests can send malformed JSON.
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }
  return {
    request,
    get: path => request('GET', path),
    post: (path, body?, headers?) => request('POST', path, body, headers),
    put: (path, body) => request('PUT', path, body),
    patch: (path, body) => request('PATCH', path, body),
    delete: path => request('DELETE', path),
    withToken: newToken => createClient(send, newToken),
  };
}

export function countStatus(responses, status) {
  return responses.filter(response => response.status === status).length;
}
