-- Up Migration

-- Questions

ALTER TABLE questions RENAME stem_hash TO identity_hash;
ALTER TABLE questions RENAME revision_number TO correction_count;
ALTER TABLE questions
  DROP COLUMN hash,
  DROP COLUMN rewording_hash,
  DROP CONSTRAINT questions_disabled_reason_check,
  ADD COLUMN sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  ADD COLUMN topic_id text,
  ADD COLUMN template_id text CHECK (template_id IS NULL OR olympiad_id IS NULL),
  ADD COLUMN source text NOT NULL GENERATED ALWAYS AS (CASE
    WHEN template_id IS NOT NULL THEN 'template'
    WHEN olympiad_id IS NOT NULL THEN 'model'
    ELSE 'seed' END) STORED,
  ADD COLUMN passage text,
  -- A figure is {svg, description}.
  ADD COLUMN figure jsonb,
  ADD COLUMN option_figures jsonb CHECK (jsonb_array_length(option_figures) = 4),
  ADD COLUMN solution_figure jsonb,
  ADD COLUMN mistake_option_indexes smallint[]
    CHECK (cardinality(mistake_option_indexes) = cardinality(common_mistakes)),
  -- The latest version of a seed whose stem, figures or options have changed.
  ADD COLUMN replaced_by_id uuid REFERENCES questions,
  -- Loading the content, which follows every migration run, recomputes such a hash.
  ADD COLUMN has_stale_hash boolean NOT NULL DEFAULT true,
  ADD UNIQUE (id, identity_hash);
ALTER TABLE questions ALTER has_stale_hash SET DEFAULT false;

-- removed: no longer in the seed files. withdrawn: by the operator.
-- reported: held back until the operator decides, which never applies to a seed.
UPDATE questions SET disabled_reason = 'removed' WHERE disabled_reason = 'withdrawn' AND source = 'seed';
UPDATE questions SET disabled_at = NULL, disabled_reason = NULL
WHERE disabled_reason = 'reported' AND source = 'seed';
-- Without the reports of three accounts, it was the operator who disabled the question.
UPDATE questions SET disabled_reason = 'withdrawn'
WHERE disabled_reason = 'reported' AND 3 > (
  SELECT count(DISTINCT account_id) FROM content_reports JOIN children ON children.id = child_id
  WHERE question_id = questions.id AND tutor_turn_id IS NULL);
ALTER TABLE questions ADD CHECK (disabled_reason IN ('removed', 'withdrawn', 'reported'));

DROP INDEX questions_chapter_id_difficulty_olympiad_id_created_at_idx, questions_chapter_id_stem_hash_idx;
CREATE INDEX ON questions (chapter_id, difficulty) WHERE source = 'seed';
CREATE INDEX ON questions (chapter_id, difficulty, olympiad_id, sequence_number) WHERE source = 'model';
CREATE INDEX ON questions (replaced_by_id) WHERE replaced_by_id IS NOT NULL;

-- Two seen questions can come to share a hash, and both must stay served.
ALTER TABLE seen_questions RENAME stem_hash TO identity_hash;
DROP INDEX seen_questions_child_id_question_id_idx;
ALTER TABLE seen_questions
  DROP CONSTRAINT seen_questions_pkey,
  DROP CONSTRAINT seen_questions_question_id_fkey,
  ADD PRIMARY KEY (question_id, child_id),
  ADD FOREIGN KEY (question_id, identity_hash) REFERENCES questions (id, identity_hash) ON UPDATE CASCADE;
CREATE INDEX ON seen_questions (child_id, identity_hash);

CREATE TABLE template_usage (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  template_id text NOT NULL,
  last_served_at timestamptz NOT NULL,
  PRIMARY KEY (child_id, template_id)
);

-- Generation

ALTER TABLE generation_batches
  -- When a child began to wait for it, or when it last stored a question.
  ADD COLUMN waiting_since timestamptz NOT NULL DEFAULT now(),
  -- It failed without a reply from the model.
  ADD COLUMN is_unanswered boolean NOT NULL DEFAULT false;
CREATE INDEX ON generation_batches (finished_at);

-- Sessions and attempts

ALTER TABLE sessions
  ADD COLUMN time_limit_sec integer CHECK (time_limit_sec > 0),
  -- [{name, questionCount, marksPerQuestion}], as consecutive runs of slots.
  ADD COLUMN sections jsonb NOT NULL DEFAULT '[]';
UPDATE sessions SET time_limit_sec = 60 * planned_count WHERE timed;
ALTER TABLE sessions ADD CHECK (timed = (time_limit_sec IS NOT NULL));
CREATE INDEX ON sessions (child_id, created_at) WHERE submitted_at IS NULL;

ALTER TABLE session_questions ADD COLUMN preferences jsonb;

ALTER TABLE children DROP COLUMN attempts_version;
DROP INDEX attempts_child_id_chapter_id_question_id_idx;
CREATE INDEX ON attempts (child_id, question_id);
CREATE INDEX ON attempts (child_id, chapter_id, answered_at, id);

-- Reports

ALTER TABLE content_reports RENAME question_revision_number TO question_correction_count;
ALTER TABLE content_reports ADD COLUMN is_over_daily_limit boolean NOT NULL DEFAULT false;

-- By account, so that deleting a child does not reset the count.
CREATE TABLE report_daily_usage (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  date date NOT NULL,
  report_count integer NOT NULL CHECK (report_count > 0),
  PRIMARY KEY (account_id, date)
);
