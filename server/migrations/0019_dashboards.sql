-- Sums the hours behind the injury rates in an index-only scan, without reading clock evidence.
CREATE INDEX attendance_records_hours_index ON attendance_records (org_id, site_id, work_date)
  INCLUDE (worked_seconds) WHERE clock_out IS NOT NULL;

-- Search stops at the newest few matches of a common word, instead of sorting all of them.
CREATE INDEX tasks_search_order_index ON tasks (org_id, created_at);
