DROP INDEX "inspections_vehicle";--> statement-breakpoint
DROP INDEX "inspections_trailer";--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "nok_point_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE "inspections" SET "nok_point_ids" = noks.ids
FROM (SELECT "inspection_id", array_agg("point_id") AS ids FROM "nok_points" GROUP BY "inspection_id") noks
WHERE noks."inspection_id" = "inspections"."id";--> statement-breakpoint
ALTER TABLE "inspections" ALTER COLUMN "nok_point_ids" DROP DEFAULT;--> statement-breakpoint
CREATE INDEX "inspections_terms" ON "inspections" USING gin ((nok_point_ids || array_remove(array[
  branch_id::text, depot_id::text, carrier_id::text, driver_id::text, vehicle_id::text, trailer_id::text,
  product_id::text, template_id::text, inspector_id::text, result], null))) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "inspections_vehicle" ON "inspections" USING btree ("vehicle_id","effective_at","branch_id","org_id");--> statement-breakpoint
CREATE INDEX "inspections_trailer" ON "inspections" USING btree ("trailer_id","effective_at","branch_id","org_id") WHERE trailer_id is not null;--> statement-breakpoint
-- Counts read only an index for rows that a vacuum has seen. By default, the newest fifth of a table may wait for one.
ALTER TABLE "inspections" SET (autovacuum_vacuum_insert_scale_factor = 0.02);--> statement-breakpoint
ALTER TABLE "nok_points" SET (autovacuum_vacuum_insert_scale_factor = 0.02);--> statement-breakpoint
ALTER TABLE "actions" SET (autovacuum_vacuum_insert_scale_factor = 0.02);--> statement-breakpoint
ALTER TABLE "alerts" SET (autovacuum_vacuum_insert_scale_factor = 0.02);
