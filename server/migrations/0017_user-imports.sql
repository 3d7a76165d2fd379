CREATE TABLE user_imports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  file_name text NOT NULL,
  matched_headings text[] NOT NULL,
  ignored_headings text[] NOT NULL,
  row_count integer NOT NULL,
  counts jsonb NOT NULL,
  -- Identifies the previewed changes, so that applying never does anything else.
  plan_hash text NOT NULL,
  -- Written outside the applying transaction, so that any replica can report progress.
  processed_row_count integer NOT NULL DEFAULT 0,
  applied_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (org_id, id)
);

-- Deleted when the import is applied. Columns that the import ignores are never stored.
CREATE TABLE user_import_rows (
  org_id uuid NOT NULL,
  import_id uuid NOT NULL,
  row_number integer NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('create', 'update', 'unchanged', 'refused')),
  username text,
  source json NOT NULL,
  preview json NOT NULL,
  PRIMARY KEY (import_id, row_number),
  -- Deferred, because the import is inserted after its rows, when their counts are known.
  FOREIGN KEY (org_id, import_id) REFERENCES user_imports (org_id, id) ON DELETE CASCADE
    DEFERRABLE INITIALLY DEFERRED
);
