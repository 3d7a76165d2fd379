CREATE TABLE tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  number text NOT NULL,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  assignee_id uuid NOT NULL,
  creator_id uuid NOT NULL,
  due_date date NOT NULL,
  original_due_date date NOT NULL,
  priority text NOT NULL CHECK (priority IN ('low', 'medium', 'high')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'done', 'verified')),
  source text NOT NULL CHECK (source IN ('manual', 'incident', 'inspection', 'observation')),
  source_id uuid CHECK ((source = 'manual') = (source_id IS NULL)),
  corrective boolean NOT NULL CHECK (corrective OR source = 'manual'),
  completed_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(title || ' ' || description)) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, assignee_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, creator_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX tasks_source_index ON tasks (source_id) WHERE source_id IS NOT NULL;
CREATE INDEX tasks_search_index ON tasks USING gin (search_text gin_trgm_ops);
