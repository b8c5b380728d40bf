CREATE TABLE "session_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_identity" UNIQUE("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"institute_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"mark" text NOT NULL,
	"chosen" boolean NOT NULL,
	"marked_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attendance_pk" PRIMARY KEY("institute_id","session_id","student_id"),
	CONSTRAINT "attendance_mark_listed" CHECK ("attendance"."mark" in ('present', 'absent', 'late'))
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"batch_id" uuid,
	"date" date NOT NULL,
	"end_date" date NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "holidays_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "holidays_end_not_before_start" CHECK ("holidays"."end_date" >= "holidays"."date")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"institute_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"marks" numeric(6, 2),
	CONSTRAINT "scores_pk" PRIMARY KEY("institute_id","test_id","student_id"),
	CONSTRAINT "scores_not_negative" CHECK ("scores"."marks" >= 0)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"batch_id" uuid NOT NULL,
	"date" date NOT NULL,
	"start_time" time NOT NULL,
	"end_time" time NOT NULL,
	"extra" boolean NOT NULL,
	"status" text NOT NULL,
	"cancelled_by" text,
	"marks" json NOT NULL,
	"updated_at" json NOT NULL,
	"marked_by" uuid,
	"sole_save_id" uuid,
	"present" integer NOT NULL,
	"absent" integer NOT NULL,
	"late" integer NOT NULL,
	CONSTRAINT "sessions_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "sessions_status_listed" CHECK ("sessions"."status" in ('scheduled', 'held', 'cancelled')),
	CONSTRAINT "sessions_cancelled_by_listed" CHECK ("sessions"."cancelled_by" in ('holiday', 'staff'))
);
--> statement-breakpoint
CREATE TABLE "tallies" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"counts" json NOT NULL,
	CONSTRAINT "tallies_pk" PRIMARY KEY("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "tests" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"batch_id" uuid NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"max_marks" integer NOT NULL,
	"scores" json NOT NULL,
	CONSTRAINT "tests_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "tests_max_marks_positive" CHECK ("tests"."max_marks" > 0)
);
--> statement-breakpoint
CREATE TABLE "fee_dues" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"student_id" uuid NOT NULL,
	"enrolment_id" uuid,
	"kind" text NOT NULL,
	"label" text NOT NULL,
	"month" text NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"paid" numeric(12, 2) NOT NULL,
	"due_date" date NOT NULL,
	"pay_by" date NOT NULL,
	"status" text NOT NULL,
	"reductions" json NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "fee_dues_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "fee_dues_kind_listed" CHECK ("fee_dues"."kind" in ('monthly', 'opening', 'charge')),
	CONSTRAINT "fee_dues_status_listed" CHECK ("fee_dues"."status" in ('pending', 'partial', 'paid', 'waived')),
	CONSTRAINT "fee_dues_never_overpaid" CHECK ("fee_dues"."paid" between 0 and "fee_dues"."amount"),
	CONSTRAINT "fee_dues_waived_is_unpaid" CHECK ("fee_dues"."status" <> 'waived' or "fee_dues"."paid" = 0)
);
--> statement-breakpoint
CREATE TABLE "month_totals" (
	"institute_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"expected" numeric(12, 2) NOT NULL,
	"collected" numeric(12, 2) NOT NULL,
	"received" numeric(12, 2) NOT NULL,
	CONSTRAINT "month_totals_pk" PRIMARY KEY("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "payment_allocations" (
	"institute_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"due_id" uuid NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	CONSTRAINT "payment_allocations_pk" PRIMARY KEY("institute_id","payment_id","due_id"),
	CONSTRAINT "payment_allocations_amount_positive" CHECK ("payment_allocations"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"student_id" uuid NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"date" date NOT NULL,
	"mode" text NOT NULL,
	"reference" text NOT NULL,
	"receipt_no" text,
	"brought_forward" boolean NOT NULL,
	"allocations" json NOT NULL,
	"balance_after" numeric(12, 2) NOT NULL,
	"heading" json NOT NULL,
	"voided" json,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "payments_mode_listed" CHECK ("payments"."mode" in ('cash', 'upi', 'bank', 'cheque')),
	CONSTRAINT "payments_amount_positive" CHECK ("payments"."amount" > 0),
	CONSTRAINT "payments_numbered_unless_brought_forward" CHECK (("payments"."receipt_no" is null) = "payments"."brought_forward")
);
--> statement-breakpoint
CREATE TABLE "skips" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"month" text NOT NULL,
	"student_id" uuid,
	"batch_id" uuid,
	"reason" text NOT NULL,
	"created_by" uuid,
	CONSTRAINT "skips_pk" PRIMARY KEY("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "institutes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"tutor_version" bigint DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"currency" text NOT NULL,
	"address" text NOT NULL,
	"phone" text,
	"language" text NOT NULL,
	"alert_absent" boolean NOT NULL,
	"alert_late" boolean NOT NULL,
	"message_students" boolean NOT NULL,
	"reminder_hour" smallint NOT NULL,
	"remind_days_before" smallint[] NOT NULL,
	"remind_days_after" smallint[] NOT NULL,
	"upi_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "institutes_currency_listed" CHECK ("institutes"."currency" in ('INR')),
	CONSTRAINT "institutes_language_listed" CHECK ("institutes"."language" in ('en', 'hi')),
	CONSTRAINT "institutes_reminder_hour" CHECK ("institutes"."reminder_hour" between 0 and 23)
);
--> statement-breakpoint
CREATE TABLE "members" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"user_id" uuid,
	"mailbox" text NOT NULL,
	"scope_version" bigint DEFAULT 0 NOT NULL,
	"invited_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "members_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "members_role_listed" CHECK ("members"."role" in ('owner', 'tutor')),
	CONSTRAINT "members_status_listed" CHECK ("members"."status" in ('invited', 'active', 'removed'))
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"student_id" uuid NOT NULL,
	"batch_id" uuid,
	"kind" text NOT NULL,
	"wording" text NOT NULL,
	"source_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"date" date NOT NULL,
	"mark" text,
	"channel" text NOT NULL,
	"recipient" text NOT NULL,
	"to" text NOT NULL,
	"typed" text,
	"body" text,
	"status" text NOT NULL,
	"attempts" integer NOT NULL,
	"error" text,
	"send_after" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"handled_by" uuid,
	"handled_at" timestamp (3) with time zone,
	CONSTRAINT "messages_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "messages_kind_listed" CHECK ("messages"."kind" in ('absence_alert', 'fee_reminder', 'receipt', 'notice', 'homework', 'report')),
	CONSTRAINT "messages_wording_listed" CHECK ("messages"."wording" in ('absent', 'correction', 'late', 'receipt', 'reminder', 'notice', 'homework', 'result', 'custom')),
	CONSTRAINT "messages_mark_listed" CHECK ("messages"."mark" in ('present', 'absent', 'late')),
	CONSTRAINT "messages_channel_listed" CHECK ("messages"."channel" in ('whatsapp', 'email')),
	CONSTRAINT "messages_recipient_listed" CHECK ("messages"."recipient" in ('parent', 'student')),
	CONSTRAINT "messages_status_listed" CHECK ("messages"."status" in ('queued', 'failed', 'opened', 'sent', 'withdrawn', 'discarded'))
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"type" text NOT NULL,
	"batch_ids" uuid[] NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"due_date" date,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "posts_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "posts_type_listed" CHECK ("posts"."type" in ('notice', 'homework'))
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"institute_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"text" text,
	CONSTRAINT "templates_pk" PRIMARY KEY("institute_id","id")
);
--> statement-breakpoint
CREATE TABLE "batches" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"tutor_version" bigint DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"subject" text NOT NULL,
	"weekdays" smallint[] NOT NULL,
	"start_time" time NOT NULL,
	"end_time" time NOT NULL,
	"timetable_from" date NOT NULL,
	"earlier_timetables" json NOT NULL,
	"tutor_ids" uuid[] NOT NULL,
	"archived" boolean NOT NULL,
	"monthly_fee" numeric(12, 2),
	CONSTRAINT "batches_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "batches_end_after_start" CHECK ("batches"."end_time" > "batches"."start_time"),
	CONSTRAINT "batches_fee_not_negative" CHECK ("batches"."monthly_fee" >= 0)
);
--> statement-breakpoint
CREATE TABLE "enrolments" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"tutor_version" bigint DEFAULT 0 NOT NULL,
	"student_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"fee_override" numeric(12, 2),
	"next_bill_month" text,
	CONSTRAINT "enrolments_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "enrolments_of_student" UNIQUE("institute_id","student_id","id"),
	CONSTRAINT "enrolments_end_not_before_start" CHECK ("enrolments"."end_date" >= "enrolments"."start_date" - 1),
	CONSTRAINT "enrolments_fee_not_negative" CHECK ("enrolments"."fee_override" >= 0)
);
--> statement-breakpoint
CREATE TABLE "students" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"parent_name" text NOT NULL,
	"parent_phone" text NOT NULL,
	"parent_email" text,
	"channel" text NOT NULL,
	"join_date" date NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "students_pk" PRIMARY KEY("institute_id","id"),
	CONSTRAINT "students_channel_listed" CHECK ("students"."channel" in ('whatsapp', 'email', 'both')),
	CONSTRAINT "students_parent_phone_is_mobile" CHECK ("students"."parent_phone" ~ '^[+]91[6-9][0-9]{9}$')
);
--> statement-breakpoint
CREATE TABLE "cursors" (
	"institute_id" uuid NOT NULL,
	"token" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cursors_pk" PRIMARY KEY("institute_id","token")
);
--> statement-breakpoint
CREATE TABLE "institute_versions" (
	"institute_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"cursor" uuid,
	"table_versions" json DEFAULT '{}'::json NOT NULL,
	"receipt_serials" json DEFAULT '{}'::json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"institute_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"id" text NOT NULL,
	"batch_ids" uuid[],
	"version" bigint NOT NULL,
	CONSTRAINT "tombstones_pk" PRIMARY KEY("institute_id","table_name","id")
);
--> statement-breakpoint
CREATE TABLE "verdicts" (
	"institute_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid,
	"verdict" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "verdicts_pk" PRIMARY KEY("institute_id","id")
);
--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_batch_id_fk" FOREIGN KEY ("institute_id","batch_id") REFERENCES "public"."batches"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_test_id_fk" FOREIGN KEY ("institute_id","test_id") REFERENCES "public"."tests"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_student_id_fk" FOREIGN KEY ("institute_id","student_id") REFERENCES "public"."students"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_batch_id_fk" FOREIGN KEY ("institute_id","batch_id") REFERENCES "public"."batches"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tallies" ADD CONSTRAINT "tallies_id_fk" FOREIGN KEY ("institute_id","id") REFERENCES "public"."batches"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tests" ADD CONSTRAINT "tests_batch_id_fk" FOREIGN KEY ("institute_id","batch_id") REFERENCES "public"."batches"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fee_dues" ADD CONSTRAINT "fee_dues_student_id_fk" FOREIGN KEY ("institute_id","student_id") REFERENCES "public"."students"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fee_dues" ADD CONSTRAINT "fee_dues_enrolment_id_fk" FOREIGN KEY ("institute_id","student_id","enrolment_id") REFERENCES "public"."enrolments"("institute_id","student_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "month_totals" ADD CONSTRAINT "month_totals_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_allocations" ADD CONSTRAINT "payment_allocations_payment_id_fk" FOREIGN KEY ("institute_id","payment_id") REFERENCES "public"."payments"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_allocations" ADD CONSTRAINT "payment_allocations_due_id_fk" FOREIGN KEY ("institute_id","due_id") REFERENCES "public"."fee_dues"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_student_id_fk" FOREIGN KEY ("institute_id","student_id") REFERENCES "public"."students"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_created_by_fk" FOREIGN KEY ("institute_id","created_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skips" ADD CONSTRAINT "skips_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skips" ADD CONSTRAINT "skips_student_id_fk" FOREIGN KEY ("institute_id","student_id") REFERENCES "public"."students"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skips" ADD CONSTRAINT "skips_batch_id_fk" FOREIGN KEY ("institute_id","batch_id") REFERENCES "public"."batches"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skips" ADD CONSTRAINT "skips_created_by_fk" FOREIGN KEY ("institute_id","created_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_student_id_fk" FOREIGN KEY ("institute_id","student_id") REFERENCES "public"."students"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_created_by_fk" FOREIGN KEY ("institute_id","created_by") REFERENCES "public"."members"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "enrolments_student_id_fk" FOREIGN KEY ("institute_id","student_id") REFERENCES "public"."students"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "enrolments_batch_id_fk" FOREIGN KEY ("institute_id","batch_id") REFERENCES "public"."batches"("institute_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cursors" ADD CONSTRAINT "cursors_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verdicts" ADD CONSTRAINT "verdicts_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "session_tokens_user_id_index" ON "session_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "scores_student_id_index" ON "scores" USING btree ("institute_id","student_id") WHERE "scores"."student_id" is not null;--> statement-breakpoint
CREATE INDEX "sessions_batch_id_date_index" ON "sessions" USING btree ("institute_id","batch_id","date") WHERE "sessions"."batch_id" is not null;--> statement-breakpoint
CREATE INDEX "sessions_date_index" ON "sessions" USING btree ("institute_id","date") WHERE "sessions"."date" is not null;--> statement-breakpoint
CREATE INDEX "sessions_version_index" ON "sessions" USING btree ("institute_id","version") WHERE "sessions"."version" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_one_regular_a_day" ON "sessions" USING btree ("institute_id","batch_id","date") WHERE not "sessions"."extra";--> statement-breakpoint
CREATE INDEX "tests_batch_id_date_index" ON "tests" USING btree ("institute_id","batch_id","date") WHERE "tests"."batch_id" is not null;--> statement-breakpoint
CREATE INDEX "tests_date_index" ON "tests" USING btree ("institute_id","date") WHERE "tests"."date" is not null;--> statement-breakpoint
CREATE INDEX "tests_version_index" ON "tests" USING btree ("institute_id","version") WHERE "tests"."version" is not null;--> statement-breakpoint
CREATE INDEX "fee_dues_student_id_month_index" ON "fee_dues" USING btree ("institute_id","student_id","month") WHERE "fee_dues"."student_id" is not null;--> statement-breakpoint
CREATE INDEX "fee_dues_month_index" ON "fee_dues" USING btree ("institute_id","month") WHERE "fee_dues"."month" is not null;--> statement-breakpoint
CREATE INDEX "fee_dues_status_pay_by_index" ON "fee_dues" USING btree ("institute_id","status","pay_by") WHERE "fee_dues"."status" is not null;--> statement-breakpoint
CREATE INDEX "fee_dues_version_index" ON "fee_dues" USING btree ("institute_id","version") WHERE "fee_dues"."version" is not null;--> statement-breakpoint
CREATE INDEX "payment_allocations_due_id_index" ON "payment_allocations" USING btree ("institute_id","due_id") WHERE "payment_allocations"."due_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_receipt_no_once" ON "payments" USING btree ("institute_id","receipt_no") WHERE "payments"."receipt_no" is not null;--> statement-breakpoint
CREATE INDEX "payments_student_id_index" ON "payments" USING btree ("institute_id","student_id") WHERE "payments"."student_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_date_index" ON "payments" USING btree ("institute_id","date") WHERE "payments"."date" is not null;--> statement-breakpoint
CREATE INDEX "payments_created_at_index" ON "payments" USING btree ("institute_id","created_at") WHERE "payments"."created_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_version_index" ON "payments" USING btree ("institute_id","version") WHERE "payments"."version" is not null;--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_institute_at_a_time" ON "members" USING btree ("user_id") WHERE "members"."status" = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_per_mailbox" ON "members" USING btree ("mailbox","institute_id") WHERE "members"."status" <> 'removed';--> statement-breakpoint
CREATE INDEX "messages_student_id_status_index" ON "messages" USING btree ("institute_id","student_id","status") WHERE "messages"."student_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_source_id_index" ON "messages" USING btree ("institute_id","source_id") WHERE "messages"."source_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_status_index" ON "messages" USING btree ("institute_id","status") WHERE "messages"."status" is not null;--> statement-breakpoint
CREATE INDEX "messages_handled_at_index" ON "messages" USING btree ("institute_id","handled_at") WHERE "messages"."handled_at" is not null;--> statement-breakpoint
CREATE INDEX "messages_version_index" ON "messages" USING btree ("institute_id","version") WHERE "messages"."version" is not null;--> statement-breakpoint
CREATE INDEX "messages_emails_to_send" ON "messages" USING btree ("send_after") WHERE "messages"."channel" = 'email' and "messages"."status" = 'queued';--> statement-breakpoint
CREATE INDEX "posts_created_at_index" ON "posts" USING btree ("institute_id","created_at") WHERE "posts"."created_at" is not null;--> statement-breakpoint
CREATE INDEX "posts_due_date_index" ON "posts" USING btree ("institute_id","due_date") WHERE "posts"."due_date" is not null;--> statement-breakpoint
CREATE INDEX "posts_version_index" ON "posts" USING btree ("institute_id","version") WHERE "posts"."version" is not null;--> statement-breakpoint
CREATE INDEX "enrolments_batch_id_index" ON "enrolments" USING btree ("institute_id","batch_id") WHERE "enrolments"."batch_id" is not null;--> statement-breakpoint
CREATE INDEX "enrolments_version_index" ON "enrolments" USING btree ("institute_id","version") WHERE "enrolments"."version" is not null;--> statement-breakpoint
CREATE INDEX "enrolments_next_bill_month_index" ON "enrolments" USING btree ("institute_id","next_bill_month") WHERE "enrolments"."next_bill_month" is not null;--> statement-breakpoint
CREATE INDEX "students_version_index" ON "students" USING btree ("institute_id","version") WHERE "students"."version" is not null;--> statement-breakpoint
CREATE INDEX "tombstones_version_index" ON "tombstones" USING btree ("institute_id","version") WHERE "tombstones"."version" is not null;