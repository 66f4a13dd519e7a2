DROP INDEX "vehicles_plate";--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "key_format" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "vehicles_plate" ON "vehicles" USING btree ("org_id","plate_key") WHERE deleted_at is null;