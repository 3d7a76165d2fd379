-- The column layout is the one that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Holds no user id and no time of day, so a row cannot identify an anonymous reporter.
CREATE TABLE idempotency_records (
  key_hash bytea PRIMARY KEY,
  org_id uuid NOT NULL,
  request_hash bytea NOT NULL,
  response_body json,
  created_on date NOT NULL
);
CREATE INDEX idempotency_records_expiry_index ON idempotency_records (org_id, created_on);

CREATE TABLE record_counters (
  org_id uuid NOT NULL REFERENCES organizations,
  prefix text NOT NULL,
  last_value integer NOT NULL,
  PRIMARY KEY (org_id, prefix)
);

CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  action text NOT NULL,
  -- Null for a job and for an anonymous request.
  actor_id uuid,
  changes jsonb NOT NULL DEFAULT '[]',
  comment text,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, actor_id) REFERENCES users (org_id, id)
);
CREATE INDEX audit_events_record_index ON audit_events (record_id, created_at, id);
CREATE INDEX audit_events_organization_index ON audit_events (org_id, created_at, id);
CREATE INDEX audit_events_record_type_index ON audit_events (org_id, record_type, created_at, id);
CREATE INDEX audit_events_actor_index ON audit_events (actor_id, created_at, id);

CREATE FUNCTION reject_audit_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_events is append-only; % is not allowed', TG_OP;
END;
$$;
CREATE TRIGGER audit_events_append_only BEFORE UPDATE OR DELETE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_event_change();
