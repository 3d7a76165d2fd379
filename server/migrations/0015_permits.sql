CREATE TABLE permits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  site_id uuid NOT NULL,
  number text NOT NULL,
  type text NOT NULL CHECK (type IN ('general', 'hot_work', 'work_at_height', 'confined_space')),
  additional_types text[] NOT NULL DEFAULT '{}',
  title text NOT NULL,
  location text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  hazards text[] NOT NULL,
  jha_id uuid,
  requester_id uuid NOT NULL,
  approver_id uuid CHECK (approver_id <> requester_id),
  -- A permit past ends_at reads as closed whether or not the closing job has run.
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'approved', 'active', 'closed', 'rejected')),
  activated_at timestamptz,
  suspended_at timestamptz,
  closure_reason text,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(title || ' ' || location)) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, jha_id) REFERENCES jhas (org_id, id),
  FOREIGN KEY (org_id, requester_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, approver_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);

CREATE TABLE permit_crew_members (
  org_id uuid NOT NULL,
  permit_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (permit_id, user_id),
  FOREIGN KEY (org_id, permit_id) REFERENCES permits (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX permit_crew_members_user_index ON permit_crew_members (user_id);

CREATE TABLE permit_scaffolds (
  org_id uuid NOT NULL,
  permit_id uuid NOT NULL,
  scaffold_id uuid NOT NULL,
  PRIMARY KEY (permit_id, scaffold_id),
  FOREIGN KEY (org_id, permit_id) REFERENCES permits (org_id, id),
  FOREIGN KEY (org_id, scaffold_id) REFERENCES scaffolds (org_id, id)
);
CREATE INDEX permit_scaffolds_scaffold_index ON permit_scaffolds (scaffold_id);
