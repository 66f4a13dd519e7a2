CREATE TABLE "blocks" (
	"org_id" uuid NOT NULL,
	"holder_id" uuid NOT NULL,
	"plate" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loadings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"depot_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"trailer_plate" text,
	"loaded_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"by_id" uuid NOT NULL,
	"by_name" text NOT NULL,
	"problem" text,
	"written_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"inspection_id" uuid PRIMARY KEY NOT NULL,
	"branch_id" uuid NOT NULL,
	"number" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"valid_until" timestamp (3) with time zone NOT NULL,
	"product_name" text,
	"order_number" text,
	"code" text,
	"key_id" text,
	"overruled" boolean NOT NULL,
	"source_ids" uuid[] NOT NULL,
	"source_voided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tablets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"key_id" text NOT NULL,
	"public_key" text NOT NULL,
	"registered_by" uuid NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	"key_ended_at" timestamp (3) with time zone,
	"key_ended_by" uuid
);
--> statement-breakpoint
DROP INDEX "inspections_plate";--> statement-breakpoint
DROP INDEX "inspections_trailer_plate";--> statement-breakpoint
CREATE INDEX "blocks_newest" ON "blocks" USING btree ("org_id","at");--> statement-breakpoint
CREATE INDEX "loadings_inspection" ON "loadings" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "loadings_newest" ON "loadings" USING btree ("branch_id","loaded_at");--> statement-breakpoint
CREATE INDEX "loadings_written" ON "loadings" USING btree ("branch_id","written_in");--> statement-breakpoint
CREATE INDEX "passes_number" ON "passes" USING btree ("number");--> statement-breakpoint
CREATE INDEX "passes_valid" ON "passes" USING btree ("branch_id","valid_until");--> statement-breakpoint
CREATE UNIQUE INDEX "tablets_key" ON "tablets" USING btree ("org_id","key_id");--> statement-breakpoint
CREATE INDEX "inspections_plate" ON "inspections" USING btree ("plate_key","effective_at");--> statement-breakpoint
CREATE INDEX "inspections_trailer_plate" ON "inspections" USING btree ("trailer_plate_key","effective_at") WHERE trailer_plate_key is not null;