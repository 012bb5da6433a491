// Each row holds its record as JSON in `document`. Generated columns expose the fields that queries filter on.
const INITIAL_SCHEMA = `
CREATE TABLE settings (key TEXT PRIMARY KEY, document TEXT NOT NULL);

CREATE TABLE accounts (
  user_id TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('active', 'draining', 'inactive')),
  last_authenticated_at INTEGER NOT NULL,
  last_synced_at INTEGER,
  pull_stamp TEXT,
  reconciled_check_count INTEGER,
  document TEXT
);
CREATE UNIQUE INDEX accounts_single_active ON accounts (status) WHERE status = 'active';

CREATE TABLE assets (
  user_id TEXT NOT NULL,
  id TEXT NOT NULL,
  site_id TEXT NOT NULL,
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  qr_value TEXT NOT NULL,
  pin TEXT NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX assets_by_pin ON assets (pin);
CREATE INDEX assets_by_qr_value ON assets (qr_value);

CREATE TABLE other_site_digests (
  user_id TEXT NOT NULL,
  digest TEXT NOT NULL,
  PRIMARY KEY (user_id, digest)
) WITHOUT ROWID;

CREATE TABLE jsas (
  user_id TEXT NOT NULL,
  id TEXT NOT NULL,
  version INTEGER NOT NULL,
  document TEXT NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE jsa_assets (
  user_id TEXT NOT NULL,
  asset_id TEXT NOT NULL,
  jsa_id TEXT NOT NULL,
  PRIMARY KEY (user_id, asset_id, jsa_id)
) WITHOUT ROWID;

CREATE TABLE jsa_versions (
  user_id TEXT NOT NULL,
  jsa_id TEXT NOT NULL,
  version INTEGER NOT NULL,
  document TEXT NOT NULL,
  PRIMARY KEY (user_id, jsa_id, version)
);

CREATE TABLE pulled_lists (
  user_id TEXT NOT NULL,
  name TEXT NOT NULL,
  document TEXT NOT NULL,
  PRIMARY KEY (user_id, name)
);

CREATE TABLE alert_marks (
  user_id TEXT NOT NULL,
  alert_id TEXT NOT NULL,
  mark TEXT NOT NULL CHECK (mark IN ('notified', 'read')),
  PRIMARY KEY (user_id, mark, alert_id)
);

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES accounts,
  jsa_id TEXT AS (document ->> 'jsaId') STORED,
  jsa_version INTEGER AS (document ->> 'jsaVersion') STORED,
  document TEXT NOT NULL
);

CREATE TABLE draft_answers (
  check_id TEXT NOT NULL REFERENCES drafts ON DELETE CASCADE,
  question_id TEXT NOT NULL,
  document TEXT NOT NULL,
  PRIMARY KEY (check_id, question_id)
);

CREATE TABLE checks (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES accounts,
  state TEXT NOT NULL CHECK (state IN ('submitted', 'synced')),
  -- Cleared when the server counts the check as unscheduled.
  schedule_due_at TEXT,
  site_id TEXT AS (document ->> 'siteId') STORED,
  jsa_id TEXT AS (document ->> 'jsaId') STORED,
  jsa_version INTEGER AS (document ->> 'jsaVersion') STORED,
  submitted_at TEXT AS (document ->> 'submittedAt') STORED,
  result TEXT AS (document ->> 'result') STORED,
  follows_count INTEGER AS (json_array_length(document, '$.followsStopIds')) STORED,
  document TEXT NOT NULL,
  -- NULL for a check from another phone whose answers have not been downloaded.
  answers TEXT
);
CREATE INDEX checks_by_time ON checks (user_id, submitted_at);
CREATE INDEX checks_by_site ON checks (user_id, state, site_id);
CREATE INDEX checks_scheduled ON checks (user_id, schedule_due_at) WHERE schedule_due_at IS NOT NULL;
CREATE INDEX checks_following ON checks (user_id) WHERE follows_count > 0;
CREATE TRIGGER checks_reject_update BEFORE UPDATE OF id, user_id, document ON checks
  BEGIN SELECT RAISE(ABORT, 'A submitted check is read-only'); END;
CREATE TRIGGER checks_reject_answer_update BEFORE UPDATE OF answers ON checks WHEN OLD.answers IS NOT NULL
  BEGIN SELECT RAISE(ABORT, 'A submitted check is read-only'); END;
CREATE TRIGGER checks_reject_delete BEFORE DELETE ON checks
  BEGIN SELECT RAISE(ABORT, 'A submitted check is read-only'); END;

CREATE TABLE stops (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES accounts,
  check_id TEXT NOT NULL,
  -- The phone's copy and the server's are separate columns, so that a pull cannot overwrite an edit.
  document TEXT,
  server_document TEXT
);
CREATE INDEX stops_by_user ON stops (user_id);
CREATE TRIGGER stops_reject_delete BEFORE DELETE ON stops
  BEGIN SELECT RAISE(ABORT, 'A stop cannot be deleted'); END;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES accounts,
  check_id TEXT NOT NULL,
  taken_at TEXT,
  -- Relative to the photo directory, whose absolute path changes between iOS installs.
  file_name TEXT,
  remote_path TEXT,
  upload_state TEXT NOT NULL CHECK (upload_state IN ('pending', 'uploaded', 'failed', 'lost')),
  uploaded_at INTEGER
);
CREATE INDEX photos_by_check ON photos (check_id);
CREATE INDEX photos_with_file ON photos (uploaded_at) WHERE file_name IS NOT NULL;

CREATE TABLE sync_items (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL REFERENCES accounts,
  kind TEXT NOT NULL CHECK (kind IN ('check', 'photo', 'stopEvent')),
  ref_id TEXT NOT NULL UNIQUE,
  check_id TEXT NOT NULL,
  label TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'sending', 'done', 'failed')),
  attempts INTEGER NOT NULL DEFAULT 0,
  last_error TEXT,
  -- NULL means due now, whatever the clock says.
  next_attempt_at INTEGER,
  completed_at INTEGER
);
CREATE INDEX sync_items_unsent ON sync_items (user_id, kind) WHERE state <> 'done';
CREATE INDEX sync_items_by_check ON sync_items (check_id);
`;

/** One script per schema version. A released script is never edited: append a new one. */
export const MIGRATIONS = [INITIAL_SCHEMA];
