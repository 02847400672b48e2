import * as v from 'valibot';

export const signInSchema = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.nonEmpty('Enter your email address.'),
    v.maxLength(254, 'That email address is too long.'),
    v.rfcEmail("That email address doesn't look right."),
    v.regex(/@.+\..+/, "That email address doesn't look right."),
  ),
});
