import * as v from 'valibot';

/** Adapts a valibot schema to Formik's `validate`: the first issue of each top-level field. */
export function createFormikValidator(schema: v.GenericSchema) {
  return (values: unknown): Record<string, string> => {
    const issues =
      v.safeParse(schema, values, { abortPipeEarly: true }).issues ?? [];
    return Object.fromEntries(
      issues.map(issue => [String(issue.path?.[0]?.key), issue.message]),
    );
  };
}

/** For the footer of a submitted form, whose invalid field may be scrolled out of view. */
export function describeFirstError({
  submitCount,
  errors,
}: {
  submitCount: number;
  errors: object;
}): string | undefined {
  const [firstError] = Object.values(errors);
  return submitCount > 0 && firstError ? `To fix: ${firstError}` : undefined;
}
