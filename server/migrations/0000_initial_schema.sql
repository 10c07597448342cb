CREATE TABLE "company_writes" (
	"installation_id" uuid NOT NULL,
	"company_id" text NOT NULL,
	"last_received_sequence" integer DEFAULT 1 NOT NULL,
	"last_applied_sequence" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "company_writes_installation_id_company_id_pk" PRIMARY KEY("installation_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "installations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"key_hash" text,
	"key_issued_at" timestamp with time zone NOT NULL,
	CONSTRAINT "installations_name_unique" UNIQUE("name"),
	CONSTRAINT "installations_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "permissions" (
	"auth_uid" uuid NOT NULL,
	"company_id" text NOT NULL,
	"modules" text[] NOT NULL,
	CONSTRAINT "permissions_auth_uid_company_id_pk" PRIMARY KEY("auth_uid","company_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_uid" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "snapshot_chunks" (
	"snapshot_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"deflated" "bytea" NOT NULL,
	CONSTRAINT "snapshot_chunks_snapshot_id_chunk_index_pk" PRIMARY KEY("snapshot_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"installation_id" uuid NOT NULL,
	"company_id" text NOT NULL,
	"company" jsonb NOT NULL,
	"format_version" integer NOT NULL,
	"content_hash" text NOT NULL,
	"manifest" jsonb NOT NULL,
	"pushed_at" timestamp with time zone DEFAULT now() NOT NULL,
	"replaced_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"auth_uid" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"installation_id" uuid NOT NULL,
	"user_id" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "users_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
ALTER TABLE "company_writes" ADD CONSTRAINT "company_writes_installation_id_installations_id_fk" FOREIGN KEY ("installation_id") REFERENCES "public"."installations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permissions" ADD CONSTRAINT "permissions_auth_uid_users_auth_uid_fk" FOREIGN KEY ("auth_uid") REFERENCES "public"."users"("auth_uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_auth_uid_users_auth_uid_fk" FOREIGN KEY ("auth_uid") REFERENCES "public"."users"("auth_uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshot_chunks" ADD CONSTRAINT "snapshot_chunks_snapshot_id_snapshots_id_fk" FOREIGN KEY ("snapshot_id") REFERENCES "public"."snapshots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshots" ADD CONSTRAINT "snapshots_installation_id_installations_id_fk" FOREIGN KEY ("installation_id") REFERENCES "public"."installations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_installation_id_installations_id_fk" FOREIGN KEY ("installation_id") REFERENCES "public"."installations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_auth_uid_index" ON "sessions" USING btree ("auth_uid");--> statement-breakpoint
CREATE UNIQUE INDEX "snapshots_current_index" ON "snapshots" USING btree ("installation_id","company_id") WHERE "snapshots"."replaced_at" is null;