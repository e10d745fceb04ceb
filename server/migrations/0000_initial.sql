CREATE TABLE "editors" (
	"email" text PRIMARY KEY NOT NULL,
	"granted_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"email" text,
	"display_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_prime" boolean DEFAULT false NOT NULL,
	"prime_expires_at" timestamp (3) with time zone,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"devices_seen" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_authSubject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alerts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"match_id" text NOT NULL,
	"platform" text NOT NULL,
	"correction" boolean NOT NULL,
	"addressed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "deliveries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"alert_id" integer NOT NULL,
	"session_hash" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_changes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "staff_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"via" text NOT NULL,
	"editor_id" uuid,
	"match_id" text,
	"ticket_id" text,
	"summary" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worker_pulses" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" text PRIMARY KEY NOT NULL,
	"provider_id" text DEFAULT '' NOT NULL,
	"format" text NOT NULL,
	"team_a" text NOT NULL,
	"team_b" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"outcome" text,
	"xi_announced" boolean DEFAULT false NOT NULL,
	"featured" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "players" (
	"id" text PRIMARY KEY NOT NULL,
	"match_id" text NOT NULL,
	"slot" smallint NOT NULL,
	"name" text NOT NULL,
	"real_team" text NOT NULL,
	"role" text NOT NULL,
	"credits" numeric(3, 1) NOT NULL,
	"selection_pct" double precision NOT NULL,
	"selection_estimated" boolean DEFAULT false NOT NULL,
	"in_xi" boolean DEFAULT false NOT NULL,
	"substitute" boolean DEFAULT false NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"entered_points" double precision,
	"points" double precision,
	CONSTRAINT "players_matchId_slot_unique" UNIQUE("match_id","slot")
);
--> statement-breakpoint
CREATE TABLE "prime_teams" (
	"id" text PRIMARY KEY NOT NULL,
	"match_id" text NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "prime_teams_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"player_ids" text[] NOT NULL,
	"captain_id" text NOT NULL,
	"vc_id" text NOT NULL,
	"note" text NOT NULL,
	"published_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"reference" text NOT NULL,
	"user_id" uuid,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"check_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchases_store_reference_pk" PRIMARY KEY("store","reference")
);
--> statement-breakpoint
CREATE TABLE "boards" (
	"board" text PRIMARY KEY NOT NULL,
	"entrants" integer NOT NULL,
	"dream_team" jsonb
);
--> statement-breakpoint
CREATE TABLE "leaderboard_entries" (
	"board" text NOT NULL,
	"user_id" uuid NOT NULL,
	"best_score" double precision NOT NULL,
	"rank" integer NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "leaderboard_entries_user_id_board_pk" PRIMARY KEY("user_id","board")
);
--> statement-breakpoint
CREATE TABLE "social_attempts" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"provider_id" text NOT NULL,
	"code_verifier" text NOT NULL,
	"nonce" text NOT NULL,
	"return_url" text NOT NULL,
	"secret_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"auth_subject" text NOT NULL,
	"secret_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"message" text NOT NULL,
	"app_version" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"reply" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holdings" (
	"user_id" uuid NOT NULL,
	"scope" text NOT NULL,
	"version" bigint NOT NULL,
	"tally" jsonb NOT NULL,
	CONSTRAINT "holdings_user_id_scope_pk" PRIMARY KEY("user_id","scope")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"scope" text NOT NULL,
	"version" bigint NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"lineup" text,
	"received_at" timestamp (3) with time zone,
	"ranked_lineup" text,
	"ranked_at" timestamp (3) with time zone,
	"clamps" json,
	"body" json NOT NULL,
	CONSTRAINT "records_user_id_id_kind_pk" PRIMARY KEY("user_id","id","kind")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_session_hash_devices_session_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."devices"("session_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_changes" ADD CONSTRAINT "staff_changes_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_changes" ADD CONSTRAINT "staff_changes_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_changes" ADD CONSTRAINT "staff_changes_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "players" ADD CONSTRAINT "players_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prime_teams" ADD CONSTRAINT "prime_teams_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deliveries_alert_id_due_at_index" ON "deliveries" USING btree ("alert_id","due_at");--> statement-breakpoint
CREATE INDEX "deliveries_session_hash_index" ON "deliveries" USING btree ("session_hash");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "staff_changes_match_id_index" ON "staff_changes" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "staff_changes_editor_id_index" ON "staff_changes" USING btree ("editor_id");--> statement-breakpoint
CREATE INDEX "staff_changes_ticket_id_index" ON "staff_changes" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "matches_starts_at_index" ON "matches" USING btree ("starts_at");--> statement-breakpoint
CREATE INDEX "prime_teams_match_id_index" ON "prime_teams" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_check_at_index" ON "purchases" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_board_position_index" ON "leaderboard_entries" USING btree ("board","position");--> statement-breakpoint
CREATE INDEX "tickets_user_id_index" ON "tickets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tickets_status_created_at_index" ON "tickets" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "holdings_scope_index" ON "holdings" USING btree ("scope");--> statement-breakpoint
CREATE INDEX "records_user_id_version_index" ON "records" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "records_scope_user_id_index" ON "records" USING btree ("scope","user_id");