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
  approver_id uuid NOT NULL CHECK (approver_id <> requester_id),
  -- 'expired' is derived from expiry_date on read.
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(standard || ' ' || justification)) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, requester_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, approver_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
