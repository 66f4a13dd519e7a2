CREATE TABLE "stuck_inspections" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"inspector_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"result" text NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"noted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "stuck_inspections_org_id_id_pk" PRIMARY KEY("org_id","id")
);
