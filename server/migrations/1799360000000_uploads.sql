-- Up Migration

-- A row is written before the first byte of its file, and holds that file's share of the quota.
CREATE TABLE uploads (
  file_id uuid PRIMARY KEY,
  slug text NOT NULL UNIQUE,
  secret_hash bytea NOT NULL UNIQUE,
  bytes integer NOT NULL CHECK (bytes >= 0),
  published boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON uploads (expires_at);

CREATE UNLOGGED TABLE upload_rates (
  bucket integer PRIMARY KEY,
  attempts integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE upload_rates;
DROP TABLE uploads;
