-- Up Migration

CREATE TABLE schedules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  jsa_id uuid NOT NULL REFERENCES jsas,
  control_id uuid NOT NULL,
  owner_user_id uuid NOT NULL,
  recurrence text NOT NULL CHECK (recurrence IN ('daily', 'weekly', 'monthly')),
  -- A calendar date in the site's time zone. Every occurrence is counted from it.
  first_due_date date NOT NULL,
  FOREIGN KEY (org_id, owner_user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON schedules (owner_user_id);
