ALTER TABLE "voice_segments" ADD COLUMN "recorded_on" text;
