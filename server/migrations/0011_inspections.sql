CREATE TABLE checklist_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  items jsonb NOT NULL,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (org_id, id)
);

CREATE TABLE inspections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  number text NOT NULL,
  template_id uuid NOT NULL,
  template_name text NOT NULL,
  inspector_id uuid NOT NULL,
  reviewer_id uuid,
  status text NOT NULL CHECK (status IN ('draft', 'in_review', 'accepted', 'returned')),
  pass_count integer NOT NULL,
  fail_count integer NOT NULL,
  submitted_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(template_name)) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, template_id) REFERENCES checklist_templates (org_id, id),
  FOREIGN KEY (org_id, inspector_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, reviewer_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
