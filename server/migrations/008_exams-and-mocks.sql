-- Up Migration

ALTER TABLE olympiads ADD COLUMN blueprints jsonb NOT NULL DEFAULT '[]';

ALTER TABLE children
  -- [{olympiadId, examDate}], by date. In the child's row, so that its lock covers them.
  ADD COLUMN other_exams jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN daily_minutes smallint NOT NULL DEFAULT 20 CHECK (daily_minutes > 0);

ALTER TABLE sessions
  DROP CONSTRAINT sessions_kind_check,
  DROP CONSTRAINT sessions_check,
  ADD CONSTRAINT sessions_kind_check CHECK (kind IN ('practice', 'test', 'revision', 'mock', 'mistakes')),
  ADD CONSTRAINT sessions_timed_check CHECK (kind = 'test' OR timed = (kind = 'mock')),
  ADD COLUMN level text CHECK (level IN ('warm_up', 'exam', 'achievers')),
  -- {olympiadId, stage}
  ADD COLUMN mock jsonb,
  ADD CONSTRAINT sessions_mock_check CHECK ((mock IS NOT NULL) = (kind = 'mock')),
  -- The marks of a mock's correct attempts.
  ADD COLUMN marks real NOT NULL DEFAULT 0;
UPDATE sessions SET level = 'exam' WHERE kind = 'practice';
CREATE INDEX ON sessions (child_id, submitted_at) WHERE kind = 'mock';

-- Null except in a mock.
ALTER TABLE session_questions ADD COLUMN marks real CHECK (marks > 0);

-- [{topicId, attemptCount, correctCount}]. Null until the content is next loaded, which gives
-- the stored seeds their topics.
ALTER TABLE chapter_progress ADD COLUMN topics jsonb;
ALTER TABLE chapter_progress ALTER topics SET DEFAULT '[]';
CREATE INDEX ON chapter_progress (child_id) WHERE topics IS NULL;
