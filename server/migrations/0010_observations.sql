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
  search_text text GENERATED ALWAYS AS (normalize_search_text(note)) STORED,
  FOREIGN KEY (org_id, reporter_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
