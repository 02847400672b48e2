-- Up Migration

CREATE DOMAIN class_level AS smallint CHECK (VALUE IN (6, 7, 8));
CREATE DOMAIN subject AS text
  CHECK (VALUE IN ('math', 'science', 'english', 'hindi', 'sst', 'gk', 'reasoning'));
CREATE DOMAIN difficulty AS text CHECK (VALUE IN ('easy', 'medium', 'hard'));

-- Catalogue and question pool

CREATE TABLE olympiads (
  id text PRIMARY KEY,
  body_id text NOT NULL,
  name text NOT NULL,
  subject subject NOT NULL,
  covered_subjects text[] NOT NULL,
  classes smallint[] NOT NULL,
  style_profile jsonb NOT NULL
);

CREATE TABLE chapters (
  id text PRIMARY KEY,
  subject subject NOT NULL,
  class_level class_level NOT NULL,
  title text NOT NULL,
  skill_focus text,
  topics text[] NOT NULL,
  notes_summary text NOT NULL,
  notes_markdown_blocks text[] NOT NULL
);

CREATE TABLE questions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  chapter_id text NOT NULL REFERENCES chapters,
  -- The style that the question was generated for; null for a seed question.
  olympiad_id text REFERENCES olympiads,
  difficulty difficulty NOT NULL,
  format text NOT NULL,
  stem text NOT NULL,
  options text[] NOT NULL CHECK (cardinality(options) = 4),
  correct_index smallint NOT NULL CHECK (correct_index BETWEEN 0 AND 3),
  solution text NOT NULL,
  common_mistakes text[] NOT NULL CHECK (cardinality(common_mistakes) BETWEEN 1 AND 3),
  hash text NOT NULL,
  stem_hash text NOT NULL,
  -- Equal for two wordings of one calculation; null for other kinds of question.
  rewording_hash text,
  -- Counts the corrections of a seed question.
  revision_number integer NOT NULL DEFAULT 0,
  disabled_at timestamptz,
  disabled_reason text CHECK (disabled_reason IN ('reported', 'withdrawn')),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (chapter_id, hash)
);
CREATE INDEX ON questions (chapter_id, difficulty, olympiad_id, created_at);
CREATE INDEX ON questions (chapter_id, stem_hash);
CREATE INDEX ON questions (chapter_id, rewording_hash) WHERE rewording_hash IS NOT NULL;

-- Accounts. Every table that holds user data cascades from accounts or children.

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  google_subject text UNIQUE,
  privacy_notice_version integer NOT NULL,
  privacy_notice_accepted_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz,
  CHECK ((email IS NULL) = (deletion_requested_at IS NOT NULL))
);
CREATE INDEX ON accounts (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE auth_tokens (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON auth_tokens (account_id);

-- Rows outlive their code, because the sign-in rate limits are counted from them.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email_hmac bytea NOT NULL,
  ip_address_hmac bytea NOT NULL,
  code_hmac bytea NOT NULL,
  failed_attempt_count smallint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  used_at timestamptz
);
CREATE INDEX ON sign_in_codes (email_hmac, created_at);
CREATE INDEX ON sign_in_codes (ip_address_hmac, created_at);

CREATE TABLE children (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- Orders children that share a created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL CHECK (name <> ''),
  class_level class_level NOT NULL,
  target_olympiad_id text NOT NULL REFERENCES olympiads,
  exam_date date NOT NULL,
  -- Counts the writes of the child's attempts, so that a write can detect that its read is stale.
  attempts_version bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON children (account_id);

-- Sessions and attempts

CREATE TABLE seen_questions (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  stem_hash text NOT NULL,
  question_id uuid NOT NULL REFERENCES questions,
  seen_at timestamptz NOT NULL,
  PRIMARY KEY (child_id, stem_hash)
);
CREATE INDEX ON seen_questions (child_id, question_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('practice', 'test', 'revision')),
  chapter_ids text[] NOT NULL,
  planned_count smallint NOT NULL CHECK (planned_count > 0),
  timed boolean NOT NULL CHECK (kind = 'test' OR NOT timed),
  style_olympiad_id text REFERENCES olympiads,
  attempt_count smallint NOT NULL DEFAULT 0,
  correct_count smallint NOT NULL DEFAULT 0,
  -- started_at and submitted_at are the device's times; created_at is the server's.
  started_at timestamptz NOT NULL,
  submitted_at timestamptz,
  duration_sec integer NOT NULL DEFAULT 0 CHECK (duration_sec >= 0),
  created_at timestamptz NOT NULL,
  CHECK (correct_count BETWEEN 0 AND attempt_count)
);
CREATE INDEX ON sessions (child_id, submitted_at);

CREATE TABLE session_questions (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  position smallint NOT NULL,
  chapter_id text NOT NULL REFERENCES chapters,
  difficulty difficulty NOT NULL,
  -- Null while the slot waits for a generated question.
  question_id uuid REFERENCES questions,
  PRIMARY KEY (session_id, position),
  UNIQUE (session_id, question_id)
);

CREATE TABLE attempts (
  id uuid NOT NULL,
  session_id uuid NOT NULL,
  question_id uuid NOT NULL,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  chapter_id text NOT NULL,
  -- Null for a question left unanswered in a test.
  chosen_index smallint CHECK (chosen_index BETWEEN 0 AND 3),
  is_correct boolean NOT NULL,
  is_revision boolean NOT NULL,
  time_sec smallint NOT NULL CHECK (time_sec >= 0),
  answered_at timestamptz NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (session_id, question_id),
  UNIQUE (child_id, id),
  FOREIGN KEY (session_id, question_id)
    REFERENCES session_questions (session_id, question_id) ON DELETE CASCADE
);
CREATE INDEX ON attempts (child_id, chapter_id, question_id);
CREATE INDEX ON attempts (child_id, local_date);
CREATE INDEX ON attempts (child_id, answered_at) WHERE is_correct;
CREATE INDEX ON attempts (child_id, answered_at) WHERE is_revision;

-- State derived from attempts, written in the same transaction as they are

CREATE TABLE chapter_progress (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  chapter_id text NOT NULL REFERENCES chapters,
  notes_read boolean NOT NULL DEFAULT false,
  attempt_count integer NOT NULL DEFAULT 0,
  answered_count integer NOT NULL DEFAULT 0,
  correct_count integer NOT NULL DEFAULT 0,
  -- is_correct of the latest attempts, oldest first.
  recent_results boolean[] NOT NULL DEFAULT '{}',
  is_ready boolean NOT NULL DEFAULT false,
  first_answered_at timestamptz,
  first_ready_at timestamptz,
  last_attempt_at timestamptz,
  PRIMARY KEY (child_id, chapter_id),
  CHECK (0 <= correct_count AND correct_count <= answered_count AND answered_count <= attempt_count)
);

CREATE TABLE daily_activity (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  date date NOT NULL,
  seconds integer NOT NULL CHECK (seconds >= 0),
  question_count integer NOT NULL CHECK (question_count >= 0),
  PRIMARY KEY (child_id, date)
);

-- Time in notes and the tutor. The id makes a repeated request count once.
CREATE TABLE activity_visits (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('notes', 'tutor')),
  seconds smallint NOT NULL CHECK (seconds >= 0),
  local_date date NOT NULL,
  PRIMARY KEY (child_id, id)
);

CREATE TABLE revision_items (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  question_id uuid NOT NULL REFERENCES questions,
  ease_factor double precision NOT NULL CHECK (ease_factor >= 1.3),
  interval_days integer NOT NULL CHECK (interval_days >= 1),
  repetitions integer NOT NULL CHECK (repetitions >= 0),
  due_date date NOT NULL,
  PRIMARY KEY (child_id, question_id)
);

-- Separate from revision_items, so that an attempt that syncs later cannot undo an exclusion.
CREATE TABLE revision_exclusions (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  question_id uuid NOT NULL REFERENCES questions,
  PRIMARY KEY (child_id, question_id)
);

-- Weekly reports

CREATE TABLE weekly_reports (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  week_start date NOT NULL CHECK (extract(isodow FROM week_start) = 1),
  total_seconds integer NOT NULL,
  attempt_count integer NOT NULL,
  correct_count integer NOT NULL,
  weak_chapter_ids text[] NOT NULL,
  streak_length integer NOT NULL,
  PRIMARY KEY (child_id, week_start)
);

-- The weeks for which the reports of every account are stored.
CREATE TABLE weekly_report_runs (
  week_start date PRIMARY KEY
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('weekly_report')),
  week_start date NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (account_id, week_start, kind)
);

-- Down Migration

DROP TABLE notifications, weekly_report_runs, weekly_reports, revision_exclusions,
  revision_items, activity_visits, daily_activity, chapter_progress, attempts,
  session_questions, sessions, seen_questions, children, sign_in_codes, auth_tokens,
  accounts, questions, chapters, olympiads;
DROP DOMAIN difficulty, subject, class_level;
