CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE lessons ADD CONSTRAINT lessons_provider_overlap
  EXCLUDE USING gist (provider_id WITH =, tstzrange(start_at, end_at) WITH &&)
  WHERE (reason IS NULL);
--> statement-breakpoint
ALTER TABLE lessons ADD CONSTRAINT lessons_rider_overlap
  EXCLUDE USING gist (rider_id WITH =, tstzrange(start_at, end_at) WITH &&)
  WHERE (reason IS NULL);
--> statement-breakpoint
ALTER TABLE lessons ADD CONSTRAINT lessons_length
  CHECK (end_at - start_at = make_interval(mins => duration_min));
--> statement-breakpoint
ALTER TABLE lessons ADD CONSTRAINT lessons_settled
  CHECK ((reason IS NULL) = (status IN ('booked', 'live')));
