DROP TRIGGER profile_changes_listing ON provider_profiles;
--> statement-breakpoint
DROP TRIGGER name_changes_listing ON users;
--> statement-breakpoint
DROP FUNCTION listing_changed();
--> statement-breakpoint
DROP TABLE "listing_version" CASCADE;
