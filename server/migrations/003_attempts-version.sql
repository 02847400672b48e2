-- Up Migration

-- Counts the writes of the child's attempts, so that a write can detect that its read is stale.
ALTER TABLE children ADD COLUMN attempts_version bigint NOT NULL DEFAULT 0;

-- Down Migration

ALTER TABLE children DROP COLUMN attempts_version;
