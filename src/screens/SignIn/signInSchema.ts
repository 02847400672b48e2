import * as v from 'valibot';

import { INVALID_EMAIL_MESSAGE } from '../../api/errors';

export const signInSchema = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.nonEmpty('Enter your email address.'),
    v.maxLength(254, 'That email address is too long.'),
    v.rfcEmail(INVALID_EMAIL_MESSAGE),
    v.regex(/@.+\..+/, INVALID_EMAIL_MESSAGE),
  ),
});
