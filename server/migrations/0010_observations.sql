CREATE TABLE observations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('safe', 'unsafe')),
  category text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  note text NOT NULL DEFAULT '',
  anonymous boolean NOT NULL,
  reporter_id uuid CHECK (anonymous = (reporter_id IS NULL)),
  observed_on date NOT NULL,
  observed_at timestamptz CHECK (anonymous = (observed_at IS NULL)),
  -- Not null when the observation was queued offline, so observed_at is phone-reported.
  received_at timestamptz CHECK (received_at IS NULL OR NOT anonymous),
  search_text text GENERATED ALWAYS AS (normalize_search_text(note)) STORED,
  FOREIGN KEY (org_id, reporter_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
-- Anonymous observations have no time, so they sort after the others of their day.
CREATE INDEX observations_organization_index
  ON observations (org_id, observed_on, coalesce(observed_at, 'epoch'), id);
CREATE INDEX observations_site_index
  ON observations (site_id, observed_on, coalesce(observed_at, 'epoch'), id);
CREATE INDEX observations_reporter_index ON observations (reporter_id);
CREATE INDEX observations_search_index ON observations USING gin (search_text gin_trgm_ops);
