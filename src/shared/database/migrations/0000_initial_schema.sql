CREATE TABLE `pairings` (
	`store_id` text PRIMARY KEY NOT NULL,
	`store_name` text NOT NULL,
	`device_id` text NOT NULL,
	`technician_name` text NOT NULL,
	`currency` text NOT NULL,
	`currency_exponent` integer NOT NULL,
	`time_zone` text NOT NULL,
	`pairing_kind` text NOT NULL,
	`paired_at` text NOT NULL,
	`is_revoked` integer NOT NULL,
	`clock_offset_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`lens` text NOT NULL,
	`local_path` text,
	`remote_path` text,
	`taken_at` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photos_one_per_lens` ON `photos` (`session_id`,`lens`);--> statement-breakpoint
CREATE INDEX `photos_with_local_file` ON `photos` (`local_path`) WHERE local_path is not null;--> statement-breakpoint
CREATE TABLE `preferences` (
	`language` text,
	`are_controls_at_top` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`store_id` text NOT NULL,
	`device_id` text NOT NULL,
	`revision` integer NOT NULL,
	`record_number` integer,
	`technician_name` text NOT NULL,
	`device_label` text NOT NULL,
	`evaluation_target` text NOT NULL,
	`serial` text,
	`secondary_serial` text,
	`customer_ref` text,
	`search_text` text NOT NULL,
	`status` text NOT NULL,
	`cancel_reason` text,
	`grade` text,
	`offer_amount` integer,
	`currency` text NOT NULL,
	`currency_exponent` integer NOT NULL,
	`condition_checks` text NOT NULL,
	`started_at` text NOT NULL,
	`completed_at` text,
	`updated_at` text NOT NULL,
	`offer_text` text NOT NULL,
	`cancel_reason_text` text NOT NULL,
	`active_step_key` text,
	`dropped_photo_lenses` text NOT NULL,
	`sync_state` text NOT NULL,
	`sync_error_code` text,
	`failure_count` integer NOT NULL,
	`next_retry_at` text,
	`synced_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_id_unique` ON `sessions` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_one_open_per_scope` ON `sessions` (`store_id`,`device_id`) WHERE status = 'in_progress';--> statement-breakpoint
CREATE INDEX `sessions_by_sequence` ON `sessions` (`store_id`,`device_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `sessions_by_update_time` ON `sessions` (`store_id`,`device_id`,`updated_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_sync_state` ON `sessions` (`sync_state`);--> statement-breakpoint
CREATE TABLE `step_results` (
	`session_id` text NOT NULL,
	`step_key` text NOT NULL,
	`result` text,
	`note` text NOT NULL,
	`sub_results` text NOT NULL,
	`readings` text NOT NULL,
	`recorded_at` text NOT NULL,
	PRIMARY KEY(`session_id`, `step_key`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
