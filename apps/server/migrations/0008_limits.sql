CREATE TABLE "set_aside_pdfs" (
	"inspection_id" uuid PRIMARY KEY NOT NULL,
	"set_aside_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "template_versions" ADD COLUMN "predates_limits" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "template_versions" SET "predates_limits" = true WHERE "published_at" IS NOT NULL;
