CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  -- Null for an anonymous upload.
  uploader_id uuid,
  created_on date NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, uploader_id) REFERENCES users (org_id, id)
);

CREATE INDEX uploads_created_index ON uploads (org_id, created_on);

CREATE TABLE record_photos (
  org_id uuid NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  upload_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (record_id, upload_id),
  FOREIGN KEY (org_id, upload_id) REFERENCES uploads (org_id, id)
);
CREATE INDEX record_photos_upload_index ON record_photos (upload_id);
