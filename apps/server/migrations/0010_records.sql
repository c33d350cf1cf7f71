WITH "care" AS (
  SELECT "id", "fields", "fields" ->> 'careDate' AS "day",
    lower(btrim(coalesce("fields" ->> 'title', ''))) AS "title",
    "fields" ->> 'repeat' IS NOT NULL AS "repeats",
    "fields" ->> 'careDate' < to_char(now() - interval '1 day', 'YYYY-MM-DD') AS "past",
    concat_ws('/', "owner_id", "parent_id", "fields" ->> 'type',
      CASE WHEN "fields" ->> 'type' IN ('vaccination', 'vet')
        THEN lower(btrim(coalesce("fields" ->> 'title', ''))) ELSE '' END) AS "schedule"
  FROM "records" WHERE "kind" = 'care' AND NOT "deleted"
), "last_repeat" AS (
  SELECT DISTINCT ON ("schedule") * FROM "care" WHERE "repeats"
  ORDER BY "schedule", "day" DESC, "fields" ->> 'createdAt' DESC NULLS LAST
), "corrections" ("id", "field", "value") AS (
  -- Care had no status, and an appointment counted as done once its day came. Those stay done. The
  -- margins cover every time zone.
  SELECT "id", 'status', '"done"'::jsonb FROM "care"
  WHERE "past" AND "day" >= left("fields" ->> 'createdAt', 10)
  UNION ALL
  -- A visit without Repeat was the way to end a schedule. It still ends it, unless it has a reason
  -- of its own, such as a lost shoe.
  SELECT "care"."id", 'endsSchedule', 'true' FROM "care" JOIN "last_repeat" USING ("schedule")
  WHERE NOT "care"."repeats" AND "care"."day" >= "last_repeat"."day"
    AND "care"."day" <= to_char(now(), 'YYYY-MM-DD') AND "care"."title" IN ('', "last_repeat"."title")
  UNION ALL
  -- The import saved a workbook's 68.5% as 0.685. An imported ride's id is a version 8 UUID.
  SELECT "id", 'result',
    jsonb_set("fields" -> 'result', '{value}', to_jsonb((("fields" #> '{result,value}')::float8 * 100)::numeric))
  FROM "records"
  WHERE "kind" = 'ride' AND substr("id"::text, 15, 1) = '8'
    AND "fields" @@ '$.result.discipline == "dressage" && $.result.value > 0 && $.result.value <= 1'
), "corrected" AS (
  SELECT "id", "owner_id", jsonb_object_agg("field", "value") AS "patch",
    row_number() OVER (PARTITION BY "owner_id" ORDER BY "position") AS "nth"
  FROM "corrections" JOIN "records" USING ("id") GROUP BY "id", "owner_id", "position"
), "moved" AS (
  -- Each corrected record moves to the end of its journal, so that phones pull it.
  UPDATE "journals" SET "position" = "journals"."position" + "counted"."count"
  FROM (SELECT "owner_id", count(*) FROM "corrected" GROUP BY "owner_id") AS "counted"
  WHERE "journals"."owner_id" = "counted"."owner_id"
  RETURNING "journals"."owner_id", "journals"."position" - "counted"."count" AS "start"
)
UPDATE "records" SET
  "fields" = "fields" || "corrected"."patch",
  "version" = "version" + 1,
  "position" = "moved"."start" + "corrected"."nth"
FROM "corrected" JOIN "moved" USING ("owner_id")
WHERE "records"."id" = "corrected"."id";
--> statement-breakpoint
CREATE INDEX "records_ride_date_index" ON "records" USING btree ("owner_id",("fields" ->> 'rideDate')) WHERE "records"."kind" = 'ride';
