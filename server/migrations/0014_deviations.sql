CREATE TABLE deviations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  number text NOT NULL,
  standard text NOT NULL,
  justification text NOT NULL,
  compensating_controls text NOT NULL,
  expiry_date date NOT NULL,
  requester_id uuid NOT NULL,
  -- Null while the site has nobody else who may decide.
  approver_id uuid CHECK (approver_id <> requester_id),
  -- 'expired' is derived from expiry_date on read.
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  decided_at timestamptz,
  decision_comment text,
  -- The deviation that this one renews.
  previous_id uuid,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(standard || ' ' || justification)) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, previous_id) REFERENCES deviations (org_id, id),
  FOREIGN KEY (org_id, requester_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, approver_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE UNIQUE INDEX deviations_one_renewal ON deviations (previous_id) WHERE status <> 'rejected';
CREATE INDEX deviations_list_index ON deviations (org_id, created_at, id);
CREATE INDEX deviations_status_index ON deviations (org_id, status, expiry_date);
CREATE INDEX deviations_search_index ON deviations USING gin (search_text gin_trgm_ops);
