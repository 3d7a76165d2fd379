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
  -- The last automatic reminder for due_date: 0 none, 1 due tomorrow, 2 overdue, 3 escalated.
  follow_up_level smallint NOT NULL DEFAULT 0,
  -- Counts edits of title, description, assignee_id, due_date and priority, and nothing else.
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  -- Merges the two unfinished statuses, so that one index range holds them in due date order.
  stage text GENERATED ALWAYS AS (
    CASE WHEN status IN ('open', 'in_progress') THEN 'active' ELSE status END
  ) STORED,
  search_text text GENERATED ALWAYS AS (normalize_search_text(title || ' ' || description)) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, assignee_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, creator_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX tasks_source_index ON tasks (source_id) WHERE source_id IS NOT NULL;
CREATE INDEX tasks_search_index ON tasks USING gin (search_text gin_trgm_ops);

-- The included columns let a filtered page or a count run as an index-only scan.
CREATE INDEX tasks_organization_index ON tasks (org_id, stage, due_date, id)
  INCLUDE (site_id, assignee_id, creator_id, status, priority, source, corrective);
CREATE INDEX tasks_site_index ON tasks (site_id, stage, due_date, id)
  INCLUDE (org_id, assignee_id, creator_id, status, priority, source, corrective);
CREATE INDEX tasks_assignee_index ON tasks (assignee_id, stage, due_date);
CREATE INDEX tasks_creator_index ON tasks (creator_id, stage, due_date);
CREATE INDEX tasks_completion_index ON tasks (org_id, completed_at) INCLUDE (site_id, due_date)
  WHERE corrective AND completed_at IS NOT NULL;

-- The follow-up job claims a day here, so it sends at most one notification a person a day.
CREATE TABLE task_follow_up_runs (
  org_id uuid PRIMARY KEY REFERENCES organizations,
  last_run_on date NOT NULL
);
