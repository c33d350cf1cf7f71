-- A provider's rating is the sum and count of their visible reviews, whatever changes one.
CREATE FUNCTION reviews_apply() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' AND NOT OLD.hidden THEN
    UPDATE provider_profiles
      SET rating_sum = rating_sum - OLD.stars, rating_count = rating_count - 1
      WHERE user_id = OLD.provider_id;
  END IF;
  IF TG_OP <> 'DELETE' AND NOT NEW.hidden THEN
    UPDATE provider_profiles
      SET rating_sum = rating_sum + NEW.stars, rating_count = rating_count + 1
      WHERE user_id = NEW.provider_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER reviews_rating AFTER INSERT OR DELETE OR UPDATE OF stars, hidden ON reviews
  FOR EACH ROW EXECUTE FUNCTION reviews_apply();
