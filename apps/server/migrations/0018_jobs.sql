ALTER TABLE due_work
  ADD COLUMN payload jsonb,
  ADD COLUMN account_id uuid,
  ADD COLUMN dead_at timestamp (3) with time zone,
  ADD COLUMN last_error text;
--> statement-breakpoint
-- Each stored job's text key becomes its payload, and the job gets its full number of tries.
UPDATE due_work SET attempts = least(attempts, 2), payload = CASE kind
  WHEN 'platform.tidy' THEN '{}'::jsonb
  WHEN 'accounts.erase-again' THEN jsonb_build_object('userId', key)
  WHEN 'lessons.settle' THEN jsonb_build_object('lessonId', key)
  WHEN 'lessons.remind' THEN jsonb_build_object('lessonId', key)
  WHEN 'expire-critique' THEN jsonb_build_object('critiqueId', key)
  WHEN 'upgrade-critique' THEN jsonb_build_object('critiqueId', key)
  WHEN 'delete-blob' THEN jsonb_build_object('blobKey', key)
  WHEN 'drop-quick-copy' THEN jsonb_build_object('videoKey', key)
  WHEN 'drop-parts' THEN
    jsonb_build_object('key', split_part(key, ' ', 1), 'handle', split_part(key, ' ', 2))
  ELSE jsonb_build_object('uploadId', key)
END;
--> statement-breakpoint
UPDATE due_work SET account_id = uploads.owner_id
  FROM uploads WHERE uploads.id::text = due_work.key;
--> statement-breakpoint
ALTER TABLE due_work DROP COLUMN key, ALTER COLUMN payload SET NOT NULL;
--> statement-breakpoint
DROP INDEX due_work_due_at_index;
--> statement-breakpoint
CREATE INDEX due_work_waiting ON due_work USING btree (due_at, id) WHERE dead_at IS NULL;
--> statement-breakpoint
CREATE INDEX due_work_kind_payload_index ON due_work USING btree (kind, payload);
