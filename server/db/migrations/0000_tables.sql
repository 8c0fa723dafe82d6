CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE SEQUENCE "public"."application_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."customer_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."loan_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"reply" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "installation_one_row" CHECK ("installation"."id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"full_name" text NOT NULL,
	"role" text NOT NULL,
	"approval_limit" numeric(15, 2) DEFAULT '0.00' NOT NULL,
	"branch" text DEFAULT '' NOT NULL,
	"password_hash" text NOT NULL,
	"disabled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_role" CHECK ("users"."role" in ('officer', 'approver', 'recovery')),
	CONSTRAINT "users_approval_limit" CHECK ("users"."approval_limit" >= 0)
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"product" text,
	"amount" numeric(15, 2),
	"currency" text NOT NULL,
	"term_months" integer,
	"rate_pct" numeric(10, 4),
	"purpose" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"required_levels" integer DEFAULT 1 NOT NULL,
	"levels_done" integer DEFAULT 0 NOT NULL,
	"owner_id" uuid NOT NULL,
	"owner_ids" uuid[] DEFAULT '{}' NOT NULL,
	"round_approver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"submitted_at" timestamp(3) with time zone,
	"decided_at" timestamp(3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "applications_status" CHECK ("applications"."status" in ('draft', 'submitted', 'returned', 'approved', 'rejected', 'withdrawn', 'disbursed')),
	CONSTRAINT "applications_product" CHECK ("applications"."product" in ('term_loan', 'overdraft', 'mortgage')),
	CONSTRAINT "applications_levels" CHECK ("applications"."levels_done" between 0 and "applications"."required_levels"),
	CONSTRAINT "applications_approved_at_every_level" CHECK (("applications"."status" in ('approved', 'disbursed')) = ("applications"."levels_done" = "applications"."required_levels")),
	CONSTRAINT "applications_decided" CHECK (("applications"."status" in ('approved', 'rejected', 'disbursed')) = ("applications"."decided_at" is not null)),
	CONSTRAINT "applications_complete_once_submitted" CHECK ("applications"."status" in ('draft', 'returned', 'withdrawn') or (num_nulls("applications"."product", "applications"."amount", "applications"."term_months", "applications"."rate_pct", "applications"."submitted_at") = 0 and "applications"."amount" > 0)),
	CONSTRAINT "applications_owner_never_approves" CHECK (not ("applications"."owner_ids" && "applications"."round_approver_ids"))
);
--> statement-breakpoint
CREATE TABLE "approval_steps" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"application_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"level" integer NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" text NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"terms" jsonb,
	CONSTRAINT "approval_steps_application_id_version_pk" PRIMARY KEY("application_id","version"),
	CONSTRAINT "approval_steps_action" CHECK ("approval_steps"."action" in ('submit', 'approve', 'reject', 'return', 'withdraw', 'disburse'))
);
--> statement-breakpoint
CREATE TABLE "collateral" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"application_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"type" text NOT NULL,
	"value" numeric(15, 2),
	"description" text DEFAULT '' NOT NULL,
	CONSTRAINT "collateral_application_id_position_pk" PRIMARY KEY("application_id","position"),
	CONSTRAINT "collateral_type" CHECK ("collateral"."type" in ('property', 'vehicle', 'deposit', 'guarantee'))
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry" bigserial NOT NULL,
	"number" text NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"national_id" text NOT NULL,
	"phone" text,
	"address" text,
	"sector" text,
	"monthly_income" numeric(15, 2),
	"risk_grade" integer,
	"created_by" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"number_key" text COLLATE "C" NOT NULL,
	"national_id_key" text COLLATE "C" NOT NULL,
	"search_name" text COLLATE "C" NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "customers_type" CHECK ("customers"."type" in ('individual', 'business')),
	CONSTRAINT "customers_risk_grade" CHECK ("customers"."risk_grade" between 1 and 10),
	CONSTRAINT "customers_monthly_income" CHECK ("customers"."monthly_income" >= 0)
);
--> statement-breakpoint
CREATE TABLE "document_files" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"content" jsonb,
	"pdf" bytea,
	CONSTRAINT "document_files_content_or_pdf" CHECK (num_nonnulls("document_files"."content", "document_files"."pdf") = 1)
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry" bigserial NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"reference" text NOT NULL,
	"subject" text,
	"application_id" uuid,
	"customer_id" uuid,
	"recovery_action_id" uuid,
	"scope" jsonb,
	"file_path" text NOT NULL,
	"failure" jsonb,
	"attempts" integer DEFAULT 0 NOT NULL,
	"leased_until" timestamp(3) with time zone,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "documents_kind" CHECK ("documents"."kind" in ('memorandum', 'offer_letter', 'demand_notice', 'tat_report')),
	CONSTRAINT "documents_status" CHECK ("documents"."status" in ('generating', 'ready', 'failed'))
);
--> statement-breakpoint
CREATE TABLE "imported_customers" (
	"customer_id" uuid PRIMARY KEY NOT NULL,
	"fields" jsonb NOT NULL,
	"version" integer NOT NULL,
	"edited_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "imported_loans" (
	"loan_id" uuid PRIMARY KEY NOT NULL,
	"fields" jsonb NOT NULL,
	"schedule_digest" text
);
--> statement-breakpoint
CREATE TABLE "payment_aliases" (
	"payment_id" uuid PRIMARY KEY NOT NULL,
	"reference" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installments" (
	"loan_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"due_date" date NOT NULL,
	"amount" numeric(15, 2) NOT NULL,
	"interest" numeric(15, 2) NOT NULL,
	"principal" numeric(15, 2) NOT NULL,
	"paid_amount" numeric(15, 2) DEFAULT '0.00' NOT NULL,
	"waived_amount" numeric(15, 2) DEFAULT '0.00' NOT NULL,
	"paid_on" date,
	CONSTRAINT "installments_loan_id_seq_pk" PRIMARY KEY("loan_id","seq"),
	CONSTRAINT "installments_add_up" CHECK (least("installments"."interest", "installments"."principal", "installments"."paid_amount", "installments"."waived_amount") >= 0 and "installments"."amount" = "installments"."interest" + "installments"."principal" and "installments"."paid_amount" + "installments"."waived_amount" <= "installments"."amount")
);
--> statement-breakpoint
CREATE TABLE "loans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry" bigserial NOT NULL,
	"number" text NOT NULL,
	"application_id" uuid,
	"customer_id" uuid NOT NULL,
	"principal" numeric(15, 2) NOT NULL,
	"rate_pct" numeric(10, 4) NOT NULL,
	"term_months" integer NOT NULL,
	"disbursed_on" date NOT NULL,
	"assignee_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"outstanding" numeric(15, 2) NOT NULL,
	"status" text NOT NULL,
	"next_due_on" date,
	"revision" integer DEFAULT 1 NOT NULL,
	"number_key" text COLLATE "C" NOT NULL,
	"customer_name" text DEFAULT '' NOT NULL,
	"search_name" text COLLATE "C" DEFAULT '' NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	CONSTRAINT "loans_status" CHECK ("loans"."status" in ('active', 'closed', 'written_off')),
	CONSTRAINT "loans_outstanding" CHECK ("loans"."principal" > 0 and "loans"."outstanding" between 0 and "loans"."principal"),
	CONSTRAINT "loans_closed_when_paid" CHECK ("loans"."status" = 'written_off' or ("loans"."status" = 'closed') = ("loans"."next_due_on" is null))
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry" bigserial NOT NULL,
	"loan_id" uuid NOT NULL,
	"amount" numeric(15, 2) NOT NULL,
	"paid_on" date NOT NULL,
	"reference" text NOT NULL,
	"settle" boolean DEFAULT false NOT NULL,
	"recorded_by" uuid,
	"recorded_at" timestamp(3) with time zone NOT NULL,
	"reversed_at" timestamp(3) with time zone,
	"reversed_by" uuid,
	"reversal_reason" text,
	CONSTRAINT "payments_amount" CHECK ("payments"."amount" > 0),
	CONSTRAINT "payments_reversal" CHECK (("payments"."reversed_at" is null) = ("payments"."reversal_reason" is null))
);
--> statement-breakpoint
CREATE TABLE "loan_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry" bigserial NOT NULL,
	"loan_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"actor_id" uuid,
	"action_id" uuid,
	"from_id" uuid,
	"to_id" uuid,
	"earlier_notes" text,
	"earlier_outcome" text,
	"reason" text,
	CONSTRAINT "loan_events_kind" CHECK ("loan_events"."kind" in ('correction', 'handover', 'cancellation'))
);
--> statement-breakpoint
CREATE TABLE "promises" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry" bigserial NOT NULL,
	"loan_id" uuid NOT NULL,
	"action_id" uuid NOT NULL,
	"amount" numeric(15, 2) NOT NULL,
	"due_on" date NOT NULL,
	"made_on" date NOT NULL,
	"made_at" timestamp(3) with time zone NOT NULL,
	"made_by" uuid NOT NULL,
	"earlier_payment_ids" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "promises_one_per_action" UNIQUE("action_id"),
	CONSTRAINT "promises_terms" CHECK ("promises"."amount" > 0 and "promises"."due_on" >= "promises"."made_on")
);
--> statement-breakpoint
CREATE TABLE "recovery_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry" bigserial NOT NULL,
	"loan_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"planned_on" date NOT NULL,
	"assignee_id" uuid NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"result" text,
	"outcome" text,
	"warnings" text[] DEFAULT '{}' NOT NULL,
	"executed_at" timestamp(3) with time zone,
	"executed_by" uuid,
	"received_at" timestamp(3) with time zone,
	"cancel_reason" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"edited_version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "recovery_actions_type" CHECK ("recovery_actions"."type" in ('call', 'visit', 'notice', 'restructure', 'legal')),
	CONSTRAINT "recovery_actions_status" CHECK ("recovery_actions"."status" in ('planned', 'executed', 'cancelled')),
	CONSTRAINT "recovery_actions_result" CHECK ("recovery_actions"."result" in ('promise_to_pay', 'no_answer', 'call_back', 'says_paid', 'refuses', 'hardship', 'dispute', 'wrong_number', 'not_at_home', 'address_not_found', 'deceased', 'delivered', 'not_delivered', 'agreed', 'declined', 'referred', 'filed', 'heard', 'judgment', 'enforcement', 'discontinued')),
	CONSTRAINT "recovery_actions_execution" CHECK (num_nonnulls("recovery_actions"."outcome", "recovery_actions"."executed_at", "recovery_actions"."executed_by", "recovery_actions"."received_at") = case when "recovery_actions"."status" = 'executed' then 4 else 0 end),
	CONSTRAINT "recovery_actions_cancellation" CHECK (("recovery_actions"."status" = 'cancelled') = ("recovery_actions"."cancel_reason" is not null))
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_steps" ADD CONSTRAINT "approval_steps_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_steps" ADD CONSTRAINT "approval_steps_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collateral" ADD CONSTRAINT "collateral_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_files" ADD CONSTRAINT "document_files_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_recovery_action_id_recovery_actions_id_fk" FOREIGN KEY ("recovery_action_id") REFERENCES "public"."recovery_actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_customers" ADD CONSTRAINT "imported_customers_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_loans" ADD CONSTRAINT "imported_loans_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_aliases" ADD CONSTRAINT "payment_aliases_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installments" ADD CONSTRAINT "installments_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_reversed_by_users_id_fk" FOREIGN KEY ("reversed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_events" ADD CONSTRAINT "loan_events_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_events" ADD CONSTRAINT "loan_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_events" ADD CONSTRAINT "loan_events_action_id_recovery_actions_id_fk" FOREIGN KEY ("action_id") REFERENCES "public"."recovery_actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_events" ADD CONSTRAINT "loan_events_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_events" ADD CONSTRAINT "loan_events_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promises" ADD CONSTRAINT "promises_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promises" ADD CONSTRAINT "promises_action_id_recovery_actions_id_fk" FOREIGN KEY ("action_id") REFERENCES "public"."recovery_actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promises" ADD CONSTRAINT "promises_made_by_users_id_fk" FOREIGN KEY ("made_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recovery_actions" ADD CONSTRAINT "recovery_actions_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recovery_actions" ADD CONSTRAINT "recovery_actions_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recovery_actions" ADD CONSTRAINT "recovery_actions_executed_by_users_id_fk" FOREIGN KEY ("executed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recovery_actions" ADD CONSTRAINT "recovery_actions_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotency_keys_by_age" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree (lower(btrim("email")));--> statement-breakpoint
CREATE INDEX "users_by_limit" ON "users" USING btree ("role","approval_limit");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_number" ON "applications" USING btree ("number");--> statement-breakpoint
CREATE INDEX "applications_by_customer" ON "applications" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "applications_by_owner" ON "applications" USING btree ("owner_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "applications_open_by_owner" ON "applications" USING btree ("owner_id","status","updated_at","id") WHERE "applications"."status" in ('draft', 'returned', 'submitted', 'approved');--> statement-breakpoint
CREATE INDEX "applications_queue" ON "applications" USING btree ("submitted_at","id","amount","owner_ids","round_approver_ids") WHERE "applications"."status" in ('submitted');--> statement-breakpoint
CREATE INDEX "applications_by_decision" ON "applications" USING btree ("decided_at","submitted_at","product",greatest(0, date_part('epoch', decided_at - submitted_at))) WHERE "applications"."decided_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "customers_number" ON "customers" USING btree ("number");--> statement-breakpoint
CREATE UNIQUE INDEX "customers_national_id" ON "customers" USING btree ("national_id_key");--> statement-breakpoint
CREATE UNIQUE INDEX "customers_by_entry" ON "customers" USING btree ("entry");--> statement-breakpoint
CREATE INDEX "customers_by_number" ON "customers" USING btree ("number_key","id");--> statement-breakpoint
CREATE INDEX "customers_by_name" ON "customers" USING btree ("search_name","id");--> statement-breakpoint
CREATE INDEX "customers_by_words" ON "customers" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "documents_by_application" ON "documents" USING btree ("application_id","entry");--> statement-breakpoint
CREATE INDEX "documents_by_customer" ON "documents" USING btree ("customer_id","entry");--> statement-breakpoint
CREATE INDEX "documents_by_action" ON "documents" USING btree ("recovery_action_id","entry") WHERE "documents"."recovery_action_id" is not null;--> statement-breakpoint
CREATE INDEX "documents_reports" ON "documents" USING btree ("entry") WHERE "documents"."kind" in ('tat_report');--> statement-breakpoint
CREATE INDEX "documents_waiting" ON "documents" USING btree ("entry") WHERE "documents"."status" in ('generating');--> statement-breakpoint
CREATE UNIQUE INDEX "loans_number" ON "loans" USING btree ("number");--> statement-breakpoint
CREATE UNIQUE INDEX "loans_one_per_application" ON "loans" USING btree ("application_id") WHERE "loans"."application_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "loans_by_entry" ON "loans" USING btree ("entry");--> statement-breakpoint
CREATE INDEX "loans_by_customer" ON "loans" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "loans_by_due_date" ON "loans" USING btree ("status","next_due_on","id");--> statement-breakpoint
CREATE INDEX "loans_by_assignee" ON "loans" USING btree ("assignee_id","status","next_due_on","id");--> statement-breakpoint
CREATE INDEX "loans_by_number" ON "loans" USING btree ("number_key","id");--> statement-breakpoint
CREATE INDEX "loans_by_name" ON "loans" USING btree ("search_name","id");--> statement-breakpoint
CREATE INDEX "loans_by_words" ON "loans" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "payments_by_loan" ON "payments" USING btree ("loan_id","paid_on");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_reference" ON "payments" USING btree ("loan_id",lower("reference" collate "C")) WHERE "payments"."reversed_at" is null;--> statement-breakpoint
CREATE INDEX "loan_events_by_loan" ON "loan_events" USING btree ("loan_id");--> statement-breakpoint
CREATE INDEX "promises_by_loan" ON "promises" USING btree ("loan_id");--> statement-breakpoint
CREATE INDEX "promises_by_officer" ON "promises" USING btree ("made_by","due_on","loan_id");--> statement-breakpoint
CREATE INDEX "recovery_actions_by_loan" ON "recovery_actions" USING btree ("loan_id");--> statement-breakpoint
CREATE INDEX "recovery_actions_planned" ON "recovery_actions" USING btree ("assignee_id","loan_id") WHERE "recovery_actions"."status" = 'planned';--> statement-breakpoint
CREATE INDEX "recovery_actions_executed" ON "recovery_actions" USING btree ("executed_by","executed_at","type") WHERE "recovery_actions"."executed_by" is not null;