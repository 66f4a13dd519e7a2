CREATE TABLE "defect_sightings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"carrier_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"holder_id" uuid NOT NULL,
	"check_id" text NOT NULL,
	"position" text NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"point_id" text NOT NULL,
	"instance" text NOT NULL,
	"critical" boolean NOT NULL,
	"has_comment" boolean NOT NULL,
	"finding" json NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"action_id" uuid,
	"repaired_at" timestamp (3) with time zone,
	"repaired_in" uuid,
	"repair" jsonb,
	"dismissed_at" timestamp (3) with time zone,
	"reopened_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone,
	"written_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL
);
--> statement-breakpoint
DROP INDEX "actions_counts";--> statement-breakpoint
ALTER TABLE "actions" ADD COLUMN "repair" jsonb;--> statement-breakpoint
ALTER TABLE "actions" ADD COLUMN "withdrawn_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "defects_built" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "defect_sightings_standing" ON "defect_sightings" USING btree ("holder_id",coalesce(repaired_at, 'infinity')) WHERE (dismissed_at is null and withdrawn_at is null);--> statement-breakpoint
CREATE INDEX "defect_sightings_holder" ON "defect_sightings" USING btree ("holder_id");--> statement-breakpoint
CREATE INDEX "defect_sightings_open" ON "defect_sightings" USING btree ("branch_id","holder_id") WHERE ((dismissed_at is null and withdrawn_at is null) and coalesce(repaired_at, 'infinity') = 'infinity');--> statement-breakpoint
CREATE INDEX "defect_sightings_inspection" ON "defect_sightings" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "defect_sightings_action" ON "defect_sightings" USING btree ("action_id");--> statement-breakpoint
CREATE INDEX "defect_sightings_repair" ON "defect_sightings" USING btree ("repaired_in") WHERE repaired_in is not null;--> statement-breakpoint
CREATE INDEX "defect_sightings_written" ON "defect_sightings" USING btree ("org_id","written_in");--> statement-breakpoint
CREATE INDEX "actions_counts" ON "actions" USING btree ("org_id","status","kind","branch_id","due_date") WHERE withdrawn_at is null;