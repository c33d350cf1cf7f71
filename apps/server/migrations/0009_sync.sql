ALTER TABLE "journals" ADD COLUMN "mark" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "history" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE TABLE "earlier_marks" (
	"owner_id" uuid NOT NULL,
	"mark" uuid NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "earlier_marks_owner_id_mark_pk" PRIMARY KEY("owner_id","mark")
);
--> statement-breakpoint
ALTER TABLE "earlier_marks" ADD CONSTRAINT "earlier_marks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "earlier_marks_replaced_at_index" ON "earlier_marks" USING btree ("replaced_at");
