ALTER TABLE "products" ADD COLUMN "density_kg_per_litre" double precision;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "compartment_litres" jsonb;