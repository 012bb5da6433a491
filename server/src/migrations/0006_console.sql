-- Up Migration

CREATE UNIQUE INDEX sites_name_unique ON sites (org_id, lower(name));

-- One row for each user, so that a new link cancels the previous one.
CREATE TABLE password_links (
  user_id uuid PRIMARY KEY REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

-- Names are copied in, so that an entry still reads as it did when it was written.
CREATE TABLE change_log (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  -- NULL for a command that was run on the server.
  actor_id uuid REFERENCES users,
  actor_name text NOT NULL,
  subject_type text NOT NULL CHECK (subject_type IN ('site', 'user', 'asset', 'jsa', 'schedule')),
  subject_id uuid NOT NULL,
  subject_name text NOT NULL,
  action text NOT NULL,
  -- A list of { label, from, to }.
  changes jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON change_log (org_id, id);
CREATE INDEX ON change_log (subject_id, id);
CALL make_append_only('change_log');

-- When the work was done, which for an offline phone can be days before its upload.
CREATE FUNCTION get_occurred_at(device_time timestamptz, received_at timestamptz, clock_flagged boolean)
RETURNS timestamptz LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT (CASE WHEN clock_flagged THEN received_at ELSE device_time END)::timestamptz(3)
$$;

CREATE INDEX ON checks (org_id, get_occurred_at(submitted_at, received_at, clock_flagged), id);
CREATE INDEX ON checks (site_id, get_occurred_at(submitted_at, received_at, clock_flagged), id);
CREATE INDEX ON checks (jsa_id, get_occurred_at(submitted_at, received_at, clock_flagged), id);
CREATE INDEX ON checks (user_id, get_occurred_at(submitted_at, received_at, clock_flagged), id);
CREATE INDEX ON checks (asset_id, get_occurred_at(submitted_at, received_at, clock_flagged), id)
  WHERE asset_id IS NOT NULL;
CREATE INDEX ON stop_events (org_id, get_occurred_at(raised_at, received_at, clock_flagged), id);
