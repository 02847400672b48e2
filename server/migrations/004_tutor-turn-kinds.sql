-- Up Migration

ALTER TABLE tutor_turns
  ADD COLUMN kind text CHECK (kind IN ('hint', 'explanation', 'discussion', 'safety'));

-- Which turns of an explained thread give the answer was not recorded, so all count.
UPDATE tutor_turns SET kind = CASE WHEN is_explained THEN 'explanation' ELSE 'hint' END
FROM tutor_threads WHERE tutor_threads.id = thread_id;

-- Each fixed reply with the helpline, and the message before it.
UPDATE tutor_turns SET kind = 'safety'
WHERE (thread_id, id) IN (
  SELECT thread_id, id FROM (
    SELECT thread_id, id,
      CASE role WHEN 'tutor' THEN text
        ELSE lead(text) OVER (PARTITION BY thread_id ORDER BY sequence_number) END AS reply
    FROM tutor_turns) AS exchanges
  WHERE reply LIKE '%**1098**%**112**%');

ALTER TABLE tutor_turns ALTER COLUMN kind SET NOT NULL;
ALTER TABLE tutor_threads DROP COLUMN is_explained;

-- Down Migration

ALTER TABLE tutor_threads ADD COLUMN is_explained boolean NOT NULL DEFAULT false;
UPDATE tutor_threads SET is_explained = true
WHERE id IN (SELECT thread_id FROM tutor_turns WHERE kind IN ('explanation', 'discussion'));
ALTER TABLE tutor_turns DROP COLUMN kind;
