-- A text-to-timestamptz cast is only STABLE. receivedAt always has an offset, so its result is fixed.
CREATE FUNCTION get_evidence_received_at(evidence jsonb) RETURNS timestamptz
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN (evidence ->> 'receivedAt')::timestamptz;

-- The trailing columns find the clock-ins that arrived after a muster began, without reading rows.
CREATE INDEX attendance_records_arrival_index ON attendance_records (
  site_id, work_date, clock_in, get_evidence_received_at(in_evidence)
);
DROP INDEX attendance_records_site_index, attendance_records_offline_clock_in_index;

-- Lists missed clock-outs in the order of their users' names.
CREATE INDEX attendance_records_user_unclosed_index ON attendance_records (user_id, work_date)
  WHERE clock_out IS NULL;

-- The action tracker and the source filter read corrective actions, which are a minority of tasks.
CREATE INDEX tasks_corrective_index ON tasks (org_id, stage, due_date, id)
  INCLUDE (site_id, assignee_id, creator_id, status, priority, source) WHERE corrective;

CREATE INDEX users_contractor_company_index ON users (org_id, contractor_company) INCLUDE (id)
  WHERE contractor_company IS NOT NULL;
