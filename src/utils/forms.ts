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

/** For the footer of a refused form, whose invalid field may be scrolled out of view. */
export function describeRefusal({
  submitCount,
  isValid,
}: {
  submitCount: number;
  isValid: boolean;
}): string | undefined {
  return submitCount > 0 && !isValid
    ? 'Please check the details above.'
    : undefined;
}
