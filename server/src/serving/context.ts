import type { PoolClient } from 'pg';
import { resolveStyles, type ChapterStyle } from '../catalog/queries.js';
import type { AppDependencies } from '../dependencies.js';
import type { Question } from '../questions/schemas.js';

export type ServingDependencies = Pick<
  AppDependencies,
  'clock' | 'logger' | 'templates'
>;

/** The transaction of `client` holds the child's lock, so two sessions cannot take the same question. */
export interface ServingContext extends Pick<
  AppDependencies,
  'logger' | 'templates'
> {
  client: PoolClient;
  childId: string;
  accountId: string;
  now: Date;
  /** One for each chapter that is served. */
  styles: ChapterStyle[];
  /** Collects the template questions stored so far, so that a response need not read their figures back. */
  builtQuestions: Question[];
}

interface ServingRequest {
  childId: string;
  accountId: string;
  /** A chapter is served in the style of the first of these that covers it. */
  olympiadIds: string[];
  chapterIds: string[];
}

export async function createServingContext(
  { clock, logger, templates }: ServingDependencies,
  client: PoolClient,
  { childId, accountId, olympiadIds, chapterIds }: ServingRequest,
): Promise<ServingContext> {
  const styles = await resolveStyles(client, olympiadIds, chapterIds);
  return {
    client,
    childId,
    accountId,
    now: clock.now(),
    styles,
    builtQuestions: [],
    logger,
    templates,
  };
}
