CREATE TABLE jhas (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  number text NOT NULL,
  job text NOT NULL,
  steps jsonb NOT NULL DEFAULT '[]',
  -- Increases whenever steps changes. A signature is valid for one value only.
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
CREATE INDEX jhas_organization_index ON jhas (org_id, created_at, id);
CREATE INDEX jhas_site_index ON jhas (site_id, created_at, id);
CREATE INDEX jhas_creator_index ON jhas (creator_id);
CREATE INDEX jhas_search_index ON jhas USING gin (search_text gin_trgm_ops);

CREATE TABLE jha_crew_members (
  org_id uuid NOT NULL,
  jha_id uuid NOT NULL,
  user_id uuid NOT NULL,
  signed_at timestamptz,
  -- Not null when the signature was queued offline, so signed_at is phone-reported.
  signature_received_at timestamptz,
  PRIMARY KEY (jha_id, user_id),
  FOREIGN KEY (org_id, jha_id) REFERENCES jhas (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX jha_crew_members_user_index ON jha_crew_members (user_id);
CREATE INDEX jha_crew_members_unsigned_index ON jha_crew_members (user_id) WHERE signed_at IS NULL;
