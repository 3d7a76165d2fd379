CREATE TABLE scaffolds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  tag text NOT NULL,
  location text NOT NULL,
  tag_status text NOT NULL DEFAULT 'red' CHECK (tag_status IN ('green', 'red', 'dismantled')),
  last_inspected_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(tag || ' ' || location)) STORED,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE UNIQUE INDEX scaffolds_tag_key ON scaffolds (site_id, lower(tag));
