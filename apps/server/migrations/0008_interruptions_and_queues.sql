UPDATE users
  SET display_name = coalesce(nullif(btrim(regexp_replace(
    regexp_replace(display_name, '[\t\n\r]+', ' ', 'g'),
    '[\u0001-\u001f\u007f-\u009f\u061c\u200b\u200e\u200f\u2028-\u202e\u2060-\u2064\u2066-\u2069\ufeff]',
    '', 'g')), ''), 'Unnamed')
  WHERE display_name ~ '[^ -~]';
--> statement-breakpoint
ALTER TABLE "journals" ADD COLUMN "mark" uuid DEFAULT gen_random_uuid() NOT NULL;
--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "history" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
CREATE TABLE "earlier_marks" (
	"owner_id" uuid NOT NULL,
	"mark" uuid NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "earlier_marks_owner_id_mark_pk" PRIMARY KEY("owner_id","mark")
);
--> statement-breakpoint
ALTER TABLE "earlier_marks" ADD CONSTRAINT "earlier_marks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "earlier_marks_replaced_at_index" ON "earlier_marks" USING btree ("replaced_at");
--> statement-breakpoint
WITH "care" AS (
  SELECT "id", "fields", "fields" ->> 'careDate' AS "day",
    lower(btrim(coalesce("fields" ->> 'title', ''))) AS "title",
    "fields" ->> 'repeat' IS NOT NULL AS "repeats",
    "fields" ->> 'careDate' < to_char(now() - interval '1 day', 'YYYY-MM-DD') AS "past",
    concat_ws('/', "owner_id", "parent_id", "fields" ->> 'type',
      CASE WHEN "fields" ->> 'type' IN ('vaccination', 'vet')
        THEN lower(btrim(coalesce("fields" ->> 'title', ''))) ELSE '' END) AS "schedule"
  FROM "records" WHERE "kind" = 'care' AND NOT "deleted"
), "last_repeat" AS (
  SELECT DISTINCT ON ("schedule") * FROM "care" WHERE "repeats"
  ORDER BY "schedule", "day" DESC, "fields" ->> 'createdAt' DESC NULLS LAST
), "corrections" ("id", "field", "value") AS (
  -- Care had no status, and an appointment counted as done once its day came. Those stay done. The
  -- margins cover every time zone.
  SELECT "id", 'status', '"done"'::jsonb FROM "care"
  WHERE "past" AND "day" >= left("fields" ->> 'createdAt', 10)
  UNION ALL
  -- A visit without Repeat was the way to end a schedule. It still ends it, unless it has a reason
  -- of its own, such as a lost shoe.
  SELECT "care"."id", 'endsSchedule', 'true' FROM "care" JOIN "last_repeat" USING ("schedule")
  WHERE NOT "care"."repeats" AND "care"."day" >= "last_repeat"."day"
    AND "care"."day" <= to_char(now(), 'YYYY-MM-DD') AND "care"."title" IN ('', "last_repeat"."title")
  UNION ALL
  -- The import saved a workbook's 68.5% as 0.685. An imported ride's id is a version 8 UUID.
  SELECT "id", 'result',
    jsonb_set("fields" -> 'result', '{value}', to_jsonb((("fields" #> '{result,value}')::float8 * 100)::numeric))
  FROM "records"
  WHERE "kind" = 'ride' AND substr("id"::text, 15, 1) = '8'
    AND "fields" @@ '$.result.discipline == "dressage" && $.result.value > 0 && $.result.value <= 1'
), "corrected" AS (
  SELECT "id", "owner_id", jsonb_object_agg("field", "value") AS "patch",
    row_number() OVER (PARTITION BY "owner_id" ORDER BY "position") AS "nth"
  FROM "corrections" JOIN "records" USING ("id") GROUP BY "id", "owner_id", "position"
), "moved" AS (
  -- Each corrected record moves to the end of its journal, so that phones pull it.
  UPDATE "journals" SET "position" = "journals"."position" + "counted"."count"
  FROM (SELECT "owner_id", count(*) FROM "corrected" GROUP BY "owner_id") AS "counted"
  WHERE "journals"."owner_id" = "counted"."owner_id"
  RETURNING "journals"."owner_id", "journals"."position" - "counted"."count" AS "start"
)
UPDATE "records" SET
  "fields" = "fields" || "corrected"."patch",
  "version" = "version" + 1,
  "position" = "moved"."start" + "corrected"."nth"
FROM "corrected" JOIN "moved" USING ("owner_id")
WHERE "records"."id" = "corrected"."id";
--> statement-breakpoint
CREATE INDEX "records_ride_date_index" ON "records" USING btree ("owner_id",("fields" ->> 'rideDate')) WHERE "records"."kind" = 'ride';
--> statement-breakpoint
CREATE TABLE "attendance" (
	"lesson_id" uuid NOT NULL,
	"seat" text NOT NULL,
	"kind" text NOT NULL,
	"from_at" timestamp (3) with time zone NOT NULL,
	"to_at" timestamp (3) with time zone NOT NULL,
	"open" boolean DEFAULT false NOT NULL,
	"reported" boolean DEFAULT false NOT NULL,
	CONSTRAINT "attendance_lesson_id_seat_kind_from_at_pk" PRIMARY KEY("lesson_id","seat","kind","from_at")
);
--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
INSERT INTO attendance (lesson_id, seat, kind, from_at, to_at, open)
SELECT id, line.seat, line.kind, to_timestamp(line."from" / 1000), to_timestamp(line."to" / 1000),
    coalesce(line.open, false)
  FROM lessons, jsonb_to_recordset(lessons.attendance)
    AS line (seat text, kind text, "from" double precision, "to" double precision, open boolean)
  -- An end before the start is only leaving. A lesson that was settled on one keeps it as evidence.
  WHERE line.kind <> 'end' OR reason IS NOT NULL OR to_timestamp(line."from" / 1000) >= start_at
ON CONFLICT DO NOTHING;
--> statement-breakpoint
ALTER TABLE "lessons"
  DROP COLUMN "attendance",
  ADD COLUMN "ended_by" jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN "talked_sec" integer DEFAULT 0 NOT NULL,
  ADD COLUMN "together_sec" integer DEFAULT 0 NOT NULL,
  ADD COLUMN "rider_called_at" timestamp (3) with time zone,
  ADD COLUMN "provider_called_at" timestamp (3) with time zone,
  ADD COLUMN "waited_sec" integer DEFAULT 0 NOT NULL,
  ADD COLUMN "ended_early" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
-- Earlier lessons keep their outcomes, and gain the minutes that their logs show.
WITH spans AS (
  SELECT lesson_id,
      coalesce(range_agg(tstzrange(from_at, to_at))
        FILTER (WHERE kind = 'voice' AND seat <> 'coach'), '{}') AS talked,
      coalesce(range_agg(tstzrange(from_at, to_at))
        FILTER (WHERE kind = 'voice' OR (kind = 'present' AND seat <> 'coach')), '{}') AS rider,
      coalesce(range_agg(tstzrange(from_at, to_at))
        FILTER (WHERE kind = 'voice' OR (kind = 'present' AND seat = 'coach')), '{}') AS provider,
      min(from_at) FILTER (WHERE kind = 'end' AND seat <> 'coach') AS rider_ended,
      min(from_at) FILTER (WHERE kind = 'end' AND seat = 'coach') AS provider_ended
    FROM attendance GROUP BY lesson_id
), figures AS (
  SELECT id, rider_ended, provider_ended,
      (SELECT coalesce(sum(extract(epoch FROM upper(r) - lower(r))), 0)
        FROM unnest(talked * tstzmultirange(tstzrange(start_at, NULL))) r) AS talked,
      (SELECT coalesce(sum(extract(epoch FROM upper(r) - lower(r))), 0)
        FROM unnest(rider * provider * tstzmultirange(tstzrange(start_at, NULL))) r) AS together,
      (SELECT coalesce(sum(extract(epoch FROM upper(r) - lower(r))), 0)
        FROM unnest((provider - rider) * tstzmultirange(tstzrange(start_at, end_at))) r) AS waited
    FROM spans JOIN lessons ON id = lesson_id
)
UPDATE lessons SET
    talked_sec = ceil(talked),
    together_sec = ceil(together),
    waited_sec = CASE WHEN reason IS NULL THEN 0 ELSE floor(waited) END,
    ended_early = coalesce(
      reason = 'given' AND rider_ended < end_at AND given_sec > ceil(talked + waited)
        AND rider_ended <= coalesce(provider_ended, 'infinity'),
      false),
    ended_by = to_jsonb(array_remove(ARRAY[
      CASE WHEN rider_ended IS NOT NULL THEN 'rider' END,
      CASE WHEN provider_ended IS NOT NULL THEN 'provider' END], NULL))
  FROM figures WHERE figures.id = lessons.id;
--> statement-breakpoint
-- A suspension or a deletion was stored as that person's own cancellation. Each ran in one
-- transaction with the lessons that it cancelled, so their times are seconds apart at most.
UPDATE lessons SET reason = 'provider_suspended'
  WHERE reason = 'provider_cancelled' AND cancel_message = '' AND EXISTS (
    SELECT FROM operator_actions
      WHERE action = 'suspend' AND subject_id = provider_id
        AND operator_actions.created_at BETWEEN settled_at - interval '5 seconds'
          AND settled_at + interval '5 seconds');
--> statement-breakpoint
UPDATE lessons SET reason = replace(reason, 'cancelled', 'deleted')
  FROM users
  WHERE reason IN ('provider_cancelled', 'rider_cancelled', 'rider_cancelled_late')
    AND users.id = CASE WHEN reason = 'provider_cancelled' THEN provider_id ELSE rider_id END
    AND deleted_at BETWEEN settled_at - interval '5 seconds' AND settled_at + interval '5 seconds';
--> statement-breakpoint
ALTER TABLE "room_stays" ADD COLUMN "devices" jsonb DEFAULT '{}'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "room_stays" ADD COLUMN "mute" jsonb;
--> statement-breakpoint
DROP TRIGGER profile_changes_listing ON provider_profiles;
--> statement-breakpoint
DROP TRIGGER name_changes_listing ON users;
--> statement-breakpoint
DROP FUNCTION listing_changed();
--> statement-breakpoint
DROP TABLE "listing_version" CASCADE;
--> statement-breakpoint
ALTER TABLE "critique_requests" ADD COLUMN "expiry_cause" text;
--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "stalled_at" timestamp (3) with time zone;
--> statement-breakpoint
-- Work that closed before its deadline was ended by a deletion or a suspension.
UPDATE critique_requests request SET expiry_cause = CASE
    WHEN request.closed_at >= request.accepted_at + interval '168 hours' THEN 'undelivered'
    WHEN request.accepted_at IS NULL AND request.closed_at >= request.requested_at + interval '72 hours' THEN 'unanswered'
    WHEN rider.deleted_at <= request.closed_at + interval '1 minute' THEN 'rider_left'
    WHEN provider.deleted_at <= request.closed_at + interval '1 minute' THEN 'provider_left'
    ELSE 'suspended' END
  FROM users rider, users provider
  WHERE request.status = 'expired' AND rider.id = request.rider_id AND provider.id = request.provider_id;
--> statement-breakpoint
-- Of a ride's open requests to one provider, the one with the most work in it stays.
WITH ranked AS (
  SELECT id, row_number() OVER (
    PARTITION BY ride_id, provider_id
    ORDER BY array_position(ARRAY['in_review', 'accepted', 'requested'], status),
      (SELECT sum(duration_sec) FROM voice_segments WHERE request_id = request.id) DESC NULLS LAST,
      requested_at, id
  ) AS place
  FROM critique_requests request WHERE status IN ('requested', 'accepted', 'in_review')
), closed AS (
  UPDATE critique_requests SET status = 'expired', expiry_cause = 'duplicate', closed_at = now()
  WHERE id IN (SELECT id FROM ranked WHERE place > 1)
  RETURNING id
)
INSERT INTO ledger_entries (user_id, type, credits, ref_kind, ref_id, created_at)
  SELECT user_id, 'release', credits, ref_kind, ref_id, now()
  FROM ledger_entries WHERE type = 'hold' AND ref_id IN (SELECT id::text FROM closed);
--> statement-breakpoint
CREATE UNIQUE INDEX "critique_requests_one_open" ON "critique_requests" USING btree ("ride_id","provider_id") WHERE "critique_requests"."status" in ('requested', 'accepted', 'in_review');
--> statement-breakpoint
-- A critique wrote its provider's name over that of the coach who taught the ride.
UPDATE records SET fields = records.fields || jsonb_build_object('coachName', coach.display_name)
  FROM lessons JOIN users coach ON coach.id = lessons.provider_id
  WHERE records.id = lessons.ride_id AND records.fields ->> 'critiqueId' IS NOT NULL;
--> statement-breakpoint
-- A deleted ride has lost its video, and has nothing to bring up to date.
INSERT INTO due_work (kind, key, due_at)
  SELECT 'upgrade-critique', id::text, 'epoch' FROM critique_requests
  WHERE video_key IS NOT NULL ORDER BY requested_at;
--> statement-breakpoint
-- These were called damaged after failed transcodes. Their originals are whole, and are tried again.
WITH revived AS (
  UPDATE uploads SET state = 'uploaded', fault = NULL
  WHERE state = 'failed' AND video_key IN (SELECT key FROM media WHERE kind = 'original')
  RETURNING id
)
INSERT INTO due_work (kind, key, due_at) SELECT 'first-transcode', id::text, 'epoch' FROM revived;
--> statement-breakpoint
ALTER TABLE "voice_segments" ADD COLUMN "recorded_on" text;
--> statement-breakpoint
ALTER TABLE due_work
  ADD COLUMN queue text,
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
END, queue = CASE
  WHEN kind IN ('lessons.settle', 'lessons.remind', 'expire-critique') THEN 'deadlines'
  WHEN kind IN ('delete-blob', 'drop-parts') THEN 'blob-cleanup'
  WHEN kind = 'finish-upload' THEN 'upload-checks'
  WHEN kind IN ('quick-copy', 'first-transcode', 'lean-copy') THEN kind
  ELSE 'upkeep'
END;
--> statement-breakpoint
UPDATE due_work SET account_id = uploads.owner_id
  FROM uploads WHERE uploads.id::text = due_work.key;
--> statement-breakpoint
ALTER TABLE due_work
  DROP COLUMN key,
  ALTER COLUMN queue SET NOT NULL,
  ALTER COLUMN payload SET NOT NULL;
--> statement-breakpoint
DROP INDEX due_work_due_at_index;
--> statement-breakpoint
CREATE INDEX due_work_waiting ON due_work USING btree (queue, account_id, due_at, id) WHERE dead_at IS NULL;
--> statement-breakpoint
CREATE INDEX due_work_payload_kind_index ON due_work USING btree (payload, kind);
--> statement-breakpoint
CREATE TABLE upload_pieces (
  blob_key uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
  upload_id uuid CONSTRAINT upload_pieces_upload_id_uploads_id_fk
    REFERENCES uploads (id) ON DELETE SET NULL,
  index integer NOT NULL,
  starts_at integer NOT NULL,
  ends_at integer NOT NULL,
  restarts integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX upload_pieces_upload_id_index_index ON upload_pieces USING btree (upload_id, index);
