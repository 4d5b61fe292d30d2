CREATE TABLE "deleted_accounts" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"password_hash" text,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_trash" (
	"store_key" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"name" text PRIMARY KEY NOT NULL,
	"professional_id" uuid NOT NULL,
	"store_key" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "professionals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "professionals_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code" text,
	"mailed" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"locale" text DEFAULT 'es' NOT NULL,
	"password_hash" text,
	"email_trusted" boolean DEFAULT false NOT NULL,
	"link_redeemed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"care_link_id" uuid NOT NULL,
	"rev" integer NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"mood" integer NOT NULL,
	"energy" integer NOT NULL,
	"rest" integer NOT NULL,
	"note" text,
	"late" boolean NOT NULL,
	"edited" boolean NOT NULL,
	"saved_at" text NOT NULL,
	"stamp" jsonb NOT NULL,
	CONSTRAINT "check_ins_care_link_id_date_pk" PRIMARY KEY("care_link_id","date")
);
--> statement-breakpoint
CREATE TABLE "earlier_meals" (
	"care_link_id" uuid NOT NULL,
	"meal_id" uuid NOT NULL,
	"recipe_id" uuid NOT NULL,
	"portion_text" text NOT NULL,
	"kcal" integer NOT NULL,
	"alternatives" jsonb NOT NULL,
	"plan_version" integer NOT NULL,
	CONSTRAINT "earlier_meals_care_link_id_meal_id_plan_version_pk" PRIMARY KEY("care_link_id","meal_id","plan_version")
);
--> statement-breakpoint
CREATE TABLE "early_undos" (
	"care_link_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	CONSTRAINT "early_undos_care_link_id_entry_id_pk" PRIMARY KEY("care_link_id","entry_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"path" uuid PRIMARY KEY NOT NULL,
	"care_link_id" uuid NOT NULL,
	"store_key" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"needed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "grocery_checks" (
	"care_link_id" uuid NOT NULL,
	"rev" integer NOT NULL,
	"item_key" text NOT NULL,
	"range_start" date NOT NULL,
	"range_end" date NOT NULL,
	"qty" double precision,
	"have_at_home" boolean NOT NULL,
	"stamp" jsonb NOT NULL,
	CONSTRAINT "grocery_checks_care_link_id_item_key_pk" PRIMARY KEY("care_link_id","item_key")
);
--> statement-breakpoint
CREATE TABLE "meal_states" (
	"care_link_id" uuid NOT NULL,
	"rev" integer NOT NULL,
	"meal_id" uuid NOT NULL,
	"date" date NOT NULL,
	"choice" jsonb,
	"choice_stamp" jsonb,
	"log" jsonb,
	"log_stamp" jsonb,
	CONSTRAINT "meal_states_care_link_id_date_meal_id_pk" PRIMARY KEY("care_link_id","date","meal_id")
);
--> statement-breakpoint
CREATE TABLE "meals" (
	"care_link_id" uuid NOT NULL,
	"rev" integer NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	"time" text NOT NULL,
	"recipe_id" uuid NOT NULL,
	"portion_text" text NOT NULL,
	"kcal" integer NOT NULL,
	"alternatives" jsonb NOT NULL,
	"plan_version" integer NOT NULL,
	"removed" boolean NOT NULL,
	CONSTRAINT "meals_care_link_id_date_slot_pk" PRIMARY KEY("care_link_id","date","slot"),
	CONSTRAINT "meals_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"care_link_id" uuid NOT NULL,
	"rev" integer NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_role" text NOT NULL,
	"text" text,
	"image_path" uuid,
	"sent_at" text NOT NULL,
	"read_at" text,
	CONSTRAINT "messages_care_link_id_seq_pk" PRIMARY KEY("care_link_id","seq")
);
--> statement-breakpoint
CREATE TABLE "metric_entries" (
	"care_link_id" uuid NOT NULL,
	"rev" integer NOT NULL,
	"id" uuid NOT NULL,
	"metric" text NOT NULL,
	"date" date NOT NULL,
	"value" double precision NOT NULL,
	"unit" text NOT NULL,
	"stamp" jsonb NOT NULL,
	CONSTRAINT "metric_entries_care_link_id_date_metric_pk" PRIMARY KEY("care_link_id","date","metric")
);
--> statement-breakpoint
CREATE TABLE "metric_settings" (
	"care_link_id" uuid NOT NULL,
	"rev" integer NOT NULL,
	"metric" text NOT NULL,
	"enabled" boolean NOT NULL,
	"frequency" text NOT NULL,
	"stamp" jsonb NOT NULL,
	CONSTRAINT "metric_settings_care_link_id_metric_pk" PRIMARY KEY("care_link_id","metric")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"care_link_id" uuid PRIMARY KEY NOT NULL,
	"rev" integer NOT NULL,
	"id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"water_goal_ml" integer NOT NULL,
	"water_goal_steps" jsonb NOT NULL,
	"version" integer NOT NULL,
	"updated_at" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"care_link_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	CONSTRAINT "receipts_care_link_id_client_id_pk" PRIMARY KEY("care_link_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "recipes" (
	"care_link_id" uuid NOT NULL,
	"rev" integer NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"photo_url" text,
	"steps" jsonb NOT NULL,
	"ingredients" jsonb NOT NULL,
	CONSTRAINT "recipes_care_link_id_id_pk" PRIMARY KEY("care_link_id","id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"care_link_id" uuid NOT NULL,
	"rev" integer NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"file_path" uuid NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"removed" boolean NOT NULL,
	CONSTRAINT "reports_care_link_id_id_pk" PRIMARY KEY("care_link_id","id")
);
--> statement-breakpoint
CREATE TABLE "routines" (
	"care_link_id" uuid PRIMARY KEY NOT NULL,
	"rev" integer NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"exercises" jsonb NOT NULL,
	"removed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"care_link_id" uuid PRIMARY KEY NOT NULL,
	"rev" integer NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"patient_read_up_to" integer DEFAULT 0 NOT NULL,
	"professional_read_up_to" integer DEFAULT 0 NOT NULL,
	"patient_unread" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "water" (
	"care_link_id" uuid NOT NULL,
	"rev" integer NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"at" text NOT NULL,
	"ml" integer NOT NULL,
	"undone" boolean NOT NULL,
	CONSTRAINT "water_care_link_id_id_pk" PRIMARY KEY("care_link_id","id")
);
--> statement-breakpoint
CREATE TABLE "care_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"professional_id" uuid NOT NULL,
	"patient_id" uuid,
	"state" text NOT NULL,
	"rev" integer DEFAULT 0 NOT NULL,
	"utc_offset" integer DEFAULT -720 NOT NULL,
	"media_key" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "care_links_mediaKey_unique" UNIQUE("media_key")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"code" text PRIMARY KEY NOT NULL,
	"professional_id" uuid NOT NULL,
	"care_link_id" uuid,
	"patient_email" text,
	"status" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"accepted_by" uuid,
	CONSTRAINT "invitations_careLinkId_unique" UNIQUE("care_link_id")
);
--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_professional_id_professionals_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_meals" ADD CONSTRAINT "earlier_meals_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "early_undos" ADD CONSTRAINT "early_undos_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grocery_checks" ADD CONSTRAINT "grocery_checks_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_states" ADD CONSTRAINT "meal_states_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meals" ADD CONSTRAINT "meals_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "metric_entries" ADD CONSTRAINT "metric_entries_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "metric_settings" ADD CONSTRAINT "metric_settings_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routines" ADD CONSTRAINT "routines_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water" ADD CONSTRAINT "water_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_links" ADD CONSTRAINT "care_links_professional_id_professionals_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_links" ADD CONSTRAINT "care_links_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_professional_id_professionals_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_care_link_id_care_links_id_fk" FOREIGN KEY ("care_link_id") REFERENCES "public"."care_links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_accepted_by_users_id_fk" FOREIGN KEY ("accepted_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "check_ins_care_link_id_rev_index" ON "check_ins" USING btree ("care_link_id","rev");--> statement-breakpoint
CREATE INDEX "files_care_link_id_index" ON "files" USING btree ("care_link_id");--> statement-breakpoint
CREATE INDEX "grocery_checks_care_link_id_rev_index" ON "grocery_checks" USING btree ("care_link_id","rev");--> statement-breakpoint
CREATE INDEX "meal_states_care_link_id_rev_index" ON "meal_states" USING btree ("care_link_id","rev");--> statement-breakpoint
CREATE INDEX "meals_care_link_id_rev_index" ON "meals" USING btree ("care_link_id","rev");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_care_link_id_client_id_index" ON "messages" USING btree ("care_link_id","client_id");--> statement-breakpoint
CREATE INDEX "metric_entries_care_link_id_rev_index" ON "metric_entries" USING btree ("care_link_id","rev");--> statement-breakpoint
CREATE INDEX "metric_settings_care_link_id_rev_index" ON "metric_settings" USING btree ("care_link_id","rev");--> statement-breakpoint
CREATE INDEX "recipes_care_link_id_rev_index" ON "recipes" USING btree ("care_link_id","rev");--> statement-breakpoint
CREATE INDEX "reports_care_link_id_rev_index" ON "reports" USING btree ("care_link_id","rev");--> statement-breakpoint
CREATE INDEX "water_care_link_id_rev_index" ON "water" USING btree ("care_link_id","rev");--> statement-breakpoint
CREATE INDEX "water_care_link_id_date_index" ON "water" USING btree ("care_link_id","date");--> statement-breakpoint
CREATE INDEX "care_links_professional_id_index" ON "care_links" USING btree ("professional_id");--> statement-breakpoint
CREATE INDEX "care_links_patient_id_index" ON "care_links" USING btree ("patient_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_care_link" ON "care_links" USING btree ("patient_id") WHERE state = 'active';--> statement-breakpoint
CREATE INDEX "invitations_professional_id_index" ON "invitations" USING btree ("professional_id");