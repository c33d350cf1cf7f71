ALTER TABLE "room_stays" ADD COLUMN "devices" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "room_stays" ADD COLUMN "mute" jsonb;
