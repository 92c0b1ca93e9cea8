CREATE TABLE `organizations` (
	`id` varchar(36) NOT NULL,
	`name` varchar(100) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `organizations_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `stores` (
	`id` varchar(36) NOT NULL,
	`organization_id` varchar(36) NOT NULL,
	`name` varchar(100) NOT NULL,
	`currency` char(3) NOT NULL,
	`time_zone` varchar(64) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `stores_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `access_tokens` (
	`token_hash` char(64) NOT NULL,
	`pairing_id` varchar(36) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `access_tokens_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `pairing_codes` (
	`id` varchar(36) NOT NULL,
	`code` char(6) NOT NULL,
	`store_id` varchar(36) NOT NULL,
	`kind` enum('customer_device','store_unit') NOT NULL,
	`issued_by_user_id` varchar(36),
	`created_at` datetime(3) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	`pairing_id` varchar(36),
	CONSTRAINT `pairing_codes_id` PRIMARY KEY(`id`),
	CONSTRAINT `pairing_codes_code_unique` UNIQUE(`code`)
);
--> statement-breakpoint
CREATE TABLE `pairings` (
	`id` varchar(36) NOT NULL,
	`store_id` varchar(36) NOT NULL,
	`device_id` varchar(36) NOT NULL,
	`kind` enum('customer_device','store_unit') NOT NULL,
	`technician_name` varchar(60) NOT NULL,
	`issued_by_user_id` varchar(36),
	`paired_at` datetime(3) NOT NULL,
	`first_paired_at` datetime(3) NOT NULL,
	`last_contact_at` datetime(3) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	`ended_at` datetime(3),
	`end_reason` enum('revoked','unpaired','replaced'),
	CONSTRAINT `pairings_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `refresh_tokens` (
	`token_hash` char(64) NOT NULL,
	`pairing_id` varchar(36) NOT NULL,
	CONSTRAINT `refresh_tokens_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` varchar(255) NOT NULL,
	`points` int NOT NULL DEFAULT 0,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`session_id` varchar(36) NOT NULL,
	`id` varchar(36) NOT NULL,
	`lens` enum('front','rear') NOT NULL,
	`taken_at` datetime(3) NOT NULL,
	`uploaded_at` datetime(3),
	`removed_at` datetime(3),
	CONSTRAINT `photos_session_id_id_pk` PRIMARY KEY(`session_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `record_counters` (
	`store_id` varchar(36) NOT NULL,
	`last_record_number` int NOT NULL,
	CONSTRAINT `record_counters_store_id` PRIMARY KEY(`store_id`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` varchar(36) NOT NULL,
	`organization_id` varchar(36) NOT NULL,
	`store_id` varchar(36) NOT NULL,
	`device_id` varchar(36) NOT NULL,
	`pairing_id` varchar(36) NOT NULL,
	`record_number` int NOT NULL,
	`revision` int NOT NULL,
	`content_hash` char(64) NOT NULL,
	`technician_name` varchar(60) NOT NULL,
	`device_label` varchar(60) NOT NULL,
	`evaluation_target` enum('host_device','other_device') NOT NULL,
	`serial` varchar(20),
	`secondary_serial` varchar(20),
	`reversed_serial` varchar(20) GENERATED ALWAYS AS (reverse(`serial`)) VIRTUAL,
	`reversed_secondary_serial` varchar(20) GENERATED ALWAYS AS (reverse(`secondary_serial`)) VIRTUAL,
	`customer_ref` varchar(40),
	`status` enum('in_progress','completed','cancelled') NOT NULL,
	`cancel_reason` varchar(500),
	`grade` enum('A','B','C','D','parts'),
	`offer_amount` int,
	`currency` char(3) NOT NULL,
	`condition_checks` json NOT NULL,
	`recorded_step_count` tinyint NOT NULL,
	`failed_step_keys` json NOT NULL,
	`started_at` datetime(3) NOT NULL,
	`completed_at` datetime(3),
	`updated_at` datetime(3) NOT NULL,
	`received_at` datetime(3) NOT NULL,
	`last_received_at` datetime(3) NOT NULL,
	`reporting_time` datetime(3) NOT NULL,
	`has_clock_skew` boolean NOT NULL,
	CONSTRAINT `sessions_id` PRIMARY KEY(`id`),
	CONSTRAINT `sessions_store_record_number` UNIQUE(`store_id`,`record_number`)
);
--> statement-breakpoint
CREATE TABLE `step_results` (
	`session_id` varchar(36) NOT NULL,
	`step_key` enum('display','touch','battery','camera','audio','motion','buttons','connectivity') NOT NULL,
	`result` enum('pass','fail','na'),
	`note` varchar(500) NOT NULL,
	`sub_results` json NOT NULL,
	`readings` json NOT NULL,
	`recorded_at` datetime(3) NOT NULL,
	CONSTRAINT `step_results_session_id_step_key_pk` PRIMARY KEY(`session_id`,`step_key`)
);
--> statement-breakpoint
ALTER TABLE `stores` ADD CONSTRAINT `stores_organization_id_organizations_id_fk` FOREIGN KEY (`organization_id`) REFERENCES `organizations`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `access_tokens` ADD CONSTRAINT `access_tokens_pairing_id_pairings_id_fk` FOREIGN KEY (`pairing_id`) REFERENCES `pairings`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `pairing_codes` ADD CONSTRAINT `pairing_codes_store_id_stores_id_fk` FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `pairing_codes` ADD CONSTRAINT `pairing_codes_pairing_id_pairings_id_fk` FOREIGN KEY (`pairing_id`) REFERENCES `pairings`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `pairings` ADD CONSTRAINT `pairings_store_id_stores_id_fk` FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `refresh_tokens` ADD CONSTRAINT `refresh_tokens_pairing_id_pairings_id_fk` FOREIGN KEY (`pairing_id`) REFERENCES `pairings`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `photos` ADD CONSTRAINT `photos_session_id_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `record_counters` ADD CONSTRAINT `record_counters_store_id_stores_id_fk` FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_store_id_stores_id_fk` FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_pairing_id_pairings_id_fk` FOREIGN KEY (`pairing_id`) REFERENCES `pairings`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `step_results` ADD CONSTRAINT `step_results_session_id_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `access_tokens_expires_at` ON `access_tokens` (`expires_at`);--> statement-breakpoint
CREATE INDEX `pairing_codes_expires_at` ON `pairing_codes` (`expires_at`);--> statement-breakpoint
CREATE INDEX `pairings_store_device` ON `pairings` (`store_id`,`device_id`);--> statement-breakpoint
CREATE INDEX `pairings_store_paired_at` ON `pairings` (`store_id`,`paired_at`);--> statement-breakpoint
CREATE INDEX `pairings_store_active` ON `pairings` (`store_id`,`ended_at`,`expires_at`);--> statement-breakpoint
CREATE INDEX `sessions_store_time` ON `sessions` (`store_id`,`reporting_time`);--> statement-breakpoint
CREATE INDEX `sessions_store_status_time` ON `sessions` (`store_id`,`status`,`reporting_time`);--> statement-breakpoint
CREATE INDEX `sessions_store_device` ON `sessions` (`store_id`,`device_id`,`record_number`);--> statement-breakpoint
CREATE INDEX `sessions_organization_time` ON `sessions` (`organization_id`,`reporting_time`);--> statement-breakpoint
CREATE INDEX `sessions_serial` ON `sessions` (`organization_id`,`serial`);--> statement-breakpoint
CREATE INDEX `sessions_secondary_serial` ON `sessions` (`organization_id`,`secondary_serial`);--> statement-breakpoint
CREATE INDEX `sessions_reversed_serial` ON `sessions` (`organization_id`,`reversed_serial`);--> statement-breakpoint
CREATE INDEX `sessions_reversed_secondary_serial` ON `sessions` (`organization_id`,`reversed_secondary_serial`);