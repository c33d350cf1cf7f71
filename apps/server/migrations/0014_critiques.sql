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
