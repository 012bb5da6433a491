-- Up Migration

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  user_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('stop', 'criticalFailure', 'resolution', 'escalation')),
  stop_id uuid REFERENCES stop_events,
  check_id uuid REFERENCES checks,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  -- The earliest time of the next attempt to e-mail this alert. NULL when there is nothing to send.
  email_due_at timestamptz,
  emailed_at timestamptz,
  -- Why the latest attempt to e-mail this alert failed. NULL once it is sent.
  email_error text,
  CHECK ((stop_id IS NULL) <> (check_id IS NULL)),
  UNIQUE (stop_id, kind, user_id),
  UNIQUE (check_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON alerts (user_id, created_at);
CREATE INDEX ON alerts (org_id) WHERE email_error IS NOT NULL;
CREATE INDEX ON alerts (email_due_at) WHERE email_due_at IS NOT NULL;
