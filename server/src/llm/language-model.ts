import type { z } from 'zod';

export type ModelPurpose =
  'generation' | 'verification' | 'tutor' | 'hint_review' | 'reply_review';

/**
 * `instructions` is fixed text. Everything variable, a child's messages included,
 * travels in `input` as JSON, where it cannot pose as an instruction.
 */
export interface ModelRequest {
  purpose: ModelPurpose;
  instructions: string;
  input: object;
  outputSchema: z.ZodType;
  timeoutMs: number;
}

export interface ModelReply {
  text: string;
  usage: { inputTokenCount: number; outputTokenCount: number } | null;
}

export interface LanguageModel {
  /** Rejects with a `ModelError`; an aborted `signal` counts as a timeout. */
  complete(request: ModelRequest, signal?: AbortSignal): Promise<ModelReply>;
}

export type ModelErrorKind =
  | 'timeout'
  | 'unavailable'
  | 'rate_limited'
  | 'quota_exhausted'
  | 'request_rejected'
  | 'truncated'
  | 'refused'
  | 'malformed_reply';

export class ModelError extends Error {
  override readonly name = 'ModelError';

  constructor(
    readonly kind: ModelErrorKind,
    message: string,
    /** The provider's Retry-After, where it sent one. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }

  /** The provider works, so a different request may succeed. */
  get isCausedByReply(): boolean {
    return ['truncated', 'refused', 'malformed_reply'].includes(this.kind);
  }

  /** No retry helps until the operator fixes the account or the settings. */
  get needsOperator(): boolean {
    return ['quota_exhausted', 'request_rejected'].includes(this.kind);
  }

  /** Any other failure persisted through the client's retries, so the model is unavailable. */
  get logLevel(): 'error' | 'warn' {
    return this.isCausedByReply ? 'warn' : 'error';
  }
}

/** Returns `model` with `signal` applied to every call. */
export function withAbortSignal(
  model: LanguageModel,
  signal: AbortSignal,
): LanguageModel {
  return { complete: request => model.complete(request, signal) };
}
