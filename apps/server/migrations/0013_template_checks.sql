ALTER TABLE "template_versions" ADD COLUMN "hazard_classes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "template_versions" ADD COLUMN "product_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "template_versions" ADD COLUMN "valid_minutes" integer;--> statement-breakpoint
ALTER TABLE "template_versions" ADD COLUMN "check_ids" jsonb;