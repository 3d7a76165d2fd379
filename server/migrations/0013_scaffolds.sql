CREATE TABLE scaffolds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  tag text NOT NULL,
  location text NOT NULL,
  tag_status text NOT NULL DEFAULT 'red' CHECK (tag_status IN ('green', 'red', 'dismantled')),
  -- These three describe the inspection that set the tag, and are null before the first one.
  last_inspected_at timestamptz,
  last_inspector_id uuid,
  red_reason text,
  dismantled_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(tag || ' ' || location)) STORED,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, last_inspector_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE UNIQUE INDEX scaffolds_tag_key ON scaffolds (site_id, lower(tag));
CREATE INDEX scaffolds_list_index ON scaffolds (org_id, (tag_status = 'dismantled'), tag, id);
CREATE INDEX scaffolds_search_index ON scaffolds USING gin (search_text gin_trgm_ops);

CREATE TABLE scaffold_inspections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  scaffold_id uuid NOT NULL,
  inspector_id uuid NOT NULL,
  result text NOT NULL CHECK (result IN ('green', 'red')),
  reason text CHECK (reason IS NOT NULL OR result = 'green'),
  -- A subset of the scaffold's record_photos.
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  -- The capture time; created_at is the time at which it arrived.
  inspected_at timestamptz NOT NULL,
  recorded_offline boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, scaffold_id) REFERENCES scaffolds (org_id, id),
  FOREIGN KEY (org_id, inspector_id) REFERENCES users (org_id, id)
);
CREATE INDEX scaffold_inspections_scaffold_index ON scaffold_inspections (scaffold_id, inspected_at);
