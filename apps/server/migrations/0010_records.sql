-- Care had no status, and an appointment counted as done once its day came. Those stay done. They
-- move to the end of their journals, so that phones pull them. The margins cover every time zone.
WITH "kept" AS (
  SELECT "id", "owner_id", row_number() OVER (PARTITION BY "owner_id" ORDER BY "position") AS "nth"
  FROM "records"
  WHERE "kind" = 'care'
    AND "fields" ->> 'careDate' < to_char(now() - interval '1 day', 'YYYY-MM-DD')
    AND "fields" ->> 'careDate' >= left("fields" ->> 'createdAt', 10)
), "moved" AS (
  UPDATE "journals" SET "position" = "journals"."position" + "counted"."count"
  FROM (SELECT "owner_id", count(*) FROM "kept" GROUP BY "owner_id") AS "counted"
  WHERE "journals"."owner_id" = "counted"."owner_id"
  RETURNING "journals"."owner_id", "journals"."position" - "counted"."count" AS "start"
)
UPDATE "records" SET
  "fields" = "fields" || '{"status": "done"}',
  "version" = "version" + 1,
  "position" = "moved"."start" + "kept"."nth"
FROM "kept" JOIN "moved" USING ("owner_id")
WHERE "records"."id" = "kept"."id";
--> statement-breakpoint
CREATE INDEX "records_ride_date_index" ON "records" USING btree ("owner_id",("fields" ->> 'rideDate')) WHERE "records"."kind" = 'ride';
