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
  -- These three follow from the schedule's checks, and are recalculated when one is stored.
  next_index integer NOT NULL DEFAULT 0,
  next_due_date date NOT NULL,
  missed_count integer NOT NULL DEFAULT 0,
  -- Checks refer to a schedule for ever, so it is ended and not deleted.
  ended boolean NOT NULL DEFAULT false,
  FOREIGN KEY (org_id, owner_user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON schedules (owner_user_id);

-- Dates are text here, because pg would parse a date in the server's time zone.
CREATE VIEW schedule_records AS
SELECT s.id, s.org_id, s.jsa_id, s.control_id, s.owner_user_id, s.recurrence, s.next_index, s.missed_count,
  s.ended, to_char(s.first_due_date, 'YYYY-MM-DD') AS first_due_date,
  to_char(s.next_due_date, 'YYYY-MM-DD') AS next_due_date,
  j.site_id, sites.name AS site_name, sites.time_zone, v.title AS jsa_title,
  control.description AS control_description, owner.display_name AS owner_name,
  CASE
    WHEN j.status <> 'published' THEN 'jsaRetired'
    WHEN control.control_id IS NULL THEN 'controlRemoved'
    WHEN NOT owner.active OR site_grant.revoked IS NOT false THEN 'ownerLeftSite'
  END AS suspension_reason
FROM schedules s
JOIN jsas j ON j.id = s.jsa_id
JOIN jsa_versions v ON v.jsa_id = j.id AND v.version = j.version
JOIN sites ON sites.id = j.site_id
JOIN users owner ON owner.id = s.owner_user_id
LEFT JOIN site_grants site_grant ON site_grant.user_id = owner.id AND site_grant.site_id = j.site_id
LEFT JOIN published_controls control ON control.jsa_id = j.id AND control.control_id = s.control_id;
