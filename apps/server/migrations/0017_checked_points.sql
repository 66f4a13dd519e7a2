CREATE TABLE "checked_points" (
	"org_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"point_id" text NOT NULL,
	"position" integer NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"label" jsonb NOT NULL,
	"check_id" text NOT NULL,
	CONSTRAINT "checked_points_org_id_template_id_version_point_id_pk" PRIMARY KEY("org_id","template_id","version","point_id")
);
--> statement-breakpoint
DROP INDEX "nok_points_kpis";--> statement-breakpoint
ALTER TABLE "nok_points" ADD COLUMN "check_id" text;--> statement-breakpoint
CREATE INDEX "nok_points_check" ON "nok_points" USING btree ("org_id","check_id","effective_at","inspection_id");--> statement-breakpoint
CREATE INDEX "nok_points_kpis" ON "nok_points" USING btree ("org_id","day","branch_id","check_id","point_id","count","inspection_id");