CREATE TABLE musters (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  number text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('drill', 'emergency')),
  instructions text NOT NULL DEFAULT '',
  suspended_permit_count integer NOT NULL DEFAULT 0,
  starter_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  ender_id uuid,
  ended_at timestamptz,
  end_comment text,
  search_text text GENERATED ALWAYS AS (
    normalize_search_text(instructions || ' ' || coalesce(end_comment, ''))
  ) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
  FOREIGN KEY (org_id, starter_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, ender_id) REFERENCES users (org_id, id)
);
CREATE UNIQUE INDEX musters_one_running ON musters (org_id, site_id) WHERE ended_at IS NULL;
CREATE INDEX musters_organization_index ON musters (org_id, started_at, id);

CREATE TABLE muster_entries (
  org_id uuid NOT NULL,
  muster_id uuid NOT NULL,
  -- The id of the user, or one generated for a visitor.
  person_id uuid NOT NULL,
  user_id uuid GENERATED ALWAYS AS (CASE WHEN source <> 'visitor' THEN person_id END) STORED,
  source text NOT NULL CHECK (source IN (
    'clocked_in', 'late_clock_in', 'missed_clock_out', 'permit_crew', 'rostered', 'check_in',
    'visitor'
  )),
  visitor_name text CHECK ((visitor_name IS NOT NULL) = (source = 'visitor')),
  visitor_company text,
  visitor_phone text,
  -- The times are capture times, which can precede the arrival of an offline check-in.
  self_reported_at timestamptz,
  check_in_status text CHECK (check_in_status IN ('safe', 'off_site', 'missing')),
  checked_in_at timestamptz,
  check_in_recorder_id uuid,
  check_in_recorded_offline boolean NOT NULL DEFAULT false,
  PRIMARY KEY (muster_id, person_id),
  FOREIGN KEY (org_id, muster_id) REFERENCES musters (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, check_in_recorder_id) REFERENCES users (org_id, id)
);

-- Finds the clock-ins that reach the server after the muster that they belong to has ended.
CREATE INDEX attendance_records_offline_clock_in_index ON attendance_records (site_id, work_date)
  WHERE in_evidence ->> 'recordedOffline' = 'true';
