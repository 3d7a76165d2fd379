CREATE TABLE jhas (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  number text NOT NULL,
  job text NOT NULL,
  steps jsonb NOT NULL DEFAULT '[]',
  steps_version integer NOT NULL DEFAULT 1,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'signed')),
  creator_id uuid NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(job)) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, creator_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);

CREATE TABLE jha_crew_members (
  org_id uuid NOT NULL,
  jha_id uuid NOT NULL,
  user_id uuid NOT NULL,
  signed_at timestamptz,
  PRIMARY KEY (jha_id, user_id),
  FOREIGN KEY (org_id, jha_id) REFERENCES jhas (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX jha_crew_members_user_index ON jha_crew_members (user_id);
