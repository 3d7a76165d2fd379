CREATE TABLE attendance_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  site_id uuid NOT NULL,
  work_date date NOT NULL,
  shift text NOT NULL CHECK (shift IN ('A', 'B', 'C')),
  status text NOT NULL DEFAULT 'present' CHECK (status IN ('present', 'regularized')),
  clock_in timestamptz NOT NULL,
  clock_out timestamptz CHECK (clock_out > clock_in),
  worked_seconds double precision
    GENERATED ALWAYS AS (date_part('epoch', clock_out - clock_in)) STORED,
  missed_clock_out boolean NOT NULL DEFAULT false,
  -- How each direction was recorded: position, reason, arrival time and recorder.
  -- The shape is ClockEvidenceSchema in src/modules/attendance/schemas.ts.
  in_evidence jsonb,
  out_evidence jsonb,
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
  CONSTRAINT attendance_records_no_overlap EXCLUDE USING gist (
    user_id WITH =,
    tstzrange(
      clock_in, coalesce(clock_out, clock_in), CASE WHEN clock_out IS NULL THEN '[]' ELSE '[)' END
    ) WITH &&
  )
);
CREATE UNIQUE INDEX attendance_records_one_open ON attendance_records (user_id)
  WHERE clock_out IS NULL AND NOT missed_clock_out;
CREATE INDEX attendance_records_user_index ON attendance_records (user_id, clock_in);
CREATE INDEX attendance_records_day_index ON attendance_records (user_id, work_date);
CREATE INDEX attendance_records_site_index ON attendance_records (site_id, work_date);
CREATE INDEX attendance_records_organization_index ON attendance_records (org_id, work_date);
CREATE INDEX attendance_records_open_index ON attendance_records (site_id)
  WHERE clock_out IS NULL AND NOT missed_clock_out;
CREATE INDEX attendance_records_unclosed_index ON attendance_records (site_id, work_date)
  WHERE clock_out IS NULL;

CREATE TABLE regularization_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  site_id uuid NOT NULL,
  work_date date NOT NULL,
  requested_in timestamptz NOT NULL,
  requested_out timestamptz NOT NULL CHECK (requested_out > requested_in),
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  approver_id uuid,
  comment text,
  -- The day's times when the request was decided; null while it is pending.
  -- The shape is RecordedTimesSchema in src/modules/regularizations/schemas.ts.
  recorded_times jsonb,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, approver_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE UNIQUE INDEX regularization_requests_one_pending
  ON regularization_requests (user_id, work_date) WHERE status = 'pending';
CREATE INDEX regularization_requests_user_index ON regularization_requests (user_id, work_date);
CREATE INDEX regularization_requests_pending_index ON regularization_requests (org_id, site_id)
  WHERE status = 'pending';
