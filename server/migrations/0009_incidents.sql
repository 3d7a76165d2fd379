CREATE TABLE incidents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  number text NOT NULL,
  type text NOT NULL CHECK (type IN (
    'injury', 'near_miss', 'release', 'fire', 'property_damage', 'environmental', 'other'
  )),
  severity integer NOT NULL CHECK (severity BETWEEN 1 AND 5),
  occurred_at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  description text NOT NULL,
  status text NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'investigating', 'closed')),
  reporter_id uuid NOT NULL,
  investigator_id uuid,
  root_cause text,
  psm_tier integer CHECK (psm_tier BETWEEN 1 AND 4),
  closed_at timestamptz,
  -- The phone-reported time of a report that was queued offline; otherwise null.
  captured_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(
    description || ' ' || coalesce(root_cause, '')
  )) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, reporter_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, investigator_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX incidents_organization_index ON incidents (org_id, occurred_at, id);
CREATE INDEX incidents_site_index ON incidents (site_id, occurred_at, id);
CREATE INDEX incidents_reporter_index ON incidents (reporter_id);
CREATE INDEX incidents_search_index ON incidents USING gin (search_text gin_trgm_ops);

CREATE TABLE injured_persons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  incident_id uuid NOT NULL,
  user_id uuid,
  visitor_name text CHECK ((user_id IS NULL) <> (visitor_name IS NULL)),
  outcome text CHECK (outcome IN (
    'first_aid', 'medical_treatment', 'restricted_work', 'lost_time', 'fatality'
  )),
  day_count integer CHECK (day_count >= 0),
  position integer NOT NULL DEFAULT 0,
  UNIQUE (incident_id, user_id),
  FOREIGN KEY (org_id, incident_id) REFERENCES incidents (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX injured_persons_user_index ON injured_persons (user_id);
