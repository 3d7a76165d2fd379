CREATE TABLE checklist_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  -- ChecklistItem[], in display order.
  items jsonb NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX checklist_templates_name_key ON checklist_templates (org_id, lower(name))
  WHERE NOT archived;

CREATE TABLE inspection_schedules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  template_id uuid NOT NULL,
  inspector_id uuid NOT NULL,
  frequency text NOT NULL CHECK (frequency IN ('daily', 'weekly', 'monthly')),
  start_date date NOT NULL,
  version integer NOT NULL DEFAULT 1,
  CONSTRAINT inspection_schedules_site_template_key UNIQUE (site_id, template_id),
  FOREIGN KEY (org_id, template_id) REFERENCES checklist_templates (org_id, id),
  FOREIGN KEY (org_id, inspector_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX inspection_schedules_inspector_index ON inspection_schedules (org_id, inspector_id);

CREATE TABLE inspections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  number text NOT NULL,
  template_id uuid NOT NULL,
  template_name text NOT NULL,
  location text,
  -- The checklist's items as they were when the inspection started, and one answer for each.
  items jsonb NOT NULL DEFAULT '[]',
  answers jsonb NOT NULL DEFAULT '[]',
  inspector_id uuid NOT NULL,
  reviewer_id uuid CHECK (reviewer_id <> inspector_id),
  review_comment text,
  reviewed_at timestamptz,
  -- A draft stays on the phone until it is submitted.
  status text NOT NULL CHECK (status IN ('in_review', 'accepted', 'returned')),
  pass_count integer NOT NULL,
  fail_count integer NOT NULL,
  na_count integer NOT NULL DEFAULT 0,
  -- The capture time of the first submission; created_at is the time at which it arrived.
  submitted_at timestamptz(3) NOT NULL,
  recorded_offline boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (
    normalize_search_text(template_name || ' ' || coalesce(location, ''))
  ) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, template_id) REFERENCES checklist_templates (org_id, id),
  FOREIGN KEY (org_id, inspector_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, reviewer_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX inspections_list_index ON inspections (org_id, submitted_at, id);
CREATE INDEX inspections_site_template_index ON inspections (site_id, template_id, submitted_at);
CREATE INDEX inspections_inspector_index ON inspections (inspector_id, submitted_at, id);
CREATE INDEX inspections_unaccepted_index ON inspections (org_id, status, submitted_at, id)
  WHERE status <> 'accepted';
CREATE INDEX inspections_search_index ON inspections USING gin (search_text gin_trgm_ops);
