CREATE TABLE "applied_commands" (
	"championship_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	CONSTRAINT "applied_commands_championship_id_client_id_pk" PRIMARY KEY("championship_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "championships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "championships_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"code" text NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"city" text NOT NULL,
	"start_date" date NOT NULL,
	"team_count" smallint NOT NULL,
	"format" text NOT NULL,
	"owner_id" uuid,
	"fee_cents" integer NOT NULL,
	"pix_key" text,
	"pix_recipient" text,
	"reg_deadline" date NOT NULL,
	"time_zone" text NOT NULL,
	"half_minutes" smallint NOT NULL,
	"has_third_place" boolean NOT NULL,
	"yellow_card_limit" smallint,
	"status" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "championships_sequence_unique" UNIQUE("sequence"),
	CONSTRAINT "championships_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "crests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"team_id" uuid NOT NULL,
	"image" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"championship_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"payment_status" text NOT NULL,
	"approval" text NOT NULL,
	"reason" text,
	"txid" text NOT NULL,
	"paid_at" timestamp with time zone,
	"fee_cents" integer NOT NULL,
	"pix_key" text,
	"pix_recipient" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"championship_id" uuid NOT NULL,
	CONSTRAINT "follows_user_id_championship_id_pk" PRIMARY KEY("user_id","championship_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"championship_id" uuid NOT NULL,
	"letter" text NOT NULL,
	"team_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"player_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invites_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "match_events" (
	"id" uuid NOT NULL,
	"match_id" uuid NOT NULL,
	"type" text NOT NULL,
	"team_id" uuid NOT NULL,
	"player_id" uuid,
	"player_in_id" uuid,
	"minute" smallint NOT NULL,
	"stoppage" smallint NOT NULL,
	"text" text,
	"automatic" boolean NOT NULL,
	"sequence" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "match_events_match_id_id_pk" PRIMARY KEY("match_id","id")
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"championship_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"group_id" uuid,
	"round" smallint,
	"bracket_slot" smallint,
	"home_team_id" uuid,
	"away_team_id" uuid,
	"kickoff" timestamp with time zone,
	"local_kickoff" text,
	"venue" text,
	"status" text NOT NULL,
	"home_goals" smallint NOT NULL,
	"away_goals" smallint NOT NULL,
	"home_pens" smallint,
	"away_pens" smallint,
	"absent_side" text,
	"started_at" timestamp with time zone,
	"half_time_at" timestamp with time zone,
	"second_half_at" timestamp with time zone,
	"full_time_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "players" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"name" text NOT NULL,
	"number" smallint NOT NULL,
	"position" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" smallint NOT NULL,
	"request_count" smallint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"manager_id" uuid,
	"name" text NOT NULL,
	"short_name" text NOT NULL,
	"colour" text NOT NULL,
	"crest_id" uuid
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"photo_url" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "applied_commands" ADD CONSTRAINT "applied_commands_championship_id_championships_id_fk" FOREIGN KEY ("championship_id") REFERENCES "public"."championships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "championships" ADD CONSTRAINT "championships_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crests" ADD CONSTRAINT "crests_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_championship_id_championships_id_fk" FOREIGN KEY ("championship_id") REFERENCES "public"."championships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_championship_id_championships_id_fk" FOREIGN KEY ("championship_id") REFERENCES "public"."championships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_championship_id_championships_id_fk" FOREIGN KEY ("championship_id") REFERENCES "public"."championships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_player_in_id_players_id_fk" FOREIGN KEY ("player_in_id") REFERENCES "public"."players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_championship_id_championships_id_fk" FOREIGN KEY ("championship_id") REFERENCES "public"."championships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_home_team_id_teams_id_fk" FOREIGN KEY ("home_team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_away_team_id_teams_id_fk" FOREIGN KEY ("away_team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "players" ADD CONSTRAINT "players_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "players" ADD CONSTRAINT "players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_manager_id_users_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "championships_owner_id_index" ON "championships" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "championships_search_name_index" ON "championships" USING gin ("search_name" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE UNIQUE INDEX "crests_team_id_index" ON "crests" USING btree ("team_id");--> statement-breakpoint
CREATE UNIQUE INDEX "entries_championship_id_team_id_index" ON "entries" USING btree ("championship_id","team_id");--> statement-breakpoint
CREATE INDEX "entries_team_id_index" ON "entries" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "follows_championship_id_index" ON "follows" USING btree ("championship_id");--> statement-breakpoint
CREATE UNIQUE INDEX "groups_championship_id_letter_index" ON "groups" USING btree ("championship_id","letter");--> statement-breakpoint
CREATE INDEX "match_events_player_id_index" ON "match_events" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "match_events_player_in_id_index" ON "match_events" USING btree ("player_in_id");--> statement-breakpoint
CREATE INDEX "matches_championship_id_index" ON "matches" USING btree ("championship_id");--> statement-breakpoint
CREATE INDEX "matches_home_team_id_index" ON "matches" USING btree ("home_team_id");--> statement-breakpoint
CREATE INDEX "matches_away_team_id_index" ON "matches" USING btree ("away_team_id");--> statement-breakpoint
CREATE INDEX "players_team_id_index" ON "players" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "players_user_id_index" ON "players" USING btree ("user_id") WHERE user_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "players_team_id_number_index" ON "players" USING btree ("team_id","number") WHERE not archived;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "teams_manager_id_index" ON "teams" USING btree ("manager_id");