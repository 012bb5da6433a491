-- Up Migration

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL
);

-- Separate from organisations, so that foreign-key checks by uploads never touch the locked row.
CREATE TABLE catalogue_stamps (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  updated_at timestamptz(3) NOT NULL
);

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  time_zone text NOT NULL,
  UNIQUE (org_id, id)
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('worker', 'supervisor', 'controlOwner')),
  employment text NOT NULL CHECK (employment IN ('staff', 'contractor')),
  is_admin boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  password_hash text,
  -- The catalogue stamp of the last change to this user's site grants.
  sites_updated_at timestamptz(3) NOT NULL,
  UNIQUE (org_id, id)
);

-- A revoked grant is kept, because work done at a former site is still accepted.
CREATE TABLE site_grants (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  site_id uuid NOT NULL,
  revoked boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, site_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX ON site_grants (site_id);

CREATE VIEW user_profiles AS
SELECT id, org_id, email, display_name, role, employment, is_admin, active,
  ARRAY(SELECT site_id FROM site_grants WHERE user_id = users.id AND NOT revoked ORDER BY site_id) AS site_ids
FROM users;

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('phone', 'console')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE login_failures (
  email text NOT NULL,
  ip_address text NOT NULL,
  failed_at timestamptz NOT NULL
);
CREATE INDEX ON login_failures (email, ip_address);
CREATE INDEX ON login_failures (failed_at);
