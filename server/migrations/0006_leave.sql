CREATE TABLE leave_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  disabled boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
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
  FOREIGN KEY (org_id, approver_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
  FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types (org_id, id),
  CONSTRAINT leave_requests_no_overlap EXCLUDE USING gist (
    user_id WITH =, daterange(start_date, end_date, '[]') WITH &&
  ) WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX leave_requests_user_index ON leave_requests (user_id, start_date);
