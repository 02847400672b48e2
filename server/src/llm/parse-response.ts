import { z } from 'zod';
import { parseJsonOrNull } from './parse-reply.js';
import { ModelError, type ModelReply } from './language-model.js';
import {
  convertProviderError,
  providerErrorSchema,
} from './provider-errors.js';

/** Gemini's own reasons pass through some compatible endpoints and routers. */
const REFUSAL_REASON_PATTERN =
  /^(?:content_filter|refusal|safety|prohibited_content|blocklist|spii)\b/i;

const chunkSchema = z.object({ type: z.string(), text: z.string().optional() });

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  native_finish_reason: z.string().nullish(),
  error: providerErrorSchema.nullish(),
  message: z
    .object({
      content: z.union([z.string(), z.array(chunkSchema)]).nullish(),
      refusal: z.string().nullish(),
    })
    .nullish(),
});

type Choice = z.infer<typeof choiceSchema>;

const bodySchema = z
  .object({
    error: providerErrorSchema.nullish(),
    choices: z.array(choiceSchema).nullish(),
    usage: z
      .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
      .nullish()
      .catch(null),
  })
  .catch({ usage: null });

function listChunks({ message }: Choice): z.infer<typeof chunkSchema>[] {
  const content = message?.content ?? [];
  return typeof content === 'string'
    ? [{ type: 'text', text: content }]
    : content;
}

function isRefusal(choice: Choice): boolean {
  return (
    Boolean(choice.message?.refusal) ||
    listChunks(choice).some(chunk => chunk.type === 'refusal') ||
    [choice.finish_reason, choice.native_finish_reason].some(reason =>
      REFUSAL_REASON_PATTERN.test(reason ?? ''),
    )
  );
}

function extractText(choice: Choice): string {
  if (choice.finish_reason === 'length') {
    throw new ModelError(
      'truncated',
      'The reply reached LLM_MAX_OUTPUT_TOKENS',
    );
  }
  const text = listChunks(choice)
    .filter(chunk => chunk.type === 'text')
    .map(chunk => chunk.text)
    .join('');
  if (text.trim() === '') {
    throw new ModelError('malformed_reply', 'The response has no content');
  }
  return text;
}

/** Reads a chat completions response of any status. Throws a `ModelError` unless it holds a reply. */
export function parseResponse(
  response: Response,
  bodyText: string,
): ModelReply {
  // Some providers wrap an error body in an array.
  const [body] = [parseJsonOrNull(bodyText)].flat();
  const { error, choices, usage } = bodySchema.parse(body);
  const choice = choices?.[0] ?? {};
  if (isRefusal(choice)) {
    throw new ModelError('refused', 'The model refused or withheld its reply');
  }
  const providerError = error ?? choice.error;
  if (!response.ok || providerError || choice.finish_reason === 'error') {
    throw convertProviderError(response, providerError ?? {});
  }
  return {
    text: extractText(choice),
    usage: usage
      ? {
          inputTokenCount: usage.prompt_tokens,
          outputTokenCount: usage.completion_tokens,
        }
      : null,
  };
}
