CREATE TABLE leave_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  disabled boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX leave_types_name_key ON leave_types (org_id, lower(name));

CREATE TABLE leave_balances (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  leave_type_id uuid NOT NULL,
  remaining_days numeric(6, 1) NOT NULL CHECK (remaining_days >= 0),
  PRIMARY KEY (user_id, leave_type_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types (org_id, id)
);

CREATE TABLE leave_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  site_id uuid NOT NULL,
  leave_type_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  half_day boolean NOT NULL CHECK (NOT half_day OR start_date = end_date),
  days numeric(6, 1) NOT NULL,
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
  approver_id uuid,
  comment text,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, approver_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
  FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types (org_id, id),
  CONSTRAINT leave_requests_no_overlap EXCLUDE USING gist (
    user_id WITH =, daterange(start_date, end_date, '[]') WITH &&
  ) WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX leave_requests_user_index ON leave_requests (user_id, start_date);
CREATE INDEX leave_requests_organization_index ON leave_requests (org_id, start_date, id);
CREATE INDEX leave_requests_site_index ON leave_requests (site_id, start_date, id);
CREATE INDEX leave_requests_absence_index ON leave_requests
  USING gist (site_id, daterange(start_date, end_date, '[]'))
  WHERE status IN ('pending', 'approved');
-- A lookup of the leave on a recent date skips every request that ended before it.
CREATE INDEX leave_requests_user_end_index ON leave_requests (user_id, end_date)
  WHERE status = 'approved';
CREATE INDEX leave_requests_organization_end_index ON leave_requests (org_id, end_date, start_date)
  WHERE status = 'approved';
CREATE INDEX leave_requests_pending_index ON leave_requests (org_id, site_id)
  WHERE status = 'pending';

-- One row for each change of a balance: an administrator's adjustment or an approved request.
CREATE TABLE leave_balance_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  leave_type_id uuid NOT NULL,
  change_days numeric(6, 1) NOT NULL CHECK (change_days <> 0),
  remaining_days numeric(6, 1) NOT NULL,
  reason text,
  leave_request_id uuid UNIQUE,
  actor_id uuid,
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(reason, leave_request_id) = 1),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, actor_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types (org_id, id),
  FOREIGN KEY (org_id, leave_request_id) REFERENCES leave_requests (org_id, id)
);
CREATE INDEX leave_balance_entries_user_index ON leave_balance_entries (user_id, id);
