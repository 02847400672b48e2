import type { z } from 'zod';
import { ModelError } from './language-model.js';

const BACKSLASH_PATTERN = /\\(["\\/bfnrt]|u[\da-fA-F]{4})?/g;

/** Skips inline reasoning, whose opening tag some models omit, and any code fence or prose. */
function extractJsonObject(text: string): string {
  const answer = text.split('</think>').at(-1) ?? '';
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

/**
 * LaTeX such as `\sqrt` is an invalid JSON escape. Keeping it as a literal
 * backslash lets validation drop that one item and not the whole batch.
 */
function escapeStrayBackslashes(json: string): string {
  return json.replace(BACKSLASH_PATTERN, match =>
    match === '\\' ? '\\\\' : match,
  );
}

/** Throws a `ModelError` unless `text` holds a JSON object that matches `schema`. */
export function parseReply<T>(text: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(
      JSON.parse(escapeStrayBackslashes(extractJsonObject(text))),
    );
  } catch {
    // The cause is left out because it quotes the reply, which may quote a child.
    throw new ModelError(
      'malformed_reply',
      `The reply (${text.length} characters) is not JSON of the requested schema`,
    );
  }
}
