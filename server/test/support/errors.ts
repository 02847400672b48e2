/** For `toMatchObject` on a response. */
export function describeError(status, code, details = {}) {
  return { status, body: { error: { code, ...details } } };
}

export function describeFieldError(field) {
  return describeError(400, 'invalid_request', { field });
}
