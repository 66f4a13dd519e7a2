ALTER TABLE "inspections" ADD COLUMN "far" boolean;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "fast" boolean;--> statement-breakpoint
ALTER TABLE "loadings" ADD COLUMN "acknowledged_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tablets" ADD COLUMN "last_contact_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "tablets" ADD COLUMN "last_user_id" uuid;--> statement-breakpoint
ALTER TABLE "tablets" ADD COLUMN "waiting" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tablets" ADD COLUMN "waiting_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tablets" ADD COLUMN "used_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tablets" ADD COLUMN "open_plates" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "tablets" ADD COLUMN "retired_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tablets" ADD COLUMN "silence_told_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "inspections_far" ON "inspections" USING btree ("org_id","effective_at") WHERE far;--> statement-breakpoint
CREATE INDEX "inspections_fast" ON "inspections" USING btree ("org_id","effective_at") WHERE fast;--> statement-breakpoint
CREATE INDEX "loadings_unacknowledged" ON "loadings" USING btree ("org_id") WHERE problem is not null and acknowledged_at is null;