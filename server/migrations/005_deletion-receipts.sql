-- Up Migration

-- Lets a repeated deletion request succeed. Only a hash of the request is stored, so a row identifies no user.
CREATE TABLE deletion_receipts (
  request_hash bytea PRIMARY KEY,
  created_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE deletion_receipts;
