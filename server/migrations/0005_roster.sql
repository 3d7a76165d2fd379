CREATE TABLE roster_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  site_id uuid NOT NULL,
  work_date date NOT NULL,
  shift text NOT NULL CHECK (shift IN ('A', 'B', 'C', 'off')),
  UNIQUE (user_id, work_date),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX roster_entries_site_index ON roster_entries (site_id, work_date);
CREATE INDEX roster_entries_organization_index ON roster_entries (org_id, work_date);
