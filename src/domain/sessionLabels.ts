import { getChapterTopic } from '../catalog/chapters';
import type { Session } from '../api';

type SessionOutline = Pick<Session, 'kind' | 'timed' | 'chapterIds'>;

export function formatSessionKind({ kind, timed }: SessionOutline): string {
  return {
    practice: 'Practice',
    revision: 'Revision',
    mock: 'Mock paper',
    mistakes: 'Fix my mistakes',
    test: timed ? 'Timed test' : 'Test',
  }[kind];
}

/** For example "Number Play" or "Number Play and 2 more". */
export function formatSessionChapters({ chapterIds }: SessionOutline): string {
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
