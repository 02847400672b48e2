-- Up Migration

-- Lets a repeated deletion request succeed. A hash of the request names nobody.
CREATE TABLE deletion_receipts (
  request_hash bytea PRIMARY KEY,
  created_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE deletion_receipts;
