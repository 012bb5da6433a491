-- Up Migration

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on append-only table %', TG_OP, TG_TABLE_NAME;
END $$;

CREATE PROCEDURE make_append_only(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON %s EXECUTE FUNCTION reject_modification()',
    table_name);
END $$;

CREATE TABLE assets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('equipment', 'machinery', 'location', 'software')),
  qr_value text NOT NULL,
  pin text NOT NULL CHECK (pin ~ '^[0-9]{6}$'),
  archived boolean NOT NULL DEFAULT false,
  updated_at timestamptz(3) NOT NULL,
  CONSTRAINT assets_pin_unique UNIQUE (org_id, pin),
  CONSTRAINT assets_qr_value_unique UNIQUE (org_id, qr_value),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX ON assets (org_id, updated_at);

CREATE TABLE jsas (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'retired')),
  -- The latest published version, or 0 before the first.
  version integer NOT NULL DEFAULT 0,
  -- The editable next version, or NULL when there are no unpublished changes.
  draft jsonb,
  draft_revision integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL,
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX ON jsas (site_id, updated_at);

CREATE TABLE jsa_versions (
  jsa_id uuid NOT NULL REFERENCES jsas,
  version integer NOT NULL,
  title text NOT NULL,
  activity text NOT NULL,
  steps json NOT NULL,
  questions json NOT NULL,
  published_at timestamptz NOT NULL,
  published_by uuid NOT NULL REFERENCES users,
  PRIMARY KEY (jsa_id, version)
);
CALL make_append_only('jsa_versions');

-- The controls of each JSA's latest version, replaced at every publish.
CREATE TABLE published_controls (
  jsa_id uuid NOT NULL REFERENCES jsas,
  control_id uuid NOT NULL,
  description text NOT NULL,
  critical boolean NOT NULL,
  PRIMARY KEY (jsa_id, control_id)
);

CREATE TABLE jsa_assets (
  jsa_id uuid NOT NULL REFERENCES jsas,
  asset_id uuid NOT NULL REFERENCES assets,
  PRIMARY KEY (jsa_id, asset_id)
);
CREATE INDEX ON jsa_assets (asset_id);

CREATE TABLE control_owners (
  jsa_id uuid NOT NULL REFERENCES jsas,
  control_id uuid NOT NULL,
  owner_user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (jsa_id, control_id)
);
CREATE INDEX ON control_owners (owner_user_id);
