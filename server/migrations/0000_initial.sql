CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "item_results" (
	"user_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"result" json NOT NULL,
	CONSTRAINT "item_results_user_id_item_id_pk" PRIMARY KEY("user_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "login_failures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"address" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"display_name" text NOT NULL,
	"password_hash" text,
	"is_disabled" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "conflicts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"record_version" integer NOT NULL,
	"was_locked" boolean NOT NULL,
	"resolved" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"server_copy" jsonb NOT NULL,
	"incoming_copy" jsonb NOT NULL,
	"version" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"field_stamps" json NOT NULL,
	"patch" json,
	"record_byte_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "datasheets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"sample_point_id" uuid NOT NULL,
	"form_type" text NOT NULL,
	"template_version" text NOT NULL,
	"answers" json NOT NULL,
	"results" json,
	"status" text NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"deleted" boolean NOT NULL,
	"version" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"field_stamps" json NOT NULL,
	"patch" json,
	"record_byte_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "features" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"geometry_type" text NOT NULL,
	"coordinates" jsonb NOT NULL,
	"vertices" jsonb NOT NULL,
	"inclusions" jsonb NOT NULL,
	"area_m2" double precision,
	"length_m" double precision,
	"continues_off_site" boolean NOT NULL,
	"sample_point_id" uuid,
	"resource_name" text,
	"cowardin_class" text,
	"hgm_class" text,
	"waters_type" text,
	"local_waterway" text,
	"deleted" boolean NOT NULL,
	"version" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"field_stamps" json NOT NULL,
	"patch" json,
	"record_byte_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "map_layers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"byte_count" integer,
	"bounds" jsonb,
	"shape_count" integer,
	"polygon_count" integer,
	"min_zoom" integer,
	"max_zoom" integer,
	"remote_key" text,
	"deleted" boolean NOT NULL,
	"version" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"field_stamps" json NOT NULL,
	"patch" json,
	"record_byte_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"caption" text,
	"bearing_deg" double precision,
	"lat" double precision,
	"lon" double precision,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"utc_offset_minutes" integer,
	"width_px" integer,
	"height_px" integer,
	"remote_key" text,
	"deleted" boolean NOT NULL,
	"version" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"field_stamps" json NOT NULL,
	"patch" json,
	"record_byte_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "project_members" (
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"join_order" integer GENERATED ALWAYS AS IDENTITY (sequence name "project_members_join_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "project_members_project_id_user_id_pk" PRIMARY KEY("project_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"client" text,
	"region" text NOT NULL,
	"state" text NOT NULL,
	"accuracy_target_m" double precision,
	"study_area_id" uuid,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"version" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"field_stamps" json NOT NULL,
	"patch" json,
	"record_byte_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sample_points" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"fix_source" text NOT NULL,
	"fix_quality" text NOT NULL,
	"elevation_m" double precision,
	"elevation_datum" text,
	"horizontal_datum" text,
	"accuracy_m" double precision,
	"accuracy_method" text,
	"satellites" integer,
	"mocked" boolean NOT NULL,
	"receiver_model" text,
	"averaged_fix_count" integer,
	"override_reason" text,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"state" text,
	"resource_names" jsonb NOT NULL,
	"observation_type" text,
	"note" text,
	"deleted" boolean NOT NULL,
	"version" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"field_stamps" json NOT NULL,
	"patch" json,
	"record_byte_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "conflicts_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "datasheets" ADD CONSTRAINT "datasheets_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "datasheets" ADD CONSTRAINT "datasheets_sample_point_id_sample_points_id_fk" FOREIGN KEY ("sample_point_id") REFERENCES "public"."sample_points"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "features" ADD CONSTRAINT "features_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "map_layers" ADD CONSTRAINT "map_layers_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_members" ADD CONSTRAINT "project_members_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_members" ADD CONSTRAINT "project_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sample_points" ADD CONSTRAINT "sample_points_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "login_failures_email_index" ON "login_failures" USING btree ("email");--> statement-breakpoint
CREATE INDEX "login_failures_address_index" ON "login_failures" USING btree ("address");--> statement-breakpoint
CREATE INDEX "tokens_user_index" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_session_index" ON "tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "tokens_expiry_index" ON "tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "conflicts_pull_index" ON "conflicts" USING btree ("project_id","changed_at","id");--> statement-breakpoint
CREATE INDEX "datasheets_pull_index" ON "datasheets" USING btree ("project_id","changed_at","id");--> statement-breakpoint
CREATE INDEX "datasheets_sample_point_index" ON "datasheets" USING btree ("sample_point_id");--> statement-breakpoint
CREATE INDEX "features_pull_index" ON "features" USING btree ("project_id","changed_at","id");--> statement-breakpoint
CREATE INDEX "map_layers_pull_index" ON "map_layers" USING btree ("project_id","changed_at","id");--> statement-breakpoint
CREATE INDEX "photos_pull_index" ON "photos" USING btree ("project_id","changed_at","id");--> statement-breakpoint
CREATE INDEX "project_members_user_index" ON "project_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sample_points_pull_index" ON "sample_points" USING btree ("project_id","changed_at","id");