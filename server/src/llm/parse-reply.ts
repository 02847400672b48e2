import type { z } from 'zod';
import { ModelError } from './language-model.js';

const BACKSLASH_PATTERN = /\\(["\\/bfnrt]|u[\da-fA-F]{4})?/g;

const OBJECT_START_PATTERN = /\{\s*"\w+"\s*:/;
const STRING_OR_BRACE_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}]/gs;
/** Bounds the work on a reply that opens many objects and closes none. */
const MAX_OBJECT_COUNT = 20;

export function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns `text` up to the brace that closes its first one, or null if none does. */
function sliceObject(text: string): string | null {
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(STRING_OR_BRACE_PATTERN)) {
    depth += Number(token === '{') - Number(token === '}');
    if (depth === 0) {
      return text.slice(0, index + 1);
    }
  }
  return null;
}

/** Returns the outermost objects in `text`, without the prose or code fences around them. */
function listObjects(text: string): string[] {
  const objects: string[] = [];
  let remainder = text;
  for (let objectCount = 0; objectCount < MAX_OBJECT_COUNT; objectCount++) {
    const startIndex = remainder.search(OBJECT_START_PATTERN);
    if (startIndex === -1) {
      break;
    }
    const object = sliceObject(remainder.slice(startIndex)) ?? '{';
    objects.push(object);
    remainder = remainder.slice(startIndex + object.length);
  }
  return objects;
}

/** Skips inline reasoning, whose opening tag some models omit. */
function removeReasoning(text: string): string {
  return text.split('</think>').at(-1) ?? '';
}

/** Whether the model answered in words, and did not begin the requested JSON. */
export function isProse(text: string): boolean {
  return !removeReasoning(text).includes('{');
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

/** Returns the last JSON object in `text` that matches `schema`, or throws a `ModelError`. */
export function parseReply<T>(text: string, schema: z.ZodType<T>): T {
  const result = listObjects(removeReasoning(text))
    .map(json =>
      schema.safeParse(parseJsonOrNull(escapeStrayBackslashes(json))),
    )
    .findLast(({ success }) => success);
  if (!result?.success) {
    // The schema's issues are left out because they may quote a child.
    throw new ModelError(
      'malformed_reply',
      `The reply (${text.length} characters) is not JSON of the requested schema`,
    );
  }
  return result.data;
}
