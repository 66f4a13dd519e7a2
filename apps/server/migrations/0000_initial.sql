CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"default_language" text NOT NULL,
	"change_number" bigint DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"carrier_id" uuid,
	"language" text NOT NULL,
	"active" boolean NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"branch_id" uuid NOT NULL,
	"carrier_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"point_id" text,
	"finding" json,
	"automatic" boolean NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"owner_id" uuid,
	"due_date" date,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"carrier_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"recipients" text[] NOT NULL,
	"acknowledged_by" uuid,
	"acknowledged_at" timestamp (3) with time zone,
	CONSTRAINT "alerts_inspectionId_unique" UNIQUE("inspection_id")
);
--> statement-breakpoint
CREATE TABLE "inspection_contents" (
	"inspection_id" uuid PRIMARY KEY NOT NULL,
	"request_hash" text NOT NULL,
	"content" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inspection_files" (
	"inspection_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"sha256" text NOT NULL,
	"annotated_sha256" text,
	"original_path" text,
	"annotated_path" text,
	CONSTRAINT "inspection_files_inspection_id_id_pk" PRIMARY KEY("inspection_id","id")
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"carrier_id" uuid NOT NULL,
	"effective_at" timestamp (3) with time zone NOT NULL,
	"day" date NOT NULL,
	"depot_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"trailer_id" uuid,
	"driver_id" uuid NOT NULL,
	"product_id" uuid,
	"template_id" uuid NOT NULL,
	"template_version" integer NOT NULL,
	"inspector_id" uuid NOT NULL,
	"follows_id" uuid,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"written_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"result" text NOT NULL,
	"finding_count" integer NOT NULL,
	"plate" text NOT NULL,
	"plate_key" text NOT NULL,
	"trailer_plate" text,
	"trailer_plate_key" text,
	"carrier_name" text NOT NULL,
	"driver_name" text NOT NULL,
	"depot_name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nok_points" (
	"inspection_id" uuid NOT NULL,
	"point_id" text NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"effective_at" timestamp (3) with time zone NOT NULL,
	"day" date NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_states" (
	"inspection_id" uuid PRIMARY KEY NOT NULL,
	"missing_files" integer NOT NULL,
	"closed_by_name" text,
	"pdf_path" text
);
--> statement-breakpoint
CREATE TABLE "report_values" (
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"carrier_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"value" text NOT NULL,
	"label" jsonb NOT NULL,
	"labelled_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "report_values_org_id_kind_value_branch_id_carrier_id_pk" PRIMARY KEY("org_id","kind","value","branch_id","carrier_id")
);
--> statement-breakpoint
CREATE TABLE "carriers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_number" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merged_into_id" uuid,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL,
	"name" text NOT NULL,
	"own_fleet" boolean NOT NULL,
	"alert_emails" text[] NOT NULL,
	"phone" text NOT NULL,
	"documents" jsonb NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "depots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_number" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merged_into_id" uuid,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL,
	"branch_id" uuid NOT NULL,
	"former_branch_ids" uuid[] DEFAULT '{}' NOT NULL,
	"name" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_number" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merged_into_id" uuid,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL,
	"name" jsonb NOT NULL,
	"applies_to" text[] NOT NULL,
	"warning_days" integer NOT NULL,
	"when_expired" text NOT NULL,
	"when_missing" text NOT NULL,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_number" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merged_into_id" uuid,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL,
	"carrier_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"licence_no" text NOT NULL,
	"licence_expiry" date NOT NULL,
	"documents" jsonb NOT NULL,
	"blocked_reason" text,
	"provisional" boolean NOT NULL,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_number" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merged_into_id" uuid,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL,
	"name" text NOT NULL,
	"un_number" text NOT NULL,
	"hazard_class" text,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "record_changes" (
	"record_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"revision" integer NOT NULL,
	"event" text NOT NULL,
	"source" text NOT NULL,
	"author_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"changes" jsonb NOT NULL,
	"merged_name" text,
	CONSTRAINT "record_changes_record_id_kind_revision_pk" PRIMARY KEY("record_id","kind","revision")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_number" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"merged_into_id" uuid,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL,
	"carrier_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"plate_key" text NOT NULL,
	"type" text NOT NULL,
	"fleet_number" text NOT NULL,
	"capacity_litres" double precision,
	"permitted_mass_kg" double precision,
	"axles" integer,
	"compartments" integer,
	"usual_trailer_id" uuid,
	"usual_driver_id" uuid,
	"documents" jsonb NOT NULL,
	"blocked_reason" text,
	"provisional" boolean NOT NULL,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sheet_revisions" (
	"sheet_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"content" jsonb NOT NULL,
	"author_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sheet_revisions_sheet_id_revision_pk" PRIMARY KEY("sheet_id","revision")
);
--> statement-breakpoint
CREATE TABLE "sheets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_number" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"content" jsonb NOT NULL,
	"archived" boolean NOT NULL,
	"starter_key" text
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"signing_secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"key" text PRIMARY KEY NOT NULL,
	"account_key" text,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "template_versions" (
	"template_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"sections" jsonb NOT NULL,
	"vehicle_types" text[] NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"published_at" timestamp (3) with time zone,
	"published_by" uuid,
	"point_count" integer DEFAULT 0 NOT NULL,
	"critical_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "template_versions_template_id_version_pk" PRIMARY KEY("template_id","version")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_number" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"latest_version" integer NOT NULL,
	"published_version" integer,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_revisions" ADD CONSTRAINT "sheet_revisions_sheet_id_sheets_id_fk" FOREIGN KEY ("sheet_id") REFERENCES "public"."sheets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_versions" ADD CONSTRAINT "template_versions_template_id_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "branches_org" ON "branches" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "devices_session" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("email") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "users_org" ON "users" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "actions_newest" ON "actions" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "actions_carrier" ON "actions" USING btree ("carrier_id","created_at");--> statement-breakpoint
CREATE INDEX "actions_inspection" ON "actions" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "actions_counts" ON "actions" USING btree ("org_id","status","kind","branch_id","due_date");--> statement-breakpoint
CREATE INDEX "alerts_newest" ON "alerts" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alerts_branch" ON "alerts" USING btree ("branch_id","created_at");--> statement-breakpoint
CREATE INDEX "alerts_carrier" ON "alerts" USING btree ("carrier_id","created_at");--> statement-breakpoint
CREATE INDEX "alerts_open" ON "alerts" USING btree ("org_id","branch_id","carrier_id") WHERE acknowledged_at is null;--> statement-breakpoint
CREATE INDEX "inspections_newest" ON "inspections" USING btree ("org_id","effective_at","id");--> statement-breakpoint
CREATE INDEX "inspections_branch" ON "inspections" USING btree ("branch_id","effective_at");--> statement-breakpoint
CREATE INDEX "inspections_carrier" ON "inspections" USING btree ("carrier_id","effective_at");--> statement-breakpoint
CREATE INDEX "inspections_depot" ON "inspections" USING btree ("depot_id","effective_at");--> statement-breakpoint
CREATE INDEX "inspections_vehicle" ON "inspections" USING btree ("vehicle_id","effective_at");--> statement-breakpoint
CREATE INDEX "inspections_trailer" ON "inspections" USING btree ("trailer_id","effective_at") WHERE trailer_id is not null;--> statement-breakpoint
CREATE INDEX "inspections_driver" ON "inspections" USING btree ("driver_id","effective_at");--> statement-breakpoint
CREATE INDEX "inspections_product" ON "inspections" USING btree ("product_id","effective_at") WHERE product_id is not null;--> statement-breakpoint
CREATE INDEX "inspections_template" ON "inspections" USING btree ("template_id","effective_at");--> statement-breakpoint
CREATE INDEX "inspections_inspector" ON "inspections" USING btree ("inspector_id","effective_at");--> statement-breakpoint
CREATE INDEX "inspections_result" ON "inspections" USING btree ("org_id","result","effective_at");--> statement-breakpoint
CREATE INDEX "inspections_plate" ON "inspections" USING btree ("plate_key");--> statement-breakpoint
CREATE INDEX "inspections_trailer_plate" ON "inspections" USING btree ("trailer_plate_key") WHERE trailer_plate_key is not null;--> statement-breakpoint
CREATE INDEX "inspections_follows" ON "inspections" USING btree ("follows_id") WHERE follows_id is not null;--> statement-breakpoint
CREATE INDEX "inspections_written" ON "inspections" USING btree ("org_id","written_in");--> statement-breakpoint
CREATE INDEX "inspections_kpis" ON "inspections" USING btree ("org_id","day","branch_id","carrier_id","result");--> statement-breakpoint
CREATE INDEX "nok_points_newest" ON "nok_points" USING btree ("org_id","point_id","effective_at","inspection_id");--> statement-breakpoint
CREATE INDEX "nok_points_kpis" ON "nok_points" USING btree ("org_id","day","branch_id","point_id","count");--> statement-breakpoint
CREATE INDEX "carriers_changes" ON "carriers" USING btree ("org_id","change_number","id");--> statement-breakpoint
CREATE INDEX "depots_changes" ON "depots" USING btree ("org_id","change_number","id");--> statement-breakpoint
CREATE INDEX "document_types_changes" ON "document_types" USING btree ("org_id","change_number","id");--> statement-breakpoint
CREATE INDEX "drivers_order" ON "drivers" USING btree ("org_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "drivers_changes" ON "drivers" USING btree ("org_id","change_number","id");--> statement-breakpoint
CREATE INDEX "products_changes" ON "products" USING btree ("org_id","change_number","id");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_plate" ON "vehicles" USING btree ("org_id","plate_key") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "vehicles_order" ON "vehicles" USING btree ("org_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "vehicles_changes" ON "vehicles" USING btree ("org_id","change_number","id");--> statement-breakpoint
CREATE INDEX "sheets_changes" ON "sheets" USING btree ("org_id","change_number","id");--> statement-breakpoint
CREATE INDEX "sign_in_failures_expiry" ON "sign_in_failures" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "templates_changes" ON "templates" USING btree ("org_id","change_number","id");