import * as v from 'valibot';

/** Adapts a valibot schema to Formik's `validate`: the first issue of each top-level field. */
export function validateWith(schema: v.GenericSchema) {
  return (values: unknown): Record<string, string> => {
    const issues =
      v.safeParse(schema, values, { abortPipeEarly: true }).issues ?? [];
    return Object.fromEntries(
      issues.map(issue => [String(issue.path?.[0]?.key), issue.message]),
    );
  };
}
