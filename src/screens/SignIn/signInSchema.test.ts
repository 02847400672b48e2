import * as v from 'valibot';
import openApi from '../../../server/openapi.json';
import { createFormikValidator } from '../../utils/forms';
import { signInSchema } from './signInSchema';

const validateForm = createFormikValidator(signInSchema);

test.each([' Parent@Example.COM ', "o'neil+padak@school.co.in"])(
  '"%s" is accepted, trimmed and in lower case',
  email => {
    expect(v.parse(signInSchema, { email })).toEqual({
      email: email.trim().toLowerCase(),
    });
  },
);

test('a blank address is reported as missing', () => {
  expect(validateForm({ email: ' ' })).toEqual({
    email: 'Enter your email address.',
  });
});

test.each([
  'parent',
  'parent@example',
  'a b@example.com',
  'parent@example..com',
])('"%s" is refused', email => {
  expect(validateForm({ email }).email).toMatch(/doesn't look right/);
});

test("the length limit is the API's", () => {
  const { maxLength } =
    openApi.components.schemas.SignInCodeRequest.properties.email;
  const email = '@example.com'.padStart(maxLength, 'a');
  expect(validateForm({ email })).toEqual({});
  expect(validateForm({ email: `a${email}` }).email).toMatch(/too long/);
});
