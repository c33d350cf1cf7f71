-- An earlier migration in this transaction may have left triggers waiting, which would block ALTER TABLE.
SET CONSTRAINTS ALL IMMEDIATE;--> statement-breakpoint

-- Close-ups
CREATE TABLE "close_ups" (
	"video_key" uuid PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"choice" jsonb,
	"revision" integer DEFAULT 0 NOT NULL,
	"copy_key" uuid,
	"views" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"several_horses" boolean DEFAULT false NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "close_ups" ADD CONSTRAINT "close_ups_video_key_media_key_fk" FOREIGN KEY ("video_key") REFERENCES "public"."media"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
DROP INDEX "media_root_key_kind_index";--> statement-breakpoint
CREATE UNIQUE INDEX "media_root_key_kind_index" ON "media" USING btree ("root_key","kind") WHERE "media"."kind" <> 'close';--> statement-breakpoint
CREATE INDEX "media_root_key_index" ON "media" USING btree ("root_key");

--> statement-breakpoint


-- Zoom and clips
ALTER TABLE "critiques" ADD COLUMN "zoom" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE TABLE "pending_clips" (
	"ride_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"source_blob_key" uuid NOT NULL,
	"video_stream" integer NOT NULL,
	"audio_stream" integer,
	"start_sec" double precision NOT NULL,
	"end_sec" double precision NOT NULL,
	"expected_bytes" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pending_clips" ADD CONSTRAINT "pending_clips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pending_clips_owner_id_index" ON "pending_clips" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "pending_clips_source_blob_key_index" ON "pending_clips" USING btree ("source_blob_key");

--> statement-breakpoint


-- Replays
ALTER TABLE "lessons" ADD COLUMN "replay_asked" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
CREATE TABLE "replay_choices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"lesson_id" uuid,
	"made_by" text NOT NULL,
	"agrees" boolean NOT NULL,
	"made_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "replay_recorders" (
	"provider_id" uuid PRIMARY KEY NOT NULL,
	"can_record" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "replays" (
	"lesson_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"made_revision" integer DEFAULT 0 NOT NULL,
	"quiet_at" timestamp (3) with time zone NOT NULL,
	"ride_id" uuid,
	"video_key" uuid,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "replays_videoKey_unique" UNIQUE("video_key")
);
--> statement-breakpoint
CREATE TABLE "replay_pieces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lesson_id" uuid NOT NULL,
	"from_at" timestamp (3) with time zone NOT NULL,
	"to_at" timestamp (3) with time zone NOT NULL,
	"packets" integer NOT NULL,
	"size_bytes" integer NOT NULL,
	"encoding" text NOT NULL,
	"media_key" uuid,
	"first_packet" integer
);
--> statement-breakpoint
ALTER TABLE "replay_choices" ADD CONSTRAINT "replay_choices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "replay_choices" ADD CONSTRAINT "replay_choices_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "replay_recorders" ADD CONSTRAINT "replay_recorders_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "replays" ADD CONSTRAINT "replays_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "replays" ADD CONSTRAINT "replays_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "replay_pieces" ADD CONSTRAINT "replay_pieces_lesson_id_replays_lesson_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."replays"("lesson_id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "replay_choices_user_id_lesson_id_made_at_index" ON "replay_choices" USING btree ("user_id","lesson_id","made_at");
--> statement-breakpoint
CREATE INDEX "replays_owner_id_index" ON "replays" USING btree ("owner_id");
--> statement-breakpoint
CREATE INDEX "replay_pieces_lesson_id_from_at_index" ON "replay_pieces" USING btree ("lesson_id","from_at");

--> statement-breakpoint


-- Threads
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"established" boolean NOT NULL,
	"last_position" integer NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	"rider_read_position" integer DEFAULT 0 NOT NULL,
	"provider_read_position" integer DEFAULT 0 NOT NULL,
	"rider_unread" integer DEFAULT 0 NOT NULL,
	"provider_unread" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"sender_id" uuid,
	"text" text DEFAULT '' NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"card_kind" text,
	"card_id" uuid,
	"at_sec" double precision,
	"start_at" timestamp (3) with time zone,
	"former_start_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ride_shares" (
	"ride_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ride_shares_ride_id_provider_id_pk" PRIMARY KEY("ride_id","provider_id")
);
--> statement-breakpoint
-- Earlier work becomes each pair's history. A past move left no record, so a booking shows the
-- lesson's present time, and a wrap-up is dated by its lesson's end.
WITH happened (rider_id, provider_id, kind, sender_id, card_kind, card_id, start_at, at, step) AS (
  SELECT rider_id, provider_id, 'lesson_booked', rider_id, 'lesson', id, start_at, created_at, 1 FROM lessons
  UNION ALL
  SELECT rider_id, provider_id, 'lesson_cancelled',
    CASE WHEN reason = 'provider_cancelled' THEN provider_id WHEN reason IN ('rider_cancelled', 'rider_cancelled_late') THEN rider_id END,
    'lesson', id, NULL, greatest(settled_at, created_at), 2
  FROM lessons WHERE reason IN ('provider_cancelled', 'provider_suspended', 'provider_deleted',
    'rider_cancelled', 'rider_cancelled_late', 'rider_deleted', 'rider_deleted_late')
  UNION ALL
  SELECT rider_id, provider_id, 'lesson_wrapped_up', provider_id, 'lesson', id, NULL, greatest(coalesce(settled_at, end_at), created_at), 2
  FROM lessons WHERE wrap_up IS NOT NULL
  UNION ALL
  SELECT rider_id, provider_id, 'critique_requested', rider_id, 'critique', id, NULL, requested_at, 1 FROM critique_requests
  UNION ALL
  SELECT rider_id, provider_id, 'critique_delivered', provider_id, 'critique', id, NULL, delivered_at, 2
  FROM critique_requests WHERE delivered_at IS NOT NULL
  UNION ALL
  SELECT rider_id, provider_id, 'critique_ended',
    CASE WHEN status = 'declined' OR expiry_cause = 'handed_back' THEN provider_id WHEN expiry_cause = 'withdrawn' THEN rider_id END,
    'critique', id, NULL, greatest(closed_at, requested_at), 2
  FROM critique_requests WHERE status IN ('declined', 'expired')
), begun AS (
  INSERT INTO threads (rider_id, provider_id, established, last_position, last_at)
  SELECT rider_id, provider_id, true, count(*), max(at) FROM happened GROUP BY rider_id, provider_id
  RETURNING id, rider_id, provider_id
)
INSERT INTO messages (thread_id, position, kind, sender_id, card_kind, card_id, start_at, created_at)
SELECT begun.id, row_number() OVER (PARTITION BY begun.id ORDER BY at, step, card_id), kind, sender_id, card_kind, card_id, start_at, at
FROM happened JOIN begun USING (rider_id, provider_id);
--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "ride_shares" ADD CONSTRAINT "ride_shares_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "ride_shares" ADD CONSTRAINT "ride_shares_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "threads_provider_id_rider_id_index" ON "threads" USING btree ("provider_id","rider_id");
--> statement-breakpoint
CREATE INDEX "threads_rider_id_last_at_id_index" ON "threads" USING btree ("rider_id","last_at","id");
--> statement-breakpoint
CREATE INDEX "threads_provider_id_last_at_id_index" ON "threads" USING btree ("provider_id","last_at","id");
--> statement-breakpoint
CREATE INDEX "threads_rider_unread" ON "threads" USING btree ("rider_id") WHERE "threads"."rider_unread" > 0;
--> statement-breakpoint
CREATE INDEX "threads_provider_unread" ON "threads" USING btree ("provider_id") WHERE "threads"."provider_unread" > 0;
--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_position_index" ON "messages" USING btree ("thread_id","position");
--> statement-breakpoint
CREATE INDEX "ride_shares_rider_id_expires_at_index" ON "ride_shares" USING btree ("rider_id","expires_at");
--> statement-breakpoint
CREATE INDEX "ride_shares_provider_id_index" ON "ride_shares" USING btree ("provider_id");

--> statement-breakpoint


-- Standing lessons and proposals
ALTER TABLE "lessons" ADD COLUMN "series_id" uuid;
--> statement-breakpoint
ALTER TABLE "lessons" ADD COLUMN "waived" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
CREATE TABLE "lesson_series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL CONSTRAINT "lesson_series_rider_id_users_id_fk" REFERENCES "users"("id"),
	"provider_id" uuid NOT NULL CONSTRAINT "lesson_series_provider_id_users_id_fk" REFERENCES "users"("id"),
	"first_wall" timestamp (3) with time zone NOT NULL,
	"timezone" text NOT NULL,
	"every_weeks" integer NOT NULL,
	"duration_min" integer NOT NULL,
	"price_credits" integer NOT NULL,
	"plan" jsonb NOT NULL,
	"ended_by" text,
	"end_message" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "series_weeks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"series_id" uuid NOT NULL CONSTRAINT "series_weeks_series_id_lesson_series_id_fk" REFERENCES "lesson_series"("id"),
	"number" integer NOT NULL,
	"rider_id" uuid NOT NULL CONSTRAINT "series_weeks_rider_id_users_id_fk" REFERENCES "users"("id"),
	"provider_id" uuid NOT NULL CONSTRAINT "series_weeks_provider_id_users_id_fk" REFERENCES "users"("id"),
	"start_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"state" text NOT NULL,
	"moved" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "series_weeks_seriesId_number_unique" UNIQUE("series_id","number")
);
--> statement-breakpoint
CREATE TABLE "lesson_proposals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL CONSTRAINT "lesson_proposals_rider_id_users_id_fk" REFERENCES "users"("id"),
	"provider_id" uuid NOT NULL CONSTRAINT "lesson_proposals_provider_id_users_id_fk" REFERENCES "users"("id"),
	"start_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"message" text NOT NULL,
	"price_credits" integer,
	"from_at" timestamp (3) with time zone,
	"lesson_id" uuid,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "taken_times" (
	"id" uuid PRIMARY KEY NOT NULL,
	"rider_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"kept" boolean NOT NULL
);
--> statement-breakpoint
CREATE INDEX "lesson_series_rider_id_created_at_index" ON "lesson_series" USING btree ("rider_id","created_at");
--> statement-breakpoint
CREATE INDEX "lesson_series_provider_id_created_at_index" ON "lesson_series" USING btree ("provider_id","created_at");
--> statement-breakpoint
CREATE INDEX "series_weeks_rider_id_start_at_id_index" ON "series_weeks" USING btree ("rider_id","start_at","id");
--> statement-breakpoint
CREATE INDEX "series_weeks_provider_id_start_at_id_index" ON "series_weeks" USING btree ("provider_id","start_at","id");
--> statement-breakpoint
CREATE INDEX "lesson_proposals_rider_id_start_at_id_index" ON "lesson_proposals" USING btree ("rider_id","start_at","id");
--> statement-breakpoint
CREATE INDEX "lesson_proposals_provider_id_start_at_id_index" ON "lesson_proposals" USING btree ("provider_id","start_at","id");
--> statement-breakpoint
CREATE INDEX "taken_times_rider_id_start_at_index" ON "taken_times" USING btree ("rider_id","start_at") WHERE kept;
--> statement-breakpoint
CREATE INDEX "taken_times_provider_id_start_at_index" ON "taken_times" USING btree ("provider_id","start_at") WHERE kept;
--> statement-breakpoint
INSERT INTO taken_times
  SELECT id, rider_id, provider_id, start_at, end_at, false FROM lessons WHERE reason IS NULL;
--> statement-breakpoint
ALTER TABLE taken_times ADD CONSTRAINT taken_times_provider_overlap
  EXCLUDE USING gist (provider_id WITH =, tstzrange(start_at, end_at) WITH &&);
--> statement-breakpoint
ALTER TABLE taken_times ADD CONSTRAINT taken_times_rider_overlap
  EXCLUDE USING gist (rider_id WITH =, tstzrange(start_at, end_at) WITH &&);
--> statement-breakpoint
-- A constraint cannot span two tables, so lessons and kept weeks both copy their times into one.
CREATE FUNCTION take_time() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  is_week boolean := TG_TABLE_NAME = 'series_weeks';
  takes boolean;
BEGIN
  IF TG_OP <> 'INSERT' THEN
    DELETE FROM taken_times WHERE id = OLD.id AND kept = is_week;
  END IF;
  IF is_week THEN
    takes := NEW.state IN ('kept', 'needs_credits', 'needs_price');
  ELSE
    takes := NEW.reason IS NULL;
  END IF;
  IF takes AND TG_OP <> 'DELETE' THEN
    INSERT INTO taken_times VALUES (NEW.id, NEW.rider_id, NEW.provider_id, NEW.start_at,
      NEW.start_at + make_interval(mins => NEW.duration_min), is_week);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER lessons_take_time
  AFTER INSERT OR DELETE OR UPDATE OF rider_id, provider_id, start_at, duration_min, reason ON lessons
  FOR EACH ROW EXECUTE FUNCTION take_time();
--> statement-breakpoint
CREATE TRIGGER series_weeks_take_time AFTER INSERT OR DELETE OR UPDATE ON series_weeks
  FOR EACH ROW EXECUTE FUNCTION take_time();

--> statement-breakpoint


-- Students, shared journals and calendar feeds
CREATE TABLE "coachings" (
	"provider_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"first_at" timestamp (3) with time zone NOT NULL,
	"latest_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "coachings_provider_id_rider_id_pk" PRIMARY KEY("provider_id","rider_id")
);
--> statement-breakpoint
CREATE TABLE "private_notes" (
	"provider_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"text" text,
	"written_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "private_notes_provider_id_rider_id_id_pk" PRIMARY KEY("provider_id","rider_id","id")
);
--> statement-breakpoint
CREATE TABLE "journal_shares" (
	"rider_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"horse_id" uuid NOT NULL,
	"shared_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "journal_shares_rider_id_provider_id_horse_id_pk" PRIMARY KEY("rider_id","provider_id","horse_id")
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "coachings" ADD CONSTRAINT "coachings_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "coachings" ADD CONSTRAINT "coachings_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "private_notes" ADD CONSTRAINT "private_notes_pair" FOREIGN KEY ("provider_id","rider_id") REFERENCES "public"."coachings"("provider_id","rider_id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "journal_shares" ADD CONSTRAINT "journal_shares_pair" FOREIGN KEY ("provider_id","rider_id") REFERENCES "public"."coachings"("provider_id","rider_id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "coachings_provider_id_latest_at_rider_id_index" ON "coachings" USING btree ("provider_id","latest_at","rider_id");
--> statement-breakpoint
CREATE INDEX "coachings_rider_id_latest_at_provider_id_index" ON "coachings" USING btree ("rider_id","latest_at","provider_id");
--> statement-breakpoint
CREATE INDEX "journal_shares_provider_id_index" ON "journal_shares" USING btree ("provider_id");
--> statement-breakpoint
CREATE INDEX "lessons_rider_id_provider_id_start_at_index" ON "lessons" USING btree ("rider_id","provider_id","start_at");
--> statement-breakpoint
CREATE INDEX "records_homework_index" ON "records" USING btree (("fields" ->> 'providerId'),"owner_id",("fields" @> '{"done": true}')) WHERE "records"."kind" = 'checklist';
--> statement-breakpoint
INSERT INTO coachings (provider_id, rider_id, first_at, latest_at)
SELECT provider_id, rider_id, min(made_at), max(made_at)
FROM (SELECT provider_id, rider_id, created_at AS made_at FROM lessons
  UNION ALL SELECT provider_id, rider_id, requested_at FROM critique_requests) work
WHERE NOT EXISTS (SELECT FROM users WHERE id IN (provider_id, rider_id) AND deleted_at IS NOT NULL)
GROUP BY provider_id, rider_id;
--> statement-breakpoint
-- New work makes its rider one of its provider's students. The argument names the column of its time.
CREATE FUNCTION coachings_follow() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO coachings (provider_id, rider_id, first_at, latest_at)
  SELECT provider_id, rider_id, min(made_at), max(made_at)
  FROM added, LATERAL (SELECT (to_jsonb(added) ->> TG_ARGV[0])::timestamptz AS made_at) made
  GROUP BY provider_id, rider_id
  ON CONFLICT (provider_id, rider_id) DO UPDATE SET
    first_at = least(coachings.first_at, excluded.first_at),
    latest_at = greatest(coachings.latest_at, excluded.latest_at);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER lessons_coaching AFTER INSERT ON lessons REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION coachings_follow('created_at');
--> statement-breakpoint
CREATE TRIGGER lesson_series_coaching AFTER INSERT ON lesson_series REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION coachings_follow('created_at');
--> statement-breakpoint
CREATE TRIGGER critique_requests_coaching AFTER INSERT ON critique_requests REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION coachings_follow('requested_at');

--> statement-breakpoint


-- Search by name and public pages
ALTER TABLE "users" ADD COLUMN "search_name" text;--> statement-breakpoint
CREATE FUNCTION name_pieces(words text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 200
RETURN ARRAY(
  SELECT substr(word, place, size)
  FROM string_to_table(words, ' ') word, generate_series(1, 3) size,
    generate_series(1, length(word) - size + 1) place
);--> statement-breakpoint
CREATE INDEX "providers_by_name" ON "users" USING gin (name_pieces("search_name")) WHERE role = 'provider';--> statement-breakpoint
CREATE INDEX "users_with_unfolded_names" ON "users" USING btree ("id") WHERE search_name is null;--> statement-breakpoint
ALTER TABLE "provider_profiles" ADD COLUMN "page_on" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_profiles" ADD COLUMN "page_slug" text;--> statement-breakpoint
CREATE UNIQUE INDEX "providers_by_page" ON "provider_profiles" USING btree ("page_slug");

--> statement-breakpoint


-- Imports
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY,
	"owner_id" uuid NOT NULL CONSTRAINT "imports_owner_id_users_id_fk" REFERENCES "public"."users"("id"),
	"created_at" timestamp (3) with time zone NOT NULL,
	"file_name" text,
	"added_ids" uuid[] NOT NULL,
	"horse_ids" uuid[] NOT NULL,
	"replaced" jsonb NOT NULL
);
--> statement-breakpoint
CREATE INDEX "imports_owner_id_index" ON "imports" USING btree ("owner_id");

--> statement-breakpoint



-- Trimmed uploads
ALTER TABLE "uploads" ADD COLUMN "span" jsonb;

--> statement-breakpoint


-- Attachments and downloads

--> statement-breakpoint


-- Mail
CREATE TABLE "mail_confirmations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mail_confirmations_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "mail_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"topics_off" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reset_codes" DROP CONSTRAINT "reset_codes_pkey";
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD PRIMARY KEY ("code_hash");
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "seen" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "mailed_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "mail_confirmations" ADD CONSTRAINT "mail_confirmations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "mail_settings" ADD CONSTRAINT "mail_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "reset_codes_user_id_index" ON "reset_codes" USING btree ("user_id");

--> statement-breakpoint


-- Adults and young riders
ALTER TABLE "users" ADD COLUMN "adult_confirmed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "young_rider" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "shared_computer" boolean DEFAULT false NOT NULL;
--> statement-breakpoint


-- Orders, certificates, pay and terms
CREATE TABLE "terms_versions" (
	"version" integer PRIMARY KEY NOT NULL,
	"terms" jsonb NOT NULL,
	"privacy" jsonb NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"pack_id" text NOT NULL,
	"credits" integer NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "orders_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "price_lists" (
	"currency" text PRIMARY KEY NOT NULL,
	"prices" jsonb NOT NULL,
	"instructions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_methods" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"details" text NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "accepted_terms" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "provider_profiles" ADD COLUMN "certificates" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_currency_price_lists_currency_fk" FOREIGN KEY ("currency") REFERENCES "public"."price_lists"("currency") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "payout_methods" ADD CONSTRAINT "payout_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "orders_rider_id_index" ON "orders" USING btree ("rider_id");
--> statement-breakpoint
CREATE INDEX "orders_closed_at_index" ON "orders" USING btree ("closed_at");
--> statement-breakpoint
CREATE INDEX "orders_status_created_at_id_index" ON "orders" USING btree ("status","created_at","id");
--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_waiting_for_a_pack" ON "orders" USING btree ("rider_id","pack_id") WHERE "orders"."status" = 'waiting';
--> statement-breakpoint
CREATE INDEX "lessons_settled_at_index" ON "lessons" USING btree ("settled_at");
--> statement-breakpoint
CREATE INDEX "ledger_top_ups_by_time" ON "ledger_entries" USING btree ("created_at") WHERE "ledger_entries"."type" = 'topup';
