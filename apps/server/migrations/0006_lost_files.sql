ALTER TABLE "inspection_files" ADD COLUMN "original_lost" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "inspection_files" ADD COLUMN "annotated_lost" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "report_states" ADD COLUMN "pdf_sha256" text;--> statement-breakpoint
ALTER TABLE "report_states" ADD COLUMN "pdf_remade_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "report_states" ADD COLUMN "remade_pdf_path" text;--> statement-breakpoint
ALTER TABLE "report_states" ADD COLUMN "remade_pdf_sha256" text;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "checks_release" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "installation" SET "checks_release" = true;--> statement-breakpoint
ALTER TABLE "installation" ADD CONSTRAINT "This database needs a newer Loadgate than 0.2.0" CHECK (checks_release);