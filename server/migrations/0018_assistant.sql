CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- Orders a conversation. A question and its reply can have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  role text NOT NULL CHECK (role IN ('user', 'assistant')),
  text text NOT NULL,
  reply_to_id uuid UNIQUE REFERENCES chat_messages ON DELETE CASCADE,
  -- The shapes are CitationSchema and DraftSchema in src/modules/assistant/schemas.ts.
  citations jsonb NOT NULL DEFAULT '[]',
  draft jsonb,
  created_at timestamptz NOT NULL,
  CHECK ((role = 'assistant') = (reply_to_id IS NOT NULL)),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX chat_messages_user_index ON chat_messages (user_id, sequence_number);
