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
