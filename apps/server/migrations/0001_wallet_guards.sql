CREATE FUNCTION ledger_refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The ledger is append-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION ledger_refuse_change();
--> statement-breakpoint
-- An entry that settles another must match it, and every entry moves its owner's wallet.
CREATE FUNCTION ledger_apply() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  settles text := CASE NEW.type
    WHEN 'capture' THEN 'hold'
    WHEN 'release' THEN 'hold'
    WHEN 'refund' THEN 'capture'
    WHEN 'reversal' THEN 'earning'
    WHEN 'payout_returned' THEN 'payout'
  END;
BEGIN
  IF settles IS NOT NULL AND NOT EXISTS (
    SELECT FROM ledger_entries
    WHERE ref_id = NEW.ref_id AND type = settles AND user_id = NEW.user_id AND credits = NEW.credits
  ) THEN
    RAISE EXCEPTION 'A % needs its matching %', NEW.type, settles;
  END IF;

  INSERT INTO wallets (user_id) VALUES (NEW.user_id) ON CONFLICT DO NOTHING;
  UPDATE wallets SET
    available = available + NEW.credits * CASE
      WHEN NEW.type IN ('topup', 'release', 'refund') THEN 1
      WHEN NEW.type = 'hold' THEN -1
      ELSE 0 END,
    held = held + NEW.credits * CASE
      WHEN NEW.type = 'hold' THEN 1
      WHEN NEW.type IN ('release', 'capture') THEN -1
      ELSE 0 END,
    pending = pending + NEW.credits * CASE
      WHEN NEW.type IN ('earning', 'payout_returned') THEN 1
      WHEN NEW.type IN ('reversal', 'payout') THEN -1
      ELSE 0 END
  WHERE user_id = NEW.user_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_apply AFTER INSERT ON ledger_entries
  FOR EACH ROW EXECUTE FUNCTION ledger_apply();
