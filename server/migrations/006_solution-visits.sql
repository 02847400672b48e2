-- Up Migration

ALTER TABLE activity_visits
  DROP CONSTRAINT activity_visits_kind_check,
  ADD CONSTRAINT activity_visits_kind_check CHECK (kind IN ('notes', 'tutor', 'solution'));

-- Down Migration

UPDATE activity_visits SET kind = 'notes' WHERE kind = 'solution';

ALTER TABLE activity_visits
  DROP CONSTRAINT activity_visits_kind_check,
  ADD CONSTRAINT activity_visits_kind_check CHECK (kind IN ('notes', 'tutor'));
