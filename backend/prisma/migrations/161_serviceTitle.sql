ALTER TABLE "MaintenanceEvent" ADD COLUMN "title" text;
