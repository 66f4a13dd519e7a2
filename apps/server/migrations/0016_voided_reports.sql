ALTER TABLE "inspections" ADD COLUMN "voided_by_name" text;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "void_reason" text;--> statement-breakpoint
CREATE INDEX "inspections_voided" ON "inspections" USING btree ("org_id","written_in") WHERE voided_at is not null;
