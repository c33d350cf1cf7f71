ALTER TABLE "journals" ADD COLUMN "mark" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "history" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE TABLE "earlier_marks" (
	"owner_id" uuid NOT NULL,
	"mark" uuid NOT NULL,
	CONSTRAINT "earlier_marks_owner_id_mark_pk" PRIMARY KEY("owner_id","mark")
);
--> statement-breakpoint
ALTER TABLE "earlier_marks" ADD CONSTRAINT "earlier_marks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
