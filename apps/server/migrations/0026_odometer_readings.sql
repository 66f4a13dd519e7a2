ALTER TABLE "inspections" ADD COLUMN "readings" jsonb;--> statement-breakpoint
CREATE INDEX "inspections_vehicle_readings" ON "inspections" USING btree ("vehicle_id","effective_at") WHERE readings is not null;--> statement-breakpoint
CREATE INDEX "inspections_trailer_readings" ON "inspections" USING btree ("trailer_id","effective_at") WHERE readings is not null and trailer_id is not null;