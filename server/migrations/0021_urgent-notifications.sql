-- True when the recipient must stop work or act at once.
ALTER TABLE notifications ADD COLUMN is_urgent boolean NOT NULL DEFAULT false;
