CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"pro_expires_at" bigint,
	"payout_account_id" text,
	"payout_status" text DEFAULT 'none' NOT NULL,
	"tips_enabled" boolean DEFAULT true NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"stored_bytes" bigint DEFAULT 0 NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email"),
	CONSTRAINT "accounts_payoutAccountId_unique" UNIQUE("payout_account_id")
);
--> statement-breakpoint
CREATE TABLE "code_counts" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"sent" integer NOT NULL,
	"resets_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deployment" (
	"id" integer PRIMARY KEY NOT NULL,
	"sandbox" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gaps" (
	"account_id" uuid NOT NULL,
	"after" bigint NOT NULL,
	"up_to" bigint NOT NULL,
	CONSTRAINT "gaps_account_id_up_to_pk" PRIMARY KEY("account_id","up_to")
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"report_id" uuid NOT NULL,
	"token" text NOT NULL,
	"url" text NOT NULL,
	"expires_in_days" integer,
	"expires_at" bigint,
	"revoked" boolean DEFAULT false NOT NULL,
	"view_count" integer DEFAULT 0 NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"account_id" uuid NOT NULL,
	"key" text NOT NULL,
	"bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "media_account_id_key_pk" PRIMARY KEY("account_id","key")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"tip_amount" integer NOT NULL,
	"currency" text NOT NULL,
	"provider_ref" text,
	"status" text NOT NULL,
	"flag" text,
	"created_at" bigint NOT NULL,
	"paid_at" bigint
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid,
	"data" text,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"revision" bigint NOT NULL,
	"version" bigint NOT NULL,
	"beaten" text NOT NULL,
	"writer" uuid,
	"edit" bigint NOT NULL,
	CONSTRAINT "records_account_id_id_kind_pk" PRIMARY KEY("account_id","id","kind")
);
--> statement-breakpoint
CREATE TABLE "sandbox_checkouts" (
	"id" text PRIMARY KEY NOT NULL,
	"payment_id" uuid NOT NULL,
	"total" integer NOT NULL,
	"currency" text NOT NULL,
	"return_url" text NOT NULL,
	"state" text NOT NULL,
	CONSTRAINT "sandbox_checkouts_paymentId_unique" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "sandbox_payouts" (
	"id" text PRIMARY KEY NOT NULL,
	"return_url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" text PRIMARY KEY NOT NULL,
	"redirect_uri" text NOT NULL,
	"state" text NOT NULL,
	"challenge" text NOT NULL,
	"email" text,
	"code_hash" text,
	"guesses" integer DEFAULT 0 NOT NULL,
	"social_verifier" text,
	"grant_hash" text,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "sign_ins_grantHash_unique" UNIQUE("grant_hash")
);
--> statement-breakpoint
ALTER TABLE "gaps" ADD CONSTRAINT "gaps_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "links_account_id_job_id_index" ON "links" USING btree ("account_id","job_id");--> statement-breakpoint
CREATE INDEX "payments_account_id_job_id_index" ON "payments" USING btree ("account_id","job_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_checkout" ON "payments" USING btree ("account_id","job_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "records_account_id_revision_index" ON "records" USING btree ("account_id","revision");--> statement-breakpoint
CREATE INDEX "records_account_id_job_id_index" ON "records" USING btree ("account_id","job_id");--> statement-breakpoint
CREATE INDEX "records_deleted_at_index" ON "records" USING btree ("deleted_at") WHERE deleted_at is not null and data is not null;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");