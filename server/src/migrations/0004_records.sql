-- Up Migration

-- When work was done: the phone's time, unless its clock cannot be trusted.
CREATE FUNCTION get_work_time(device_time timestamptz, received_at timestamptz, clock_flagged boolean)
RETURNS timestamptz LANGUAGE sql IMMUTABLE
AS 'SELECT CASE WHEN clock_flagged THEN received_at ELSE least(device_time, received_at) END';

ALTER TABLE assets ADD UNIQUE (id, org_id);

CREATE TABLE checks (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  user_id uuid NOT NULL,
  jsa_id uuid NOT NULL,
  jsa_version integer NOT NULL,
  asset_id uuid,
  schedule_id uuid REFERENCES schedules,
  schedule_due_at timestamptz,
  -- { answeredIndex, nextIndex }. Indexes, unlike timestamps, survive a change of the site's time zone.
  schedule_completion jsonb,
  started_at timestamptz NOT NULL,
  submitted_at timestamptz NOT NULL,
  received_at timestamptz(3) NOT NULL,
  clock_flagged boolean NOT NULL,
  lat double precision,
  lng double precision,
  -- The result of the answers alone. check_records.result adds stops, which can arrive later.
  answers_result text NOT NULL CHECK (answers_result IN ('pass', 'fail')),
  counts jsonb NOT NULL,
  verified_control_ids uuid[] NOT NULL,
  failed_control_ids uuid[] NOT NULL,
  skipped_control_ids uuid[] NOT NULL,
  follows_stop_ids uuid[] NOT NULL,
  lost_photo_ids uuid[] NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CONSTRAINT asset_in_organisation FOREIGN KEY (asset_id, org_id) REFERENCES assets (id, org_id),
  FOREIGN KEY (user_id, site_id) REFERENCES site_grants,
  FOREIGN KEY (jsa_id, jsa_version) REFERENCES jsa_versions
);
CREATE INDEX ON checks (user_id, received_at, id);
CREATE INDEX ON checks (site_id, received_at, id);
CREATE INDEX ON checks (org_id, received_at, id);
CREATE INDEX ON checks (jsa_id, get_work_time(submitted_at, received_at, clock_flagged));
CREATE INDEX ON checks (schedule_id) WHERE schedule_id IS NOT NULL;
CREATE INDEX ON checks (user_id) WHERE follows_stop_ids <> '{}';
CALL make_append_only('checks');

CREATE TABLE answers (
  check_id uuid NOT NULL REFERENCES checks,
  question_id uuid NOT NULL,
  id uuid NOT NULL,
  question_index integer NOT NULL,
  control_id uuid,
  value text NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('pass', 'fail', 'na', 'noted')),
  comment text NOT NULL,
  photo_ids uuid[] NOT NULL,
  answered_at timestamptz,
  changes jsonb NOT NULL,
  PRIMARY KEY (check_id, question_id)
);
CALL make_append_only('answers');

-- photos.check_id and stop_events.check_id have no foreign key: the check may never be submitted.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  check_id uuid NOT NULL,
  taken_at timestamptz,
  received_at timestamptz NOT NULL,
  content bytea NOT NULL
);
-- JPEG data does not compress further.
ALTER TABLE photos ALTER content SET STORAGE EXTERNAL;
CALL make_append_only('photos');

CREATE TABLE stop_events (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  user_id uuid NOT NULL,
  check_id uuid NOT NULL,
  jsa_id uuid NOT NULL,
  jsa_version integer NOT NULL,
  asset_id uuid,
  question_id uuid,
  control_id uuid,
  -- Copied from the frozen version, so that lists of stops do not parse whole JSAs.
  question jsonb,
  control_description text,
  value text,
  raised_at timestamptz NOT NULL,
  received_at timestamptz(3) NOT NULL,
  clock_flagged boolean NOT NULL,
  CONSTRAINT asset_in_organisation FOREIGN KEY (asset_id, org_id) REFERENCES assets (id, org_id),
  FOREIGN KEY (user_id, site_id) REFERENCES site_grants,
  FOREIGN KEY (jsa_id, jsa_version) REFERENCES jsa_versions
);
CREATE INDEX ON stop_events (check_id, user_id);
CREATE INDEX ON stop_events (user_id, received_at);
CREATE INDEX ON stop_events (control_id, received_at);
CREATE INDEX ON stop_events (site_id, received_at);
CREATE INDEX ON stop_events (org_id, received_at, id);
CALL make_append_only('stop_events');

CREATE TABLE stop_revisions (
  stop_id uuid NOT NULL REFERENCES stop_events,
  revision integer NOT NULL,
  comment text NOT NULL,
  photo_ids uuid[] NOT NULL,
  lost_photo_ids uuid[] NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (stop_id, revision)
);
CALL make_append_only('stop_revisions');

CREATE TABLE stop_resumptions (
  stop_id uuid PRIMARY KEY REFERENCES stop_events,
  adviser text NOT NULL,
  resumed_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  clock_flagged boolean NOT NULL
);
CALL make_append_only('stop_resumptions');

CREATE TABLE stop_acknowledgements (
  stop_id uuid PRIMARY KEY REFERENCES stop_events,
  user_id uuid NOT NULL REFERENCES users,
  seen_at timestamptz NOT NULL
);
CALL make_append_only('stop_acknowledgements');

CREATE TABLE stop_resolutions (
  stop_id uuid PRIMARY KEY REFERENCES stop_events,
  user_id uuid NOT NULL REFERENCES users,
  supervisor_note text NOT NULL,
  resolved_at timestamptz NOT NULL
);
CALL make_append_only('stop_resolutions');

-- Both views use LEFT JOIN throughout, so that the planner drops the joins a query does not read.
CREATE VIEW check_records AS
SELECT c.*, c.lat IS NULL AS location_missing,
  CASE WHEN EXISTS (SELECT FROM stop_events s WHERE s.check_id = c.id AND s.user_id = c.user_id)
    THEN 'stopped' ELSE c.answers_result END AS result,
  v.title AS jsa_title, sites.name AS site_name, assets.name AS asset_name, users.display_name AS user_name
FROM checks c
LEFT JOIN jsa_versions v ON v.jsa_id = c.jsa_id AND v.version = c.jsa_version
LEFT JOIN sites ON sites.id = c.site_id
LEFT JOIN assets ON assets.id = c.asset_id
LEFT JOIN users ON users.id = c.user_id;

-- VOLATILE gives this its own snapshot, which holds the check that the calling statement has just inserted.
CREATE FUNCTION read_new_check_record(check_id uuid) RETURNS SETOF check_records LANGUAGE plpgsql VOLATILE AS $$
BEGIN
  RETURN QUERY SELECT * FROM check_records WHERE id = check_id;
END $$;

CREATE VIEW stop_records AS
SELECT s.id, s.org_id, s.site_id, s.user_id, s.check_id, s.jsa_id, s.jsa_version, s.asset_id,
  s.question_id, s.control_id, s.question, s.control_description, s.value, s.raised_at, s.received_at,
  s.clock_flagged OR coalesce(resumption.clock_flagged, false) AS clock_flagged,
  latest.revision, latest.comment, latest.photo_ids, latest.lost_photo_ids,
  resumption.adviser, resumption.resumed_at,
  acknowledgement.seen_at, viewer.display_name AS seen_by_name,
  resolution.supervisor_note, resolution.resolved_at, resolver.display_name AS resolved_by_name,
  -- The submitted check that records this stop: its own, or else one that follows it.
  coalesce(
    (SELECT id FROM checks WHERE id = s.check_id AND user_id = s.user_id),
    (SELECT id FROM checks
     WHERE user_id = s.user_id AND follows_stop_ids <> '{}' AND s.id = ANY (follows_stop_ids) LIMIT 1)
  ) AS linked_check_id,
  v.title AS jsa_title, sites.name AS site_name, assets.name AS asset_name, raiser.display_name AS user_name
FROM stop_events s
LEFT JOIN LATERAL (
  SELECT * FROM stop_revisions WHERE stop_id = s.id ORDER BY revision DESC LIMIT 1
) latest ON true
LEFT JOIN stop_resumptions resumption ON resumption.stop_id = s.id
LEFT JOIN stop_acknowledgements acknowledgement ON acknowledgement.stop_id = s.id
LEFT JOIN users viewer ON viewer.id = acknowledgement.user_id
LEFT JOIN stop_resolutions resolution ON resolution.stop_id = s.id
LEFT JOIN users resolver ON resolver.id = resolution.user_id
LEFT JOIN jsa_versions v ON v.jsa_id = s.jsa_id AND v.version = s.jsa_version
LEFT JOIN sites ON sites.id = s.site_id
LEFT JOIN assets ON assets.id = s.asset_id
LEFT JOIN users raiser ON raiser.id = s.user_id;
