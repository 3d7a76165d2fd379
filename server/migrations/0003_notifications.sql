CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The order of insertion. Notifications of one transaction share their created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  -- { "<language>": { "title": ..., "body": ... } } for every supported language.
  localized_text jsonb NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  deduplication_key text,
  read_at timestamptz,
  pushed_at timestamptz,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE UNIQUE INDEX notifications_deduplication_key ON notifications (user_id, deduplication_key)
  WHERE deduplication_key IS NOT NULL;
CREATE INDEX notifications_user_index ON notifications (user_id, created_at, sequence_number);
CREATE INDEX notifications_unread_index ON notifications (user_id, sequence_number)
  WHERE read_at IS NULL;
CREATE INDEX notifications_unpushed_index ON notifications (org_id, created_at)
  WHERE pushed_at IS NULL AND read_at IS NULL;

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  -- The notification kinds that this device's settings silence.
  muted_kinds text[] NOT NULL DEFAULT '{}',
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX push_tokens_user_index ON push_tokens (user_id);
CREATE INDEX push_tokens_session_index ON push_tokens (session_id);
