-- The transaction that last changed the entry. NULL for an entry as the muster's start listed it.
ALTER TABLE muster_entries ADD COLUMN change_transaction_id xid8;
