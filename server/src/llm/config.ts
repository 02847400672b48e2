import { z } from 'zod';

/** Settings of an OpenAI-compatible chat completions endpoint. */
export const modelConfigSchema = z.object({
  LLM_BASE_URL: z.url({ protocol: /^https?$/ }),
  LLM_MODEL: z.string().min(1),
  LLM_API_KEY: z.string().min(1),
  LLM_RESPONSE_FORMAT: z
    .enum(['json_schema', 'json_object', 'none'])
    .default('json_schema'),
  LLM_TOKEN_LIMIT_FIELD: z
    .enum(['max_completion_tokens', 'max_tokens'])
    .default('max_completion_tokens'),
  LLM_MAX_OUTPUT_TOKENS: z.coerce.number().int().positive().default(16_000),
});

export type ModelConfig = z.infer<typeof modelConfigSchema>;
