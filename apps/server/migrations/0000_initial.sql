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
CREATE TABLE "template_versions" (
	"template_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"sections" jsonb NOT NULL,
	"vehicle_types" text[] NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"published_at" timestamp (3) with time zone,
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
CREATE INDEX "templates_changes" ON "templates" USING btree ("org_id","change_number","id");