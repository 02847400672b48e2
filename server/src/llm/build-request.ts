import { z } from 'zod';
import type { ModelConfig } from './config.js';
import type { ModelRequest } from './language-model.js';

function buildJsonSchema(request: ModelRequest) {
  const schema = z.toJSONSchema(request.outputSchema);
  delete schema.$schema;
  return schema;
}

/** The schema is repeated in the prompt because some providers ignore `response_format`. */
export function buildMessages(request: ModelRequest) {
  const schema = JSON.stringify(buildJsonSchema(request));
  return [
    {
      role: 'system',
      content: `${request.instructions}\n\nReply with one JSON object and nothing else. Its schema:\n${schema}`,
    },
    { role: 'user', content: JSON.stringify(request.input, null, 1) },
  ];
}

/** `temperature` is omitted: several current models reject any value but their default. */
export function buildRequestBody(config: ModelConfig, request: ModelRequest) {
  const responseFormats = {
    json_schema: {
      type: 'json_schema',
      json_schema: {
        name: request.purpose,
        strict: true,
        schema: buildJsonSchema(request),
      },
    },
    json_object: { type: 'json_object' },
    none: undefined,
  };
  return {
    model: config.LLM_MODEL,
    messages: buildMessages(request),
    response_format: responseFormats[config.LLM_RESPONSE_FORMAT],
    [config.LLM_TOKEN_LIMIT_FIELD]: config.LLM_MAX_OUTPUT_TOKENS,
  };
}
