-- Up Migration

-- One row per run of the generation job.
CREATE TABLE generation_batches (
  id uuid PRIMARY KEY,
  chapter_id text NOT NULL REFERENCES chapters,
  olympiad_id text NOT NULL REFERENCES olympiads,
  difficulty difficulty NOT NULL,
  -- How many generated questions of this chapter, style and difficulty would meet the demand.
  target_count integer NOT NULL,
  stored_count smallint NOT NULL DEFAULT 0,
  -- A child is waiting for it, as opposed to replenishment.
  is_awaited boolean NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  -- Whose daily limit it counts against. Other children may be waiting, so it outlives the account.
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  finished_at timestamptz,
  CHECK ((status = 'pending') = (finished_at IS NULL))
);
CREATE UNIQUE INDEX ON generation_batches (chapter_id, olympiad_id, difficulty)
  WHERE status = 'pending';
CREATE INDEX ON generation_batches (chapter_id, olympiad_id, difficulty, finished_at)
  WHERE status = 'failed';
CREATE INDEX ON generation_batches (account_id, created_at);

CREATE TABLE tutor_threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  question_id uuid NOT NULL REFERENCES questions,
  -- The tutor has replied since the child answered, so the thread holds more than hints.
  is_explained boolean NOT NULL DEFAULT false,
  UNIQUE (child_id, question_id)
);

CREATE TABLE tutor_turns (
  thread_id uuid NOT NULL REFERENCES tutor_threads ON DELETE CASCADE,
  -- The device makes the id of a student's turn, so that a repeated request counts once.
  id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  role text NOT NULL CHECK (role IN ('student', 'tutor')),
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (thread_id, id)
);

CREATE TABLE tutor_daily_usage (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  date date NOT NULL,
  message_count integer NOT NULL CHECK (message_count >= 0),
  PRIMARY KEY (account_id, date)
);

CREATE TABLE content_reports (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  id uuid NOT NULL,
  question_id uuid NOT NULL REFERENCES questions,
  question_revision_number integer NOT NULL,
  -- Both are null when the question itself is reported.
  tutor_thread_id uuid,
  tutor_turn_id uuid,
  reason text NOT NULL CHECK (reason IN ('wrong_answer', 'unclear', 'off_syllabus', 'inappropriate')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (child_id, id),
  FOREIGN KEY (tutor_thread_id, tutor_turn_id) REFERENCES tutor_turns MATCH FULL ON DELETE CASCADE
);
CREATE INDEX ON content_reports (question_id);
CREATE INDEX ON content_reports (tutor_thread_id, tutor_turn_id);

-- Down Migration

DROP TABLE content_reports, tutor_daily_usage, tutor_turns, tutor_threads, generation_batches;
