INSERT INTO listing_version (version) VALUES ('first');
--> statement-breakpoint
CREATE FUNCTION listing_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE listing_version SET version = pg_current_xact_id()::text
  WHERE version <> pg_current_xact_id()::text;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Deferred, so that the one row is the last lock a transaction takes, and is held only to commit.
CREATE CONSTRAINT TRIGGER profile_changes_listing AFTER INSERT OR UPDATE OR DELETE ON provider_profiles
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION listing_changed();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER name_changes_listing AFTER UPDATE OF display_name ON users
  INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.role = 'provider') EXECUTE FUNCTION listing_changed();
