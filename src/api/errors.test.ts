import { describeError } from './errors';

test.each([
  [{ code: 'code_expired' }, /has expired/],
  [{ code: 'rate_limited', retryAfterSec: 1 }, /wait 1 second\./],
  [{ code: 'rate_limited', retryAfterSec: 61 }, /wait 2 minutes\./],
  [{ code: 'invalid_request', field: 'email' }, /email address/],
  [{ code: 'invalid_request', field: 'attempts.0.localDate' }, /phone's date/],
  [{ code: 'invalid_request', field: 'name' }, /Check what you entered/],
  [{ code: 'added_in_a_later_release' }, /went wrong at our end/],
])('the API error %j is described by %s', (error, expectedPattern) => {
  expect(describeError({ status: 400, data: { error } })).toMatch(
    expectedPattern,
  );
});

test.each([
  { status: 'FETCH_ERROR' },
  { status: 'PARSING_ERROR', data: '<html>' },
  { status: 502, data: null },
  { status: 403, data: { error: 'Blocked' } },
])('the failure %j did not come from Padak', error => {
  expect(describeError(error)).toMatch(/couldn't reach Padak/);
});
