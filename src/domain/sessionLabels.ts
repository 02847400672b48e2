import { getChapterTopic } from '../catalog/chapters';
import { levelDetails } from '../catalog/labels';
import type { Session, SessionKind } from '../api';
import { formatPaperName } from './mocks';

type SessionOutline = Pick<
  Session,
  'kind' | 'timed' | 'chapterIds' | 'level' | 'mock'
>;

const NOUN_BY_KIND: Record<SessionKind, string> = {
  practice: 'practice',
  mistakes: 'practice',
  revision: 'revision',
  test: 'test',
  mock: 'paper',
};

/** The session's name within a sentence, as in "Submit your paper?". */
export function formatSessionNoun({ kind }: Pick<Session, 'kind'>): string {
  return NOUN_BY_KIND[kind];
}

export function formatSessionKind({
  kind,
  timed,
  level,
}: SessionOutline): string {
  return {
    practice:
      level && level !== 'exam' ? levelDetails[level].label : 'Practice',
    revision: 'Revision',
    mock: 'Mock paper',
    mistakes: 'Fix my mistakes',
    test: timed ? 'Timed test' : 'Test',
  }[kind];
}

/** For example "Number Play" or "Number Play and 2 more". A mock is named after its paper. */
export function formatSessionChapters({
  chapterIds,
  mock,
}: SessionOutline): string {
  if (mock) {
    return formatPaperName(mock);
  }
  const [firstTopic = '', ...otherTopics] = chapterIds.map(getChapterTopic);
  return otherTopics.length === 0
    ? firstTopic
    : `${firstTopic} and ${otherTopics.length} more`;
}

/** For example "Number Play" for a practice, or "Timed test: Number Play and 2 more". */
export function formatSessionTitle(session: SessionOutline): string {
  const chapters = formatSessionChapters(session);
  return session.kind === 'practice'
    ? chapters
    : `${formatSessionKind(session)}: ${chapters}`;
}
