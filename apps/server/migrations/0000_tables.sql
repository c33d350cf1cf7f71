CREATE TABLE "known_addresses" (
	"user_id" uuid NOT NULL,
	"address_hash" text NOT NULL,
	CONSTRAINT "known_addresses_user_id_address_hash_pk" PRIMARY KEY("user_id","address_hash")
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_previousTokenHash_unique" UNIQUE("previous_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text,
	"language" text DEFAULT 'en' NOT NULL,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "critique_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"ride_id" uuid NOT NULL,
	"ride_date" date NOT NULL,
	"horse_id" uuid,
	"horse_name" text,
	"video_key" text,
	"pinned_video" jsonb,
	"questions" text NOT NULL,
	"price_credits" integer NOT NULL,
	"status" text NOT NULL,
	"decline_reason" text,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"access_ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "critiques" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"audio_key" text,
	"annotations" jsonb NOT NULL,
	"playback" jsonb NOT NULL,
	"summary" text NOT NULL,
	"homework" text[] NOT NULL,
	"duration_sec" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voice_segments" (
	"request_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"duration_sec" double precision NOT NULL,
	"aac" "bytea" NOT NULL,
	CONSTRAINT "voice_segments_request_id_id_pk" PRIMARY KEY("request_id","id")
);
--> statement-breakpoint
CREATE TABLE "availabilities" (
	"provider_id" uuid PRIMARY KEY NOT NULL,
	"timezone" text NOT NULL,
	"slots" jsonb NOT NULL,
	"notice_min" integer NOT NULL,
	"gap_min" integer NOT NULL,
	"days_off" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"price_credits" integer NOT NULL,
	"room_name" text NOT NULL,
	"status" text DEFAULT 'booked' NOT NULL,
	"horse_id" uuid,
	"horse_name" text,
	"goal" text DEFAULT '' NOT NULL,
	"arena_address" text DEFAULT '' NOT NULL,
	"emergency_contact" text DEFAULT '' NOT NULL,
	"attendance" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"met_at" timestamp (3) with time zone,
	"notes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"wrap_up" jsonb,
	"reason" text,
	"cancel_message" text DEFAULT '' NOT NULL,
	"given_sec" integer,
	"settled_at" timestamp (3) with time zone,
	"access_ended" boolean DEFAULT false NOT NULL,
	"refunded" boolean DEFAULT false NOT NULL,
	"ride_id" uuid,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "lessons_roomName_unique" UNIQUE("room_name")
);
--> statement-breakpoint
CREATE TABLE "server_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"leased_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"root_key" uuid NOT NULL,
	"blob_key" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"audience" text DEFAULT 'private' NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"shape" jsonb,
	"pinned" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "media_blobKey_unique" UNIQUE("blob_key")
);
--> statement-breakpoint
CREATE TABLE "media_grants" (
	"root_key" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"ref_id" uuid NOT NULL,
	"until" timestamp (3) with time zone,
	CONSTRAINT "media_grants_root_key_user_id_ref_id_pk" PRIMARY KEY("root_key","user_id","ref_id")
);
--> statement-breakpoint
CREATE TABLE "upload_chunks" (
	"upload_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"checksum" bigint NOT NULL,
	"receipt" text NOT NULL,
	CONSTRAINT "upload_chunks_upload_id_index_pk" PRIMARY KEY("upload_id","index")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"ride_id" uuid NOT NULL,
	"file_id" uuid,
	"video_key" uuid NOT NULL,
	"handle" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"chunk_bytes" integer NOT NULL,
	"stored_bytes" bigint DEFAULT 0 NOT NULL,
	"state" text DEFAULT 'uploading' NOT NULL,
	"fault" text,
	"facts" jsonb,
	"active_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "uploads_rideId_unique" UNIQUE("ride_id"),
	CONSTRAINT "uploads_videoKey_unique" UNIQUE("video_key")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb NOT NULL,
	"once_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_actions" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"ref_id" text,
	"credits" integer,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bus_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payload" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "due_work" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"leased_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"answer" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_version" (
	"version" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"disciplines" text[] NOT NULL,
	"background" text NOT NULL,
	"credentials" text NOT NULL,
	"photo_key" uuid,
	"status" text NOT NULL,
	"status_reason" text,
	"checks" text,
	"critique_price" integer,
	"live_price_per_30" integer,
	"prices_set" boolean GENERATED ALWAYS AS (critique_price is not null and live_price_per_30 is not null) STORED NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rank" integer GENERATED ALWAYS AS ((rating_sum + 12)::bigint * 10000 / (rating_count + 3)) STORED NOT NULL,
	"applied_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"owner_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	CONSTRAINT "applied_changes_owner_id_change_id_pk" PRIMARY KEY("owner_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "journals" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"position" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"parent_id" uuid,
	"version" integer NOT NULL,
	"position" bigint NOT NULL,
	"fields" jsonb NOT NULL,
	"stamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"item_kind" text NOT NULL,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"edited" boolean DEFAULT false NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_itemId_unique" UNIQUE("item_id"),
	CONSTRAINT "reviews_stars" CHECK (stars between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "room_stays" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"lesson_id" uuid NOT NULL,
	"sessions" jsonb NOT NULL,
	"claim" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"excerpt" text,
	"status" text DEFAULT 'open' NOT NULL,
	"answer" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "departed_payees" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_batches" (
	"week" date PRIMARY KEY NOT NULL,
	"payouts" integer DEFAULT 0 NOT NULL,
	"credits" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider_id" uuid NOT NULL,
	"week" date NOT NULL,
	"credits" integer NOT NULL,
	"credit_value_minor" integer NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"credits" integer NOT NULL,
	"ref_kind" text NOT NULL,
	"ref_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_credits_not_negative" CHECK ("ledger_entries"."credits" >= 0)
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"available" integer DEFAULT 0 NOT NULL,
	"held" integer DEFAULT 0 NOT NULL,
	"pending" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "wallet_not_overdrawn" CHECK ("wallets"."available" >= 0 and "wallets"."held" >= 0)
);
--> statement-breakpoint
ALTER TABLE "known_addresses" ADD CONSTRAINT "known_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "critique_requests" ADD CONSTRAINT "critique_requests_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "critique_requests" ADD CONSTRAINT "critique_requests_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "critiques" ADD CONSTRAINT "critiques_request_id_critique_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."critique_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_segments" ADD CONSTRAINT "voice_segments_request_id_critique_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."critique_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availabilities" ADD CONSTRAINT "availabilities_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_grants" ADD CONSTRAINT "media_grants_root_key_media_key_fk" FOREIGN KEY ("root_key") REFERENCES "public"."media"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_grants" ADD CONSTRAINT "media_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_chunks" ADD CONSTRAINT "upload_chunks_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_profiles" ADD CONSTRAINT "provider_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journals" ADD CONSTRAINT "journals_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_stays" ADD CONSTRAINT "room_stays_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departed_payees" ADD CONSTRAINT "departed_payees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_week_payout_batches_week_fk" FOREIGN KEY ("week") REFERENCES "public"."payout_batches"("week") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_by_email_start" ON "users" USING btree ("email" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "users_by_name_start" ON "users" USING btree (lower("display_name") text_pattern_ops);--> statement-breakpoint
CREATE INDEX "critique_requests_rider_id_requested_at_id_index" ON "critique_requests" USING btree ("rider_id","requested_at","id");--> statement-breakpoint
CREATE INDEX "critique_requests_provider_id_requested_at_id_index" ON "critique_requests" USING btree ("provider_id","requested_at","id");--> statement-breakpoint
CREATE INDEX "critique_requests_queue" ON "critique_requests" USING btree ("provider_id","requested_at","id") WHERE "critique_requests"."status" in ('requested', 'accepted', 'in_review');--> statement-breakpoint
CREATE INDEX "critique_requests_ride_id_index" ON "critique_requests" USING btree ("ride_id");--> statement-breakpoint
CREATE INDEX "lessons_rider_id_start_at_id_index" ON "lessons" USING btree ("rider_id","start_at","id");--> statement-breakpoint
CREATE INDEX "lessons_provider_id_start_at_id_index" ON "lessons" USING btree ("provider_id","start_at","id");--> statement-breakpoint
CREATE INDEX "lessons_rider_id_created_at_index" ON "lessons" USING btree ("rider_id","created_at");--> statement-breakpoint
CREATE INDEX "server_runs_last_seen_at_index" ON "server_runs" USING btree ("last_seen_at");--> statement-breakpoint
CREATE UNIQUE INDEX "media_root_key_kind_index" ON "media" USING btree ("root_key","kind");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_grants_ref_id_index" ON "media_grants" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "media_grants_user_id_index" ON "media_grants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_state_index" ON "uploads" USING btree ("owner_id","state");--> statement-breakpoint
CREATE INDEX "uploads_unfinished" ON "uploads" USING btree ("active_at") WHERE "uploads"."state" = 'uploading';--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_session_id_index" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_sequence_index" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_user_id_once_key_index" ON "notifications" USING btree ("user_id","once_key");--> statement-breakpoint
CREATE INDEX "operator_actions_subject_id_index" ON "operator_actions" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "due_work_due_at_index" ON "due_work" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "due_work_kind_key_index" ON "due_work" USING btree ("kind","key");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "provider_profiles_status_applied_at_user_id_index" ON "provider_profiles" USING btree ("status","applied_at","user_id");--> statement-breakpoint
CREATE INDEX "providers_listed_in_any" ON "provider_profiles" USING btree ("rank","user_id") WHERE status = 'approved' and prices_set;--> statement-breakpoint
CREATE INDEX "providers_listed_in_dressage" ON "provider_profiles" USING btree ("rank","user_id") WHERE status = 'approved' and prices_set and 'dressage' = any(disciplines);--> statement-breakpoint
CREATE INDEX "providers_listed_in_hunters" ON "provider_profiles" USING btree ("rank","user_id") WHERE status = 'approved' and prices_set and 'hunters' = any(disciplines);--> statement-breakpoint
CREATE INDEX "providers_listed_in_reining" ON "provider_profiles" USING btree ("rank","user_id") WHERE status = 'approved' and prices_set and 'reining' = any(disciplines);--> statement-breakpoint
CREATE INDEX "providers_listed_in_cutting" ON "provider_profiles" USING btree ("rank","user_id") WHERE status = 'approved' and prices_set and 'cutting' = any(disciplines);--> statement-breakpoint
CREATE INDEX "providers_listed_in_barrel_racing" ON "provider_profiles" USING btree ("rank","user_id") WHERE status = 'approved' and prices_set and 'barrel_racing' = any(disciplines);--> statement-breakpoint
CREATE INDEX "providers_listed_in_ranch" ON "provider_profiles" USING btree ("rank","user_id") WHERE status = 'approved' and prices_set and 'ranch' = any(disciplines);--> statement-breakpoint
CREATE UNIQUE INDEX "records_owner_id_position_index" ON "records" USING btree ("owner_id","position");--> statement-breakpoint
CREATE INDEX "records_parent_id_kind_index" ON "records" USING btree ("parent_id","kind");--> statement-breakpoint
CREATE INDEX "reviews_provider_id_created_at_id_index" ON "reviews" USING btree ("provider_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_rider_id_index" ON "reviews" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "report_once" ON "reports" USING btree ("target_id","reporter_id") WHERE "reports"."status" = 'open' or "reports"."kind" in ('critique', 'lesson');--> statement-breakpoint
CREATE INDEX "reports_reporter_id_target_id_index" ON "reports" USING btree ("reporter_id","target_id");--> statement-breakpoint
CREATE INDEX "reports_subject_id_index" ON "reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("created_at","id") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_created_at_id_index" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_week_provider_id_index" ON "payouts" USING btree ("week","provider_id");--> statement-breakpoint
CREATE INDEX "payouts_provider_id_week_index" ON "payouts" USING btree ("provider_id","week");--> statement-breakpoint
CREATE INDEX "payouts_pending" ON "payouts" USING btree ("week") WHERE "payouts"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "ledger_entries_user_id_id_index" ON "ledger_entries" USING btree ("user_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_once_for_each_ref" ON "ledger_entries" USING btree ("ref_id","type");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_hold_resolves_once" ON "ledger_entries" USING btree ("ref_id") WHERE "ledger_entries"."type" in ('capture', 'release');