CREATE TABLE permits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  number text NOT NULL,
  type text NOT NULL CHECK (type IN ('general', 'hot_work', 'work_at_height', 'confined_space')),
  additional_types text[] NOT NULL DEFAULT '{}',
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  location text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  hazards text[] NOT NULL,
  jha_id uuid,
  requester_id uuid NOT NULL,
  approver_id uuid CHECK (approver_id <> requester_id),
  attendant_id uuid,
  fire_watch_id uuid,
  decided_at timestamptz,
  decision_comment text,
  gas_test_waived boolean NOT NULL DEFAULT false,
  -- A permit past ends_at reads as closed whether or not the closing job has run.
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'approved', 'active', 'closed', 'rejected')),
  activated_at timestamptz,
  -- The capture time of the latest suspension, until the permit is resumed.
  suspended_at timestamptz,
  suspension_cause text
    CHECK (suspension_cause IN ('manual', 'gas_test', 'height_check', 'scaffold', 'jha', 'muster')),
  suspension_reason text,
  suspender_id uuid,
  resumed_at timestamptz,
  closed_at timestamptz,
  closure_reason text CHECK (closure_reason IN ('completed', 'withdrawn', 'expired')),
  closure_confirmed_at timestamptz,
  closure_confirmer_id uuid,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(title || ' ' || location)) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, jha_id) REFERENCES jhas (org_id, id),
  FOREIGN KEY (org_id, requester_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, approver_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, attendant_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, fire_watch_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, suspender_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, closure_confirmer_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX permits_organization_index ON permits (org_id, starts_at, id);
CREATE INDEX permits_site_index ON permits (site_id, starts_at, id);
CREATE INDEX permits_open_index ON permits (org_id, site_id, ends_at)
  WHERE status IN ('requested', 'approved', 'active');
CREATE INDEX permits_unconfirmed_closure_index ON permits (org_id, site_id)
  WHERE activated_at IS NOT NULL AND closure_confirmed_at IS NULL;
CREATE INDEX permits_requester_index ON permits (requester_id);
CREATE INDEX permits_attendant_index ON permits (attendant_id) WHERE attendant_id IS NOT NULL;
CREATE INDEX permits_fire_watch_index ON permits (fire_watch_id) WHERE fire_watch_id IS NOT NULL;
CREATE INDEX permits_jha_index ON permits (jha_id) WHERE jha_id IS NOT NULL;
CREATE INDEX permits_search_index ON permits USING gin (search_text gin_trgm_ops);

CREATE TABLE permit_crew_members (
  org_id uuid NOT NULL,
  permit_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (permit_id, user_id),
  FOREIGN KEY (org_id, permit_id) REFERENCES permits (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX permit_crew_members_user_index ON permit_crew_members (user_id);

CREATE TABLE permit_scaffolds (
  org_id uuid NOT NULL,
  permit_id uuid NOT NULL,
  scaffold_id uuid NOT NULL,
  PRIMARY KEY (permit_id, scaffold_id),
  FOREIGN KEY (org_id, permit_id) REFERENCES permits (org_id, id),
  FOREIGN KEY (org_id, scaffold_id) REFERENCES scaffolds (org_id, id)
);
CREATE INDEX permit_scaffolds_scaffold_index ON permit_scaffolds (scaffold_id);

CREATE TABLE gas_tests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  permit_id uuid NOT NULL,
  oxygen_percent double precision NOT NULL,
  flammables_percent_lel double precision NOT NULL,
  hydrogen_sulphide_ppm double precision NOT NULL,
  carbon_monoxide_ppm double precision NOT NULL,
  -- The readings that were outside the limits in force when the test was recorded.
  failed_readings text[] NOT NULL,
  passed boolean NOT NULL GENERATED ALWAYS AS (cardinality(failed_readings) = 0) STORED,
  comment text,
  recorder_id uuid NOT NULL,
  captured_at timestamptz NOT NULL,
  recorded_offline boolean NOT NULL DEFAULT false,
  received_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, permit_id) REFERENCES permits (org_id, id),
  FOREIGN KEY (org_id, recorder_id) REFERENCES users (org_id, id)
);
CREATE INDEX gas_tests_permit_index ON gas_tests (permit_id, captured_at);

CREATE TABLE height_checks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  permit_id uuid NOT NULL,
  -- The shapes of these two are in src/modules/permits/check-schemas.ts.
  checks jsonb NOT NULL,
  declarations jsonb NOT NULL,
  fitness_declared boolean NOT NULL,
  passed boolean NOT NULL,
  comment text,
  recorder_id uuid NOT NULL,
  captured_at timestamptz NOT NULL,
  recorded_offline boolean NOT NULL DEFAULT false,
  received_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, permit_id) REFERENCES permits (org_id, id),
  FOREIGN KEY (org_id, recorder_id) REFERENCES users (org_id, id)
);
CREATE INDEX height_checks_permit_index ON height_checks (permit_id, captured_at);
