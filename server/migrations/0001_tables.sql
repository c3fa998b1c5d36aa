CREATE TYPE "public"."permission_key" AS ENUM('attendance.record', 'attendance.view', 'attendance.correct', 'schedule.edit', 'report.view', 'period.lock', 'period.unlock', 'hr.view', 'hr.edit', 'onboarding.manage', 'training.manage', 'account.manage', 'ticket.create', 'ticket.assign', 'organization.manage', 'checkpoint.manage', 'permission.manage', 'audit.view');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('employee', 'manager', 'hr', 'finance', 'admin');--> statement-breakpoint
CREATE TYPE "public"."correction_request_status" AS ENUM('pending', 'approved', 'declined');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('check_in', 'break_start', 'break_end', 'check_out');--> statement-breakpoint
CREATE TYPE "public"."reject_reason" AS ENUM('checkpoint_not_approved', 'duplicate', 'clock_skew', 'period_locked', 'account_not_active');--> statement-breakpoint
CREATE TYPE "public"."sign_in_code_kind" AS ENUM('displayed', 'mailed_invitation', 'mailed_reset');--> statement-breakpoint
CREATE TYPE "public"."document_category" AS ENUM('identity', 'contract', 'certificate', 'screening', 'other');--> statement-breakpoint
CREATE TYPE "public"."document_requirement" AS ENUM('everyone', 'job_titles', 'optional');--> statement-breakpoint
CREATE TYPE "public"."review_status" AS ENUM('pending_review', 'verified', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."employment_type" AS ENUM('full_time', 'part_time', 'temporary', 'casual', 'apprentice', 'contractor');--> statement-breakpoint
CREATE TYPE "public"."notification_subject_type" AS ENUM('employee_documents', 'onboarding_run', 'onboarding_overview', 'shift', 'roster', 'attendance_day', 'ticket', 'course');--> statement-breakpoint
CREATE TYPE "public"."onboarding_profile_section" AS ENUM('personal_details', 'emergency_contacts');--> statement-breakpoint
CREATE TYPE "public"."onboarding_event_type" AS ENUM('started', 'step_added', 'step_submitted', 'step_rejected', 'step_completed', 'step_waived', 'step_reopened', 'reminder_sent', 'completed', 'reopened', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."onboarding_run_status" AS ENUM('open', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."onboarding_step_kind" AS ENUM('task', 'profile_form', 'document', 'acknowledgement', 'course');--> statement-breakpoint
CREATE TYPE "public"."onboarding_step_owner" AS ENUM('self', 'hr');--> statement-breakpoint
CREATE TYPE "public"."onboarding_step_status" AS ENUM('pending', 'pending_review', 'rejected', 'done', 'waived');--> statement-breakpoint
CREATE TYPE "public"."checkpoint_kind" AS ENUM('qr', 'nfc');--> statement-breakpoint
CREATE TYPE "public"."checkpoint_status" AS ENUM('active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."shift_change_kind" AS ENUM('added', 'changed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."shift_status" AS ENUM('draft', 'published', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."ticket_comment_kind" AS ENUM('message', 'status_change', 'assignment', 'edit');--> statement-breakpoint
CREATE TYPE "public"."ticket_status" AS ENUM('open', 'in_progress', 'done', 'closed');--> statement-breakpoint
CREATE TYPE "public"."exception_decision" AS ENUM('count_event', 'exclude_event', 'keep_time', 'trim_to_shifts', 'void_time', 'sick', 'leave', 'unexcused', 'keep_correction', 'keep_scan', 'keep_both');--> statement-breakpoint
CREATE TYPE "public"."exception_kind" AS ENUM('rejected_event', 'unscheduled', 'site_mismatch', 'missing_check_in', 'missing_check_out', 'excessive_break', 'absent', 'correction_conflict');--> statement-breakpoint
CREATE TYPE "public"."exception_status" AS ENUM('open', 'decided', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."work_session_status" AS ENUM('open', 'completed', 'unfinished', 'closed_after_deadline');--> statement-breakpoint
CREATE TYPE "public"."course_status" AS ENUM('draft', 'published', 'archived');--> statement-breakpoint
CREATE TYPE "public"."course_module_kind" AS ENUM('video', 'doc', 'quiz');--> statement-breakpoint
CREATE TABLE "permissions" (
	"org_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"key" "permission_key" NOT NULL,
	"allowed" boolean NOT NULL,
	CONSTRAINT "permissions_org_id_role_key_pk" PRIMARY KEY("org_id","role","key")
);
--> statement-breakpoint
CREATE TABLE "team_members" (
	"org_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_manager" boolean DEFAULT false NOT NULL,
	CONSTRAINT "team_members_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"normalized_name" text GENERATED ALWAYS AS (normalize_text(display_name)) STORED NOT NULL,
	"username" text,
	"email" text,
	"roles" "role"[] NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_identifier_required" CHECK (username is not null or email is not null)
);
--> statement-breakpoint
CREATE TABLE "attendance_corrections" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "attendance_corrections_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"is_manual_event" boolean NOT NULL,
	"type" "event_type" NOT NULL,
	"previous_time" timestamp (3) with time zone,
	"new_time" timestamp (3) with time zone,
	"reason" text NOT NULL,
	"by_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attendance_events" (
	"id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"shift_id" uuid,
	"type" "event_type" NOT NULL,
	"checkpoint_id" uuid,
	"method" "checkpoint_kind",
	"device_time" timestamp (3) with time zone NOT NULL,
	"server_time" timestamp (3) with time zone NOT NULL,
	"clock_offset_ms" bigint NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"reject_reason" "reject_reason",
	CONSTRAINT "attendance_events_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "correction_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"event_id" uuid,
	"type" "event_type" NOT NULL,
	"new_time" timestamp (3) with time zone,
	"reason" text NOT NULL,
	"status" "correction_request_status" DEFAULT 'pending' NOT NULL,
	"decline_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"changes" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"must_choose_password" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "auth_sessions_refresh_token_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "auth_sessions_previous_refresh_token_unique" UNIQUE("previous_refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"password_hash" text,
	"last_sign_in_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "sign_in_code_kind" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "document_type_job_titles" (
	"org_id" uuid NOT NULL,
	"document_type_id" uuid NOT NULL,
	"job_title_id" uuid NOT NULL,
	CONSTRAINT "document_type_job_titles_document_type_id_job_title_id_pk" PRIMARY KEY("document_type_id","job_title_id")
);
--> statement-breakpoint
CREATE TABLE "document_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" "document_category" NOT NULL,
	"instructions" text,
	"requirement" "document_requirement" NOT NULL,
	"has_expiry" boolean NOT NULL,
	"is_visible_to_employee" boolean NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"document_type_id" uuid NOT NULL,
	"version_number" integer NOT NULL,
	"file_key" uuid NOT NULL,
	"expiry_date" date,
	"uploader_id" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"review_status" "review_status" NOT NULL,
	"reviewer_id" uuid,
	"reviewed_at" timestamp (3) with time zone,
	"rejection_reason" text,
	"last_reminder_days" integer,
	"is_latest" boolean DEFAULT false NOT NULL,
	"is_latest_verified" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"mime" text NOT NULL,
	"size" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"attached_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "departments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "employment_terms" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"effective_from" date NOT NULL,
	"job_title_id" uuid,
	"department_id" uuid,
	"employment_type" "employment_type",
	"contract_hours_week" numeric(5, 2),
	CONSTRAINT "employment_terms_user_id_effective_from_pk" PRIMARY KEY("user_id","effective_from")
);
--> statement-breakpoint
CREATE TABLE "hr_records" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"employee_number" text,
	"legal_name" text,
	"date_of_birth" date,
	"phone" text,
	"personal_email" text,
	"address" text,
	"emergency_contacts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"start_date" date,
	"probation_end_date" date,
	"contract_end_date" date,
	"main_site_id" uuid,
	"notes" text,
	"last_working_date" date,
	"termination_reason" text,
	"search_text" text GENERATED ALWAYS AS (normalize_text(coalesce(legal_name, '') || ' ' || coalesce(employee_number, ''))) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_titles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"normalized_name" text GENERATED ALWAYS AS (normalize_text(name)) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"subject_type" "notification_subject_type" NOT NULL,
	"subject_id" uuid,
	"subject_date" date,
	"deduplication_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "onboarding_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "onboarding_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"type" "onboarding_event_type" NOT NULL,
	"step_title" text,
	"note" text,
	"actor_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "onboarding_run_steps" (
	"run_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"kind" "onboarding_step_kind" NOT NULL,
	"title" text NOT NULL,
	"instructions" text,
	"owner" "onboarding_step_owner" NOT NULL,
	"due_day_offset" integer NOT NULL,
	"is_required_before_first_shift" boolean NOT NULL,
	"profile_section" "onboarding_profile_section",
	"document_type_id" uuid,
	"course_id" uuid,
	"content_text" text,
	"file_key" uuid,
	"content_version" integer,
	"status" "onboarding_step_status" DEFAULT 'pending' NOT NULL,
	"done_at" timestamp (3) with time zone,
	"done_by_id" uuid,
	"reason" text,
	"signed_name" text,
	"reopened_at" timestamp (3) with time zone,
	CONSTRAINT "onboarding_run_steps_run_id_order_pk" PRIMARY KEY("run_id","order")
);
--> statement-breakpoint
CREATE TABLE "onboarding_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"template_name" text NOT NULL,
	"status" "onboarding_run_status" DEFAULT 'open' NOT NULL,
	"start_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "onboarding_template_steps" (
	"template_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"kind" "onboarding_step_kind" NOT NULL,
	"title" text NOT NULL,
	"instructions" text,
	"owner" "onboarding_step_owner" NOT NULL,
	"due_day_offset" integer NOT NULL,
	"is_required_before_first_shift" boolean NOT NULL,
	"profile_section" "onboarding_profile_section",
	"document_type_id" uuid,
	"course_id" uuid,
	"content_text" text,
	"file_key" uuid,
	"content_version" integer,
	CONSTRAINT "onboarding_template_steps_template_id_order_pk" PRIMARY KEY("template_id","order")
);
--> statement-breakpoint
CREATE TABLE "onboarding_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"department_ids" uuid[] NOT NULL,
	"job_title_ids" uuid[] NOT NULL,
	"is_fallback" boolean NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"kind" "checkpoint_kind" NOT NULL,
	"label" text NOT NULL,
	"secret" text NOT NULL,
	"status" "checkpoint_status" DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "organizations_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision,
	"lng" double precision
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"unpaid_break_min" integer NOT NULL,
	"job_role" text,
	"note" text,
	"status" "shift_status" DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"pending_change" "shift_change_kind",
	"previous_start" timestamp (3) with time zone,
	"previous_end" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shifts_end_after_start" CHECK ("end" > "start")
);
--> statement-breakpoint
CREATE TABLE "ticket_attachments" (
	"org_id" uuid NOT NULL,
	"ticket_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"file_key" uuid NOT NULL,
	CONSTRAINT "ticket_attachments_ticket_id_position_pk" PRIMARY KEY("ticket_id","position")
);
--> statement-breakpoint
CREATE TABLE "ticket_comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ticket_comments_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"ticket_id" uuid NOT NULL,
	"kind" "ticket_comment_kind" NOT NULL,
	"author_id" uuid,
	"body" text DEFAULT '' NOT NULL,
	"status" "ticket_status",
	"proof_key" uuid,
	"assignee_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_text('#' || number::text || ' ' || title || ' ' || category || ' ' || description)) STORED NOT NULL,
	"creator_id" uuid NOT NULL,
	"assignee_id" uuid,
	"status" "ticket_status" DEFAULT 'open' NOT NULL,
	"due_at" timestamp (3) with time zone,
	"proof_key" uuid,
	"proof_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tickets_proof_required" CHECK (status <> 'done' or proof_key is not null or proof_note is not null)
);
--> statement-breakpoint
CREATE TABLE "attendance_exceptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "exception_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"date" date NOT NULL,
	"details" jsonb NOT NULL,
	"available_decisions" "exception_decision"[] NOT NULL,
	"status" "exception_status" DEFAULT 'open' NOT NULL,
	"decision" "exception_decision"
);
--> statement-breakpoint
CREATE TABLE "overtime_policies" (
	"org_id" uuid NOT NULL,
	"effective_from" date NOT NULL,
	"effective_at" timestamp (3) with time zone NOT NULL,
	"timezone" text NOT NULL,
	"week_starts_on" integer NOT NULL,
	"overtime_daily_min" integer,
	"overtime_weekly_min" integer,
	CONSTRAINT "overtime_policies_org_id_effective_from_pk" PRIMARY KEY("org_id","effective_from")
);
--> statement-breakpoint
CREATE TABLE "period_locks" (
	"org_id" uuid NOT NULL,
	"date" date NOT NULL,
	"locked_by" uuid NOT NULL,
	"locked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "period_locks_org_id_date_pk" PRIMARY KEY("org_id","date")
);
--> statement-breakpoint
CREATE TABLE "timesheets" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"worked_min" integer NOT NULL,
	"break_min" integer NOT NULL,
	"daily_overtime_min" integer NOT NULL,
	"weekly_overtime_min" integer NOT NULL,
	"late" boolean NOT NULL,
	"is_approved" boolean DEFAULT false NOT NULL,
	CONSTRAINT "timesheets_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "work_sessions" (
	"id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"shift_id" uuid,
	"date" date NOT NULL,
	"status" "work_session_status" NOT NULL,
	"check_in_at" timestamp (3) with time zone NOT NULL,
	"check_out_at" timestamp (3) with time zone,
	"deadline" timestamp (3) with time zone NOT NULL,
	"site_id" uuid,
	"breaks" jsonb NOT NULL,
	"event_ids" uuid[] NOT NULL,
	CONSTRAINT "work_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "course_modules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"kind" "course_module_kind" NOT NULL,
	"title" text NOT NULL,
	"media_key" uuid,
	"pass_mark" integer,
	"questions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_progress" (
	"org_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"assigned_date" date,
	"completed_module_ids" uuid[] DEFAULT '{}' NOT NULL,
	"quiz_scores" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "course_progress_course_id_user_id_pk" PRIMARY KEY("course_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"status" "course_status" DEFAULT 'draft' NOT NULL,
	"title" text NOT NULL,
	"normalized_title" text GENERATED ALWAYS AS (normalize_text(title)) STORED NOT NULL,
	"description" text,
	"roles" "role"[] NOT NULL,
	"job_title_ids" uuid[] NOT NULL,
	"user_ids" uuid[] NOT NULL,
	"days_to_complete" integer
);
--> statement-breakpoint
ALTER TABLE "permissions" ADD CONSTRAINT "permissions_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_corrections" ADD CONSTRAINT "attendance_corrections_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_corrections" ADD CONSTRAINT "attendance_corrections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_corrections" ADD CONSTRAINT "attendance_corrections_by_user_id_users_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_events" ADD CONSTRAINT "attendance_events_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_events" ADD CONSTRAINT "attendance_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_events" ADD CONSTRAINT "attendance_events_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_events" ADD CONSTRAINT "attendance_events_checkpoint_id_checkpoints_id_fk" FOREIGN KEY ("checkpoint_id") REFERENCES "public"."checkpoints"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "correction_requests" ADD CONSTRAINT "correction_requests_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "correction_requests" ADD CONSTRAINT "correction_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_type_job_titles" ADD CONSTRAINT "document_type_job_titles_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_type_job_titles" ADD CONSTRAINT "document_type_job_titles_document_type_id_document_types_id_fk" FOREIGN KEY ("document_type_id") REFERENCES "public"."document_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_type_job_titles" ADD CONSTRAINT "document_type_job_titles_job_title_id_job_titles_id_fk" FOREIGN KEY ("job_title_id") REFERENCES "public"."job_titles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_types" ADD CONSTRAINT "document_types_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_document_type_id_document_types_id_fk" FOREIGN KEY ("document_type_id") REFERENCES "public"."document_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employment_terms" ADD CONSTRAINT "employment_terms_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employment_terms" ADD CONSTRAINT "employment_terms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employment_terms" ADD CONSTRAINT "employment_terms_job_title_id_job_titles_id_fk" FOREIGN KEY ("job_title_id") REFERENCES "public"."job_titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employment_terms" ADD CONSTRAINT "employment_terms_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hr_records" ADD CONSTRAINT "hr_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hr_records" ADD CONSTRAINT "hr_records_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hr_records" ADD CONSTRAINT "hr_records_main_site_id_sites_id_fk" FOREIGN KEY ("main_site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_titles" ADD CONSTRAINT "job_titles_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_events" ADD CONSTRAINT "onboarding_events_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_events" ADD CONSTRAINT "onboarding_events_run_id_onboarding_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."onboarding_runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_events" ADD CONSTRAINT "onboarding_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_run_steps" ADD CONSTRAINT "onboarding_run_steps_run_id_onboarding_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."onboarding_runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_run_steps" ADD CONSTRAINT "onboarding_run_steps_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_run_steps" ADD CONSTRAINT "onboarding_run_steps_document_type_id_document_types_id_fk" FOREIGN KEY ("document_type_id") REFERENCES "public"."document_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_run_steps" ADD CONSTRAINT "onboarding_run_steps_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_run_steps" ADD CONSTRAINT "onboarding_run_steps_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_run_steps" ADD CONSTRAINT "onboarding_run_steps_done_by_id_users_id_fk" FOREIGN KEY ("done_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_runs" ADD CONSTRAINT "onboarding_runs_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_runs" ADD CONSTRAINT "onboarding_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_runs" ADD CONSTRAINT "onboarding_runs_template_id_onboarding_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."onboarding_templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_template_steps" ADD CONSTRAINT "onboarding_template_steps_template_id_onboarding_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."onboarding_templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_template_steps" ADD CONSTRAINT "onboarding_template_steps_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_template_steps" ADD CONSTRAINT "onboarding_template_steps_document_type_id_document_types_id_fk" FOREIGN KEY ("document_type_id") REFERENCES "public"."document_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_template_steps" ADD CONSTRAINT "onboarding_template_steps_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_template_steps" ADD CONSTRAINT "onboarding_template_steps_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_templates" ADD CONSTRAINT "onboarding_templates_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkpoints" ADD CONSTRAINT "checkpoints_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkpoints" ADD CONSTRAINT "checkpoints_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_attachments" ADD CONSTRAINT "ticket_attachments_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_attachments" ADD CONSTRAINT "ticket_attachments_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_attachments" ADD CONSTRAINT "ticket_attachments_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_comments" ADD CONSTRAINT "ticket_comments_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_comments" ADD CONSTRAINT "ticket_comments_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_comments" ADD CONSTRAINT "ticket_comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_comments" ADD CONSTRAINT "ticket_comments_proof_key_files_key_fk" FOREIGN KEY ("proof_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_comments" ADD CONSTRAINT "ticket_comments_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_proof_key_files_key_fk" FOREIGN KEY ("proof_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_exceptions" ADD CONSTRAINT "attendance_exceptions_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_exceptions" ADD CONSTRAINT "attendance_exceptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "overtime_policies" ADD CONSTRAINT "overtime_policies_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_locks" ADD CONSTRAINT "period_locks_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_locks" ADD CONSTRAINT "period_locks_locked_by_users_id_fk" FOREIGN KEY ("locked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheets" ADD CONSTRAINT "timesheets_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheets" ADD CONSTRAINT "timesheets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_sessions" ADD CONSTRAINT "work_sessions_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_sessions" ADD CONSTRAINT "work_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_sessions" ADD CONSTRAINT "work_sessions_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_sessions" ADD CONSTRAINT "work_sessions_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_modules" ADD CONSTRAINT "course_modules_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_modules" ADD CONSTRAINT "course_modules_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_modules" ADD CONSTRAINT "course_modules_media_key_files_key_fk" FOREIGN KEY ("media_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_progress" ADD CONSTRAINT "course_progress_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_progress" ADD CONSTRAINT "course_progress_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_progress" ADD CONSTRAINT "course_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "team_members_user_index" ON "team_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "teams_name_unique" ON "teams" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "users_username_unique" ON "users" USING btree ("org_id","username");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_unique" ON "users" USING btree ("org_id","email");--> statement-breakpoint
CREATE INDEX "users_name_index" ON "users" USING btree ("org_id","normalized_name","id");--> statement-breakpoint
CREATE INDEX "attendance_corrections_event_index" ON "attendance_corrections" USING btree ("user_id","event_id");--> statement-breakpoint
CREATE INDEX "attendance_events_time_index" ON "attendance_events" USING btree ("user_id","occurred_at");--> statement-breakpoint
CREATE INDEX "correction_requests_user_index" ON "correction_requests" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "correction_requests_status_index" ON "correction_requests" USING btree ("org_id","status","date");--> statement-breakpoint
CREATE INDEX "audit_entries_org_index" ON "audit_entries" USING btree ("org_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_subject_index" ON "audit_entries" USING btree ("subject_id","id");--> statement-breakpoint
CREATE INDEX "auth_sessions_user_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "document_types_name_unique" ON "document_types" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "document_versions_number_unique" ON "document_versions" USING btree ("user_id","document_type_id","version_number");--> statement-breakpoint
CREATE UNIQUE INDEX "document_versions_file_unique" ON "document_versions" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "document_versions_expiry_index" ON "document_versions" USING btree ("org_id","expiry_date");--> statement-breakpoint
CREATE INDEX "files_unattached_index" ON "files" USING btree ("created_at") WHERE attached_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "departments_name_unique" ON "departments" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "hr_records_employee_number_unique" ON "hr_records" USING btree ("org_id",lower("employee_number"));--> statement-breakpoint
CREATE UNIQUE INDEX "job_titles_name_unique" ON "job_titles" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE read_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_deduplication_unique" ON "notifications" USING btree ("user_id","deduplication_key");--> statement-breakpoint
CREATE INDEX "onboarding_events_run_index" ON "onboarding_events" USING btree ("run_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "onboarding_runs_open_unique" ON "onboarding_runs" USING btree ("user_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "onboarding_runs_status_index" ON "onboarding_runs" USING btree ("org_id","status");--> statement-breakpoint
CREATE INDEX "onboarding_runs_user_index" ON "onboarding_runs" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "onboarding_templates_name_unique" ON "onboarding_templates" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE INDEX "checkpoints_site_index" ON "checkpoints" USING btree ("site_id");--> statement-breakpoint
CREATE UNIQUE INDEX "checkpoints_active_secret_unique" ON "checkpoints" USING btree ("org_id","secret") WHERE status = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "sites_name_unique" ON "sites" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE INDEX "shifts_user_index" ON "shifts" USING btree ("user_id","start");--> statement-breakpoint
CREATE INDEX "shifts_org_index" ON "shifts" USING btree ("org_id","start","id");--> statement-breakpoint
CREATE INDEX "shifts_pending_change_index" ON "shifts" USING btree ("org_id",greatest("end", previous_end)) WHERE pending_change is not null;--> statement-breakpoint
CREATE INDEX "ticket_comments_ticket_index" ON "ticket_comments" USING btree ("ticket_id","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_number_unique" ON "tickets" USING btree ("org_id","number");--> statement-breakpoint
CREATE INDEX "tickets_status_index" ON "tickets" USING btree ("org_id","status");--> statement-breakpoint
CREATE INDEX "tickets_creator_index" ON "tickets" USING btree ("creator_id","status");--> statement-breakpoint
CREATE INDEX "tickets_assignee_index" ON "tickets" USING btree ("assignee_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "attendance_exceptions_subject_unique" ON "attendance_exceptions" USING btree ("user_id","kind","subject_id");--> statement-breakpoint
CREATE INDEX "attendance_exceptions_user_index" ON "attendance_exceptions" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "attendance_exceptions_org_index" ON "attendance_exceptions" USING btree ("org_id","date");--> statement-breakpoint
CREATE INDEX "attendance_exceptions_open_index" ON "attendance_exceptions" USING btree ("org_id","date","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "timesheets_org_index" ON "timesheets" USING btree ("org_id","date","user_id");--> statement-breakpoint
CREATE INDEX "work_sessions_time_index" ON "work_sessions" USING btree ("user_id","check_in_at");--> statement-breakpoint
CREATE INDEX "work_sessions_org_index" ON "work_sessions" USING btree ("org_id","date");--> statement-breakpoint
CREATE INDEX "work_sessions_open_index" ON "work_sessions" USING btree ("org_id","deadline") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "work_sessions_date_index" ON "work_sessions" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "course_modules_course_index" ON "course_modules" USING btree ("course_id","order");--> statement-breakpoint
CREATE INDEX "course_modules_media_index" ON "course_modules" USING btree ("media_key");--> statement-breakpoint
CREATE INDEX "course_progress_user_index" ON "course_progress" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "courses_status_index" ON "courses" USING btree ("org_id","status");