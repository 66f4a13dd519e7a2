DROP INDEX "inspections_kpis";--> statement-breakpoint
CREATE INDEX "inspections_kpis" ON "inspections" USING btree ("org_id","day","branch_id","carrier_id","result","voided_at");