CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- unaccent() is only STABLE. Naming its dictionary makes the result fixed, so it can be indexed.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN lower(public.unaccent('public.unaccent'::regdictionary, input));

CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- AT TIME ZONE raises an error for a name that PostgreSQL does not know.
  timezone text NOT NULL CHECK (to_timestamp(0) AT TIME ZONE timezone IS NOT NULL),
  disabled_modules text[] NOT NULL DEFAULT '{}',
  shift_times jsonb NOT NULL DEFAULT '{
    "A": {"start": "06:00", "end": "14:00"},
    "B": {"start": "14:00", "end": "22:00"},
    "C": {"start": "22:00", "end": "06:00"}
  }',
  open_record_hours integer NOT NULL DEFAULT 18 CHECK (open_record_hours > 0),
  scaffold_validity_days integer NOT NULL DEFAULT 7 CHECK (scaffold_validity_days > 0),
  gas_limits jsonb NOT NULL DEFAULT '{
    "oxygenMinPercent": 19.5,
    "oxygenMaxPercent": 23.5,
    "flammablesMaxPercentLel": 10,
    "hotWorkFlammablesMaxPercentLel": 1,
    "hydrogenSulphideMaxPpm": 10,
    "carbonMonoxideMaxPpm": 25
  }',
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL
);

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radius_m integer NOT NULL DEFAULT 300 CHECK (radius_m > 0),
  disabled boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX sites_name_key ON sites (org_id, lower(name));

-- Custom roles only. The built-in roles are defined in src/access/roles.ts.
CREATE TABLE roles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  permissions text[] NOT NULL CHECK (NOT 'admin.manage' = ANY (permissions)),
  version integer NOT NULL DEFAULT 1
);
CREATE UNIQUE INDEX roles_name_key ON roles (org_id, lower(name));

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  username text NOT NULL CONSTRAINT users_username_key UNIQUE,
  display_name text NOT NULL,
  -- Each element is a built-in role id or the text form of a roles.id.
  roles text[] NOT NULL,
  type text NOT NULL DEFAULT 'employee' CHECK (type IN ('employee', 'contractor')),
  contractor_company text,
  trade text,
  phone text,
  supervisor_id uuid,
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'es')),
  disabled boolean NOT NULL DEFAULT false,
  password_hash text,
  -- Not null while password_hash holds a one-time password.
  one_time_password_expires_at timestamptz,
  -- The bulk run that issued the one-time password. Only that run may replace it unasked.
  one_time_password_run_id uuid,
  first_signed_in_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(
    display_name || ' ' || username || ' ' || coalesce(contractor_company, '') || ' ' || coalesce(trade, '')
  )) STORED,
  UNIQUE (org_id, id),
  -- Deferrable, because an import may name a supervisor whom a later batch inserts.
  CONSTRAINT users_supervisor_fkey FOREIGN KEY (org_id, supervisor_id)
    REFERENCES users (org_id, id) DEFERRABLE
);
CREATE INDEX users_display_name_index ON users (org_id, display_name, id);
CREATE INDEX users_supervisor_index ON users (supervisor_id);
CREATE INDEX users_never_signed_in_index ON users (org_id, display_name, id)
  WHERE first_signed_in_at IS NULL AND NOT disabled;
CREATE INDEX users_disabled_index ON users (org_id, id) WHERE disabled;
CREATE INDEX users_roles_index ON users USING gin (roles);
CREATE INDEX users_search_index ON users USING gin (search_text gin_trgm_ops);

CREATE TABLE user_sites (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  site_id uuid NOT NULL,
  PRIMARY KEY (user_id, site_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX user_sites_site_index ON user_sites (site_id, user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX sessions_user_index ON sessions (user_id);
